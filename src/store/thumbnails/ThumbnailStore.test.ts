import { waitFor } from '@testing-library/react-native';
import type { View } from 'react-native';
import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument, listStoredPaths, type TestStore } from '../../../test/support/libraryData';
import { updateDocument, type Document } from '../database/documentRepository';
import { deleteItems } from '../files/deleteItems';
import { clearCache } from '../settings/storageUsage';

let store: TestStore;
let document: Document;
let detachHost: () => void;

beforeEach(async () => {
  store = await createTestStore();
  document = await importDocument(store);
  detachHost = store.thumbnails.captureRequest.subscribe(request => request?.onReady({} as View));
});

function loadThumbnail() {
  return store.queryClient.fetchQuery(store.thumbnails.getQuery(document));
}

function listThumbnailPaths() {
  return listStoredPaths(store.services).filter(path => path.endsWith('.png'));
}

it('has the proportions of the first page', async () => {
  expect((await loadThumbnail()).aspectRatio).toBeCloseTo(11 / 8.5, 2);
});

it('reuses the thumbnail of an unchanged document', async () => {
  const firstThumbnail = await loadThumbnail();

  expect(await loadThumbnail()).toEqual(firstThumbnail);
});

it('replaces the thumbnail after the document changes', async () => {
  const firstThumbnail = await loadThumbnail();
  await updateDocument(store.database, document.id, { updatedAt: '2999-01-01T00:00:00.000Z' });

  const { path } = await loadThumbnail();

  expect(path).not.toBe(firstThumbnail.path);
  expect(listThumbnailPaths()).toEqual([path]);
});

it('rebuilds the thumbnail after the cache is cleared', async () => {
  await loadThumbnail();
  await clearCache(store);

  const { path } = await loadThumbnail();

  expect(listThumbnailPaths()).toEqual([path]);
});

it('leaves no file when the document is deleted during the capture', async () => {
  detachHost();
  const thumbnailPromise = loadThumbnail();
  await waitFor(() => expect(store.thumbnails.captureRequest.getState()).not.toBeNull());
  await deleteItems(store, [document.id]);

  store.thumbnails.captureRequest.getState()!.onReady({} as View);
  await thumbnailPromise;

  expect(listStoredPaths(store.services)).toEqual([]);
});
