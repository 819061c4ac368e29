import type { Bill } from '../documents/bill';
import { lineTotal } from '../money/arithmetic';
import type { CatalogItem } from './catalog';
import { billTermsOf } from './disclosure';
import { withLineEdits } from './edits';
import type { BillTerms, TradeLine } from './terms';

/** A buyer chooses only goods and quantities: no discount, free units, payment or odd total. */
export function isPlainOrder(order: Bill): boolean {
  return (
    order.kind === 'purchase' &&
    order.discountPaisa === 0 &&
    order.paidPaisa === 0 &&
    order.items.every(
      ({ partnerItem, freeQty, qty, unitPricePaisa, totalPaisa }) =>
        partnerItem !== undefined && !freeQty && totalPaisa === lineTotal(qty, unitPricePaisa),
    )
  );
}

/**
 * Holds the prices that a buyer saw against the catalogue, and against any that the supplier
 * quoted in an edit request. `repriced` is what goes back to the buyer if one no longer stands.
 */
export function priceOrder(
  order: Bill,
  catalog: readonly CatalogItem[],
  quoted: readonly TradeLine[],
): { terms: BillTerms; repriced?: BillTerms } {
  const listed = new Map(
    catalog.flatMap((item) =>
      item.offers.map((offer) => [offer.itemKey, { item, offer }] as const),
    ),
  );
  const seen = billTermsOf(order, new Map());
  const items = seen.items.map((line, index): TradeLine => {
    const itemKey = order.items[index]?.partnerItem;
    const { item, offer } = listed.get(itemKey ?? '') ?? {};
    if (!item || !offer) return { ...line, itemKey };
    const { unit, factor } = offer;
    const barcode = item.offers[0]?.barcodes[0];
    return { ...line, itemKey, name: item.name, unit, baseUnit: item.baseUnit, factor, barcode };
  });

  const edits = items.flatMap(({ itemKey, qty, unitPricePaisa }, itemIndex) => {
    const offer = listed.get(itemKey ?? '')?.offer;
    if (!offer) return { itemIndex, qty: 0, unitPricePaisa };
    const stands =
      offer.pricePaisa === unitPricePaisa ||
      quoted.some((line) => line.itemKey === itemKey && line.unitPricePaisa === unitPricePaisa);
    return stands ? [] : { itemIndex, qty, unitPricePaisa: offer.pricePaisa };
  });

  const terms: BillTerms = { ...seen, kind: 'order', items };
  return edits.length > 0 ? { terms, repriced: withLineEdits(terms, edits) } : { terms };
}
