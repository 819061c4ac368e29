import { Directory, File, FileMode } from 'expo-file-system';
import type { FileStore } from '../device';

/** Keeps each value in a file of its own. Keys hold no dot, which stands for a slash in a name. */
export function fileStore(parent: Directory): FileStore {
  const folder = new Directory(parent, 'values');
  const fileOf = (key: string): File => new File(folder, key.replaceAll('/', '.'));
  // `text()` rejects on iOS when a file was cut short inside a letter. TextDecoder is much slower.
  const read = async (file: File): Promise<string | undefined> =>
    file.exists
      ? file.text().catch(async () => new TextDecoder().decode(await file.bytes()))
      : undefined;
  const makeFolder = (): void => folder.create({ idempotent: true, intermediates: true });

  return {
    getMany: (keys) => Promise.all(keys.map(fileOf).map(read)),
    setMany: (entries) =>
      deferred(() => {
        makeFolder();
        for (const [key, value] of entries) fileOf(key).write(value);
      }),
    append: (key, text) =>
      deferred(() => {
        makeFolder();
        appendTo(fileOf(key), text);
      }),
    removeMany: (keys) =>
      deferred(() => {
        for (const file of keys.map(fileOf)) if (file.exists) file.delete();
      }),
    keys: () =>
      deferred(() =>
        (folder.exists ? folder.list() : []).map(({ name }) => name.replaceAll('.', '/')),
      ),
  };
}

/** On a full iPhone a handle throws, while `write` with `append` would end the app. */
function appendTo(file: File, text: string): void {
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

/** Most file calls are synchronous. Deferring them turns a throw into a rejection. */
export function deferred<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  return Promise.resolve().then(work);
}
