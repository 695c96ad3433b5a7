import { createTestServices } from '../../../test/support/createTestServices';
import { createTestStore } from '../../../test/support/createTestStore';

const SORT_ORDER = { key: 'sortOrder', defaultValue: { field: 'date' } };

it('returns the default of a preference that was never set', async () => {
  const { preferences } = await createTestStore();

  expect(preferences.getValue(SORT_ORDER)).toEqual({ field: 'date' });
});

it('keeps a value across restarts', async () => {
  const services = createTestServices();
  const firstStore = await createTestStore(services);
  await firstStore.preferences.setValue(SORT_ORDER, { field: 'name' });
  await firstStore.dispose();

  const { preferences } = await createTestStore(services);

  expect(preferences.getValue(SORT_ORDER)).toEqual({ field: 'name' });
});
