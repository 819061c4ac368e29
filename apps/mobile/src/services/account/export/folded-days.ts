import { dateOf, type Day } from '@jorakhata/domain/calendar';
import { groupBy } from '@jorakhata/domain/collections';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import { foldMoves, type FoldStep } from '@jorakhata/domain/stock/fold';
import { NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import { compareMoves, type ValuedMove } from '@jorakhata/domain/stock/move';
import { levelOf } from '@/database/selectors';
import { StoredMoves, withStoredValue } from '@/database/stock/stored-moves';
import { happensOn } from './history-by-day';
import type { Days, Snapshot } from './snapshot';

export interface FoldedDay {
  day: Day;
  documents: BookDocument[];
  /** The moves whose event time is on this day, in order. */
  steps: (FoldStep & { before: StockLevel })[];
}

/** Stored moves are in order of product, so for a whole export it is quicker to fold them again. */
export async function* foldedDays(
  { read, state, range }: Snapshot,
  days: Days,
): AsyncIterable<FoldedDay> {
  const levels = new Map<string, StockLevel>();
  for await (const { day, documents } of days) {
    const moves: ValuedMove[] = [];
    const isOnDay = happensOn(day);
    for (const move of documents.flatMap((document) => effectsOf(document).stockMoves)) {
      if (!isOnDay(move)) continue;
      if (range && !levels.has(move.productId)) {
        const stored = new StoredMoves(read, move.productId);
        levels.set(move.productId, await stored.levelBefore(dateOf(day).getTime()));
      }
      moves.push(move.change.kind === 'saleReturn' ? await withStoredValue(read, move) : move);
    }

    const steps = [...groupBy(moves, (move) => move.productId)].flatMap(([productId, own]) => {
      const start = levels.get(productId) ?? NO_STOCK;
      const folded = foldMoves(start, own.sort(compareMoves), {
        firstCostMilliPaisa: levelOf(state, productId).firstCostMilliPaisa,
        whenSold: (move) => move,
      });
      levels.set(productId, folded.at(-1)?.after ?? start);
      return folded.map(({ move, after }, index) => ({
        move,
        after,
        before: folded[index - 1]?.after ?? start,
      }));
    });
    yield { day, documents, steps: steps.sort((a, b) => compareMoves(a.move, b.move)) };
  }
}
