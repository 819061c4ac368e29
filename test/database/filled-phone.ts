import { inBatches } from '../../bench/workloads';
import { noNetwork, offlinePhone } from '../support/phones';

/** A server that has these records, and gives them 2,000 to a page. */
export function serving(...lists) {
  let head = 0;
  const pages = Array.from(inBatches(2000, ...lists), (batch) =>
    batch.map(({ type, record }) => ({ type, record, version: ++head })),
  );
  return ({ path }) => {
    const changes = pages[Number(/since=(\d+)/.exec(path)[1]) / 2000];
    return Promise.resolve({
      changes,
      cursor: changes.at(-1).version,
      head,
      serverTime: Date.now(),
    });
  };
}

export async function phoneWith(...lists) {
  const phone = await offlinePhone();
  phone.network = serving(...lists);
  await phone.sync.once();
  phone.network = noNetwork;
  return phone;
}

/** Measures what `work` reads from and writes to storage, including any compaction it triggers. */
export async function trafficOf({ books, device: { storage } }, work) {
  await books.idle();
  const keys = [];
  storage.bytesRead = 0;
  storage.beforeWrite = (key) => keys.push(key);
  await work();
  await books.idle();
  storage.beforeWrite = undefined;
  const written = keys.flatMap((key) => storage.values.get(key) ?? []);
  const bytesWritten = Buffer.byteLength(written.join(''));
  return { bytesRead: storage.bytesRead, valuesWritten: written.length, bytesWritten };
}
