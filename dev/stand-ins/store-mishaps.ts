import type { MemoryStorage } from './memory-storage';
import { type NodeDevice, nodeDevice } from './node-device';

/** A new phone with what a transfer or a backup takes from this one: its store and its files. */
export async function copyOf({ apiUrl, storage, files }: NodeDevice): Promise<NodeDevice> {
  const copy = nodeDevice(apiUrl);
  await Promise.all([
    copy.storage.setMany([...storage.values]),
    copy.files.setMany([...files.values]),
  ]);
  return copy;
}

/** The ways in which a phone loses one stored value. */
export const HARMS: Record<string, (store: MemoryStorage, key: string) => void> = {
  missing: ({ values }, key) => values.delete(key),
  'cut short'({ values }, key) {
    const text = values.get(key) ?? '';
    values.set(key, text.slice(0, text.length / 2));
  },
  'empty once'(store, key) {
    const getMany = store.getMany.bind(store);
    store.getMany = async (keys) => {
      if (keys.includes(key)) store.getMany = getMany;
      return (await getMany(keys)).map((value, index) => (keys[index] === key ? undefined : value));
    };
  },
};
