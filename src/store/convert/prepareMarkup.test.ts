import { createRectangle } from '../../../test/builders/vsdx/diagramSpec';
import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument } from '../../../test/support/libraryData';
import {
  createSiteFile,
  listPdfPaths,
  readPdfPages,
  RECTANGLE_CENTER,
  type VsdxSpec,
} from '../../../test/support/viewerData';
import { getRectCenter } from '../../utils/graphics/geometry';
import { DEFAULT_CONVERT_SETTINGS, type ConvertSettings } from '../../utils/pdf/convertSettings';
import { updateDocument } from '../database/documentRepository';
import { getPage } from '../database/pageRepository';
import { setVisibleLayerIds } from '../viewState/layerVisibility';
import { convertDiagramToDocument, type ConversionOptions } from './convertDiagram';
import { prepareMarkup } from './prepareMarkup';
import { CONVERT_SETTINGS_PREFERENCE } from './rememberedSettings';

const failedPageText = 'Not drawn';
const THIRD_PAGE_POSITION = { pageIndex: 2, center: { x: 198, y: 306 }, scale: 2, isFitted: false };
const LETTER_PORTRAIT: ConvertSettings = { ...DEFAULT_CONVERT_SETTINGS, paper: 'letter', orientation: 'portrait' };

async function setUpDiagram(spec?: VsdxSpec) {
  const store = await createTestStore();
  const diagram = await importDocument(store, createSiteFile(spec));
  return {
    store,
    diagram,
    addPdf: async (options?: Partial<ConversionOptions>) =>
      (await convertDiagramToDocument(store, diagram, { failedPageText, ...options })).pdfDocument,
    markUpThirdPage: () => prepareMarkup(store, diagram, THIRD_PAGE_POSITION, { failedPageText }),
  };
}

it('makes a PDF by the default conversion, whatever the remembered settings are', async () => {
  const { store, markUpThirdPage } = await setUpDiagram();
  await store.preferences.setValue(CONVERT_SETTINGS_PREFERENCE, { settings: LETTER_PORTRAIT });

  await markUpThirdPage();

  const pages = await readPdfPages(store.services, listPdfPaths(store.services)[0]);
  expect(pages).toMatchObject(Array(3).fill({ width: 792, height: 612 }));
});

it('keeps the position in a new PDF', async () => {
  const { markUpThirdPage } = await setUpDiagram();

  expect((await markUpThirdPage()).position).toEqual(THIRD_PAGE_POSITION);
});

it('skips a more recent PDF that lacks the page', async () => {
  const { addPdf, markUpThirdPage } = await setUpDiagram();
  const completePdf = await addPdf();
  await addPdf({ pageIndexes: [0] });

  expect((await markUpThirdPage()).documentId).toBe(completePdf.id);
});

it('opens the PDF that was changed last', async () => {
  const { store, addPdf, markUpThirdPage } = await setUpDiagram();
  const olderPdf = await addPdf();
  await addPdf();
  await updateDocument(store.database, olderPdf.id, { updatedAt: new Date(Date.now() + 1000).toISOString() });

  expect((await markUpThirdPage()).documentId).toBe(olderPdf.id);
});

it('maps the position to the page, scale and offset of the PDF', async () => {
  const { addPdf, markUpThirdPage } = await setUpDiagram();
  await addPdf({ pageIndexes: [0, 2], settings: LETTER_PORTRAIT });

  const { position } = await markUpThirdPage();

  expect(position).toEqual({
    pageIndex: 1,
    center: { x: expect.closeTo(612 / 4), y: expect.closeTo(792 / 2) },
    scale: expect.closeTo((2 * 792) / 612),
    isFitted: false,
  });
});

it('maps a position in an overview to the printed page', async () => {
  const outsideShapes = Array(10).fill(createRectangle({ x: 30 }));
  const { store, diagram } = await setUpDiagram({
    pages: [{ shapes: [createRectangle({ text: 'Pump' }), ...outsideShapes] }],
  });
  const [{ bounds }] = (await store.pages.loadPageIndex(diagram, 0)).objects;
  const viewerPosition = { pageIndex: 0, center: getRectCenter(bounds), scale: 144 / bounds.width, isFitted: false };

  const { position } = await prepareMarkup(store, diagram, viewerPosition, { failedPageText });

  expect(position).toMatchObject({
    center: { x: expect.closeTo(RECTANGLE_CENTER.x, 0), y: expect.closeTo(RECTANGLE_CENTER.y, 0) },
    scale: expect.closeTo(1),
  });
});

it.each([
  [[0], false],
  [[], true],
])('with visibleLayerIds %j after the conversion, reports hasOtherLayers %s', async (visibleLayerIds, expected) => {
  const { store, diagram, addPdf, markUpThirdPage } = await setUpDiagram();
  await addPdf();
  await setVisibleLayerIds(store, await getPage(store.database, diagram.id, 2), visibleLayerIds);

  expect((await markUpThirdPage()).hasOtherLayers).toBe(expected);
});
