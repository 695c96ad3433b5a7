import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument, listStoredFileNames } from '../../../test/support/libraryData';
import {
  createSiteFile,
  DAMAGED_SECOND_PAGE,
  listPdfPaths,
  readPdfPages,
  type VsdxSpec,
} from '../../../test/support/viewerData';
import { AbortError } from '../../utils/tasks/abort';
import { getPage } from '../database/pageRepository';
import { NotEnoughStorageError } from '../storage/freeStorage';
import { setVisibleLayerIds } from '../viewState/layerVisibility';
import { convertDiagramToBytes, convertDiagramToDocument, type ConversionOptions } from './convertDiagram';

const failedPageText = 'Not drawn';

async function setUpDiagram(spec?: VsdxSpec) {
  const store = await createTestStore();
  const diagram = await importDocument(store, createSiteFile(spec));
  const convertDiagram = (options?: Partial<ConversionOptions>) =>
    convertDiagramToDocument(store, diagram, { failedPageText, ...options });
  const convertToTexts = async () => {
    const { pdfDocument } = await convertDiagram();
    return (await readPdfPages(store.services, pdfDocument.filePath)).map(page => page.text);
  };
  return { store, diagram, convertDiagram, convertToTexts };
}

it('converts all pages by default', async () => {
  const { convertToTexts } = await setUpDiagram();

  expect(await convertToTexts()).toEqual(['Plan label', 'Racks label', 'Power label']);
});

it('records the source and the page count of the PDF', async () => {
  const { diagram, convertDiagram } = await setUpDiagram();

  const { pdfDocument } = await convertDiagram({ pageIndexes: [0, 2] });

  expect(pdfDocument).toMatchObject({ kind: 'pdf', sourceDocumentId: diagram.id, pageCount: 2, parseStatus: 'ok' });
});

it('numbers the names of later PDFs', async () => {
  const { store, convertDiagram } = await setUpDiagram();

  await Promise.all([convertDiagram(), convertDiagram(), convertDiagram()]);

  expect(await listStoredFileNames(store)).toEqual(['Site (2).pdf', 'Site (3).pdf', 'Site.pdf', 'Site.vsdx']);
});

it('leaves out a layer on the page where the user has hidden it', async () => {
  const { store, diagram, convertToTexts } = await setUpDiagram();
  await setVisibleLayerIds(store, await getPage(store.database, diagram.id, 1), []);

  expect(await convertToTexts()).toEqual(['Plan label', '', 'Power label']);
});

it('reports a page that cannot be drawn', async () => {
  const { convertDiagram } = await setUpDiagram({ parts: DAMAGED_SECOND_PAGE });

  expect((await convertDiagram()).failedPageIndexes).toEqual([1]);
});

it('does not draw a page again that has ended the app', async () => {
  const { store, convertToTexts } = await setUpDiagram();
  await store.database.execute(
    "UPDATE diagram_pages SET render_status = 'failed', problem = 'unexpectedError' WHERE page_index = 1",
  );

  expect(await convertToTexts()).toEqual(['Plan label', failedPageText, 'Power label']);
});

it('reports progress after each page', async () => {
  const { convertDiagram } = await setUpDiagram();
  const fractions: number[] = [];

  await convertDiagram({ pageIndexes: [0, 2], onProgress: fraction => fractions.push(fraction) });

  expect(fractions).toEqual([0.5, 1]);
});

it('refuses to start with less than 50 MB free', async () => {
  const { store, convertDiagram } = await setUpDiagram();
  store.services.fileSystem.freeBytes = 49_000_000;

  await expect(convertDiagram()).rejects.toThrow(NotEnoughStorageError);
});

it('adds nothing when it is canceled', async () => {
  const { store, convertDiagram } = await setUpDiagram();
  const controller = new AbortController();

  const conversionPromise = convertDiagram({ signal: controller.signal, onProgress: () => controller.abort() });

  await expect(conversionPromise).rejects.toThrow(AbortError);
  expect(await listStoredFileNames(store)).toEqual(['Site.vsdx']);
});

it('leaves no file behind when the database write fails', async () => {
  const { store, convertDiagram } = await setUpDiagram();
  jest.spyOn(store.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(convertDiagram()).rejects.toThrow('disk is full');

  expect(listPdfPaths(store.services)).toEqual([]);
});

it('adds no document when it converts to bytes', async () => {
  const { store, diagram } = await setUpDiagram();

  await convertDiagramToBytes(store, diagram, { failedPageText });

  expect(await listStoredFileNames(store)).toEqual(['Site.vsdx']);
});
