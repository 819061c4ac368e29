import { reindex } from './indexes/reindex';
import { startingPosition } from './outbox';
import { TableReader } from './reader';
import { emptyState, LEDGER_TABLES, loadTables, PRODUCT_TABLES, stateAfter } from './state';
import type { RowStore } from './storage/row-store';
import type { TableName, Tables } from './tables';
import { Transaction } from './transaction';

/** Reads some consecutive rows of a table. */
export type ReadPage<Table extends TableName> = () => Promise<[key: string, row: Tables[Table]][]>;

export interface TableSource {
  /** In key order. */
  pagesOf<Table extends TableName>(table: Table): Promise<ReadPage<Table>[]>;
}

/** About 4 MB. Each commit rewrites a part of every index, so smaller ones are much slower. */
const PAGES_PER_COMMIT = 250;

/**
 * Copies tables into a store that lacks them, and builds every index and summary as a pull would.
 * Run again after a stop, it carries on from each table's last row.
 */
export async function copyTables(
  tables: readonly TableName[],
  source: TableSource,
  store: RowStore,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const reader = new TableReader(store);
  const inMemory = await loadTables(reader, [...LEDGER_TABLES, ...PRODUCT_TABLES]);
  let state = { ...emptyState(startingPosition('')), ...inMemory };
  const pagesByTable = await Promise.all(
    tables.map(async (table) => ({ table, pages: await source.pagesOf(table) })),
  );
  const pageCount = pagesByTable.reduce((count, { pages }) => count + pages.length, 0);
  let copiedCount = 0;

  for (const { table, pages } of pagesByTable) {
    const [[lastKey] = ['']] = await reader.range(table, { reverse: true, limit: 1 });
    while (pages.length > 0) {
      const transaction = new Transaction(reader);
      for (const readPage of pages.splice(0, PAGES_PER_COMMIT)) {
        for (const [key, row] of await readPage())
          if (key > lastKey) transaction.set(table, key, row);
        copiedCount++;
      }
      if (transaction.hasChanged(table)) {
        await reindex(transaction, state);
        await store.commit(transaction.toRows());
        state = stateAfter(state, transaction);
      }
      onProgress(copiedCount / pageCount);
    }
  }
}
