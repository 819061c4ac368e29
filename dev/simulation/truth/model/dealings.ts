// What really happens between a supplier and a buyer.

import type { Entry, Moment, Return, ShopEvent, Trade, TradeLine } from './events';
import { baseQtyOf, returnsOf, sum, together, totalOf } from './prices';

export const ROLES = ['supplier', 'buyer'] as const;
export type Role = (typeof ROLES)[number];

export const SHOP_NAMES: Record<Role, string> = { supplier: 'Padma Traders', buyer: 'Rahim Store' };

export const otherRole = (role: Role): Role => (role === 'buyer' ? 'supplier' : 'buyer');

export type SharedEvent = Trade | Return | Entry;

/** A delivery, a return or a payment, as each of the two shops lives it. */
export interface Dealing extends Moment, Record<Role, SharedEvent> {
  kind: 'dealing';
  /** The promised order that a delivery is part of. */
  order?: PromisedOrder;
  /** The delivery that a return is from. */
  delivery?: Dealing;
  /** A delivery at the catalogue's prices, which the buyer could order on the spot. */
  isAsListed?: boolean;
}

export interface PromisedOrder extends Moment {
  kind: 'order';
  lines: TradeLine[];
}

interface Closing extends Moment {
  kind: 'closing';
  order: PromisedOrder;
}

interface LinkChange extends Moment {
  kind: 'link' | 'unlink';
}

/** What one of the two does with anyone else. */
interface OwnBusiness extends Moment {
  kind: 'own';
  role: Role;
  event: ShopEvent;
}

export type PairEvent = Dealing | PromisedOrder | Closing | LinkChange | OwnBusiness;

export const isDealing = (event: PairEvent): event is Dealing => event.kind === 'dealing';

export function storyOf(role: Role, story: readonly PairEvent[]): ShopEvent[] {
  return story.flatMap((each) => {
    if (each.kind === 'own') return each.role === role ? each.event : [];
    return isDealing(each) ? each[role] : [];
  });
}

/** What the goods came to, what was paid, and how much of that went by mobile. None is signed. */
export function amountsIn(event: SharedEvent): Record<'goods' | 'paid' | 'mobile', number> {
  if ('payment' in event) {
    const { cash, mobile, change } = event.payment;
    return { goods: totalOf(event), paid: cash + mobile - change, mobile };
  }
  const amount = event.kind === 'entry' ? Math.abs(event.amount) : together(event.lines).refund;
  return {
    goods: event.kind === 'entry' ? 0 : amount,
    paid: event.purse ? amount : 0,
    mobile: event.purse === 'mobile' ? amount : 0,
  };
}

/** 1 where the shop gave the goods or got the money, and -1 the other way round. */
export function signOf(event: SharedEvent): number {
  if (event.kind === 'entry') return -Math.sign(event.amount);
  if (event.kind === 'return') return -signOf(event.trade);
  return event.kind === 'sale' ? 1 : -1;
}

export function linesDelivering(
  story: readonly PairEvent[],
  order: PromisedOrder,
  { product }: TradeLine,
): TradeLine[] {
  return story
    .filter(isDealing)
    .flatMap((each) =>
      each.order === order && each.supplier.kind === 'sale' ? each.supplier.lines : [],
    )
    .filter((line) => line.product === product);
}

export function unclosedOrders(story: readonly PairEvent[]): PromisedOrder[] {
  const closed = story.flatMap((each) => (each.kind === 'closing' ? each.order : []));
  return story.filter((each) => each.kind === 'order').filter((order) => !closed.includes(order));
}

/** How much of each product is still to be delivered. Goods that were short are owed again. */
export function stillToDeliver(story: readonly PairEvent[]): Record<string, number> {
  const owed: Record<string, number> = {};
  for (const order of unclosedOrders(story)) {
    for (const line of order.lines) {
      const sent = linesDelivering(story, order, line);
      const reports = sent.flatMap((each) => returnsOf(storyOf('supplier', story), each));
      const short = together(reports.filter(({ reason }) => reason === 'short')).baseQty;
      const left = baseQtyOf(line) - sum(sent.map(baseQtyOf)) + short;
      if (left > 0 && line.product) owed[line.product] = (owed[line.product] ?? 0) + left;
    }
  }
  return owed;
}
