import { degrees, PDFDocument, PDFHexString, PDFName, PDFRef, type PDFPage } from 'pdf-lib';
import { createNodeEnvironment } from '../../../../scripts/engine/createNodeEnvironment';
import { addPdfAnnotation, createAnnotation, TEST_PAGE } from '../../../../test/builders/annotations';
import { inspectPdf } from '../../../../test/builders/pdfInspection';
import { AbortError } from '../../tasks/abort';
import { PdfStructureError, writeAnnotatedPdf, type ExportRequest } from './writeAnnotatedPdf';

const environment = createNodeEnvironment();
const PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==',
  'base64',
);

async function exportBytes(request: Partial<ExportRequest>, preparePage?: (page: PDFPage) => void) {
  const document = await PDFDocument.create();
  const page = document.addPage([TEST_PAGE.width, TEST_PAGE.height]);
  preparePage?.(page);
  const defaults: ExportRequest = {
    mode: 'annotations',
    pages: [TEST_PAGE],
    annotations: [],
    authorName: '',
    labels: { title: 'Notes', formatPageNumber: pageNumber => `Page ${pageNumber}` },
    loadImage: async () => ({ mimeType: 'image/png', bytes: PIXEL_PNG, width: 1, height: 1 }),
  };
  return writeAnnotatedPdf(await document.save(), { ...defaults, ...request }, environment);
}

async function exportPages(...parameters: Parameters<typeof exportBytes>) {
  return (await inspectPdf(await exportBytes(...parameters))).pages;
}

async function exportDictionary(...parameters: Parameters<typeof createAnnotation>) {
  const [page] = await exportPages({ annotations: [createAnnotation(...parameters)] });
  return page.Annots[0];
}

function addEarlierNote(page: PDFPage) {
  const noteRef = addPdfAnnotation(page, { Subtype: 'Text', Contents: PDFHexString.fromText('Earlier remark') });
  addPdfAnnotation(page, { Subtype: 'Popup', Parent: noteRef });
}

describe('mode annotations', () => {
  it.each([
    ['note', { Subtype: 'Text', Name: 'Comment', Contents: 'Check this' }],
    ['highlight', { Subtype: 'Highlight', QuadPoints: [100, 700, 300, 700, 100, 600, 300, 600] }],
    ['ink', { Subtype: 'Ink', InkList: [[100, 700, 300, 600]], BS: { W: 2 } }],
    ['arrow', { Subtype: 'Line', L: [100, 700, 300, 600], LE: ['None', 'OpenArrow'] }],
    ['line', { Subtype: 'Line', LE: ['None', 'None'] }],
    ['oval', { Subtype: 'Circle', Rect: [98, 598, 302, 702], RD: [1, 1, 1, 1] }],
    ['rectangle', { Subtype: 'Square' }],
    ['stamp', { Subtype: 'Stamp', Name: 'Approved' }],
    ['image', { Subtype: 'Stamp', Rect: [100, 600, 300, 700] }],
  ] as const)(
    'writes a %s as a printable standard annotation with an appearance stream',
    async (type, expectedEntries) => {
      expect(await exportDictionary(type)).toMatchObject({ ...expectedEntries, F: 4, AP: { N: { Subtype: 'Form' } } });
    },
  );

  it('writes a note that shows its text as FreeText', async () => {
    expect(await exportDictionary('note', { isTextShown: true })).toMatchObject({ Subtype: 'FreeText' });
  });

  it('puts the opacity into the appearance stream as well as CA', async () => {
    const { CA, AP } = await exportDictionary('oval', { opacity: 0.5 });

    expect([CA, ...Object.values(AP.N.Resources.ExtGState)]).toEqual([0.5, { CA: 0.5 }]);
  });

  it('keeps a comment with PDF syntax and non-Latin letters as text', async () => {
    const text = ') /JS (x) \\ >> endobj 確認';

    expect(await exportDictionary('oval', { text })).toMatchObject({ Contents: text });
  });

  it('names the author', async () => {
    const [page] = await exportPages({ annotations: [createAnnotation('oval')], authorName: 'Site office' });

    expect(page.Annots[0].T).toBe('Site office');
  });

  it('counter-rotates a stamp on a rotated page', async () => {
    const rotatedPage = { width: 800, height: 600, userSpaceToPage: { a: 0, b: 1, c: 1, d: 0, e: 0, f: 0 } };
    const request = { annotations: [createAnnotation('stamp')], pages: [rotatedPage] };

    const [page] = await exportPages(request, pdfPage => pdfPage.setRotation(degrees(90)));

    expect(page.Annots[0]).toMatchObject({
      Rect: [100, 100, 200, 300],
      AP: { N: { Matrix: [0, 1, -1, 0, 200, 100] } },
    });
  });

  it('keeps the annotations that the file already has', async () => {
    const [page] = await exportPages({ annotations: [createAnnotation('oval')] }, addEarlierNote);

    expect(page.Annots).toMatchObject([{ Subtype: 'Text' }, { Subtype: 'Popup' }, { Subtype: 'Circle' }]);
  });
});

describe('mode flattened', () => {
  it('restores the graphics state of the page before it draws the annotations', async () => {
    const [page] = await exportPages({ mode: 'flattened', annotations: [createAnnotation('line')] }, ({ node, doc }) =>
      node.set(PDFName.Contents, doc.context.register(doc.context.stream('2 0 0 2 0 0 cm'))),
    );

    expect(page.Contents.map(stream => stream.content).join('')).toMatch(/^q\n2 0 0 2 0 0 cm\nQ\n.* Do Q$/);
  });

  it('draws an earlier appearance stream into its rectangle', async () => {
    const [page] = await exportPages({ mode: 'flattened' }, pdfPage => {
      const { context } = pdfPage.doc;
      const formRef = context.register(context.stream('0 0 10 10 re f', { BBox: [0, 0, 10, 10] }));
      addPdfAnnotation(pdfPage, { Subtype: 'Square', AP: { N: formRef } });
    });

    expect(String(page.Contents.pop().content)).toContain('4 0 0 2 100 100 cm');
  });

  it('draws earlier markup that has no appearance stream', async () => {
    const [page] = await exportPages({ mode: 'flattened' }, pdfPage =>
      addPdfAnnotation(pdfPage, { Subtype: 'Line', L: [100, 100, 140, 120], C: [0, 0, 1] }),
    );

    expect(String(page.listResources('XObject')[0].content)).toMatch(/0 0 1 RG.*100 700 m\n140 680 l/s);
  });

  it('leaves no trace of the text of an earlier note', async () => {
    const bytes = await exportBytes({ mode: 'flattened' }, addEarlierNote);

    expect(Buffer.from(bytes).includes(PDFHexString.fromText('Earlier remark').toString())).toBe(false);
  });

  it('removes notes and popups, and keeps links and form fields', async () => {
    const [page] = await exportPages({ mode: 'flattened' }, pdfPage => {
      addEarlierNote(pdfPage);
      addPdfAnnotation(pdfPage, { Subtype: 'Link' });
      addPdfAnnotation(pdfPage, { Subtype: 'Widget' });
    });

    expect(page.Annots).toMatchObject([{ Subtype: 'Link' }, { Subtype: 'Widget' }]);
  });

  it('does not draw hidden markup', async () => {
    const [page] = await exportPages({ mode: 'flattened' }, pdfPage =>
      addPdfAnnotation(pdfPage, { Subtype: 'Square', F: 2 }),
    );

    expect(page.listResources('XObject')).toEqual([]);
  });

  it('appends no page for a note', async () => {
    expect(await exportPages({ mode: 'flattened', annotations: [createAnnotation('note')] })).toHaveLength(1);
  });
});

describe('mode flattenedWithNotes', () => {
  const mode = 'flattenedWithNotes';

  it('numbers earlier notes and new comments on an appended page', async () => {
    const annotations = [createAnnotation('oval', { text: 'Wrong valve' })];

    const pages = await exportPages({ mode, annotations, authorName: 'Site office' }, addEarlierNote);

    expect(pages[1].text).toBe(
      ['Notes', '1', 'Page 1', 'Earlier remark', '2', 'Page 1 · Site office', 'Wrong valve'].join(''),
    );
  });

  it('continues a long note on further pages without losing a line', async () => {
    const lines = Array.from({ length: 100 }, (_value, index) => `line ${index};`);

    const pages = await exportPages({ mode, annotations: [createAnnotation('note', { text: lines.join('\n') })] });

    expect(pages).toHaveLength(4);
    expect(pages.map(page => page.text).join('')).toContain(lines.join(''));
  });

  it('appends no page when no annotation has text', async () => {
    expect(await exportPages({ mode, annotations: [createAnnotation('oval')] })).toHaveLength(1);
  });
});

it.each(['annotations', 'flattened'] as const)('keeps bookmarks and the form in mode %s', async mode => {
  const bytes = await exportBytes(
    { mode, annotations: [createAnnotation('oval')] },
    ({ doc: { catalog, context } }) => {
      catalog.set(PDFName.of('Outlines'), context.register(context.obj({ Count: 3 })));
      catalog.set(PDFName.of('AcroForm'), context.register(context.obj({ Fields: [{ FT: 'Tx' }] })));
    },
  );

  expect((await inspectPdf(bytes)).catalog).toMatchObject({
    Outlines: { Count: 3 },
    AcroForm: { Fields: [{ FT: 'Tx' }] },
  });
});

it('drops the linearization dictionary, whose offsets no longer hold', async () => {
  const bytes = await exportBytes({}, ({ doc: { context } }) => context.register(context.obj({ Linearized: 1 })));

  expect(Buffer.from(bytes).includes('Linearized')).toBe(false);
});

it('gives every object number a cross-reference entry, also those of removed objects', async () => {
  const text = Buffer.from(await exportBytes({ mode: 'flattened' }, addEarlierNote)).toString('latin1');

  expect(text.match(/^\d{10} \d{5} [fn] $/gm)).toHaveLength(Number(/\/Size (\d+)/.exec(text)?.[1]));
});

it('rejects with AbortError when signal is aborted during the export', async () => {
  const controller = new AbortController();

  const exportPromise = exportBytes({
    signal: controller.signal,
    onProgress: fraction => fraction > 0.5 && controller.abort(),
  });

  await expect(exportPromise).rejects.toThrow(AbortError);
});

it('rejects a file whose pages are not those that the screen showed', async () => {
  await expect(exportBytes({ pages: [TEST_PAGE, TEST_PAGE] })).rejects.toThrow(PdfStructureError);
});

it('rejects a file whose page tree refers to a missing object', async () => {
  const exportPromise = exportBytes({}, ({ doc }) => doc.catalog.Pages().Kids().push(PDFRef.of(999)));

  await expect(exportPromise).rejects.toThrow(PdfStructureError);
});

it('rejects a file whose page has a parent outside the page tree', async () => {
  const exportPromise = exportBytes({ mode: 'flattened' }, ({ node }) =>
    node.setParent(node.context.register(node.context.obj({}))),
  );

  await expect(exportPromise).rejects.toThrow(PdfStructureError);
});
