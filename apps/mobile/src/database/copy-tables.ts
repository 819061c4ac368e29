import { Indexer } from './indexes/indexer';
import { foldStaleStock } from './indexes/stock';
import { startingPosition } from './outbox';
import { TableReader } from './reader';
import { emptyState, LEDGER_TABLES, loadTables, PRODUCT_TABLES, stateChanges } from './state';
import type { RowStore } from './storage/row-store';
import { Transaction, type ValueTable } from './transaction';

export type TableSource = Pick<TableReader, 'pagesOf'>;

/**
 * Copies tables into a store that lacks them, and builds every index and summary as a pull would.
 * Run again after a stop, it carries on from each table's last row.
 */
export async function copyTables(
  tables: readonly ValueTable[],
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

  async function commit(transaction: Transaction): Promise<void> {
    await store.commit(await transaction.toRows());
    state = { ...state, ...stateChanges(state, transaction) };
  }

  for (const { table, pages } of pagesByTable) {
    const [[lastKey] = ['']] = await reader.range(table, { reverse: true, limit: 1 });
    while (pages.length > 0) {
      const transaction = new Transaction(reader);
      const indexer = new Indexer(transaction, state);
      while (pages.length > 0 && !indexer.isFull()) {
        for (const [key, row] of (await pages.shift()?.()) ?? [])
          if (key > lastKey) transaction.set(table, key, row);
        await indexer.takeDocuments();
        onProgress(++copiedCount / pageCount);
      }
      await indexer.finish();
      await commit(transaction);
    }
  }
  while (state.staleStock.size > 0) {
    const transaction = new Transaction(reader);
    await foldStaleStock(transaction, state);
    await commit(transaction);
  }
}
