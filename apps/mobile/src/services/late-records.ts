import { dateOf, type Instant, lastInstantOf } from '@jorakhata/domain/calendar';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { MoneyMode, Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { z } from 'zod';
import { documentsById } from '@/database/history';
import { StoredMoves } from '@/database/stock/stored-moves';
import { idAfterDay } from '@/database/tables';
import { type DocumentInput, runAction } from './action';
import { readLocal, writeLocal } from './local-values';
import type { ShopSession } from './shop-session';

// A count includes all that happened before it, even if not written down yet. Writing that later
// would book it twice, so these functions find the count whose difference a late record explains.

interface ExplainedStockCount {
  productId: string;
  countedAt: Instant;
  countedQty: Quantity;
  /** Absent when the books had no stock to compare with. */
  differenceQty?: Quantity;
}

interface ExplainedMoneyCount {
  documentId: string;
  mode: MoneyMode;
  countedAt: Instant;
  differencePaisa: Paisa;
  movedPaisa: Paisa;
}

/** A count on the day of an unsaved document, which may have seen its goods come or go already. */
export async function stockCountExplainedBy(
  shop: ShopSession,
  input: DocumentInput,
): Promise<ExplainedStockCount | undefined> {
  const { books, clock } = shop;
  if (!('items' in input) || input.timedAt !== undefined) return undefined;
  const saved = await books.read.get('document', input.id);
  const keepsItsTime = saved ? saved.date === input.date : input.occurredAt !== undefined;
  if (keepsItsTime) return undefined;

  const isToday = input.date === clock.today();
  const caughtUpAt = await lastCaughtUpAt(shop, input);
  const { deliveredAt = 0 } = 'deliveredAt' in input ? input : {};
  const after = Math.max(dateOf(input.date).getTime(), deliveredAt + 1);
  const until = lastInstantOf(input.date);
  const { stockMoves } = effectsOf({ ...input, occurredAt: until, updatedAt: 0, deleted: false });

  for (const { productId, occurredAt, change } of stockMoves) {
    const stock = books.state.getState().stock.get(productId);
    // Short goods have their delivery's time, whenever they are reported.
    if (occurredAt !== until || !stock?.isCounted || stock.lastMovedAt <= after) continue;
    const moves = new StoredMoves(books.read, productId);
    const { qty = 0 } = change;
    for (const { countedAt, countedQty } of (await moves.countsAfter(after, until)).reverse()) {
      const before = await moves.levelBefore(countedAt);
      const differenceQty = before.isTracked ? countedQty - before.stockQty : undefined;
      const isStriking = qty === differenceQty && Math.abs(qty) > ONE;
      const isLikely = differenceQty === undefined ? !isToday : lessens(differenceQty, qty);
      if (isStriking || (isLikely && countedAt > caughtUpAt))
        return { productId, countedAt, countedQty, differenceQty };
    }
  }
  return undefined;
}

/** A count of the money, on or after a document's day, that may have seen what its save or void moved. */
export async function moneyCountExplainedBy(
  shop: ShopSession,
  saved: BookDocument,
  previous: BookDocument | undefined,
): Promise<ExplainedMoneyCount | undefined> {
  const { books } = shop;
  const rows = await books.read.range('daybook', { prefix: 'moneyCounts/', from: saved.date });
  const ids = rows.map(([key]) => idAfterDay(key)).filter((id) => id !== saved.id);
  const caughtUpAt = await lastCaughtUpAt(shop, saved);

  for (const count of await documentsById(books, ids)) {
    if (count.kind !== 'cashAdjustment') continue;
    const { id, mode = 'cash', occurredAt: countedAt, amountPaisa: differencePaisa } = count;
    const movedPaisa = movedBy(saved, mode) - (previous ? movedBy(previous, mode) : 0);
    const isLikely = lessens(differencePaisa, movedPaisa) && countedAt > caughtUpAt;
    const isEarlier = movedPaisa !== 0 && saved.occurredAt < countedAt;
    if (isEarlier || isLikely || movedPaisa === differencePaisa)
      return { documentId: id, mode, countedAt, differencePaisa, movedPaisa };
  }
  return undefined;
}

/** Takes the money that is now explained out of the count's adjustment. */
export function lessenMoneyCount(
  shop: ShopSession,
  { documentId, movedPaisa }: ExplainedMoneyCount,
): Promise<void> {
  return runAction(shop, async (action) => {
    const count = await action.transaction.get('document', documentId);
    if (count?.kind !== 'cashAdjustment') return;
    const amountPaisa = count.amountPaisa - movedPaisa;
    await action.saveDocument(
      amountPaisa ? { ...count, amountPaisa } : { ...count, deleted: true },
    );
  });
}

/** Once one of today's sales came after the counts so far, the next ones are not asked about. */
export function noteCaughtUp(shop: ShopSession, { kind, date }: DocumentInput): Promise<void> {
  if (date !== shop.clock.today()) return Promise.resolve();
  return writeLocal(shop, `caughtUp/${kind}`, shop.clock.now());
}

async function lastCaughtUpAt(shop: ShopSession, { kind, date }: DocumentInput): Promise<Instant> {
  if (date !== shop.clock.today()) return 0;
  return (await readLocal(shop, `caughtUp/${kind}`, z.number())) ?? 0;
}

function lessens(difference: number, moved: number): boolean {
  return Math.abs(difference - moved) < Math.abs(difference);
}

function movedBy(document: BookDocument, mode: MoneyMode): Paisa {
  return sumOf(effectsOf(document).cashMoves, (move) =>
    move.mode === mode ? move.amountPaisa : 0,
  );
}
