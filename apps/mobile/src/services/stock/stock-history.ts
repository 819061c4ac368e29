import {
  dateOf,
  type Day,
  dayOf,
  daysBetween,
  type Instant,
  lastInstantOf,
  shiftDay,
} from '@jorakhata/domain/calendar';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { hasMoved, NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import type { PurchaseMove } from '@jorakhata/domain/stock/move';
import { PACE_DAYS, type SalesPace } from '@jorakhata/domain/stock/reorder';
import type { Books } from '@/database/books';
import { documentsById, type MoveLine, movesOf } from '@/database/history';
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
export async function closingStocksOf(
  books: Books,
  productId: string,
  today: Day,
): Promise<{ day: Day; value: Quantity }[]> {
  const since = startOfPace(today);
  const [before, moves] = await Promise.all([
    levelBefore(books, productId, since),
    movesOf(books, productId, { since }),
  ]);
  return Array.from({ length: PACE_DAYS }, (_, index) => {
    const day = shiftDay(today, index + 1 - PACE_DAYS);
    const closedAt = lastInstantOf(day);
    const last = moves.find(({ occurredAt }) => occurredAt <= closedAt);
    return { day, value: (last?.after ?? before).stockQty };
  });
}

function startOfPace(lastDay: Day): Instant {
  return dateOf(shiftDay(lastDay, 1 - PACE_DAYS)).getTime();
}

/** A product's sales up to the end of a day. */
export async function paceOf(books: Books, productId: string, lastDay: Day): Promise<SalesPace> {
  const start = startOfPace(lastDay);
  const [before, after] = await Promise.all([
    levelBefore(books, productId, start),
    levelBefore(books, productId, lastInstantOf(lastDay) + 1),
  ]);
  const firstMovedAt = hasMoved(before)
    ? start
    : await new StoredMoves(books.read, productId).firstMovedAt();
  return {
    soldQty: Math.max(0, after.soldQty - before.soldQty),
    days: Math.max(1, daysBetween(dayOf(Math.max(start, firstMovedAt ?? 0)), lastDay) + 1),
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
    const counts = await new StoredMoves(books.read, productId).countsAfter(since);
    if (counts.length > 0) counted.push(name);
  }
  return counted;
}
