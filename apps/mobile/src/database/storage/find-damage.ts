import { parseStored, skipDamaged, unlessDamaged } from './damage';
import type { JournalLayer } from './journal';
import type { Pages } from './pages';
import type { Root } from './root';
import { type Leaf, outlineOf } from './tree';

/** The tables that have lost rows, each with the leaves that can still be read. */
export type Damage = ReadonlyMap<string, readonly Leaf[]>;

/** Reads every page and journal row. Unreadable journal rows are taken out of their layers. */
export async function findDamage(
  pages: Pages,
  trees: Root['trees'],
  layers: readonly JournalLayer[],
  onProgress: (fraction: number) => void,
): Promise<Damage> {
  const damaged = new Set<string>();
  for (const [table, rows] of layers.flatMap((layer) => [...layer])) {
    for (const [key, json] of rows) {
      if (json === '' || isJson(json)) continue;
      rows.delete(key);
      damaged.add(table);
    }
  }

  const leaves: (Leaf & { table: string; isLost?: boolean })[] = [];
  for (const [table, tree] of Object.entries(trees)) {
    const outline = await outlineOf(pages, tree, (error) => {
      damaged.add(table);
      return skipDamaged(error);
    });
    for (const leaf of outline.leaves) leaves.push({ ...leaf, table });
  }
  for (const [index, leaf] of leaves.entries()) {
    const [page] = (await pages.peek([leaf.ref]).catch(skipDamaged)) ?? [];
    leaf.isLost = !unlessDamaged(() => page?.values());
    if (leaf.isLost) damaged.add(leaf.table);
    onProgress(index / leaves.length);
  }

  const readableOf = (table: string): Leaf[] =>
    leaves.filter((leaf) => leaf.table === table && !leaf.isLost);
  return new Map([...damaged].map((table) => [table, readableOf(table)]));
}

function isJson(text: string): boolean {
  return unlessDamaged(() => parseStored(text)) !== undefined;
}
