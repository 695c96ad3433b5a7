import { randomBytes } from 'node:crypto';
import { degrees, PDFDocument, PDFName, PDFString, rgb, StandardFonts, type PDFPage } from 'pdf-lib';
import { getLuma } from '../../src/utils/graphics/luma';
import { getTextRangeBounds } from '../../src/utils/graphics/PageTextRun';
import { rasterizer } from '../support/rasterizer/browserRasterizer';

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const PDF_RED = rgb(1, 0, 0);
const RED_SQUARE = '<rect x="10" y="20" width="30" height="30" fill="red"/>';

function openSvg(content: string, width = 200, height = 100) {
  const root = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`;
  return rasterizer.openDocument('svg', `${root}${content}</svg>`);
}

/** Opens a PDF whose first page is 200 × 100 pt. */
async function openPdf(editPage: (page: PDFPage) => unknown) {
  const pdf = await PDFDocument.create();
  await editPage(pdf.addPage([200, 100]));
  return rasterizer.openDocument('pdf', await pdf.save());
}

function addAnnotation(page: PDFPage, entries: object) {
  const { context } = page.doc;
  page.node.addAnnot(context.register(context.obj({ Type: 'Annot', Rect: [10, 60, 40, 80], ...entries })));
}

describe('SVG', () => {
  it('draws the page on opaque white', async () => {
    const image = await rasterizer.drawRegion(await openSvg(RED_SQUARE));

    expect(image.findColorBounds(RED)).toEqual({ x: 10, y: 20, width: 30, height: 30 });
    expect(image.getPixel(0, 0)).toEqual(WHITE);
  });

  it('draws a far corner of a page of fractional size sharp and in place at 40 pixels per point', async () => {
    const document = await openSvg('<rect x="831" y="581" width="1" height="2" fill="red"/>', 841.89, 595.28);

    const region = { x: 830, y: 580, width: 5, height: 5 };
    const image = await rasterizer.drawRegion(document, { region, sizePx: { width: 200, height: 200 } });

    const getGreenValues = (points: number[][]) => points.map(([x, y]) => Math.round(image.getPixel(x, y)[1] / 25.5));
    expect(
      getGreenValues([
        [39, 80],
        [40, 80],
        [60, 119],
        [60, 120],
      ]),
    ).toEqual([10, 0, 0, 10]);
  });

  it('draws in grayscale', async () => {
    const image = await rasterizer.drawRegion(await openSvg(RED_SQUARE), { isGrayscale: true });

    const gray = getLuma(255, 0, 0);
    expect(image.getPixel(20, 30)).toEqual([gray, gray, gray, 255]);
  });

  it('requests nothing that the file refers to', async () => {
    const requestedUrls: string[] = [];
    rasterizer.page.on('request', request => requestedUrls.push(request.url()));
    const url = `${process.env.PREVIEW_URL}linked.png`;

    await rasterizer.drawRegion(await openSvg(`<image href="${url}" width="10" height="10"/>`));

    expect(requestedUrls).not.toContain(url);
  });

  it('reads a document once', async () => {
    const document = await openSvg(RED_SQUARE);
    await rasterizer.callService('fileSystem', 'removePath', document.path);

    expect((await rasterizer.drawRegion(document)).getPixel(20, 30)).toEqual(RED);
  });

  it('reads a document again after many others have evicted it', async () => {
    const document = await openSvg('');
    const replacement = await openSvg(RED_SQUARE);
    await rasterizer.callService('fileSystem', 'copyFile', replacement.path, document.path);

    for (let count = 0; count < 12; count++) await openSvg('');

    expect((await rasterizer.drawRegion(document)).getPixel(20, 30)).toEqual(RED);
  });

  it('rejects a file that is not well-formed', async () => {
    await expect(openSvg('<g>')).rejects.toThrow('not a decodable image');
  });

  it('rejects a size that iOS would leave blank', async () => {
    const imagePromise = rasterizer.drawRegion(await openSvg(''), { sizePx: { width: 5000, height: 5000 } });

    await expect(imagePromise).rejects.toThrow('canvas size 5000 x 5000');
  });
});

describe('PDF', () => {
  it('loads pdf.js with the first PDF', async () => {
    await rasterizer.page.reload();
    await rasterizer.page.waitForFunction('window.devServices !== undefined');
    await openSvg('');
    const [frame] = rasterizer.page.mainFrame().childFrames();
    expect(await frame.evaluate('typeof pdfModule')).toBe('undefined');

    await openPdf(() => undefined);

    expect(await frame.evaluate('typeof pdfModule')).toBe('object');
  });

  it('draws a cropped and rotated page as its geometry says', async () => {
    const document = await openPdf(page => {
      page.drawRectangle({ x: 30, y: 15, width: 40, height: 20, color: PDF_RED });
      page.setCropBox(20, 10, 150, 80);
      page.setRotation(degrees(90));
    });

    const image = await rasterizer.drawRegion(document);

    expect(document.pages).toEqual([
      { width: 80, height: 150, userSpaceToPage: { a: 0, b: 1, c: 1, d: 0, e: -10, f: -20 } },
    ]);
    expect(image.findColorBounds(RED)).toEqual({ x: 5, y: 10, width: 20, height: 40 });
  });

  it('draws a region at a higher resolution', async () => {
    const document = await openPdf(page => page.drawRectangle({ x: 101, y: 47, width: 1, height: 2, color: PDF_RED }));

    const region = { x: 100, y: 50, width: 5, height: 5 };
    const image = await rasterizer.drawRegion(document, { region, sizePx: { width: 200, height: 200 } });

    expect(image.findColorBounds(RED)).toEqual({ x: 40, y: 40, width: 40, height: 80 });
  });

  it('draws a standard font that the file does not embed', async () => {
    const document = await openPdf(page => {
      const font = page.doc.embedStandardFont(StandardFonts.ZapfDingbats);
      page.drawText('■', { x: 0, y: 10, size: 100, font, color: PDF_RED });
    });

    const bounds = (await rasterizer.drawRegion(document)).findColorBounds(RED);

    // The glyph is 0.69 em wide and high in the font's metrics.
    expect(bounds).toMatchObject({ width: expect.closeTo(69, -0.5), height: expect.closeTo(69, -0.5) });
  });

  it("draws the file's own annotations", async () => {
    const document = await openPdf(page => {
      const { context } = page.doc;
      const appearance = context.stream('1 0 0 rg 0 0 30 20 re f', { Subtype: 'Form', BBox: [0, 0, 30, 20] });
      addAnnotation(page, { Subtype: 'Stamp', AP: { N: context.register(appearance) } });
    });

    expect((await rasterizer.drawRegion(document)).findColorBounds(RED)).toEqual({
      x: 10,
      y: 20,
      width: 30,
      height: 20,
    });
  });

  it('draws an icon for a note that has no appearance stream', async () => {
    const document = await openPdf(page => addAnnotation(page, { Subtype: 'Text', C: [1, 0, 0] }));

    expect((await rasterizer.drawRegion(document)).getPixel(20, 23)).toEqual(RED);
  });

  it('draws form fields', async () => {
    const document = await openPdf(page => {
      const field = page.doc.getForm().createTextField('name');
      field.addToPage(page, { x: 10, y: 60, width: 30, height: 20, backgroundColor: PDF_RED });
    });

    expect((await rasterizer.drawRegion(document)).getPixel(25, 30)).toEqual(RED);
  });

  it('locates a word within a line of text', async () => {
    const document = await openPdf(page => page.drawText('little WORD', { x: 20, y: 50, size: 20 }));

    const [run] = await rasterizer.callService('pageRasterizer', 'getPageText', document, 0);

    const { x, y, width, height } = getTextRangeBounds(run, run.text.indexOf('WORD'), run.text.length);
    // In 20 pt Helvetica, "little " is 41 pt wide and "WORD" 63 pt.
    expect([x, y, width, height]).toEqual([61, 32, 63, 23].map(value => expect.closeTo(value, -1.2)));
  });

  it('reads text that needs a predefined CMap', async () => {
    const document = await openPdf(page => {
      const { context } = page.doc;
      const descendantFont = {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: 'HeiseiMin-W3',
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 },
        FontDescriptor: { Type: 'FontDescriptor', FontName: 'HeiseiMin-W3', Flags: 4 },
      };
      const font = { Type: 'Font', Subtype: 'Type0', Encoding: '90ms-RKSJ-H', DescendantFonts: [descendantFont] };
      page.node.setFontDictionary(PDFName.of('F1'), context.register(context.obj(font)));
      page.node.addContentStream(context.register(context.stream('BT /F1 20 Tf 20 50 Td <93FA967B> Tj ET')));
    });

    expect(await rasterizer.callService('pageRasterizer', 'getPageText', document, 0)).toMatchObject([
      { text: '日本' },
    ]);
  });

  it('reads web links and page links, and omits a link to nowhere', async () => {
    const document = await openPdf(page => {
      addAnnotation(page, { Subtype: 'Link', A: { S: 'URI', URI: PDFString.of('https://example.com/') } });
      addAnnotation(page, { Subtype: 'Link', Dest: [page.doc.addPage().ref, 'Fit'] });
      addAnnotation(page, { Subtype: 'Link', Dest: PDFString.of('deleted') });
    });

    const bounds = { x: 10, y: 20, width: 30, height: 20 };
    expect(await rasterizer.callService('pageRasterizer', 'getPageLinks', document, 0)).toEqual([
      { bounds, target: { type: 'url', url: 'https://example.com/' } },
      { bounds, target: { type: 'page', pageIndex: 1 } },
    ]);
  });

  it('reads a page when it is drawn, and recovers from a failed read', async () => {
    const document = await openPdf(page => {
      const { context } = page.doc;
      const longComment = `%${randomBytes(500_000).toString('hex')}\n`;
      page.node.addContentStream(context.register(context.stream(`${longComment}1 0 0 rg 0 0 200 100 re f`)));
    });

    await rasterizer.callService('fileSystem', 'moveFile', document.path, 'cache/moved.pdf');
    await expect(rasterizer.drawRegion(document)).rejects.toThrow('ENOENT');
    await rasterizer.callService('fileSystem', 'moveFile', 'cache/moved.pdf', document.path);

    expect((await rasterizer.drawRegion(document)).getPixel(0, 0)).toEqual(RED);
  });

  it('rejects a file that needs a password as encrypted', async () => {
    const documentPromise = openPdf(({ doc: { context } }) => {
      const hash = PDFString.of('x'.repeat(32));
      context.trailerInfo.Encrypt = context.obj({ Filter: 'Standard', V: 1, R: 2, O: hash, U: hash, P: -4 });
    });

    await expect(documentPromise).rejects.toMatchObject({ name: 'UnreadablePdfError', reason: 'encrypted' });
  });

  it.each(['', '%PDF-1.7\n1 0 obj\n<<'])('rejects the contents %j as damaged', async contents => {
    await expect(rasterizer.openDocument('pdf', contents)).rejects.toMatchObject({ reason: 'damaged' });
  });
});
