import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStore, TokenStore } from '../device';

export const storage: KeyValueStore = {
  async getMany(keys) {
    // iOS rejects the whole call for one file that it cannot decode, and then forgets that key.
    const pairs = await AsyncStorage.multiGet(keys).catch(() => AsyncStorage.multiGet(keys));
    const found = new Map(pairs);
    return keys.map((key) => found.get(key) ?? undefined);
  },
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};

const service = 'jorakhata.session';

export const tokenStore: TokenStore = {
  async read() {
    const found = await getGenericPassword({ service });
    return found ? found.password : undefined;
  },
  async write(secret) {
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', secret, { service, accessible });
  },
  async clear() {
    await resetGenericPassword({ service });
  },
};
