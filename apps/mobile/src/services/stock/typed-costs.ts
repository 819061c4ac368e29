import type { Instant } from '@jorakhata/domain/calendar';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { hasMoved } from '@jorakhata/domain/stock/level';
import { sourceOf } from '@jorakhata/domain/stock/move';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Books } from '@/database/books';
import { fromSortableKey } from '@/database/tables';
import type { Action } from '../action';
import { correctCount } from './counts';
import { levelBefore } from './stock-history';

/** A cost that a count set. */
export interface TypedCost {
  documentId: string;
  occurredAt: Instant;
  unitCostPaisa: Paisa;
  /** Whether any goods have moved at this cost. */
  isUsed: boolean;
}

export async function lastTypedCostOf(
  books: Books,
  productId: string,
): Promise<TypedCost | undefined> {
  const range = { prefix: `${productId}/`, reverse: true, limit: 1 };
  const [last] = await books.read.range('typedCosts', range);
  if (!last) return undefined;

  const [key, unitCostPaisa] = last;
  const [time = '', id = ''] = key.split('/');
  const occurredAt = fromSortableKey(time);
  const before = await levelBefore(books, productId, occurredAt);
  const { lastMovedAt = 0 } = books.state.getState().stock.get(productId) ?? {};
  const isUsed =
    lastMovedAt > occurredAt || (before.costMilliPaisa === undefined && hasMoved(before));
  return { documentId: sourceOf({ id }).documentId, occurredAt, unitCostPaisa, isUsed };
}

/** Puts the right figure into the count that last set a product's cost. */
export async function correctTypedCost(
  action: Action,
  productId: string,
  unitCostPaisa: Paisa,
): Promise<void> {
  const typed = await lastTypedCostOf(action.shop.books, productId);
  if (!typed) throw new Refusal('notFound', 'No cost was typed');
  await correctCount(action, { documentId: typed.documentId, productId }, { unitCostPaisa });
}
