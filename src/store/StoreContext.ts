import type { QueryClient } from '@tanstack/react-query';
import type { AppServices } from '../api/AppServices';
import type { SqlDatabase } from '../api/device/SqlDatabase';
import type { SerialQueue } from '../utils/tasks/SerialQueue';
import type { EngineEnvironment } from '../utils/visio/Diagram';
import type { PreferenceStore } from './preferences/PreferenceStore';

/** What every workflow needs. Workflows without state of their own are functions that take this first. */
export interface StoreContext {
  services: AppServices;
  database: SqlDatabase;
  /** Caches what screens read. A workflow invalidates the queries whose rows it changes. */
  queryClient: QueryClient;
  preferences: PreferenceStore;
  /** Used through `changeLibrary`. */
  libraryChangeQueue: SerialQueue;
  /** Loads the font code on first use, so that startup does not pay for it. */
  loadEngineEnvironment(): Promise<EngineEnvironment>;
}
