import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { compareText } from '@jorakhata/domain/text/order';
import { expect, test, vi } from 'vitest';
import { movesOf } from '@/database/history';
import { allTimeTotals } from '@/database/selectors';
import { inBatches } from '../../bench/workloads';
import { Dice } from '../../dev/acting/dice';
import { nodeDevice } from '../../dev/stand-ins/node-device';
import { openNodePhone } from '../../dev/stand-ins/node-phone';
import { offlinePhone, type Phone, stateOf } from '../support/phones';
import { billOf, madeUpHistory, pull, rebuiltFrom, stampOf } from './made-up-history';

/** All that is derived from moves, without how they happen to be divided into runs. */
async function booksOf(phone: Phone) {
  const { books } = phone;
  await books.loadProducts();
  await books.idle();
  const stock = await books.read.range('stock');
  const tables = ['totals', 'gains', 'productMargins', 'deliveries', 'typedCosts', 'staleStock'];
  return {
    stock: stock.map(([id, { looseMoveCount, ...level }]) => [id, level]),
    moves: await Promise.all(stock.map(([id]) => movesOf(books, id))),
    tables: await Promise.all(tables.map((table) => books.read.range(table))),
  };
}

test.each([
  ...Array.from({ length: 12 }, (_, seed) => ({ seed, length: 40, perPull: 1 + (seed % 3) })),
  ...[20, 21, 22].map((seed) => ({ seed, length: 400, perPull: 25 })),
  { seed: 30, length: 3000, perPull: 500 },
])(
  'any order of arrival gives the books of a rebuild ($length documents, seed $seed)',
  async ({ seed, length, perPull }) => {
    const dice = new Dice(seed);
    const [right, wrong] = [madeUpHistory(dice, length), madeUpHistory(dice, length)];
    const final = right.map((document) => ({ ...document, deleted: dice.percent(10) }));
    const mistakes = wrong
      .filter(() => dice.percent(25))
      .map((document) => ({ ...document, ...stampOf(dice.int(0, length)), id: document.id }));
    const shuffled = (documents) =>
      documents
        .map((document) => [dice.uuid(), document])
        .sort(([a], [b]) => compareText(a, b))
        .map(([, document]) => document);

    const phone = await offlinePhone();
    for (const batch of inBatches(perPull, shuffled(mistakes))) await pull(phone, batch);
    for (const batch of inBatches(perPull, shuffled(final.slice(8)))) await pull(phone, batch);
    // The oldest come last, and with them the first costs.
    for (const document of final.slice(0, 8).reverse()) await pull(phone, [document]);
    expect(await booksOf(phone)).toEqual(await booksOf(await rebuiltFrom(final)));
  },
);

const SALES = 4000;
const rice = (kind: string, number: number, kg: number, pricePaisa: number) => ({
  ...stampOf(number),
  ...billOf(kind, { productId: 'rice', qty: kg * 1000, totalPaisa: kg * pricePaisa }),
});
const yearAfter = (pricePaisa: number, sales = SALES) => [
  rice('purchase', 0, 2 * sales, pricePaisa),
  ...Array.from({ length: sales }, (_, index) => rice('sale', 2 + index, 1, 7500)),
];

test('a year-old purchase is corrected in short steps, and a sale need not wait for them', async () => {
  const phone = await rebuiltFrom(yearAfter(70_000));
  await pull(phone, yearAfter(7000).slice(0, 1));
  await pull(phone, [rice('sale', SALES + 10, 1, 7500)]);
  expect([...stateOf(phone).staleStock.keys()]).toEqual(['rice']);

  await expect.poll(() => stateOf(phone).staleStock.size, { timeout: 20_000 }).toBe(0);
  expect(allTimeTotals(stateOf(phone)).marginPaisa).toBe(500 * (SALES + 1));
});

test('a stop between any two of those steps is made good at the next start', async () => {
  const phone = await rebuiltFrom(yearAfter(70_000));
  const stops = [];
  phone.books.state.subscribe(() => stops.push([...phone.device.storage.values]));
  await pull(phone, yearAfter(7000).slice(0, 1));
  await phone.books.idle();
  expect(stops.length).toBeGreaterThan(3);

  for (const values of stops) {
    const device = nodeDevice('');
    await device.storage.setMany(values);
    const restarted = await openNodePhone(device, phone.session);
    await restarted.books.loadProducts();
    await expect
      .poll(() => allTimeTotals(stateOf(restarted)).marginPaisa, { timeout: 20_000 })
      .toBe(500 * SALES);
  }
});

test('four times the history, arriving newest first, takes about four times the writing', async () => {
  const written = [];
  for (const length of [4000, 16_000]) {
    // Each batch brings an earlier purchase, which changes the cost of every sale so far.
    const documents = Array.from({ length }, (_, number) =>
      number % 500
        ? rice('sale', number, 1, 7500)
        : rice('purchase', number, 90_000, 5000 + number),
    );
    const phone = await offlinePhone();
    const writes = vi.spyOn(phone.device.storage, 'setMany');
    for (const batch of inBatches(500, documents.reverse())) await pull(phone, batch);
    await phone.books.idle();
    written.push(sumOf(writes.mock.calls.flat(2), ([, value]) => value.length));
  }
  expect(written[1]).toBeLessThan(written[0] * 6);
});
