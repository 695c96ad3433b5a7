import { createRectangle } from '../../../test/builders/vsdx/diagramSpec';
import { createTestStore } from '../../../test/support/createTestStore';
import { importDocument } from '../../../test/support/libraryData';
import { createSiteFile } from '../../../test/support/viewerData';
import { getPage } from '../database/pageRepository';
import { getLayerOverrides } from '../database/viewStateRepository';
import { setVisibleLayerIds, switchLayers } from './layerVisibility';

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

it('hides both layers when the second is switched before the first is stored', async () => {
  const store = await createTestStore();
  const layers = [{ name: 'Walls' }, { name: 'Power' }, { name: 'Data' }];
  const shapes = [0, 1, 2].map(layerId => createRectangle({ layerIds: [layerId] }));
  const { id } = await importDocument(store, createSiteFile({ pages: [{ layers, shapes }] }));
  const page = await getPage(store.database, id, 0);

  await Promise.all([switchLayers(store, page, [0], false), switchLayers(store, page, [1], false)]);

  expect(await getLayerOverrides(store.database, id)).toEqual(new Map([[0, [2]]]));
});
