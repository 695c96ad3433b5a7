import { buildVsdx } from '../../../test/builders/vsdx/buildVsdx';
import { createRectangle } from '../../../test/builders/vsdx/diagramSpec';
import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument, recordCrashes } from '../../../test/support/libraryData';
import type { AppStore } from '../AppStore';
import { getDocument } from '../database/documentRepository';
import { listPages } from '../database/pageRepository';
import { addDocument } from '../storage/addDocument';
import { UndrawableError } from './runEngineStep';

const PAGES = ['Plan', 'Racks', 'Power'].map(name => ({
  name,
  layers: [{ name: 'Labels' }],
  shapes: [createRectangle({ text: `${name} label`, layerIds: [0] })],
}));

async function addPendingDiagram(store: AppStore, parts = {}) {
  await store.services.fileSystem.writeFile('temporary/new', buildVsdx({ pages: PAGES, parts }));
  return addDocument(store, 'temporary/new', { folderId: null, name: 'Site', kind: 'vsdx', parseStatus: 'pending' });
}

async function prepareAllPages(store: AppStore, documentId: string) {
  await store.pages.prepareDocument(documentId);
  await store.pages.waitUntilIdle();
  return getDocument(store.database, documentId);
}

async function createPreparedDiagram(parts = {}) {
  const store = await createTestStore();
  const { id } = await addPendingDiagram(store, parts);
  return { store, document: await prepareAllPages(store, id) };
}

async function listRenderStatuses(store: AppStore, documentId: string) {
  return (await listPages(store.database, documentId)).map(page => page.renderStatus);
}

describe('preparing a diagram', () => {
  it('resolves before the pages after the first are rendered', async () => {
    const store = await createTestStore();
    const { id } = await addPendingDiagram(store);

    await store.pages.prepareDocument(id);

    expect(await listRenderStatuses(store, id)).toEqual(['ok', 'pending', 'pending']);
  });

  it('ends as ok with the page count', async () => {
    const { document } = await createPreparedDiagram();

    expect(document).toMatchObject({ parseStatus: 'ok', pageCount: 3 });
  });

  it('renders the other pages when one is damaged', async () => {
    const { store, document } = await createPreparedDiagram({ 'visio/pages/page2.xml': 'damaged' });

    expect(await listRenderStatuses(store, document.id)).toEqual(['ok', 'failed', 'ok']);
  });

  it('ends as partial when one page is damaged', async () => {
    const { document } = await createPreparedDiagram({ 'visio/pages/page2.xml': 'damaged' });

    expect(document.parseStatus).toBe('partial');
  });

  it('ends as failed, with the reason, when the page list is damaged', async () => {
    const { document } = await createPreparedDiagram({ 'visio/pages/pages.xml': 'damaged' });

    expect(document).toMatchObject({ parseStatus: 'failed', parseError: 'damaged' });
  });

  it('is finished by the next launch after the disk was full', async () => {
    const store = await createTestStore();
    const { id } = await addPendingDiagram(store);
    jest.spyOn(store.services.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(store.pages.prepareDocument(id)).rejects.toThrow('ENOSPC');
    await store.dispose();

    const restartedStore = await createTestStore(store.services);
    await restartedStore.pages.resumePendingDocuments();
    await restartedStore.pages.waitUntilIdle();

    expect((await getDocument(restartedStore.database, id)).parseStatus).toBe('ok');
  });

  it.each([
    [1, 'ok'],
    [2, 'failed'],
  ])('gives a page that ended the app %i times the status %s', async (crashCount, expectedStatus) => {
    const store = await createTestStore();
    const { id } = await addPendingDiagram(store);
    await recordCrashes(store, id, 'draw page 1', crashCount);

    await prepareAllPages(store, id);

    expect(await listRenderStatuses(store, id)).toEqual(['ok', expectedStatus, 'ok']);
  });

  it('fails a file that ended the app twice while it was opened', async () => {
    const store = await createTestStore();
    const { id } = await addPendingDiagram(store);
    await recordCrashes(store, id, 'open', 2);

    expect((await prepareAllPages(store, id)).parseStatus).toBe('failed');
  });

  it('renders the other pages only after a pause has ended', async () => {
    const store = await createTestStore();
    const document = await addPendingDiagram(store);
    const endPause = store.pages.pauseBackgroundRendering();

    await store.pages.prepareDocument(document.id);
    await store.services.yieldToEventLoop();
    await store.pages.getRasterSource(document, 2);
    expect(await listRenderStatuses(store, document.id)).toEqual(['ok', 'pending', 'ok']);

    endPause();
    await store.pages.waitUntilIdle();
    expect(await listRenderStatuses(store, document.id)).toEqual(['ok', 'ok', 'ok']);
  });

  it('renders no further page after releaseDocument', async () => {
    const store = await createTestStore();
    const { id } = await addPendingDiagram(store);
    await store.pages.prepareDocument(id);

    await store.pages.releaseDocument(id);
    await store.pages.waitUntilIdle();

    expect(await listRenderStatuses(store, id)).toEqual(['ok', 'pending', 'pending']);
  });
});

describe('the page cache', () => {
  it('rebuilds an SVG after the system empties the cache', async () => {
    const { store, document } = await createPreparedDiagram();
    await store.services.fileSystem.removePath('cache');

    const { path } = await store.pages.getRasterSource(document, 1);

    expect(await store.services.fileSystem.readText(path)).toContain('<svg');
  });

  it('serves a page index after a restart without reading the diagram', async () => {
    const { store, document } = await createPreparedDiagram();
    await store.dispose();
    const restartedStore = await createTestStore(store.services);
    await store.services.fileSystem.removePath(document.filePath);

    const { objects } = await restartedStore.pages.loadPageIndex(document, 1);

    expect(objects.map(object => object.text)).toEqual(['Racks label']);
  });

  it('keeps a separate SVG for each layer visibility', async () => {
    const { store, document } = await createPreparedDiagram();

    const { path } = await store.pages.getRasterSource(document, 0, {
      variant: { target: 'screen', visibleLayerIds: [] },
    });

    expect(await store.services.fileSystem.readText(path)).not.toContain('<path');
  });

  it('rejects the source of a failed page', async () => {
    const { store, document } = await createPreparedDiagram({ 'visio/pages/page2.xml': 'damaged' });

    await expect(store.pages.getRasterSource(document, 1)).rejects.toThrow(UndrawableError);
  });

  it('retries a page that an earlier renderer failed to draw', async () => {
    const { store, document } = await createPreparedDiagram();
    await store.services.fileSystem.removePath('cache');
    await store.database.execute(
      "UPDATE diagram_pages SET render_status = 'failed', problem = 'damaged', renderer_version = 0 WHERE page_index = 1",
    );

    await store.pages.getRasterSource(document, 1);

    expect(await listRenderStatuses(store, document.id)).toEqual(['ok', 'ok', 'ok']);
  });
});

it('draws a failed diagram again after the renderer has changed', async () => {
  const store = await createTestStore();
  const { id } = await importDocument(store);
  await store.database.runTransaction([
    { sql: "UPDATE documents SET parse_status = 'failed', parse_error = 'unexpectedError'" },
    { sql: "UPDATE diagram_pages SET render_status = 'failed', problem = 'unexpectedError', renderer_version = 0" },
  ]);

  await store.pages.resumePendingDocuments();

  expect(await getDocument(store.database, id)).toMatchObject({ parseStatus: 'ok', parseError: null });
});
