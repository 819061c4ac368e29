import { z } from 'zod';
import { paisa, positivePaisa, quantity } from '../../fields/stored';
import { orBlank, typedAmount, typedQuantity } from '../../fields/typed';
import { lineTotal } from '../../money/arithmetic';
import { ONE, type Quantity } from '../../money/quantity';
import type { Language } from '../../text/language';
import { matchKey } from '../../text/search';
import type { Listing } from './listing';
import { STARTER_GOODS } from './starter-goods';

export interface Starter {
  name: Record<Language, string>;
  /** Its names in both languages, as match keys. */
  keys: string[];
  category: Record<Language, string>;
  unit: string;
  packs: { name: string; factor: Quantity }[];
}

export const starterFiguresSchema = z.object({
  salePricePaisa: typedAmount(positivePaisa),
  costPaisa: orBlank(typedAmount(paisa)),
  stockQty: orBlank(typedQuantity(quantity)),
});

export type TypedFigures = z.input<typeof starterFiguresSchema>;

export function allStarters(): Starter[] {
  return STARTER_GOODS.flatMap(({ category, goods }) =>
    goods.map(([en, bn, unit, packs = {}]) => ({
      name: { en, bn },
      keys: [matchKey(en), matchKey(bn)],
      category,
      unit,
      packs: Object.entries(packs).map(([name, holds]) => ({ name, factor: holds * ONE })),
    })),
  );
}

/** A ticked starter as a row to import. A pack starts at the price of what it holds. */
export function starterListing(
  { name, category, unit, packs }: Starter,
  figures: z.output<typeof starterFiguresSchema>,
  language: Language,
): Listing {
  return {
    ...figures,
    row: 0,
    name: name[language],
    category: category[language],
    unit,
    barcodes: [],
    packs: packs.map((pack) => ({
      ...pack,
      pricePaisa: lineTotal(pack.factor, figures.salePricePaisa),
      barcodes: [],
    })),
  };
}
