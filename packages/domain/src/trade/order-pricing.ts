import type { Bill } from '../documents/bill';
import { lineTotal } from '../money/arithmetic';
import { type CatalogItem, listingsOf } from './catalog';
import { billTermsOf } from './disclosure';
import { withLineEdits } from './edits';
import type { Proposal } from './proposal';
import type { BillTerms, TradeLine } from './terms';

type Quote = Omit<TradeLine, 'qty' | 'totalPaisa'>;
/** Goods with their prices, by item. */
type Quotes = ReadonlyMap<Quote['itemKey'], Quote>;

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

/** An order as its buyer wrote it, before its prices are checked. Its note is a message to the supplier. */
export function orderTermsOf(order: Bill): BillTerms {
  const terms = billTermsOf(order, new Map());
  const items = terms.items.map((line, index) => ({
    ...line,
    itemKey: order.items[index]?.partnerItem,
  }));
  return { ...terms, kind: 'order', items, note: order.note };
}

/** The lines of the supplier's last edit request that was not withdrawn. */
function offeredIn({ history }: Pick<Proposal, 'history'>): TradeLine[] {
  const asked = history.findLast(
    ({ action, terms }, index) =>
      action === 'requestChange' && terms && history[index + 1]?.action !== 'withdrawRequest',
  )?.terms;
  return asked?.kind === 'order' ? asked.items.filter(({ qty }) => qty > 0) : [];
}

/** The goods and prices that the supplier offered, which count as listed for this order. */
export function quotesIn(order: Pick<Proposal, 'history'>): Quotes {
  return new Map(offeredIn(order).map(({ qty, totalPaisa, ...quote }) => [quote.itemKey, quote]));
}

/** The catalogue with the supplier's quoted prices in place of the listed ones. */
export function withQuotes(catalog: readonly CatalogItem[], quotes: Quotes): CatalogItem[] {
  return catalog.map((item) => ({
    ...item,
    offers: item.offers.map((offer) => ({
      ...offer,
      pricePaisa: quotes.get(offer.itemKey)?.unitPricePaisa ?? offer.pricePaisa,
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
  const listings = new Map<Quote['itemKey'], Quote>([...quotes, ...listingsOf(catalog)]);
  const seen = orderTermsOf(order);
  const items = seen.items.map((line): TradeLine => ({
    ...line,
    ...listings.get(line.itemKey),
    unitPricePaisa: line.unitPricePaisa,
  }));

  const edits = items.flatMap(({ itemKey, qty, unitPricePaisa }, itemIndex) => {
    const listedPaisa = listings.get(itemKey)?.unitPricePaisa;
    if (listedPaisa === undefined) return { itemIndex, qty: 0, unitPricePaisa };
    const isCurrent = [listedPaisa, quotes.get(itemKey)?.unitPricePaisa].includes(unitPricePaisa);
    return isCurrent ? [] : { itemIndex, qty, unitPricePaisa: listedPaisa };
  });

  const terms: BillTerms = { ...seen, items };
  return edits.length > 0 ? { terms, repriced: withLineEdits(terms, edits) } : { terms };
}
