import { type CodeIndex, type CodeMatch, indexByCode } from '@jorakhata/domain/barcode/lookup';
import type { Product } from '@jorakhata/domain/stock/product';

export type ProductMatch = CodeMatch<Product>;
type Products = ReadonlyMap<string, Product>;

/** The books replace their map of products whenever one changes, which retires its index. */
const indexes = new WeakMap<Products, CodeIndex<Product>>();

function allWithCode(products: Products, code: string): readonly ProductMatch[] {
  const index = indexes.get(products) ?? indexByCode(products.values());
  indexes.set(products, index);
  return index(code);
}

/** The products and packs that carry a code, leaving out archived ones. */
export function productsWithCode(products: Products, code: string): ProductMatch[] {
  return allWithCode(products, code).filter(({ product }) => !product.archived);
}

export function archivedWithCode(products: Products, code: string): ProductMatch[] {
  return allWithCode(products, code).filter(({ product }) => product.archived);
}

export function isCodeTaken(products: Products, code: string): boolean {
  return allWithCode(products, code).length > 0;
}

/** All of a product that can carry a code: its base unit, and then each pack. */
export function sizesOf(product: Product): ProductMatch[] {
  return [{ product }, ...product.packs.map((pack) => ({ product, pack }))];
}

/** For the base unit, this is the product's id. */
export function sizeKey({ product, pack }: ProductMatch): string {
  return pack ? `${product.id}/${pack.name}` : product.id;
}
