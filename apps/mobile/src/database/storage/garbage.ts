import { type CopiedValues, removeWhere } from './copied-values';
import { journalSeqOf, removeCommits } from './journal-values';
import type { Pages } from './pages';
import type { Root } from './root';
import { outlineOf } from './tree';

/** Deletes what the root no longer needs. No compaction may run meanwhile. */
export async function removeGarbage(
  values: CopiedValues,
  prefix: string,
  pages: Pages,
  { trees, compactedSeq, garbage }: Root,
): Promise<void> {
  if (garbage !== 'unlisted') {
    await removeCommits(values, prefix, garbage.journalAfter, compactedSeq);
    return pages.remove(garbage.pages);
  }

  const needed = new Set([`${prefix}root`]);
  for (const tree of Object.values(trees)) {
    const { leaves, branches } = await outlineOf(pages, tree);
    const refs = [...branches, ...leaves.map(({ ref }) => ref)];
    for (const key of pages.keysOf(refs)) needed.add(key);
  }
  const isGarbage = (key: string): boolean =>
    key.startsWith(prefix) && !needed.has(key) && journalSeqOf(prefix, key) <= compactedSeq;
  for (const store of [values.files, values.storage]) await removeWhere(store, isGarbage);
}
