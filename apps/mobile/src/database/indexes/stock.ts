import {
  applyChange,
  NO_STOCK,
  type StockChange,
  type StockLevel,
} from '@jorakhata/domain/stock/level';
import type { Draft } from '../draft';
import type { BooksState } from '../state';
import { fromSortable, sortable, type Stock } from '../tables';
import type { Replacement } from './replacement';

/** One product's moves by event time and id. `undefined` is a move that is taken out. */
type Moves = Map<string, StockChange | undefined>;

/** Keeps each product's moves, with the stock after each, and its present stock and cost. */
export async function indexStock(
  draft: Draft,
  state: BooksState,
  { leaving, entering }: Replacement,
): Promise<void> {
  const before = movesByProduct(leaving);
  const after = movesByProduct(entering);

  for (const productId of new Set([...before.keys(), ...after.keys()])) {
    const edits: Moves = after.get(productId) ?? new Map<string, StockChange>();
    indexDeliveries(draft, productId, before.get(productId), edits);
    before.get(productId)?.forEach((change, key) => {
      if (!edits.has(key)) edits.set(key, undefined);
      else if (JSON.stringify(edits.get(key)) === JSON.stringify(change)) edits.delete(key);
    });
    if (edits.size > 0) await refold(draft, productId, state.stock.get(productId), edits);
  }
}

function movesByProduct(posted: Replacement['leaving']): Map<string, Moves> {
  const byProduct = new Map<string, Moves>();
  for (const { productId, occurredAt, id, change } of posted.flatMap(
    ({ effects }) => effects.stockMoves,
  )) {
    const moves: Moves = byProduct.get(productId) ?? new Map<string, StockChange>();
    byProduct.set(productId, moves.set(`${sortable(occurredAt)}/${id}`, change));
  }
  return byProduct;
}

function indexDeliveries(
  draft: Draft,
  productId: string,
  leaving: Moves | undefined,
  entering: Moves,
): void {
  leaving?.forEach((change, key) => {
    if (change?.kind === 'purchase') draft.set('deliveries', `${productId}/${key}`, undefined);
  });
  entering.forEach((change, key) => {
    if (change?.kind === 'purchase') draft.set('deliveries', `${productId}/${key}`, change);
  });
}

/** Folds again from the earliest edit. A move later than all the others reads no history at all. */
async function refold(
  draft: Draft,
  productId: string,
  held: Stock | undefined,
  edits: Moves,
): Promise<void> {
  const prefix = `${productId}/`;
  const [earliest = ''] = [...edits.keys()].sort();
  let stock = held;
  let moves = edits;

  if (held && timeOfMove(earliest) <= held.lastMovedAt) {
    const [previous] = await draft.committed.range('moves', {
      prefix,
      before: earliest,
      reverse: true,
      limit: 1,
    });
    const following = await draft.committed.range('moves', { prefix, from: earliest });
    stock = previous && { ...previous[1].after, lastMovedAt: timeOfMove(previous[0]) };
    moves = new Map([...following.map(([key, { change }]) => [key, change] as const), ...edits]);
  }

  for (const key of [...moves.keys()].sort()) {
    const change = moves.get(key);
    const after = change && applyChange(levelOf(stock), change);
    draft.set('moves', prefix + key, change && after && { change, after });
    if (after) stock = { ...after, lastMovedAt: timeOfMove(key) };
  }
  draft.set('stock', productId, stock);
}

export function timeOfMove(key: string): number {
  return fromSortable(key.slice(0, key.indexOf('/')));
}

function levelOf(stock: Stock | undefined): StockLevel {
  if (!stock) return NO_STOCK;
  const { lastMovedAt, ...level } = stock;
  return level;
}
