import { codeKey } from './code';

interface Coded {
  barcodes: readonly string[];
}

interface CodedGoods extends Coded {
  packs: readonly Coded[];
}

/** `pack` is absent when the code is that of the base unit. */
export interface CodeMatch<Goods extends CodedGoods> {
  product: Goods;
  pack?: Goods['packs'][number];
}

export type CodeIndex<Goods extends CodedGoods> = (code: string) => readonly CodeMatch<Goods>[];

/** Builds a constant-time lookup of the products and packs with a code, in any of its spellings. */
export function indexByCode<Goods extends CodedGoods>(goods: Iterable<Goods>): CodeIndex<Goods> {
  const index = new Map<string, CodeMatch<Goods>[]>();

  function add(match: CodeMatch<Goods>): void {
    for (const code of (match.pack ?? match.product).barcodes) {
      const key = codeKey(code);
      const matches = index.get(key);
      if (!matches) index.set(key, [match]);
      else if (matches.at(-1) !== match) matches.push(match);
    }
  }

  for (const product of goods) {
    add({ product });
    for (const pack of product.packs) add({ product, pack });
  }
  return (code) => index.get(codeKey(code)) ?? [];
}
