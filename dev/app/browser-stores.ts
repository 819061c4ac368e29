import { createStore, del, delMany, get, getMany, keys, set, setMany, update } from 'idb-keyval';
import type { FileStore, PhotoStore, TokenStore } from '@/device/device';
import { switches } from './panel';
import { phoneName } from './tab';

const pictures = createStore(`jorakhata ${phoneName} photos`, 'photos');
const TOKEN_KEY = `session ${phoneName}`;

/** On IndexedDB, because AsyncStorage holds only about 5 MB in a browser. */
function keyValueStore(name: string): FileStore {
  const values = createStore(name, 'values');
  const write = (work: () => Promise<void>): Promise<void> =>
    switches.getState().isStorageFull
      ? Promise.reject(new Error('database or disk is full'))
      : work();
  return {
    getMany: (wanted) => getMany<string>([...wanted], values),
    setMany: (entries) =>
      write(() =>
        setMany(
          entries.map(([key, value]) => [key, value]),
          values,
        ),
      ),
    append: (key, text) => write(() => update<string>(key, (old = '') => old + text, values)),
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
