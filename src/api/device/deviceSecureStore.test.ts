import { NativeModules } from 'react-native';
import { deviceSecureStore } from './deviceSecureStore';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  require('react-native').NativeModules.RNKeychainManager = {
    setGenericPasswordForOptions: jest.fn(async ({ service }, username, password) => {
      if (!username || !password) throw new Error('you passed empty or null username/password');
      credentialsByService.set(service, { username, password });
    }),
    getGenericPasswordForOptions: async ({ service }) => credentialsByService.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) => credentialsByService.delete(service),
  };
  return jest.requireActual('react-native-keychain');
});

it('keeps one secret per key', async () => {
  await deviceSecureStore.setSecret('dropbox', 'first');
  await deviceSecureStore.setSecret('gdrive', 'second');

  expect(await deviceSecureStore.getSecret('dropbox')).toBe('first');
});

it('returns undefined for a deleted secret', async () => {
  await deviceSecureStore.setSecret('dropbox', 'token');

  await deviceSecureStore.deleteSecret('dropbox');

  expect(await deviceSecureStore.getSecret('dropbox')).toBeUndefined();
});

it('keeps a secret on this device and readable without a prompt', async () => {
  await deviceSecureStore.setSecret('dropbox', 'token');

  expect(NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
