import { MAX_PAISA, type Paisa } from '../money/amount';
import { lineTotal } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import type { Pack, Product } from './product';

/** The pack that goods are bought and stacked in: the largest that holds more than one unit. */
export function bulkPackOf({ packs }: Pick<Product, 'packs'>): Pack | undefined {
  return packs.filter(({ factor }) => factor > ONE).sort((a, b) => b.factor - a.factor)[0];
}

/** A pack priced at exactly the sum of its units follows a new unit price. Others keep theirs. */
export function followsUnitPrice(pack: Pack, unitPricePaisa: Paisa): boolean {
  return pack.pricePaisa === lineTotal(pack.factor, unitPricePaisa);
}

export function packsAtPrice(
  { packs, salePricePaisa }: Pick<Product, 'packs' | 'salePricePaisa'>,
  unitPricePaisa: Paisa = salePricePaisa,
): Pack[] {
  return pricedPacks(
    packs.map((pack) => asFormPack(pack, salePricePaisa)),
    unitPricePaisa,
  );
}

/** A pack in the product form. Its price follows the unit's until one of its own is typed. */
export type FormPack = Pack & { isAutoPriced?: boolean };

export function asFormPack(pack: Pack, unitPricePaisa: Paisa | undefined): FormPack {
  return {
    ...pack,
    isAutoPriced: unitPricePaisa !== undefined && followsUnitPrice(pack, unitPricePaisa),
  };
}

export function pricedPacks(packs: readonly FormPack[], unitPricePaisa: Paisa | undefined): Pack[] {
  return packs.map(({ isAutoPriced, ...pack }) =>
    isAutoPriced && unitPricePaisa !== undefined
      ? { ...pack, pricePaisa: Math.min(lineTotal(pack.factor, unitPricePaisa), MAX_PAISA) }
      : pack,
  );
}

interface Packed {
  pack: Pack;
  packQty: Quantity;
  looseQty: Quantity;
}

/** A quantity in the largest pack that it fills, and what is left over: 3 sacks and 20 kg. */
export function inPacks({ packs }: Pick<Product, 'packs'>, qty: Quantity): Packed | undefined {
  const pack = bulkPackOf({ packs: packs.filter(({ factor }) => factor <= qty) });
  return (
    pack && { pack, packQty: Math.floor(qty / pack.factor) * ONE, looseQty: qty % pack.factor }
  );
}
