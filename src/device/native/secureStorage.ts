import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage } from '@device/storage';

/** Items stay on this device, and are readable while it is locked so that background sync runs. */
export const nativeSecureStorage: KeyValueStorage = {
  async getItem(key) {
    const item = await getGenericPassword({ service: key });
    return item ? item.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`keychain did not store key ${key}`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
