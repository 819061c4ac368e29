import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from '../device';
import { deferred } from './file-store';

/** In the documents folder, because the system may empty the cache at any time. */
export function photoStore(): PhotoStore {
  const folder = new Directory(Paths.document, 'photos');
  const fileOf = (id: string): File => new File(folder, `${id}.jpg`);

  return {
    write: (id, jpeg) =>
      deferred(() => {
        folder.create({ idempotent: true });
        fileOf(id).write(jpeg, { encoding: 'base64' });
      }),
    read: (id) => deferred(() => (fileOf(id).exists ? fileOf(id).base64() : undefined)),
    uriOf: (id) => deferred(() => (fileOf(id).exists ? fileOf(id).uri : undefined)),
    remove: (id) => deferred(() => (fileOf(id).exists ? fileOf(id).delete() : undefined)),
    ids: () =>
      deferred(() =>
        (folder.exists ? folder.list() : []).map(({ name }) => name.replace(/\.jpg$/, '')),
      ),
  };
}
