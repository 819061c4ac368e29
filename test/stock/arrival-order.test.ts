import type { BookDocument } from '@jorakhata/domain/documents/document';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movesOf } from '@/database/history';
import { storePulled } from '@/database/local-records';
import { levelOf } from '@/database/selectors';
import { purchaseMovesOf } from '@/services/stock/stock-history';
import { offlinePhone, restart, stateOf } from '../support/phones';

const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const PRODUCTS = [idOf(901), idOf(902)];

/** Few event times, so that many moves share one. */
const moveArbitrary = fc.record({
  kind: fc.constantFrom(
    'sale',
    'purchase',
    'count',
    'cost',
    'writeOff',
    'saleReturn',
    'purchaseReturn',
  ),
  productId: fc.constantFrom(...PRODUCTS),
  occurredAt: fc.integer({ min: 30, max: 42 }),
  qty: fc.integer({ min: 1, max: 50_000 }),
  paisa: fc.integer({ min: 1, max: 500_000 }),
  deleted: fc.nat(5).map((roll) => roll === 0),
});
type Move = (typeof moveArbitrary extends fc.Arbitrary<infer Value> ? Value : never) & {
  id: string;
};

/** Each move's place in the arrival order, and an earlier copy of it that an edit replaced. */
const arrivalArbitrary = fc.record({
  move: moveArbitrary,
  earlier: fc.option(moveArbitrary, { freq: 2 }),
  place: fc.nat(1000),
});

function documentOf({ kind, productId, qty, paisa, ...common }: Move) {
  const item = { cost: { unitCostPaisa: paisa }, count: { qty } }[kind] ?? {
    qty,
    factor: 1000,
    totalPaisa: paisa,
    itemIndex: 0,
    reason: 'returned',
  };
  const money = { discountPaisa: 0, totalPaisa: paisa, paidPaisa: paisa, mode: 'cash' };
  const items = [{ productId, ...item }];
  return {
    ...common,
    ...money,
    kind: kind === 'cost' ? 'count' : kind,
    date: '2027-01-07',
    items,
  } as BookDocument;
}

/** The rules of stock and cost, written again without the app's code. */
function recount(moves: Move[]) {
  let stockQty = 0;
  let costMilliPaisa: number | undefined;
  return moves.map(({ kind, qty, paisa }) => {
    if (kind === 'purchase') {
      const onHand = BigInt(costMilliPaisa === undefined || stockQty < 0 ? 0 : stockQty);
      const value = onHand * BigInt(costMilliPaisa ?? 0) + BigInt(paisa) * 1_000_000n;
      costMilliPaisa = Number(((2n * value) / (onHand + BigInt(qty)) + 1n) / 2n);
    }
    if (kind === 'cost') costMilliPaisa = paisa * 1000;
    else if (kind === 'count') stockQty = qty;
    else stockQty += kind === 'purchase' || kind === 'saleReturn' ? qty : -qty;
    return { stockQty, costMilliPaisa };
  });
}

const figures = ({ stockQty, costMilliPaisa }: { stockQty: number; costMilliPaisa?: number }) => ({
  stockQty,
  costMilliPaisa,
});

async function phoneAfter(arriving: Move[], perPull: number) {
  const phone = await offlinePhone();
  for (let start = 0; start < arriving.length; start += perPull) {
    const changes = arriving
      .slice(start, start + perPull)
      .map((move) => ({ type: 'document' as const, record: documentOf(move), version: start + 1 }));
    await phone.books.transact((transaction) => storePulled(transaction, changes));
  }
  return restart(phone);
}

test('moves, edits and voids in any order of arrival give the stock and cost of a recount', async () => {
  const arrivals = fc.array(arrivalArbitrary, { minLength: 1, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(
    arrivals,
    fc.integer({ min: 1, max: 6 }),
    async (given, perPull) => {
      const arriving = given
        .flatMap(({ move, earlier, place }, number) => [
          ...(earlier ? [{ ...earlier, id: idOf(number), place: place / 2 }] : []),
          { ...move, id: idOf(number), place },
        ])
        .sort((a, b) => a.place - b.place);
      const phone = await phoneAfter(arriving, perPull);

      for (const productId of PRODUCTS) {
        const inEffect = given
          .map(({ move }, number) => ({ ...move, id: idOf(number) }))
          .filter((move) => move.productId === productId && !move.deleted)
          .sort((a, b) => a.occurredAt - b.occurredAt);
        const expected = recount(inEffect);
        const stored = (await movesOf(phone.books, productId)).reverse();
        expect(stored.map(({ after }) => figures(after))).toEqual(expected);
        expect(figures(levelOf(stateOf(phone), productId))).toEqual(
          expected.at(-1) ?? { stockQty: 0 },
        );

        const purchases = (await purchaseMovesOf(phone.books, productId, Infinity)).reverse();
        const bought = inEffect.filter(({ kind }) => kind === 'purchase');
        expect(purchases.map(({ qty }) => qty)).toEqual(bought.map(({ qty }) => qty));
      }
    },
  );
  await fc.assert(property, { seed: 20270107, numRuns: 100 });
});
