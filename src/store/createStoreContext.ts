import { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../api/AppServices';
import { SerialQueue } from '../utils/tasks/SerialQueue';
import type { EngineEnvironment } from '../utils/visio/Diagram';
import { migrateDatabase } from './database/migrateDatabase';
import { MIGRATIONS } from './database/migrations';
import { loadPreferenceStore } from './preferences/PreferenceStore';
import type { StoreContext } from './StoreContext';

async function createEngineEnvironment(services: AppServices): Promise<EngineEnvironment> {
  const { FontLibrary } = await import('../utils/text/FontLibrary');
  return {
    fontLibrary: new FontLibrary(
      fileName => services.bundledAssets.readAsset(`fonts/${fileName}`),
      services.yieldToEventLoop,
    ),
    imageProcessor: services.imageProcessor,
    streamCompressor: services.streamCompressor,
    yieldToEventLoop: services.yieldToEventLoop,
  };
}

// Queries read local data: they run offline, a repeated failure would fail again, and only a write makes them stale.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Opens and migrates the database. A database that fails to open is left as it is. */
export async function createStoreContext(services: AppServices): Promise<StoreContext> {
  const database = await services.openDatabase();
  try {
    await migrateDatabase(database, MIGRATIONS);
    let environmentPromise: Promise<EngineEnvironment> | undefined;
    return {
      services,
      database,
      queryClient: createQueryClient(),
      preferences: await loadPreferenceStore(database),
      libraryChangeQueue: new SerialQueue(),
      loadEngineEnvironment: () => (environmentPromise ??= createEngineEnvironment(services)),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
