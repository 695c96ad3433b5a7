import { inspectPdf } from '../../../test/builders/pdfInspection';
import { createSolidImage } from '../../../test/builders/pictures/bitmaps';
import { buildImageItem, buildRectItem } from '../../../test/builders/pictures/displayItems';
import { createTestContext } from '../../../test/builders/pictures/rasterize';
import { AbortError } from '../tasks/abort';
import { DEFAULT_CONVERT_SETTINGS } from './convertSettings';
import { convertToPdf } from './convertToPdf';

const PAGES = [
  { name: 'Plan (1) \\', widthIn: 2, heightIn: 1 },
  { name: 'Racks', widthIn: 1, heightIn: 3 },
  { name: '配線', widthIn: 4, heightIn: 4 },
];
const LINK_RECT = { x: 10, y: 10, width: 20, height: 30 };

/** The first page has `items` and `links`, or fails with `error`. */
function buildDiagram({ items = [], links = [], error } = {}) {
  const buildDisplayList = jest.fn(async pageIndex => {
    if (error && pageIndex === 0) throw error;
    const { widthIn, heightIn } = PAGES[pageIndex];
    const displayList = { width: 72 * widthIn, height: 72 * heightIn, items: pageIndex === 0 ? items : [] };
    return { displayList, links: pageIndex === 0 ? links : [], warnings: [] };
  });
  return { pages: PAGES, buildDisplayList };
}

async function convertDiagram(diagram, { settings, ...request } = {}, environment = {}) {
  const bytes = await convertToPdf(
    diagram,
    {
      pageIndexes: [0, 1, 2],
      title: 'Site',
      failedPageText: 'Failed',
      settings: { ...DEFAULT_CONVERT_SETTINGS, ...settings },
      ...request,
    },
    { ...createTestContext(), yieldToEventLoop: async () => {}, ...environment },
  );
  return inspectPdf(bytes);
}

it('gives each page its own size under "Fit to drawing"', async () => {
  const { pages } = await convertDiagram(buildDiagram());

  expect(pages.map(page => page.MediaBox.join(' '))).toEqual(['0 0 144 72', '0 0 72 216', '0 0 288 288']);
});

it('puts the chosen pages on the chosen paper', async () => {
  const { pages } = await convertDiagram(buildDiagram(), {
    pageIndexes: [0, 2],
    settings: { paper: 'a4', orientation: 'landscape' },
  });

  expect(pages.map(page => page.MediaBox.join(' '))).toEqual(['0 0 841.89 595.276', '0 0 841.89 595.276']);
});

it('draws for print, with the chosen background and layers', async () => {
  const diagram = buildDiagram();

  await convertDiagram(diagram, {
    pageIndexes: [1],
    settings: { background: 'white' },
    visibleLayerIdsByPageIndex: new Map([[1, [4]]]),
  });

  expect(diagram.buildDisplayList.mock.calls).toEqual([
    [1, { target: 'print', background: 'white', visibleLayerIds: [4] }],
  ]);
});

it('keeps the characters of the title', async () => {
  expect((await convertDiagram(buildDiagram(), { title: 'План) \\' })).title).toBe('План) \\');
});

it('bookmarks each page under its name', async () => {
  const { catalog, pages } = await convertDiagram(buildDiagram(), { pageIndexes: [0, 2] });

  expect(catalog.Outlines.First).toMatchObject({
    Title: 'Plan (1) \\',
    Next: { Title: '配線', Dest: `[ ${pages[1].reference} /Fit ]` },
  });
});

it('writes no bookmarks when they are off', async () => {
  expect((await convertDiagram(buildDiagram(), { settings: { bookmarks: false } })).catalog.Outlines).toBeUndefined();
});

it('links a shape to its web address', async () => {
  const links = [{ rect: LINK_RECT, target: { type: 'url', url: 'https://example.com/a%20(b) é' } }];

  const { pages } = await convertDiagram(buildDiagram({ links }));

  expect(pages[0].Annots).toMatchObject([
    { Rect: [10, 32, 30, 62], A: { URI: 'https://example.com/a%20(b)%20%C3%A9' } },
  ]);
});

it('links only to the pages that were converted', async () => {
  const links = [1, 2].map(pageIndex => ({ rect: LINK_RECT, target: { type: 'page', pageIndex } }));

  const { pages } = await convertDiagram(buildDiagram({ links }), { pageIndexes: [0, 2] });

  expect(pages[0].Annots).toMatchObject([{ Dest: `[ ${pages[1].reference} /Fit ]` }]);
});

it.each([
  ['cannot be built', { error: new Error('damaged') }],
  ['has a coordinate that is not a number', { items: [buildRectItem(0, [0, 0, NaN, 1])] }],
])('puts a message in the place of a page that %s', async (_, firstPage) => {
  const onPageError = jest.fn();

  const { pages } = await convertDiagram(buildDiagram(firstPage), { onPageError });

  expect(pages.map(page => page.text)).toEqual(['Failed', '', '']);
  expect(onPageError.mock.calls).toEqual([[0, expect.any(Error)]]);
});

it('fails as a whole when the image processor does not answer', async () => {
  const items = [await buildImageItem(await createSolidImage('#ff000080').png().toBuffer())];
  const imageProcessor = { extractSamples: () => Promise.reject(new Error('timeout')) };

  await expect(convertDiagram(buildDiagram({ items }), {}, { imageProcessor })).rejects.toThrow('timeout');
});

it('reports each finished page', async () => {
  const onProgress = jest.fn();

  await convertDiagram(buildDiagram(), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3]);
});

it('stops at the page during which it is canceled', async () => {
  const diagram = buildDiagram();
  const controller = new AbortController();

  const conversion = convertDiagram(diagram, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(conversion).rejects.toThrow(AbortError);
  expect(diagram.buildDisplayList).toHaveBeenCalledTimes(1);
});
