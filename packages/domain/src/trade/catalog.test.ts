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
const prices = (change: object) =>
  catalogOf([{ ...rice, ...change }]).flatMap(({ offers }) =>
    offers.map((offer) => offer.pricePaisa),
  );

test('buyers see the wholesale price where there is one', () => {
  expect(prices({})).toEqual([7200, 350_000]);
  expect(prices({ packs: [{ ...sack, wholesalePricePaisa: 340_000 }] })).toEqual([7200, 340_000]);
});

test('nothing unpublished, archived or unpriced is offered', () => {
  expect([prices({ published: false }), prices({ archived: true })]).toEqual([[], []]);
  expect(prices({ salePricePaisa: 0, wholesalePricePaisa: undefined })).toEqual([350_000]);
});

test('a unit that is no pack is priced from the base unit', () => {
  expect([50_000, 5000].map((factor) => askingPrice(rice, factor))).toEqual([350_000, 36_000]);
});
