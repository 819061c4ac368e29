import { expect, test } from 'vitest';
import { askingPrice, catalogOf } from './catalog';

const sack = { name: 'sack', factor: 50_000, pricePaisa: 350_000, barcodes: [] };
const rice = {
  id: 'rice',
  updatedAt: 0,
  name: 'Rice',
  unit: 'kg',
  salePricePaisa: 7500,
  wholesalePricePaisa: 7200,
  barcodes: [],
  packs: [sack],
  published: true,
  archived: false,
};
const WHOLESALE = { priceList: 'wholesale' } as const;
const prices = (change: object, buyer: object = WHOLESALE) =>
  catalogOf([{ ...rice, ...change }], buyer).flatMap(({ offers }) =>
    offers.map((offer) => offer.pricePaisa),
  );

test('wholesale buyers see the wholesale price where there is one', () => {
  expect(prices({})).toEqual([7200, 350_000]);
  expect(prices({ packs: [{ ...sack, wholesalePricePaisa: 340_000 }] })).toEqual([7200, 340_000]);
});

test('a buyer’s own price comes first, and a retail buyer pays the sale price', () => {
  const ownPrices = [{ itemKey: 'rice/50000/sack', pricePaisa: 335_000 }];
  expect(prices({}, { ...WHOLESALE, ownPrices })).toEqual([7200, 335_000]);
  expect(prices({}, { priceList: 'retail', ownPrices })).toEqual([7500, 335_000]);
  expect(prices({ packs: [{ ...sack, factor: 60_000 }] }, { ownPrices })).toEqual([7500, 350_000]);
});

test('nothing unpublished, archived or unpriced is offered', () => {
  expect([prices({ published: false }), prices({ archived: true })]).toEqual([[], []]);
  expect(prices({ salePricePaisa: 0, wholesalePricePaisa: undefined })).toEqual([350_000]);
});

test('a unit that is no pack is priced from the base unit', () => {
  expect([50_000, 5000].map((factor) => askingPrice(rice, WHOLESALE, factor))).toEqual([
    350_000, 36_000,
  ]);
});
