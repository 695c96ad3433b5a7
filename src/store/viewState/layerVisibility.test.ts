import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument } from '../../../test/support/libraryData';
import { createSiteFile } from '../../../test/support/viewerData';
import { getPage } from '../database/pageRepository';
import { getLayerOverrides } from '../database/viewStateRepository';
import { setVisibleLayerIds } from './layerVisibility';

async function setUpHiddenLayer() {
  const store = await createTestStore();
  const { id } = await importDocument(store, createSiteFile());
  const page = await getPage(store.database, id, 1);
  await setVisibleLayerIds(store, page, []);
  return { store, page };
}

it('overrides the layers of one page only', async () => {
  const { store, page } = await setUpHiddenLayer();

  expect(await getLayerOverrides(store.database, page.documentId)).toEqual(new Map([[1, []]]));
});

it('drops the override when the layers are switched back to those of the file', async () => {
  const { store, page } = await setUpHiddenLayer();

  await setVisibleLayerIds(store, page, [0]);

  expect(await getLayerOverrides(store.database, page.documentId)).toEqual(new Map());
});
