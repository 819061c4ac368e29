import { storefrontOf } from '@jorakhata/domain/trade/storefront';
import { expect, test } from 'vitest';
import { categoryChipOf, inCategory } from '@/services/stock/category-filter';

test('a category is one chip in a catalogue, however the supplier spelt it', () => {
  const items = ['Rice', 'rice', 'Oil'].map((category, index) => ({
    productId: String(index),
    name: `Item ${index}`,
    category,
    offers: [],
  }));
  const { categories } = storefrontOf(items, { products: new Map(), mappings: new Map() }, []);
  const chips = categories.map(categoryChipOf);
  expect(chips.map(({ label }) => label)).toEqual(['Rice', 'Oil']);
  expect(items.filter(inCategory(categories, chips[0].value))).toEqual(items.slice(0, 2));
});

test('a catalogue is searched in either script, with exact matches first', () => {
  const items = ['Soybean oil 1 L', 'Toast biscuit', 'সয়াবিন তেল ৫ লিটার'].map((name) => ({
    productId: name,
    name,
    offers: [],
  }));
  const { search } = storefrontOf(items, { products: new Map(), mappings: new Map() }, []);
  expect(search('সয়াবিন')).toEqual([items[2], items[0]]);
});
