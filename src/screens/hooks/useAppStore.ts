import { createContext, useContext } from 'react';
import type { AppStore } from '../../store/AppStore';

export const AppStoreContext = createContext<AppStore | undefined>(undefined);

export function useAppStore(): AppStore {
  const store = useContext(AppStoreContext);
  if (store === undefined) throw new Error('useAppStore was called outside AppStoreContext');
  return store;
}
