import { createAppStore, type AppStore } from '../../src/store/AppStore';
import { createTestServices, type TestServices } from './createTestServices';

const openStores: AppStore[] = [];

afterEach(() => Promise.all(openStores.splice(0).map(store => store.dispose())));

export async function createTestStore(services: TestServices = createTestServices()) {
  const store = await createAppStore(services);
  openStores.push(store);
  return { ...store, services };
}
