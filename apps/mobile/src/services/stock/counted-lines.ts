import type { Instant } from '@jorakhata/domain/calendar';
import {
  type Count,
  type CountItem,
  countTimeOf,
  type WriteOff,
} from '@jorakhata/domain/documents/stock';
import { type CountDifference, countDifferenceOf } from '@jorakhata/domain/stock/level';
import type { Books } from '@/database/books';
import { valuedMovesOf } from '@/database/history';
import { levelOf } from '@/database/selectors';
import { levelBefore } from './stock-history';
import { readTallies } from './stock-take';

/** A product's line in a count or a write-off: what was set, and what that changes. */
export type CountedLine = CountItem & { difference?: CountDifference };

/** What saving the stock-take in progress would do, the costliest difference first. */
export async function stockTakeLines(books: Books): Promise<CountedLine[]> {
  const tallies = await readTallies(books);
  const lines = await Promise.all(
    tallies.map((tally) => withDifference(books, tally, tally.countedAt)),
  );
  const weight = ({ difference }: CountedLine): number => Math.abs(difference?.valuePaisa ?? 0);
  return lines.sort((a, b) => weight(b) - weight(a));
}

/** A saved count or write-off with its lines, or null when the books have none with the id. */
export async function stockRecordOf(
  books: Books,
  documentId: string,
): Promise<{ record: Count | WriteOff; lines: CountedLine[] } | null> {
  const record = await books.read.get('document', documentId);
  if (!record || record.deleted) return null;
  if (record.kind === 'count') {
    const lines = record.items.map((item) =>
      withDifference(books, item, countTimeOf(record, item)),
    );
    return { record, lines: await Promise.all(lines) };
  }
  if (record.kind !== 'writeOff') return null;
  const lines = (await valuedMovesOf(books, record)).map(({ productId, change, gainPaisa }) => ({
    productId,
    difference: { qty: change.qty ?? 0, valuePaisa: gainPaisa },
  }));
  return { record, lines };
}

/** Compares with the stock at the time of the count, so that later sales are not a difference. */
async function withDifference(books: Books, item: CountItem, at: Instant): Promise<CountedLine> {
  if (item.qty === undefined) return item;
  const before = await levelBefore(books, item.productId, at);
  const { firstCostMilliPaisa } = levelOf(books.state.getState(), item.productId);
  const costMilliPaisa = before.costMilliPaisa ?? firstCostMilliPaisa;
  return { ...item, difference: countDifferenceOf({ ...before, costMilliPaisa }, item.qty) };
}
