import type { StockChange } from '@jorakhata/domain/stock/level';
import type { BooksState } from '../state';
import { toSortableKey } from '../tables';
import type { Transaction } from '../transaction';
import type { DocumentChanges } from './document-changes';
import { editMoves, type MovesByKey } from './moves';

/** Updates each product's moves and purchase moves, and its current stock and cost. */
export async function indexStock(
  transaction: Transaction,
  state: BooksState,
  { leaving, entering }: DocumentChanges,
): Promise<void> {
  const before = movesByProduct(leaving);
  const after = movesByProduct(entering);

  for (const productId of new Set([...before.keys(), ...after.keys()])) {
    const edits: MovesByKey = after.get(productId) ?? new Map<string, StockChange>();
    indexPurchaseMoves(transaction, productId, before.get(productId), edits);
    before.get(productId)?.forEach((change, key) => {
      if (!edits.has(key)) edits.set(key, undefined);
      else if (JSON.stringify(edits.get(key)) === JSON.stringify(change)) edits.delete(key);
    });
    if (edits.size > 0) await editMoves(transaction, productId, state.stock.get(productId), edits);
  }
}

function movesByProduct(documents: DocumentChanges['leaving']): Map<string, MovesByKey> {
  const byProduct = new Map<string, MovesByKey>();
  for (const { productId, occurredAt, id, change } of documents.flatMap(
    ({ effects }) => effects.stockMoves,
  )) {
    const moves: MovesByKey = byProduct.get(productId) ?? new Map<string, StockChange>();
    byProduct.set(productId, moves.set(`${toSortableKey(occurredAt)}/${id}`, change));
  }
  return byProduct;
}

function indexPurchaseMoves(
  transaction: Transaction,
  productId: string,
  leaving: MovesByKey | undefined,
  entering: MovesByKey,
): void {
  leaving?.forEach((change, key) => {
    if (change?.kind === 'purchase')
      transaction.set('deliveries', `${productId}/${key}`, undefined);
  });
  entering.forEach((change, key) => {
    if (change?.kind === 'purchase') transaction.set('deliveries', `${productId}/${key}`, change);
  });
}
