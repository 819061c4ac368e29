import {
  dateOf,
  type Day,
  type Instant,
  lastInstantOf,
  shiftDay,
} from '@jorakhata/domain/calendar';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import type { PurchaseMove } from '@jorakhata/domain/stock/move';
import { PACE_DAYS, type SalesPace } from '@jorakhata/domain/stock/reorder';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Books } from '@/database/books';
import { documentsById, type MoveLine, movesOf } from '@/database/history';
import { levelOf } from '@/database/selectors';
import { StoredMoves } from '@/database/stock/stored-moves';
import { fromSortableKey } from '@/database/tables';

export async function levelBefore(
  books: Books,
  productId: string,
  at: Instant,
): Promise<StockLevel> {
  const stock = books.state.getState().stock.get(productId);
  if (!stock || stock.lastMovedAt < at) return stock ?? NO_STOCK;
  return new StoredMoves(books.read, productId).levelBefore(at);
}

/** The stock at the close of each recent day, oldest first. */
export function closingStocksOf(
  books: Books,
  productId: string,
  today: Day,
): Promise<{ day: Day; value: Quantity }[]> {
  return Promise.all(
    Array.from({ length: PACE_DAYS }, async (_, index) => {
      const day = shiftDay(today, index + 1 - PACE_DAYS);
      return { day, value: (await levelBefore(books, productId, lastInstantOf(day) + 1)).stockQty };
    }),
  );
}

export async function paceOf(books: Books, productId: string, today: Day): Promise<SalesPace> {
  const { soldQty } = levelOf(books.state.getState(), productId);
  if (soldQty === 0) return { soldQty, days: PACE_DAYS };

  const start = dateOf(shiftDay(today, 1 - PACE_DAYS)).getTime();
  const before = await levelBefore(books, productId, start);
  const since = Math.max(start, (await new StoredMoves(books.read, productId).firstMovedAt()) ?? 0);
  return {
    soldQty: Math.max(0, soldQty - before.soldQty),
    days: Math.max(1, differenceInCalendarDays(dateOf(today), since) + 1),
  };
}

type DatedPurchaseMove = PurchaseMove & { occurredAt: Instant };

/** A product's latest purchases, newest first. */
export async function purchaseMovesOf(
  books: Books,
  productId: string,
  limit: number,
): Promise<DatedPurchaseMove[]> {
  const rows = await books.read.range('deliveries', {
    prefix: `${productId}/`,
    reverse: true,
    limit,
  });
  return rows.map(([key, move]) => ({ ...move, occurredAt: fromSortableKey(key) }));
}

export interface MoveWithDocument extends MoveLine {
  before: StockLevel;
  source: BookDocument;
}

/** A product's latest moves, each with its document. */
export async function movesWithDocumentsOf(
  books: Books,
  productId: string,
  limit: number,
): Promise<MoveWithDocument[]> {
  const moves = await movesOf(books, productId, { limit: limit + 1 });
  const found = await documentsById(books, [...new Set(moves.map((move) => move.documentId))]);
  const sources = new Map(found.map((source) => [source.id, source]));
  return moves.slice(0, limit).flatMap((move, index) => {
    const source = sources.get(move.documentId);
    return source ? { ...move, source, before: moves[index + 1]?.after ?? NO_STOCK } : [];
  });
}

/**
 * Names of the products counted after `since`. A count overrides earlier moves, so a bill dated
 * before it does not change their stock.
 */
export async function countedSince(
  books: Books,
  items: readonly BillItem[],
  since: Instant,
): Promise<string[]> {
  const { stock } = books.state.getState();
  const counted: string[] = [];
  for (const [productId, name] of new Map(items.map((item) => [item.productId, item.name]))) {
    if (productId === undefined || (stock.get(productId)?.lastMovedAt ?? 0) <= since) continue;
    if (await new StoredMoves(books.read, productId).isCountedAfter(since)) counted.push(name);
  }
  return counted;
}
