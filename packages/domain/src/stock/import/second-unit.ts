import { MAX_PAISA, type Paisa } from '../../money/amount';
import { scale } from '../../money/arithmetic';
import { MAX_QUANTITY, ONE, type Quantity } from '../../money/quantity';
import { DEFAULT_UNIT, isSoldLoose, PACK_UNITS } from '../units';
import type { ListedPack, RowFigures } from './listing';

const isBulk = (unit: string): boolean => PACK_UNITS.some((each) => each === unit);

/**
 * Turns a row's second unit into a pack. Exports give the rate as second units in one base unit, so
 * their base unit is the larger. A twelfth of a box is no exact quantity, so the row is restated in
 * the smaller unit, and the box becomes the pack. Returns nothing if no exact pack can be made.
 */
export function withSecondUnit(
  figures: RowFigures,
  second: string,
  rate: Quantity,
): (RowFigures & { extraPack: ListedPack }) | undefined {
  const { unit = DEFAULT_UNIT, salePricePaisa = 0 } = figures;
  const withPackOf = (factor: Quantity): ReturnType<typeof withSecondUnit> => ({
    ...figures,
    extraPack: { name: second, factor, barcodes: [] },
  });

  if (rate > ONE) {
    // People also write the rate the other way round: "piece, box, 12".
    if (isBulk(second) && (!isBulk(unit) || unit === 'strip' || second === 'carton'))
      return withPackOf(rate);
    if (!isSoldLoose(unit) && !/^(gram|ml)$/i.test(second))
      return inSmallerUnit(figures, second, rate);
  }
  const factor = (ONE * ONE) / rate;
  const pricePaisa = (salePricePaisa * ONE) / rate;
  const isExact = Number.isInteger(factor) && Number.isInteger(pricePaisa);
  return isExact && pricePaisa <= MAX_PAISA ? withPackOf(factor) : undefined;
}

function inSmallerUnit(
  figures: RowFigures,
  unit: string,
  rate: Quantity,
): ReturnType<typeof withSecondUnit> {
  const each = (paisa?: Paisa): Paisa | undefined => paisa && scale(paisa, ONE, rate);
  const [stockQty, lowStockAt] = [figures.stockQty, figures.lowStockAt].map(
    (qty) => qty && scale(qty, rate, ONE),
  );
  if (Math.max(Math.abs(stockQty ?? 0), lowStockAt ?? 0) > MAX_QUANTITY) return undefined;
  return {
    unit,
    salePricePaisa: each(figures.salePricePaisa),
    costPaisa: each(figures.costPaisa),
    wholesalePricePaisa: each(figures.wholesalePricePaisa),
    // An export writes 4 boxes and 7 pieces as 4.583 boxes.
    stockQty: stockQty && !isSoldLoose(unit) ? Math.round(stockQty / ONE) * ONE : stockQty,
    lowStockAt,
    extraPack: {
      name: figures.unit ?? DEFAULT_UNIT,
      factor: rate,
      pricePaisa: figures.salePricePaisa,
      wholesalePricePaisa: figures.wholesalePricePaisa,
      barcodes: [],
    },
  };
}
