import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStore, PhotoStore, TokenStore } from '@/device/device';
import { switches } from './panel';
import { phoneName } from './tab';

const pictures = createStore(`jorakhata ${phoneName} photos`, 'photos');
const TOKEN_KEY = `session ${phoneName}`;

/** On IndexedDB, because AsyncStorage holds only about 5 MB in a browser. */
function keyValueStore(name: string): KeyValueStore {
  const values = createStore(name, 'values');
  return {
    getMany: (wanted) => getMany<string>([...wanted], values),
    setMany: (entries) =>
      switches.getState().isStorageFull
        ? Promise.reject(new Error('database or disk is full'))
        : setMany(
            entries.map(([key, value]) => [key, value]),
            values,
          ),
    removeMany: (unwanted) => delMany([...unwanted], values),
    keys: () => keys<string>(values),
  };
}

export const storage = keyValueStore(`jorakhata ${phoneName}`);
export const files = keyValueStore(`jorakhata ${phoneName} files`);
export const cache = keyValueStore(`jorakhata ${phoneName} cache`);

export const tokens: TokenStore = {
  read: () => Promise.resolve(localStorage.getItem(TOKEN_KEY) ?? undefined),
  write: (secret) => Promise.resolve(localStorage.setItem(TOKEN_KEY, secret)),
  clear: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

export const photos: PhotoStore = {
  write: (id, jpeg) => set(id, jpeg, pictures),
  read: (id) => get<string>(id, pictures),
  async uriOf(id) {
    const jpeg = await get<string>(id, pictures);
    return jpeg && `data:image/jpeg;base64,${jpeg}`;
  },
  remove: (id) => del(id, pictures),
  ids: () => keys<string>(pictures),
};
