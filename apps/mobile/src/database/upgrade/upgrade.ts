import { RECORD_TYPES } from '@jorakhata/domain/sync/records';
import { copyTables, type TableSource } from '../copy-tables';
import type { RowStore } from '../storage/row-store';
import { PHONE_ONLY_TABLES } from '../table-kinds';
import type { SyncPosition } from '../tables';
import { ROW_CONVERSIONS } from './convert-row';
import type { Format1Store } from './format-1';

/**
 * Copies books of format 1 into today's store, all but the position, which it returns. The upgrade
 * is done once the caller stores that. Until then, a stopped upgrade carries on at the next start.
 */
export async function upgrade(
  old: Format1Store,
  store: RowStore,
  onProgress: (fraction: number) => void,
): Promise<SyncPosition | undefined> {
  onProgress(0);
  const tables = [...RECORD_TYPES, ...PHONE_ONLY_TABLES.filter((table) => table !== 'position')];
  await copyTables(tables, converted(old), store, onProgress);
  const [readPosition] = await old.pagesOf('position');
  return (await readPosition?.())?.[0]?.[1];
}

function converted(old: TableSource): TableSource {
  return {
    async pagesOf(table) {
      const convert = ROW_CONVERSIONS[table];
      const pages = await old.pagesOf(table);
      if (!convert) return pages;
      return pages.map(
        (read) => async () => (await read()).map(([key, row]) => [key, convert(row, key)]),
      );
    },
  };
}
