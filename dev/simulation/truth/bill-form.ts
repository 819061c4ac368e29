import type { Cart } from '@jorakhata/domain/counter/cart';
import { firstMissingDetail } from '@jorakhata/domain/counter/checkout';
import { freeGoodsOf } from '@jorakhata/domain/counter/free-goods';
import { amountLine, type Line, productLine, withQty } from '@jorakhata/domain/counter/line';
import { figureFollowing } from '@jorakhata/domain/counter/line-figures';
import { isPaymentInDoubt, withTender } from '@jorakhata/domain/counter/settlement';
import { ONE } from '@jorakhata/domain/money/quantity';
import assert from 'node:assert/strict';
import { levelOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { openTill, type TillParams } from '@/services/counter/open-till';
import type { Till } from '@/services/counter/till';
import type { ShopSession } from '@/services/shop-session';
import type { Payment, Trade, TradeLine } from './model/events';
import { named } from './shop';

type Start = Pick<TillParams, 'documentId' | 'copyOfId'> & {
  /** The edited bill's payment is right, so it is typed again only if the till asks. */
  keepsPayment?: boolean;
};

/** Types a trade into the till, ready to be checked out. */
export async function fillTill(
  phone: ShopSession,
  { kind, contact, lines, discount, payment, day }: Trade,
  { keepsPayment, ...start }: Start,
): Promise<Till> {
  const till = await openTill(phone, { kind, ...start }, (error) =>
    phone.device.crashes.report(error),
  );
  assert.ok(till, 'The bill is not on this phone');
  const state = phone.books.state.getState();
  const contactId = contact && named(state.contact, contact).id;
  till.set({ items: [] });
  till.set({ contactId, date: day });
  for (const line of lines) till.add(typedLine(state, kind, line));
  till.set({ discountPaisa: discount });
  till.change((cart) => (keepsPayment && !isPaymentInDoubt(cart) ? cart : paid(cart, payment)));
  assert.equal(firstMissingDetail(till.cart.getState()), undefined);
  return till;
}

export function typedLine(state: BooksState, kind: Trade['kind'], line: TradeLine): Line {
  const priced = withQty(
    { ...pickedLine(state, kind, line), unitPricePaisa: line.price },
    line.qty,
  );
  if (line.bargainedTotal === undefined) return priced;

  const bargained = { ...priced, totalPaisa: line.bargainedTotal };
  const looseUnit = priced.factor === ONE ? priced.unit : undefined;
  const entry = { kind, looseUnit, isQtyChosen: true, isTotalKept: false };
  const following = figureFollowing('totalPaisa', bargained, entry);
  return following ? { ...bargained, [following.name]: following.value } : bargained;
}

function pickedLine(state: BooksState, kind: Trade['kind'], line: TradeLine): Line {
  if (line.product === undefined) return amountLine('Sundries', line.price);
  const product = named(state.product, line.product);
  const pack = product.packs.find(({ name }) => name === line.measure.name);
  const level = levelOf(state, product.id);
  const { needsPrice, ...picked } = productLine(kind, { product, level }, pack);
  return { ...picked, ...freeGoodsOf(picked, line.freeQty, { name: product.unit, factor: ONE }) };
}

function paid(cart: Cart, { cash, mobile, change }: Payment): Cart {
  const surplusUse = change > 0 ? 'change' : 'dues';
  return withTender(cart, { tenderedPaisa: cash + mobile, mobilePaisa: mobile, surplusUse });
}
