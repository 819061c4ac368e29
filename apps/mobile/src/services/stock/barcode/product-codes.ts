import { oncePerObject } from '@jorakhata/domain/collections';
import {
  type CodeIndex,
  type CodeMatch,
  indexByCode,
} from '@jorakhata/domain/stock/barcode/lookup';
import {
  isScalePattern,
  type LabelReading,
  mayBeScaleLabel,
  readScaleLabel,
} from '@jorakhata/domain/stock/barcode/scale-label';
import type { Product } from '@jorakhata/domain/stock/product';
import { compareText } from '@jorakhata/domain/text/order';
import { TableMap } from '@/database/table-map';

export type ProductMatch = CodeMatch<Product>;
/** With a `reading` when the code is a weighing scale's label. */
export type ScannedGoods = ProductMatch & { reading?: LabelReading };
type Products = ReadonlyMap<string, Product>;

const MAX_EDITS_BEFORE_REBUILD = 200;

let fullIndex: { products: Products; index: CodeIndex<Product> } = {
  products: new Map(),
  index: () => [],
};

/** Products edited since the last full index get a small second index, to avoid a rebuild. */
const indexOf = oncePerObject((products: Products): CodeIndex<Product> => {
  const editedIds = TableMap.changedKeys(fullIndex.products, products);
  if (editedIds.length > MAX_EDITS_BEFORE_REBUILD) {
    fullIndex = { products, index: indexByCode(products.values()) };
    return fullIndex.index;
  }
  const indexes = [fullIndex.index, indexByCode(editedIds.flatMap((id) => products.get(id) ?? []))];
  return (code) =>
    indexes
      .flatMap((index) => index(code))
      .filter(({ product }) => products.get(product.id) === product)
      .sort((a, b) => compareText(a.product.id, b.product.id));
});

function allWithCode(products: Products, code: string): readonly ProductMatch[] {
  return indexOf(products)(code);
}

/** The products and packs that carry a code, leaving out archived ones. */
export function productsWithCode(products: Products, code: string): ProductMatch[] {
  return allWithCode(products, code).filter(({ product }) => !product.archived);
}

export const scalePatternsOf = oncePerObject((products: Products) =>
  [...products.values()].flatMap((product) =>
    product.barcodes.filter(isScalePattern).map((pattern) => ({ product, pattern })),
  ),
);

/** What a scan can mean. A saved barcode, even an archived product's, is never a scale's label. */
export function scannedGoods(products: Products, code: string): ScannedGoods[] {
  if (isCodeTaken(products, code) || !mayBeScaleLabel(code))
    return productsWithCode(products, code);
  return scalePatternsOf(products).flatMap(({ product, pattern }) => {
    const reading = !product.archived && readScaleLabel(pattern, code, product.unit);
    return reading ? { product, reading } : [];
  });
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
