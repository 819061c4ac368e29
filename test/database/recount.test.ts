import { addToTotals, NO_TOTALS } from '@jorakhata/domain/documents/totals';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import { earningsOf } from '@jorakhata/domain/stock/earnings';
import { foldMoves } from '@jorakhata/domain/stock/fold';
import { NO_STOCK } from '@jorakhata/domain/stock/level';
import { compareText } from '@jorakhata/domain/text/order';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movesOf } from '@/database/history';
import { storePulled } from '@/database/local-records';
import { allTimeTotals, balanceOf } from '@/database/selectors';
import { levelBefore } from '@/services/stock/stock-history';
import { offlinePhone, restart, stateOf } from '../support/phones';

const KINDS = [
  ...Array(14).fill('sale'),
  ...['purchase', 'purchase', 'saleReturn', 'purchaseReturn', 'writeOff'],
];

/** A pull of consecutively numbered documents, which replace any with the same numbers. */
const pull = fc.record({
  first: fc.nat(600),
  count: fc.constantFrom(1, 1, 3, 60, 99, 250),
  shift: fc.constantFrom(0, 0, 0, 150, 5000),
  deleted: fc.nat(4).map((roll) => roll === 2),
  salt: fc.nat(1000),
});

function documentsOf({ first, count, shift, deleted, salt }) {
  return Array.from({ length: count }, (_, index) => {
    const [number, roll] = [first + index, index * 7 + salt];
    const totalPaisa = 100 + roll;
    const qty = 1 + (roll % 50) * 250;
    return {
      id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
      kind: roll % 211 === 0 ? 'count' : KINDS[roll % KINDS.length],
      date: `2027-01-0${1 + (roll % 9)}`,
      occurredAt: Math.floor(number / 2) + shift,
      correctsId: String(Math.floor(number / 3)).padStart(4, '0'),
      deliveredAt: Math.floor(number / 6),
      items: [
        { productId: 'rice', itemIndex: 0, qty, factor: roll % 19 > 13 ? 8000 : 1000, totalPaisa },
      ],
      ...{ contactId: 'karim', mode: 'cash', discountPaisa: 0, paidPaisa: 50, totalPaisa, deleted },
    };
  });
}

function recount(documents) {
  const effects = [...documents.values()].map(effectsOf);
  const totals = { ...NO_TOTALS };
  for (const each of effects) addToTotals(totals, each.totals);
  const inOrder = effects
    .flatMap(({ stockMoves }) => stockMoves)
    .sort((a, b) => a.occurredAt - b.occurredAt || compareText(a.id, b.id));
  const { firstCostMilliPaisa } = foldMoves(NO_STOCK, inOrder).at(-1)?.after ?? {};
  const steps = foldMoves(NO_STOCK, inOrder, { firstCostMilliPaisa });
  for (const { move } of steps) addToTotals(totals, earningsOf(move));
  const moves = steps.map(({ move, after }) => ({ occurredAt: move.occurredAt, after }));
  const balancePaisa = effects.reduce((sum, { entry }) => sum + (entry?.changePaisa ?? 0), 0);
  return { totals, moves, balancePaisa };
}

test('through edits and voids deep in a long history, every summary equals a recount', () =>
  fc.assert(
    fc.asyncProperty(fc.array(pull, { minLength: 12, maxLength: 20 }), async (pulls) => {
      const phone = await offlinePhone();
      const documents = new Map();
      for (const records of pulls.map(documentsOf)) {
        for (const record of records) documents.set(record.id, record);
        const changes = records.map((record) => ({ type: 'document', record, version: 1 }));
        await phone.books.transact((transaction) => storePulled(transaction, changes));

        const { totals, moves, balancePaisa } = recount(documents);
        const { looseMoveCount, ...stock } = stateOf(phone).stock.get('rice') ?? {};
        expect(stock).toEqual({ ...moves.at(-1)?.after, lastMovedAt: moves.at(-1)?.occurredAt });
        expect(allTimeTotals(stateOf(phone))).toEqual(totals);
        expect(balanceOf(stateOf(phone), 'karim')).toBe(balancePaisa);
      }

      const { books } = await restart(phone);
      const newestFirst = recount(documents).moves.reverse();
      for (const limit of [7, 130, Infinity]) {
        const shown = await movesOf(books, 'rice', { limit });
        expect(shown.map(({ occurredAt, after }) => ({ occurredAt, after }))).toEqual(
          newestFirst.slice(0, limit),
        );
      }
      for (let at = 0; at < 600; at += 37) {
        const last = newestFirst.find(({ occurredAt }) => occurredAt < at);
        const { lastMovedAt, looseMoveCount, ...level } = await levelBefore(books, 'rice', at);
        expect(level).toEqual(last?.after ?? NO_STOCK);
      }
    }),
    { seed: 8, numRuns: 20 },
  ));
