import { ratioOf } from '@jorakhata/domain/stock/unit-ratio';
import { checkLines } from '@jorakhata/domain/trade/inspection';
import { itemKeyOf } from '@jorakhata/domain/trade/mapping';
import { matchesFor, ownGoodsOf } from '@jorakhata/domain/trade/matches';
import { expect, test } from 'vitest';
import { rematch } from '@/services/trade/answers';
import { publishCatalog } from '@/services/trade/catalogs';
import { requestChange, takeRequestedEdits } from '@/services/trade/edit-requests';
import { saveMapping } from '@/services/trade/mappings';
import { newProduct, packOf, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { refusalCodes, stateOf, syncAll, taka, units } from '../support/phones';
import { agree, documentOn, proposalOn } from '../support/proposals';
import { linkedPair, OIL_CODE, order, productsNamed, recordBill } from './bazar';
import { correct, sendBack } from './bills';
import { partners } from './pair';

const market = openMarket();

/** The shop counts rice in kg, and its supplier in sacks. */
async function kilosAndSacks() {
  const pair = await partners(market);
  const { shop, supplier, supplierId, shopId, kilos, sacks } = pair;
  const goods = ({ id, name, unit }) => ({ itemKey: itemKeyOf(id, unit, units(1)), name, unit });
  return {
    ...pair,
    buy: (kg: number) => recordBill(shop, 'purchase', supplierId, [kilos, 'kg', kg], 60),
    stocks: () => [stockOf(shop, kilos), stockOf(supplier, sacks)],
    supplierMatches: (ratio) =>
      saveMapping(supplier, shopId, goods(kilos), { productId: sacks.id, ...ratio }),
    buyerMatches: (kg: number) =>
      saveMapping(shop, supplierId, goods(sacks), { productId: kilos.id, factor: units(kg) }),
  };
}

const SACK_OF_60 = ratioOf(units(1), units(60));

test.each([
  [1, 60, { factor: 1000, factorPer: 60_000 }],
  [1, 50, { factor: 20 }],
  [1, 49.5, { factor: 2000, factorPer: 99_000 }],
  [25, 60, { factor: 5000, factorPer: 12_000 }],
  [1, 999_999.999, { factor: 1000, factorPer: 999_999_999 }],
])('%d in %d has one spelling', (base, of, ratio) => {
  expect(ratioOf(units(base), units(of))).toEqual(ratio);
});

test('600 kg is 10 sacks of 60, and the match is remembered and read backwards exactly', async () => {
  const { shop, supplier, shopId, sacks, buy, stocks, supplierMatches } = await kilosAndSacks();
  await supplierMatches(SACK_OF_60);
  const id = await buy(600);
  await syncAll(shop, supplier);
  const proposal = await proposalOn(supplier, id);
  const state = stateOf(supplier);
  expect(checkLines(state, proposal.terms, matchesFor(state, proposal))).toMatchObject([
    { ownPricePaisa: 5667 },
  ]);
  await agree(shop, supplier, id);
  expect([...stocks(), profit(supplier)]).toEqual([620, 20, 3500]);

  await agree(shop, supplier, await buy(180));
  await agree(supplier, shop, await recordBill(supplier, 'sale', shopId, [sacks, 'sack', 2], 3400));
  expect(stocks()).toEqual([920, 15]);
});

test('a match outlasts an edit request, and the sale that it settles has the supplier’s number', async () => {
  const { shop, supplier, buy, stocks, supplierMatches, sync } = await kilosAndSacks();
  await buy(1);
  const id = await buy(600);
  await sync();
  await supplierMatches(SACK_OF_60);
  await requestChange(supplier, await proposalOn(supplier, id), {
    items: [{ itemIndex: 0, qty: units(540) }],
  });
  await syncAll(supplier, shop);
  await takeRequestedEdits(shop, await proposalOn(shop, id));
  await sync();
  expect(stocks()).toEqual([20 + 1 + 540, 21]);
  expect([await documentOn(shop, id), await documentOn(supplier, id)]).toMatchObject([
    { receiptNo: 'A-2' },
    { receiptNo: 'A-1' },
  ]);
});

test('a match of 0.017 from the first release counts as it did', async () => {
  const { shop, supplier, buy, stocks, supplierMatches } = await kilosAndSacks();
  await supplierMatches({ factor: 17 });
  await agree(shop, supplier, await buy(600));
  expect(stocks()).toEqual([620, 19.8]);
});

test('the buyer’s “1 sack = 30 kg” makes their 90 kg the supplier’s 3 sacks', async () => {
  const { shop, supplier, buy, stocks, buyerMatches } = await kilosAndSacks();
  await buyerMatches(30);
  await agree(shop, supplier, await buy(90));
  expect(stocks()).toEqual([110, 27]);
});

test('returns from a line of 100 kg, which is no whole number of sacks, stay exact', async () => {
  const { shop, supplier, buy, stocks, supplierMatches } = await kilosAndSacks();
  await supplierMatches(SACK_OF_60);
  const id = await buy(100);
  await agree(shop, supplier, id);
  expect(stocks()).toEqual([120, 28.333]);
  await agree(supplier, shop, await sendBack(supplier, id, 0, 1));
  expect(stocks()).toEqual([60, 29.333]);
  await agree(shop, supplier, await sendBack(shop, id, 0, 30));
  expect(stocks()).toEqual([30, 29.833]);
  await agree(supplier, shop, await sendBack(supplier, id, 0, 0.167));
  expect(stocks()).toEqual([20, 30]);
});

test('either side’s correction of such a line stays exact, in either unit', async () => {
  const { shop, supplier, buy, stocks, debts, supplierMatches } = await kilosAndSacks();
  await supplierMatches(SACK_OF_60);
  const id = await buy(600);
  await agree(shop, supplier, id);
  const rewrite = async (phone, line) => {
    const { items } = await phone.books.read.get('document', id);
    return correct(phone, id, { items: [{ ...items[0], ...line }], totalPaisa: line.totalPaisa });
  };

  await agree(shop, supplier, await rewrite(shop, { qty: units(540), totalPaisa: taka(32_400) }));
  expect(stocks()).toEqual([560, 21]);
  await agree(
    supplier,
    shop,
    await rewrite(supplier, { qty: units(480), totalPaisa: taka(28_800) }),
  );
  expect(stocks()).toEqual([500, 22]);
  const inSacks = {
    unit: 'sack',
    factor: units(1),
    factorPer: undefined,
    unitPricePaisa: taka(3600),
  };
  await agree(
    supplier,
    shop,
    await rewrite(supplier, { ...inSacks, qty: units(7), totalPaisa: taka(25_200) }),
  );
  expect([...stocks(), ...debts()]).toEqual([440, 23, 25_200, 25_200]);
});

/** The supplier's sack of rice is matched to the shop's sugar, and their kg has followed it. */
async function wronglyMatched() {
  const pair = await linkedPair(market.shop);
  const { shop, supplier, supplierId, shopId, rice } = pair;
  const sugar = await newProduct(shop, 'Sugar', { unit: 'kg', price: 130, stock: 0 });
  const sack = { itemKey: itemKeyOf(rice.id, 'sack', units(50)), name: rice.name, unit: 'sack' };
  const matchSack = (product, withOtherUnits?: boolean) =>
    saveMapping(
      shop,
      supplierId,
      sack,
      product && { productId: product.id, factor: units(50) },
      withOtherUnits,
    );
  async function receive(unit: string, qty: number) {
    const id = await recordBill(supplier, 'sale', shopId, [rice, unit, qty], 70);
    await agree(supplier, shop, id);
    return id;
  }
  await matchSack(sugar);
  await receive('kg', 5);
  return { ...pair, sugar, matchSack, receive };
}

test.for(['in the list', 'on a trade'])(
  'a sack’s match is put right %s, and its kg follows',
  async (where) => {
    const { shop, ownRice, sugar, matchSack, receive } = await wronglyMatched();
    if (where === 'in the list') await matchSack(ownRice);
    const id = await receive('sack', 1);
    if (where === 'on a trade')
      await rematch(shop, { id }, [{ itemIndex: 0, productId: ownRice.id, factor: units(50) }]);
    await receive('kg', 7);
    expect([stockOf(shop, ownRice), stockOf(shop, sugar)]).toEqual([77, 5]);
    expect([refusalCodes(shop), stateOf(shop).conflict.size]).toEqual([[], 0]);
  },
);

test('two units can be kept as two products', async () => {
  const { shop, ownRice, sugar, matchSack, receive } = await wronglyMatched();
  await matchSack(ownRice, false);
  await receive('sack', 1);
  await receive('kg', 7);
  expect([stockOf(shop, ownRice), stockOf(shop, sugar)]).toEqual([70, 12]);
});

test('a cleared match makes one new product, also for an order that was already waiting', async () => {
  const { shop, supplier, supplierId, rice, sugar, matchSack, receive } = await wronglyMatched();
  const id = await order(shop, supplierId, [[rice, 'sack', 2]]);
  await matchSack(undefined);
  await agree(shop, supplier, id);
  await receive('kg', 7);
  const made = productsNamed(shop, rice.name);
  expect([stockOf(shop, sugar), ...made.map((each) => stockOf(shop, each))]).toEqual([5, 107]);
  const { mappings } = ownGoodsOf(stateOf(shop), supplierId);
  expect([...mappings.values()].filter(({ cleared }) => cleared)).toEqual([]);
});

test('a seller who clears a line’s match gets the stock back, and the barcode does not match it again', async () => {
  const { shop, supplier, supplierId, shopId, oil, ownOil } = await linkedPair(market.shop);
  const id = await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 10], 172);
  await agree(shop, supplier, id);
  expect(stockOf(supplier, oil)).toBe(230);
  const { terms } = await supplier.books.read.get('proposal', id);
  await saveMapping(supplier, shopId, terms.items[0], undefined);
  await rematch(supplier, { id }, [], [0]);
  await agree(
    shop,
    supplier,
    await recordBill(shop, 'purchase', supplierId, [ownOil, 'bottle', 3], 172),
  );
  expect(stockOf(supplier, oil)).toBe(240);
});

test.for([
  ['in use', `0${OIL_CODE}`, []],
  ['on a pack', '8941100500408', []],
  ['free', '8941100500415', ['8941100500415']],
] as const)(
  'a product made by an order copies a barcode only if it is free: %s',
  async ([, code, copied]) => {
    const { shop, supplier, supplierId } = await partners(market);
    await publishCatalog(supplier, true);
    const ghee = await newProduct(supplier, 'Ghee', {
      unit: 'tin',
      price: 900,
      barcodes: [code],
      published: true,
    });
    const packs = [{ ...packOf('box', 6, 900), barcodes: ['8941100500408'] }];
    await newProduct(shop, 'Loose oil', { unit: 'litre', price: 160, barcodes: [OIL_CODE], packs });
    await supplier.sync.once();
    await agree(shop, supplier, await order(shop, supplierId, [[ghee, 'tin', 1]]));
    expect(productsNamed(shop, 'Ghee')).toMatchObject([{ barcodes: copied }]);
  },
);
