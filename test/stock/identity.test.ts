import { groupBy } from '@jorakhata/domain/collections';
import { cashOf, mobileOf, NO_TOTALS, profitOf } from '@jorakhata/domain/documents/totals';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { NO_STOCK } from '@jorakhata/domain/stock/level';
import { expect, test } from 'vitest';
import { ledgerOf, movesOf } from '@/database/history';
import { Dice } from '../../dev/acting/dice';
import { type Phone, stateOf } from '../support/phones';
import { madeUpHistory, rebuiltFrom } from './made-up-history';

/** By document: how far it moved the stock at cost, unrounded, and whether that came from outside. */
async function stockChangesOf(phone: Phone) {
  const changes = new Map();
  for (const [productId, { firstCostMilliPaisa = 0 }] of stateOf(phone).stock) {
    const worthOf = ({ stockQty, oversoldMilliPaisa, costMilliPaisa }) =>
      (stockQty * (oversoldMilliPaisa ?? costMilliPaisa ?? firstCostMilliPaisa)) / 1e6;
    let [before, wasCounted] = [NO_STOCK, false];
    for (const { documentId, change, after } of (await movesOf(phone.books, productId)).reverse()) {
      const isOpening = !wasCounted && (!before.isTracked || after.stockQty > before.stockQty);
      const isOutside = change.kind === 'count' && (change.qty === undefined || isOpening);
      changes.set(documentId, { paisa: worthOf(after) - worthOf(before), isOutside });
      wasCounted ||= change.kind === 'count' && change.qty !== undefined;
      before = after;
    }
  }
  return changes;
}

/** What was paid for goods that are not on the product list. */
function offListPaisa({ kind, items, totalPaisa }) {
  if (items?.[0].productId) return 0;
  return { purchase: totalPaisa, purchaseReturn: -totalPaisa }[kind] ?? 0;
}

test.each(Array.from({ length: 30 }, (_, seed) => seed))(
  'no taka goes missing on any day (seed %i)',
  async (seed) => {
    const documents = madeUpHistory(new Dice(seed), 120);
    const phone = await rebuiltFrom(documents);
    const totals = new Map(await phone.books.read.range('totals'));
    const ledger = groupBy(await ledgerOf(phone.books, 'karim'), ({ date }) => date);
    const stockChanges = await stockChangesOf(phone);

    for (const [date, dated] of groupBy(documents, (document) => document.date)) {
      const day = totals.get(date) ?? NO_TOTALS;
      const stock = dated.flatMap(({ id }) => stockChanges.get(id) ?? []);
      const dues = sumOf(ledger.get(date) ?? [], ({ changePaisa }) => changePaisa);
      const wealth = cashOf(day) + mobileOf(day) + dues + sumOf(stock, ({ paisa }) => paisa);
      const outside =
        day.uncostedPaisa -
        sumOf(dated, offListPaisa) +
        sumOf(stock, ({ paisa, isOutside }) => (isOutside ? paisa : 0));
      const explained = profitOf(day) + day.gainPaisa - day.lossPaisa + outside;
      // Each move rounds by less than a paisa.
      expect(Math.abs(wealth - explained), date).toBeLessThanOrEqual(stock.length);
    }
  },
);
