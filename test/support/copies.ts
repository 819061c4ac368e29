import { nodeDevice, type NodeDevice } from '../../dev/stand-ins/node-device';

/** A new phone with what a transfer or a backup takes from this one: its store and its files. */
export async function copyOf({ apiUrl, storage, files }: NodeDevice): Promise<NodeDevice> {
  const copy = nodeDevice(apiUrl);
  await copy.storage.setMany([...storage.values]);
  await copy.files.setMany([...files.values]);
  return copy;
}

/** The ways in which a phone loses one stored value. */
export const HARMS = {
  missing: (store, key) => store.values.delete(key),
  'cut short': ({ values }, key) =>
    values.set(key, values.get(key).slice(0, values.get(key).length / 2)),
  'empty once'(store, key) {
    const getMany = store.getMany.bind(store);
    store.getMany = async (keys) => {
      if (keys.includes(key)) delete store.getMany;
      return (await getMany(keys)).map((value, index) => (keys[index] === key ? undefined : value));
    };
  },
};

/** Runs work on a phone that stores nothing after so many writes. Gives whether it got that far. */
export async function stopAfter(writes: number, { storage, files }: NodeDevice, work) {
  storage.beforeWrite = files.beforeWrite = () => {
    if (writes-- <= 0) throw new Error('stopped');
  };
  await work().catch((error) => {
    if (writes >= 0) throw error;
  });
  return writes < 0;
}
