import type { NodeDevice } from '../../dev/stand-ins/node-device';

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
