import { oncePerObject } from '@jorakhata/domain/collections';
import { categoriesOf, type Category } from '@jorakhata/domain/stock/categories';
import type { BooksState } from '@/database/state';
import { searchProducts } from './product-search';

export type CategoryFilter = `category:${string}`;

export const categoriesOnSale = oncePerObject(
  (products: BooksState['product']): readonly Category[] =>
    categoriesOf(searchProducts(products, '')),
);

export function categoryFilterOf({ key }: Category): CategoryFilter {
  return `category:${key}`;
}

export function categoryChipOf(category: Category): { value: CategoryFilter; label: string } {
  return { value: categoryFilterOf(category), label: category.name };
}

/** A test for the goods of the filter's category, however each spells it. */
export function inCategory(
  categories: readonly Category[],
  filter: string,
): (goods: { category?: string }) => boolean {
  const { spellings = [] } = categories.find((each) => categoryFilterOf(each) === filter) ?? {};
  return ({ category = '' }) => spellings.includes(category);
}
