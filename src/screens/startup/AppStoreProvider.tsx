import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { createAppStore, type AppStore } from '../../store/AppStore';
import { NewerDatabaseError } from '../../store/database/migrateDatabase';
import { AppStoreContext } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { StartupProblemScreen, type StartupProblem } from './StartupProblemScreen';

/** Renders `children` once the store is open. The launch screen stays up until then. */
export function AppStoreProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [store, setStore] = useState<AppStore>();
  const [problem, setProblem] = useState<StartupProblem>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const storePromise = createAppStore(services).catch((error: unknown) => {
      setProblem(error instanceof NewerDatabaseError ? 'newerDatabase' : 'databaseUnavailable');
      return undefined;
    });
    storePromise.then(setStore);
    return () => {
      storePromise.then(openedStore => openedStore?.dispose());
    };
  }, [services, attemptCount]);

  if (store) {
    return (
      <AppStoreContext value={store}>
        <QueryClientProvider client={store.queryClient}>{children}</QueryClientProvider>
      </AppStoreContext>
    );
  }
  return problem ? <StartupProblemScreen problem={problem} onAction={() => setAttemptCount(attemptCount + 1)} /> : null;
}
