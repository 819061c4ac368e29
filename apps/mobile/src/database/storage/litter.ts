import type { KeyValueStore } from '@/device/device';
import { journalKey } from './journal';

/** Stored values that the books no longer need. */
export interface Litter {
  pageIds: number[];
  /** The journal values after this one, up to the last that was folded. */
  journalAfter: number;
  /** Every value up to this number belonged to books that were replaced. */
  allUpTo?: number;
}

/** Every page and journal value in storage. */
export async function numberedKeys(
  storage: KeyValueStore,
  prefix: string,
): Promise<{ key: string; number: number }[]> {
  return (await storage.keys())
    .filter((key) => key.startsWith(prefix) && /\/\d+$/.test(key))
    .map((key) => ({ key, number: Number(key.split('/').at(-1)) }));
}

/** The keys of all the litter but its named pages. */
export async function litteredKeys(
  storage: KeyValueStore,
  prefix: string,
  { journalAfter, allUpTo }: Litter,
  foldedSeq: number,
): Promise<string[]> {
  const journal = Array.from({ length: foldedSeq - journalAfter }, (_, index) =>
    journalKey(prefix, foldedSeq - index),
  );
  if (allUpTo === undefined) return journal;
  const replaced = (await numberedKeys(storage, prefix)).filter(({ number }) => number <= allUpTo);
  return [...journal, ...replaced.map(({ key }) => key)];
}
