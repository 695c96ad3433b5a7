import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SystemFlag } from './systemServices';

/** False until the system first reports a connection. */
export function createOnlineStatus(): SystemFlag {
  const store = createStore<boolean>(() => false);
  // By default, NetInfo polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected === true));
  return convertToFlag(store);
}

/** False in iOS's `inactive` state too, because the user can end the app from the app switcher. */
export function createForegroundStatus(): SystemFlag {
  const store = createStore<boolean>(() => AppState.currentState === 'active');
  AppState.addEventListener('change', state => store.setState(state === 'active'));
  return convertToFlag(store);
}

function convertToFlag(store: StoreApi<boolean>): SystemFlag {
  return { getValue: store.getState, subscribe: listener => store.subscribe(value => listener(value)) };
}
