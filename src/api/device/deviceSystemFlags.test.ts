import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createForegroundStatus, createOnlineStatus } from './deviceSystemFlags';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const emitNetworkState = state => jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);
const emitAppState = state => jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

it('is online when the system reports a connection', () => {
  const onlineStatus = createOnlineStatus();

  // Without reachability requests, isInternetReachable is always false on iOS.
  emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(onlineStatus.getValue()).toBe(true);
});

it('turns reachability requests off', () => {
  createOnlineStatus();

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('reports leaving and entering the foreground once each', () => {
  AppState.currentState = 'active';
  const listener = jest.fn();
  createForegroundStatus().subscribe(listener);

  ['inactive', 'background', 'active'].forEach(emitAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createOnlineStatus().subscribe(listener);

  unsubscribe();
  emitNetworkState({ isConnected: true });

  expect(listener).not.toHaveBeenCalled();
});
