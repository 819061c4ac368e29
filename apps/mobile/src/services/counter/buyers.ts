import { oncePerObject } from '@jorakhata/domain/collections';
import { type Line, type Measure, measuresOf, withQty } from '@jorakhata/domain/counter/line';
import {
  type Buyer,
  buyerOf,
  pricedGoodsOf,
  priceFor,
  withOwnPrice,
} from '@jorakhata/domain/counter/pricing';
import { isUndone } from '@jorakhata/domain/documents/base';
import { type BookDocument, isBill } from '@jorakhata/domain/documents/document';
import type { Doubt } from '@jorakhata/domain/doubts';
import { type Contact, MAX_OWN_PRICES } from '@jorakhata/domain/ledger/contact';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { compareText } from '@jorakhata/domain/text/order';
import { itemKeyOf, parseItemKey } from '@jorakhata/domain/trade/mapping';
import type { Books } from '@/database/books';
import { daybookOf } from '@/database/history';
import { activeLinkOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';

const linkedBuyerOf = oncePerObject((contact: Contact) => buyerOf(contact, { isLinked: true }));

/** It stays the same object until the contact changes, so that screens can select it. */
export function buyerIn(state: BooksState, contactId: string | undefined): Buyer | undefined {
  const contact = state.contact.get(contactId ?? '');
  return contact && activeLinkOf(state, contactId) ? linkedBuyerOf(contact) : contact;
}

/** A line of an order that moves to another buyer. It takes their price, unless it was bargained. */
export function repricedFor(
  state: BooksState,
  line: Line,
  buyers: { fromId?: string; toId: string },
): Line {
  const product = state.product.get(line.productId ?? '');
  const measure =
    product &&
    measuresOf(product).find(({ name, factor }) => name === line.unit && factor === line.factor);
  if (!measure) return line;
  const [fromPaisa, toPaisa] = [buyers.fromId, buyers.toId].map((id) =>
    priceFor(buyerIn(state, id) ?? {}, product.id, measure),
  );
  return toPaisa && line.unitPricePaisa === fromPaisa
    ? withQty({ ...line, unitPricePaisa: toPaisa, needsPrice: undefined }, line.qty)
    : line;
}

/** One product in one of its units. */
interface PricedGoods {
  product: Product;
  measure: Measure;
}

export interface OwnPrice extends PricedGoods {
  itemKey: string;
  pricePaisa: Paisa;
}

/** A buyer's own prices, by product name. One for a size that is no longer sold does not apply. */
export function ownPricesOf(
  { ownPrices = [] }: Buyer,
  products: ReadonlyMap<string, Product>,
): OwnPrice[] {
  return ownPrices
    .flatMap((price) => {
      const product = products.get(parseItemKey(price.itemKey).productId);
      if (!product) return [];
      const measure = measuresOf(product).find(
        ({ name, factor }) =>
          pricedGoodsOf(itemKeyOf(product.id, name, factor)) === pricedGoodsOf(price.itemKey),
      );
      return measure ? { ...price, product, measure } : [];
    })
    .sort((a, b) => compareText(a.product.name, b.product.name));
}

/** The buyers' own prices that a change of a product's units would end. */
export function ownPriceDoubts(
  contacts: BooksState['contact'],
  before: Product,
  after: Product,
): Doubt[] {
  return [...contacts.values()].flatMap((contact) => {
    const pricesOf = (product: Product): OwnPrice[] =>
      ownPricesOf(contact, new Map([[product.id, product]]));
    const keptKeys = pricesOf(after).map(({ itemKey }) => itemKey);
    return pricesOf(before)
      .filter(({ itemKey }) => !keptKeys.includes(itemKey))
      .map(({ measure, pricePaisa }): Doubt => ({
        about: 'endsOwnPrice',
        name: contact.name,
        unit: measure.name,
        pricePaisa,
      }));
  });
}

/** With no price, the buyer goes back to the usual one. */
export function setOwnPrice(
  shop: ShopSession,
  contactId: string,
  { product, measure }: PricedGoods,
  pricePaisa: Paisa | undefined,
): Promise<void> {
  return runAction(shop, (action) => {
    const contact = action.state.contact.get(contactId);
    if (!contact) throw new Refusal('missingContact', 'No such contact');
    const itemKey = itemKeyOf(product.id, measure.name, measure.factor);
    const ownPrices = withOwnPrice(contact, itemKey, pricePaisa);
    if (ownPrices.length > MAX_OWN_PRICES) throw new Refusal('limitReached', 'Too many prices');
    return action.save('contact', { ...contact, ownPrices });
  });
}

/** By product, the unit that a buyer last took it in. */
export type UsualGoods = ReadonlyMap<string, string>;

const SALES_RECALLED = 30;

export async function usualGoodsOf(books: Books, contactId: string): Promise<UsualGoods> {
  const sales: BookDocument[] = await daybookOf(books, `to ${contactId}`, {
    limit: SALES_RECALLED,
  });
  const oldestFirst = sales
    .filter(isBill)
    .filter((sale) => !isUndone(sale))
    .reverse();
  return new Map(
    oldestFirst.flatMap(({ items }) => items.map(({ productId = '', unit }) => [productId, unit])),
  );
}

/** Undefined for the base unit. */
export function usualPackOf(usual: UsualGoods, { id, packs }: Product): Pack | undefined {
  return packs.find(({ name }) => name === usual.get(id));
}
