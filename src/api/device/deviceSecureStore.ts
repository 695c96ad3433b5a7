import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from './systemServices';

/** Secrets are not restored to another device, although the database that refers to them is. */
export const deviceSecureStore: SecureStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : undefined;
  },

  async setSecret(key, secret) {
    // A service holds one entry. Its user name is unused, but Android rejects an empty one.
    await setGenericPassword(key, secret, {
      service: key,
      // Both options let an upload read its token after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
