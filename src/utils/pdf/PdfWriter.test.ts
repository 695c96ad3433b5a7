import { create as createFont } from 'fontkit';
import { PDFDocument, PDFName } from 'pdf-lib';
import { inspectPdf } from '../../../test/builders/pdfInspection';
import { BLUE, createSolidImage, decodeColors, RED } from '../../../test/builders/pictures/bitmaps';
import {
  buildGlyphRuns,
  buildGradient,
  buildImageItem,
  buildOutlineItem,
  buildPattern,
  buildRectItem,
} from '../../../test/builders/pictures/displayItems';
import { createTestContext, TEST_SIZE } from '../../../test/builders/pictures/rasterize';
import { createSolidPaint } from '../graphics/displayList';
import { createTranslation } from '../graphics/matrix';
import { PdfWriter } from './PdfWriter';

async function writePage(items, { size = TEST_SIZE, isGrayscale = false } = {}) {
  const document = await PDFDocument.create();
  const writer = new PdfWriter(document, { ...createTestContext(), isGrayscale });
  await writer.addPage({ ...size, items });
  await writer.finish();
  return (await inspectPdf(await document.save())).pages[0];
}

async function writeImage(fileBytes, options) {
  const page = await writePage([await buildImageItem(fileBytes)], options);
  return page.listResources('XObject')[0];
}

describe('pages', () => {
  it('turns the y axis to point down', async () => {
    expect((await writePage([buildRectItem(RED)])).operators).toMatch(/^q\n1 0 0 -1 0 100 cm/);
  });

  it('uses a larger unit for a page that is longer than 200 inches', async () => {
    const page = await writePage([], { size: { width: 30_000, height: 600 } });

    expect(page).toMatchObject({ UserUnit: 3, MediaBox: [0, 0, 10_000, 200] });
  });

  it('compresses a large page without losing operators', async () => {
    const page = await writePage(Array(30_000).fill(buildRectItem(RED, [0.5, 0.5, 1, 1])));

    expect([page.Contents.Filter, page.operators.match(/^f$/gm).length]).toEqual(['FlateDecode', 30_000]);
  });

  it('adds a form to a loaded document', async () => {
    const document = await PDFDocument.load(await (await PDFDocument.create()).save());
    const displayList = { width: 30, height: 20, items: [buildRectItem(RED)] };

    const formRef = await new PdfWriter(document, createTestContext()).addForm(displayList, createTranslation(1, 2));
    document.catalog.set(PDFName.of('TestForm'), formRef);

    const { TestForm: form } = (await inspectPdf(await document.save())).catalog;
    expect(form).toMatchObject({ Subtype: 'Form', BBox: [0, 0, 30, 20], Matrix: [1, 0, 0, 1, 1, 2] });
    expect(String(form.content)).toContain('1 0 0 -1 0 20 cm\n1 0 0 rg');
  });
});

describe('paths', () => {
  it('sets a color again after the group that set it has ended', async () => {
    const group = { type: 'group', transform: createTranslation(1, 1), items: [buildRectItem(RED)] };

    const { operators } = await writePage([group, buildRectItem(RED), buildRectItem(RED)]);

    expect(operators.match(/1 0 0 rg/g)).toHaveLength(2);
  });

  it('writes the line style', async () => {
    const { operators } = await writePage([
      buildOutlineItem(RED, { cap: 'square', join: 'round', dashLengths: [3, 1] }),
    ]);

    expect(operators).toContain('20 w 2 J 1 j 10 M [3 1] 0 d');
  });

  it('draws a dash pattern of zeros as a solid line', async () => {
    expect((await writePage([buildOutlineItem(RED, { dashLengths: [0, 0] })])).operators).toContain('[] 0 d');
  });

  it('pads the stops of a gradient to the range from 0 to 1', async () => {
    const [shading] = (await writePage([buildRectItem(buildGradient('linearGradient'))])).listResources('Shading');

    expect(shading.Function.Bounds).toEqual([0.1, 0.9]);
    expect(shading.Function.Functions[1]).toMatchObject({ C0: [1, 0, 0], C1: [0, 0, 1] });
  });

  it('does not give a gradient the opacity of the fill before it', async () => {
    const page = await writePage([
      buildRectItem(createSolidPaint(RED, 0.5)),
      buildRectItem(buildGradient('linearGradient')),
    ]);

    expect(page.listResources('ExtGState')).toEqual([{ ca: 0.5 }, { ca: 1 }]);
  });

  it('puts the opacity of gradient stops in a soft mask', async () => {
    const page = await writePage([buildRectItem(buildGradient('radialGradient', 0.25))]);

    const [{ SMask: mask }] = page.listResources('ExtGState');
    expect(mask.G.Resources.Shading.Gradient.Function.Functions[1]).toMatchObject({ C0: [1], C1: [0.25] });
  });

  it('anchors a pattern in the coordinates of its path', async () => {
    const page = await writePage([
      { type: 'group', transform: createTranslation(7, 10), items: [buildRectItem(buildPattern())] },
    ]);

    expect(page.listResources('Pattern')).toMatchObject([{ XStep: 10, Matrix: [2, 0, 0, -2, 7, 90] }]);
  });

  it('draws a blended group as one transparency group', async () => {
    const page = await writePage([
      { type: 'group', blendMode: 'multiply', items: [buildRectItem(BLUE, [10, 20, 30, 40])] },
    ]);

    expect(page.listResources('ExtGState')).toEqual([{ BM: 'Multiply' }]);
    expect(page.listResources('XObject')).toMatchObject([{ BBox: [10, 20, 40, 60], Group: { S: 'Transparency' } }]);
  });

  it('stores shared items once', async () => {
    const group = { type: 'group', items: [buildRectItem(RED)], hasSharedItems: true };

    const page = await writePage([group, { ...group }]);

    expect([page.listResources('XObject').length, page.operators.match(/ Do$/gm).length]).toEqual([1, 2]);
  });
});

describe('text', () => {
  it.each(['Pump (A) \\ 50%', 'Насос', '配電盤 펌프', 'ที่นี่'])('keeps "%s" searchable', async text => {
    expect((await writePage(await buildGlyphRuns(text))).text).toBe(text);
  });

  it('stores shaped Arabic as its letters, from left to right', async () => {
    expect([...(await writePage(await buildGlyphRuns('مضخة'))).text].reverse().join('')).toBe('مضخة');
  });

  it('keeps the texts apart that one glyph stands for', async () => {
    const [run] = await buildGlyphRuns('--');
    run.glyphs[1].text = '\u2011';

    expect((await writePage([run])).text).toBe('-\u2011');
  });

  it('declares the cell of a glyph as its width', async () => {
    const [run] = await buildGlyphRuns('i');
    run.glyphs[0].advance = 50;

    expect((await writePage([run])).listResources('Font')[0].DescendantFonts[0].W).toEqual([1, [500]]);
  });

  it.each([
    ['the prebuilt ASCII subset', 'abba', 96],
    ['only the missing-glyph outline and the glyphs in use', 'αββα', 3],
  ])('embeds %s for %j', async (_, text, expectedGlyphCount) => {
    const [font] = (await writePage(await buildGlyphRuns(text))).listResources('Font');

    expect(createFont(font.DescendantFonts[0].FontDescriptor.FontFile2.content).numGlyphs).toBe(expectedGlyphCount);
  });
});

describe('images', () => {
  it('passes JPEG data through', async () => {
    const bytes = await createSolidImage('red').jpeg().toBuffer();

    expect(await writeImage(bytes)).toMatchObject({ Filter: 'DCTDecode', Width: 4, Height: 2, content: bytes });
  });

  it('inverts the samples of a CMYK JPEG', async () => {
    const image = await writeImage(await createSolidImage('red').toColorspace('cmyk').jpeg().toBuffer());

    expect(image).toMatchObject({ ColorSpace: 'DeviceCMYK', Decode: [1, 0, 1, 0, 1, 0, 1, 0] });
  });

  it('passes the rows of an opaque PNG through', async () => {
    const image = await writeImage(await createSolidImage('red').removeAlpha().png().toBuffer());

    expect(image.DecodeParms).toEqual({ Predictor: 15, Colors: 3, BitsPerComponent: 8, Columns: 4 });
  });

  it('splits a translucent PNG into color and mask', async () => {
    const image = await writeImage(await createSolidImage('#ff000080', 1, 1).png().toBuffer());

    expect([[...image.content], [...image.SMask.content]]).toEqual([[255, 0, 0], [128]]);
  });

  it.each(['png', 'jpeg'])('downscales a %s to 2048 pixels', async format => {
    const image = await writeImage(await createSolidImage('red', 4096, 8).removeAlpha().toFormat(format).toBuffer());

    expect(image).toMatchObject({ Width: 2048, Height: 4 });
  });

  it('replaces an image whose pixels are damaged by a gray box', async () => {
    const bytes = await createSolidImage('#ff000080').png().toBuffer();
    bytes.fill(0, bytes.indexOf('IDAT') + 4, bytes.indexOf('IDAT') + 12);

    expect(await writeImage(bytes)).toMatchObject({ Width: 1, Height: 1, ColorSpace: 'DeviceGray' });
  });
});

describe('grayscale', () => {
  const options = { isGrayscale: true };

  it('covers fills and strokes', async () => {
    const { operators } = await writePage([buildRectItem(RED), buildOutlineItem(BLUE)], options);

    expect(operators.match(/^.* (g|rg)$/gim)).toEqual(['0.302 g', '0.11 G']);
  });

  it('covers gradients', async () => {
    const page = await writePage([buildRectItem(buildGradient('linearGradient'))], options);

    expect(page.listResources('Shading')).toMatchObject([{ ColorSpace: 'DeviceGray' }]);
  });

  it('covers pattern tiles', async () => {
    const [pattern] = (await writePage([buildRectItem(buildPattern())], options)).listResources('Pattern');

    expect(String(pattern.Resources.XObject.Tile.content)).toContain('0.302 g');
  });

  it('covers PNG images', async () => {
    const image = await writeImage(await createSolidImage('red', 1, 1).removeAlpha().png().toBuffer(), options);

    expect(image).toMatchObject({ ColorSpace: 'DeviceGray', content: Buffer.of(77) });
  });

  it('covers JPEG images', async () => {
    const image = await writeImage(await createSolidImage('red', 1, 1).jpeg().toBuffer(), options);

    expect(await decodeColors(image.content)).toEqual(['#4c4c4cff']);
  });
});
