import { type Day, dayOf } from '@jorakhata/domain/calendar';
import { groupBy } from '@jorakhata/domain/collections';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import { foldMoves, type FoldStep } from '@jorakhata/domain/stock/fold';
import { NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import { compareMoves, type ValuedMove } from '@jorakhata/domain/stock/move';
import { levelOf } from '@/database/selectors';
import { withStoredValue } from '@/database/stock/stored-moves';
import type { Days, Snapshot } from './snapshot';

export interface FoldedDay {
  day: Day;
  documents: BookDocument[];
  /** The moves whose event time is on this day, in order. */
  steps: (FoldStep & { before: StockLevel })[];
}

/** Stored moves are in order of product, so for a whole export it is quicker to fold them again. */
export async function* foldedDays({ read, state }: Snapshot, days: Days): AsyncIterable<FoldedDay> {
  const levels = new Map<string, StockLevel>();
  for await (const { day, documents } of days) {
    const moves: ValuedMove[] = [];
    for (const move of documents.flatMap((document) => effectsOf(document).stockMoves)) {
      if (dayOf(move.occurredAt) !== day) continue;
      moves.push(move.change.kind === 'saleReturn' ? await withStoredValue(read, move) : move);
    }

    const steps = [...groupBy(moves, (move) => move.productId)].flatMap(([productId, own]) => {
      const start = levels.get(productId) ?? NO_STOCK;
      const folded = foldMoves(start, own.sort(compareMoves), {
        firstCostMilliPaisa: levelOf(state, productId).firstCostMilliPaisa,
        whenSold: (move) => move,
      });
      levels.set(productId, folded.at(-1)?.after ?? start);
      return folded.map((step, index) => ({ ...step, before: folded[index - 1]?.after ?? start }));
    });
    yield { day, documents, steps: steps.sort((a, b) => compareMoves(a.move, b.move)) };
  }
}
