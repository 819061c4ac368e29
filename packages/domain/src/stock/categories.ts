import { compareText } from '../text/order';
import { matchKey } from '../text/search';
import type { Product } from './product';

export interface Category {
  key: string;
  name: string;
  /** "Rice" and "rice" are one category. */
  spellings: string[];
  count: number;
}

/** The categories in use, the fullest first. */
export function categoriesOf(products: readonly Pick<Product, 'category'>[]): Category[] {
  const counts = new Map<string, number>();
  for (const { category } of products) {
    if (category !== undefined) counts.set(category, (counts.get(category) ?? 0) + 1);
  }

  const categories = new Map<string, Category>();
  counts.forEach((count, name) => {
    const key = matchKey(name);
    const category = categories.get(key) ?? { key, name, spellings: [], count: 0 };
    category.spellings.push(name);
    category.count += count;
    categories.set(key, category);
  });
  return [...categories.values()].sort((a, b) => b.count - a.count || compareText(a.key, b.key));
}
