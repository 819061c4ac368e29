import { oncePerObject } from '../collections';
import type { Contact } from '../ledger/contact';
import type { Paisa } from '../money/amount';
import { ONE } from '../money/quantity';
import type { Pack } from '../stock/product';
import { itemKeyOf, parseItemKey } from '../trade/mapping';

/** What decides someone's prices. A passer-by has neither field. */
export type Buyer = Pick<Contact, 'priceList' | 'ownPrices'>;
type OwnPrices = NonNullable<Buyer['ownPrices']>;

export function buyerOf(contact: Buyer | undefined, { isLinked }: { isLinked: boolean }): Buyer {
  const { priceList = isLinked ? 'wholesale' : 'retail', ownPrices } = contact ?? {};
  return { priceList, ownPrices };
}

/** The goods that an own price is for. A pack is known by its size, so its name may change. */
export function pricedGoodsOf(itemKey: string): string {
  const { productId, factor = ONE } = parseItemKey(itemKey);
  return factor === ONE ? itemKey : itemKeyOf(productId, '', factor);
}

const byGoods = oncePerObject(
  (prices: OwnPrices) =>
    new Map(prices.map(({ itemKey, pricePaisa }) => [pricedGoodsOf(itemKey), pricePaisa])),
);

/**
 * The price of one of a product's units, for the till, the catalogue and the check of an order:
 * the buyer's own, else the wholesale price for a wholesale buyer, else the sale price. 0 is none.
 */
export function priceFor(buyer: Buyer, productId: string, measure: Omit<Pack, 'barcodes'>): Paisa {
  const itemKey = itemKeyOf(productId, measure.name, measure.factor);
  const ownPaisa = buyer.ownPrices && byGoods(buyer.ownPrices).get(pricedGoodsOf(itemKey));
  if (ownPaisa) return ownPaisa;
  return (buyer.priceList === 'wholesale' && measure.wholesalePricePaisa) || measure.pricePaisa;
}

/** A buyer's own prices with one of them set, or with no price taken off. */
export function withOwnPrice(
  { ownPrices = [] }: Buyer,
  itemKey: string,
  pricePaisa: Paisa | undefined,
): OwnPrices {
  const others = ownPrices.filter(
    (price) => pricedGoodsOf(price.itemKey) !== pricedGoodsOf(itemKey),
  );
  return pricePaisa === undefined ? others : [...others, { itemKey, pricePaisa }];
}
