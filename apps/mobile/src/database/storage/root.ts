import { type CopiedValues, parseJoined } from './copied-values';
import { parseStored } from './damage';
import type { PageRef } from './pages';
import type { Tree } from './tree';

/** The stored value that lists each table's tree. Writing it commits a compaction. */
export interface Root {
  /** Counts the roots written. */
  revision: number;
  trees: Record<string, Tree | undefined>;
  /** The last journal value that has been compacted into the trees. */
  compactedSeq: number;
  nextPageId: number;
  /**
   * Values that the books no longer need, in case the app stops before deleting them: these pages,
   * and the compacted journal values after this number. `unlisted` garbage has to be searched for.
   */
  garbage: { pages: PageRef[]; journalAfter: number } | 'unlisted';
}

export const EMPTY_ROOT: Root = {
  revision: 0,
  trees: {},
  compactedSeq: 0,
  nextPageId: 1,
  garbage: { pages: [], journalAfter: 0 },
};

const MAX_LISTED_PAGES = 2000;

const parseRoot = (text: string): Root => parseStored(text);

/** The newer of the root and its copy. The other is then brought up to date. */
export async function readRoot(values: CopiedValues, prefix: string): Promise<Root | undefined> {
  const key = `${prefix}root`;
  const [stored, copy] = await Promise.all(
    [values.storage, values.files].map(async (store) =>
      parseJoined(await store.getMany([key]), parseRoot),
    ),
  );
  if (copy && copy.revision > (stored?.revision ?? 0)) return values.recover([key], parseRoot);
  if (stored && stored.revision !== copy?.revision)
    await values.writeCopies([[key, JSON.stringify(stored)]]);
  return stored;
}

/** The copy is written second, so that it never holds a root that failed. */
export async function writeRoot(values: CopiedValues, prefix: string, root: Root): Promise<void> {
  const isLong = root.garbage !== 'unlisted' && root.garbage.pages.length > MAX_LISTED_PAGES;
  const stored: Root = isLong ? { ...root, garbage: 'unlisted' } : root;
  const entries = [[`${prefix}root`, JSON.stringify(stored)] as const];
  await values.storage.setMany(entries);
  await values.writeCopies(entries);
}
