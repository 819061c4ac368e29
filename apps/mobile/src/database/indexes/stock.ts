import { groupBy } from '@jorakhata/domain/collections';
import type { StockMove } from '@jorakhata/domain/stock/move';
import type { BooksState } from '../state';
import { type MoveChanges, moveKey } from '../stock/edited-runs';
import { GatheredMoves } from '../stock/gathered-moves';
import { StockUpdate } from '../stock/stock-update';
import type { Transaction } from '../transaction';
import { DayTotals } from './day-totals';
import type { DocumentIndex } from './document-index';
import { EarningsSums } from './earnings';

/** Keeps each product's moves, its stock and cost, and what its moves earned. */
export function stockIndex(
  transaction: Transaction,
  state: BooksState,
  days: DayTotals,
): DocumentIndex {
  const leaving = new GatheredMoves();
  const entering = new GatheredMoves();
  return {
    apply(_, { stockMoves }, sign) {
      for (const move of stockMoves) (sign > 0 ? entering : leaving).add(move);
    },

    async finish() {
      const productIds = leaving.productIds().concat(entering.productIds());
      if (productIds.length === 0) return;
      const earnings = new EarningsSums(days);
      const update = new StockUpdate(transaction, state, earnings);
      for (const productId of new Set(productIds)) {
        const changed = withoutUnchanged(leaving.take(productId), entering.take(productId));
        for (const move of changed.leaving) listMove(transaction, move, false);
        for (const move of changed.entering) listMove(transaction, move, true);
        if (!update.append(productId, changed)) await update.refold(productId, changed);
      }
      await earnings.write(transaction);
    },
  };
}

/** One step towards an empty `staleStock`. The transaction must not change any document. */
export async function foldStaleStock(transaction: Transaction, state: BooksState): Promise<void> {
  const days = new DayTotals();
  const earnings = new EarningsSums(days);
  await new StockUpdate(transaction, state, earnings).catchUp();
  await earnings.write(transaction);
  await days.write(transaction);
}

/** Leaves out the moves that a document's old and new copies share. */
function withoutUnchanged(leaving: StockMove[], entering: StockMove[]): MoveChanges {
  if (leaving.length === 0) return { leaving, entering };
  const old = groupBy(leaving, (move) => JSON.stringify(move));
  const changed = entering.filter((move) => !old.get(JSON.stringify(move))?.pop());
  return { leaving: [...old.values()].flat(), entering: changed };
}

function listMove(transaction: Transaction, move: StockMove, isListed: boolean): void {
  const { change } = move;
  if (change.kind === 'purchase') {
    transaction.setIndexRow('deliveries', listKey(move), isListed ? change : undefined);
  } else if (change.kind === 'count' && change.unitCostPaisa !== undefined) {
    transaction.setIndexRow(
      'typedCosts',
      listKey(move),
      isListed ? change.unitCostPaisa : undefined,
    );
  }
}

function listKey(move: StockMove): string {
  return `${moveKey(move)}/${move.id}`;
}
