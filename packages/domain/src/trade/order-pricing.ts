import type { Bill } from '../documents/bill';
import type { Paisa } from '../money/amount';
import { lineTotal } from '../money/arithmetic';
import { type CatalogItem, listingsOf } from './catalog';
import { billTermsOf } from './disclosure';
import { withLineEdits } from './edits';
import type { Proposal } from './proposal';
import type { BillTerms, TradeLine } from './terms';

/** Prices by item. */
type Quotes = ReadonlyMap<string | undefined, Paisa>;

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

/** An order as its buyer wrote it, before its prices are checked against the catalogue. */
export function orderTermsOf(order: Bill): BillTerms {
  const terms = billTermsOf(order, new Map());
  const items = terms.items.map((line, index) => ({
    ...line,
    itemKey: order.items[index]?.partnerItem,
  }));
  return { ...terms, kind: 'order', items };
}

/** The prices in the supplier's last edit request, which count as theirs for this order. */
export function quotesIn({ history }: Pick<Proposal, 'history'>): Quotes {
  const asked = history.findLast(({ action, terms }) => action === 'requestChange' && terms)?.terms;
  const lines = asked?.kind === 'order' ? asked.items.filter(({ qty }) => qty > 0) : [];
  return new Map(lines.map((line) => [line.itemKey, line.unitPricePaisa]));
}

/** The catalogue with the supplier's quoted prices in place of the listed ones. */
export function withQuotes(catalog: readonly CatalogItem[], quotes: Quotes): CatalogItem[] {
  return catalog.map((item) => ({
    ...item,
    offers: item.offers.map((offer) => ({
      ...offer,
      pricePaisa: quotes.get(offer.itemKey) ?? offer.pricePaisa,
    })),
  }));
}

/**
 * Checks the prices that a buyer saw against the catalogue, and against any that the supplier
 * quoted in an edit request. `repriced` goes back to the buyer if a price has changed.
 */
export function priceOrder(
  order: Bill,
  catalog: readonly CatalogItem[],
  quotes: Quotes,
): { terms: BillTerms; repriced?: BillTerms } {
  const listings = listingsOf(catalog);
  const seen = orderTermsOf(order);
  const items = seen.items.map((line): TradeLine => ({
    ...line,
    ...listings.get(line.itemKey ?? ''),
    unitPricePaisa: line.unitPricePaisa,
  }));

  const edits = items.flatMap(({ itemKey, qty, unitPricePaisa }, itemIndex) => {
    const listedPaisa = listings.get(itemKey ?? '')?.unitPricePaisa;
    if (listedPaisa === undefined) return { itemIndex, qty: 0, unitPricePaisa };
    const isCurrent = unitPricePaisa === listedPaisa || unitPricePaisa === quotes.get(itemKey);
    return isCurrent ? [] : { itemIndex, qty, unitPricePaisa: listedPaisa };
  });

  const terms: BillTerms = { ...seen, items };
  return edits.length > 0 ? { terms, repriced: withLineEdits(terms, edits) } : { terms };
}
