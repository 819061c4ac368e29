import { dateOf, type Day, dayOf, lastInstantOf } from '@jorakhata/domain/calendar';
import { memoized } from '@jorakhata/domain/collections';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { stockMovesOf } from '@jorakhata/domain/effects/stock-moves';
import type { StockMove } from '@jorakhata/domain/stock/move';
import { compareText } from '@jorakhata/domain/text/order';
import type { TableReader } from '@/database/reader';
import type { TableName, Tables } from '@/database/tables';

const ROWS_PER_READ = 500;

/** Documents that are adjacent in the store. Ids sort by time, so a day is usually one range. */
interface DocumentRange {
  firstId: string;
  firstIndex: number;
  length: number;
}

/** Where to find the documents that are dated a day, or that moved stock on it. */
interface StoredDay {
  day: Day;
  ranges: DocumentRange[];
}

export async function* rowsInBatches<Table extends TableName>(
  read: TableReader,
  table: Table,
  prefix = '',
): AsyncIterable<[string, Tables[Table]][]> {
  for (let from: string | undefined = ''; from !== undefined;) {
    const rows: [string, Tables[Table]][] = await read.range(table, {
      prefix,
      from,
      limit: ROWS_PER_READ + 1,
    });
    from = rows[ROWS_PER_READ]?.[0];
    yield rows.slice(0, ROWS_PER_READ);
  }
}

/** Compares times, because working out a time's local day is slow on a phone. */
export function happensOn(day: Day): (move: StockMove) => boolean {
  const [first, last] = [dateOf(day).getTime(), lastInstantOf(day)];
  return ({ occurredAt }) => occurredAt >= first && occurredAt <= last;
}

/** No index lists every document by date, so this reads through them once and keeps none. */
export async function findDays(read: TableReader, onBatch: () => unknown): Promise<StoredDay[]> {
  const days = new Map<Day, StoredDay>();
  const checkFor = memoized(happensOn);
  let index = 0;
  for await (const rows of rowsInBatches(read, 'document')) {
    await onBatch();
    for (const [, document] of rows) {
      const isOnItsDate = checkFor(document.date);
      const otherDays = stockMovesOf(document)
        .filter((move) => !isOnItsDate(move))
        .map(({ occurredAt }) => dayOf(occurredAt));
      for (const day of new Set([document.date, ...otherDays])) {
        const stored = days.get(day) ?? { day, ranges: [] };
        const last = stored.ranges.at(-1);
        if (last && last.firstIndex + last.length === index) last.length++;
        else stored.ranges.push({ firstId: document.id, firstIndex: index, length: 1 });
        days.set(day, stored);
      }
      index++;
    }
  }
  return [...days.values()].sort((a, b) => compareText(a.day, b.day));
}

/** In order of id, without the deleted ones. */
export async function documentsOn(
  read: TableReader,
  { ranges }: StoredDay,
): Promise<BookDocument[]> {
  const rows = [];
  for (const { firstId, length } of ranges) {
    rows.push(await read.range('document', { from: firstId, limit: length }));
  }
  return rows.flat().flatMap(([, document]) => (document.deleted ? [] : [document]));
}
