import { groupBy } from '@jorakhata/domain/collections';
import type { StockMove } from '@jorakhata/domain/stock/move';
import type { BooksState } from '../state';
import { type MoveChanges, moveKey } from '../stock/edited-runs';
import { StockUpdate } from '../stock/stock-update';
import type { Transaction } from '../transaction';
import type { DocumentChanges } from './document-changes';
import { indexEarnings } from './earnings';

/** Updates each product's moves, its stock and cost, and what its moves earned. */
export async function indexStock(
  transaction: Transaction,
  state: BooksState,
  documents: DocumentChanges,
): Promise<void> {
  const { leaving, entering } = changedMoves(documents);
  if (leaving.length + entering.length === 0) return;
  for (const move of leaving) listMove(transaction, move, false);
  for (const move of entering) listMove(transaction, move, true);

  const update = new StockUpdate(transaction, state);
  const before = groupBy(leaving, (move) => move.productId);
  const after = groupBy(entering, (move) => move.productId);
  for (const id of new Set([...before.keys(), ...after.keys()])) {
    await update.edit(id, { leaving: before.get(id) ?? [], entering: after.get(id) ?? [] });
  }
  await indexEarnings(transaction, update.changes);
}

/** One step towards an empty `staleStock`. The transaction must not change any document. */
export async function foldStaleStock(transaction: Transaction, state: BooksState): Promise<void> {
  const update = new StockUpdate(transaction, state);
  await update.catchUp();
  await indexEarnings(transaction, update.changes);
}

/** Leaves out the moves that a document's old and new copies share. */
function changedMoves({ leaving, entering }: DocumentChanges): MoveChanges {
  const old = new Map(
    leaving.flatMap(({ effects }) => effects.stockMoves).map((move) => [move.id, move]),
  );
  const changed: StockMove[] = [];
  for (const { effects } of entering) {
    for (const move of effects.stockMoves) {
      const previous = old.size > 0 && old.get(move.id);
      if (previous && JSON.stringify(previous) === JSON.stringify(move)) old.delete(move.id);
      else changed.push(move);
    }
  }
  return { leaving: [...old.values()], entering: changed };
}

function listMove(transaction: Transaction, move: StockMove, isListed: boolean): void {
  const { id, change } = move;
  const key = (): string => `${moveKey(move)}/${id}`;
  if (change.kind === 'purchase') {
    transaction.set('deliveries', key(), isListed ? change : undefined);
  } else if (change.kind === 'count' && change.unitCostPaisa !== undefined) {
    transaction.set('typedCosts', key(), isListed ? change.unitCostPaisa : undefined);
  }
}
