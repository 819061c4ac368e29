import type { Dice } from '../../../acting/dice';
import { FIRST_MOMENT, momentAfter } from './days';
import {
  type Dealing,
  isDealing,
  linesDelivering,
  type PairEvent,
  type PromisedOrder,
  type Role,
  ROLES,
  SHOP_NAMES,
  unclosedOrders,
} from './dealings';
import {
  type Entry,
  isTrade,
  type Moment,
  type ShopEvent,
  type TradeLine,
  UNIT,
  type Untimed,
} from './events';
import { GOODS } from './goods';
import { sum, totalOf } from './prices';
import { makeUpReturn, makeUpTrade, someCost } from './trades';

type MakeUp = (dice: Dice, now: Moment, story: readonly PairEvent[]) => PairEvent | undefined;

const TAKA = 100;
/** People pay in round sums, so separate payments are often equal. */
const roundSum = (dice: Dice): number =>
  dice.pick([500, 1000, 1000, 1500, 2000, 2000, 3000, 5000, 5000, 10_000]) * TAKA;

const RETURNABLE_DEALINGS = 8;

/** A few whole packs at the catalogue's prices, so separate deliveries are often equal too. */
function listedLines(dice: Dice, mostPacks: number): TradeLine[] {
  return dice.some([GOODS[0], GOODS[0], ...GOODS], 3).map(({ name, pack, cost }) => ({
    product: name,
    measure: pack,
    qty: dice.int(1, mostPacks) * UNIT,
    freeQty: 0,
    price: pack.baseUnits * cost,
  }));
}

function delivery(dice: Dice, now: Moment, lines: TradeLine[], discount = 0): Dealing {
  const total = totalOf({ lines, discount });
  const paid = dice.pick([0, 0, total, roundSum(dice), roundSum(dice)]);
  const mobile = dice.pick([0, 0, 0, 0, paid, paid, Math.min(paid, roundSum(dice))]);
  const trade = { ...now, lines, discount, payment: { cash: paid - mobile, mobile, change: 0 } };
  return {
    ...now,
    kind: 'dealing',
    supplier: { ...trade, kind: 'sale', contact: SHOP_NAMES.buyer },
    buyer: { ...trade, kind: 'purchase', contact: SHOP_NAMES.supplier },
  };
}

const bargainedDelivery: MakeUp = (dice, now) => {
  const lines = listedLines(dice, 3).map((line) => ({
    ...line,
    price: line.price - dice.pick([0, 0, 2, 10]) * TAKA,
    freeQty: dice.percent(25) ? dice.int(1, 3) * UNIT : 0,
  }));
  return delivery(dice, now, lines, dice.pick([0, 5, 20]) * TAKA);
};

function linesLeft(story: readonly PairEvent[], order: PromisedOrder): TradeLine[] {
  return order.lines.flatMap((line) => {
    const qty = line.qty - sum(linesDelivering(story, order, line).map((sent) => sent.qty));
    return qty > 0 ? { ...line, qty } : [];
  });
}

function anyOpenOrder(dice: Dice, story: readonly PairEvent[]): PromisedOrder | undefined {
  return dice.pick(unclosedOrders(story).filter((order) => linesLeft(story, order).length > 0));
}

const deliveryOfOrder: MakeUp = (dice, now, story) => {
  const order = anyOpenOrder(dice, story);
  if (!order) return undefined;
  const left = linesLeft(story, order);
  const part = dice
    .some(left, 3)
    .map((line) => ({ ...line, qty: dice.int(1, Math.min(3, line.qty / UNIT)) * UNIT }));
  return { ...delivery(dice, now, dice.percent(25) ? left : part), order };
};

const payment: MakeUp = (dice, now) => {
  const amount = roundSum(dice) * (dice.percent(90) ? 1 : -1);
  const purse = dice.pick(['cash', 'cash', 'mobile']);
  const buyer: Entry = { ...now, kind: 'entry', contact: SHOP_NAMES.supplier, amount, purse };
  const supplier = { ...buyer, contact: SHOP_NAMES.buyer, amount: -amount };
  return { ...now, kind: 'dealing', supplier, buyer };
};

const goodsReturn: MakeUp = (dice, now, story) => {
  const recent = story.filter(isDealing).slice(-RETURNABLE_DEALINGS);
  const sentBack = makeUpReturn(
    dice,
    recent.map(({ supplier }) => supplier),
  );
  const delivery = recent.find(({ supplier }) => supplier === sentBack?.trade);
  if (!sentBack || !delivery || !isTrade(delivery.buyer)) return undefined;
  const supplier = { ...sentBack, ...now };
  const buyer = { ...supplier, trade: delivery.buyer };
  return { ...now, kind: 'dealing', supplier, buyer, delivery };
};

function own(role: Role, now: Moment, event: Untimed<ShopEvent>): PairEvent {
  return { ...now, kind: 'own', role, event: { ...event, ...now } };
}

function isLinkedAfter(story: readonly PairEvent[]): boolean {
  return story.findLast(({ kind }) => kind === 'link' || kind === 'unlink')?.kind === 'link';
}

/** Each kind of event, with the most that it can weigh against the others. */
const HAPPENINGS: [weight: number, makeUp: MakeUp][] = [
  [20, (dice, now) => ({ ...delivery(dice, now, listedLines(dice, 3)), isAsListed: true })],
  [12, bargainedDelivery],
  [30, deliveryOfOrder],
  [24, payment],
  [28, goodsReturn],
  [
    10,
    (dice, now, story) =>
      isLinkedAfter(story) ? { ...now, kind: 'order', lines: listedLines(dice, 6) } : undefined,
  ],
  [
    6,
    (dice, now, story) => {
      const order = anyOpenOrder(dice, story);
      return order && { ...now, kind: 'closing', order };
    },
  ],
  [6, (_, now, story) => (isLinkedAfter(story) ? { ...now, kind: 'unlink' } : undefined)],
  [30, (_, now, story) => (isLinkedAfter(story) ? undefined : { ...now, kind: 'link' })],
  [20, (dice, now) => own('buyer', now, makeUpTrade(dice, 'sale'))],
  [10, (dice, now) => own('supplier', now, makeUpTrade(dice, 'purchase'))],
  [
    4,
    (dice, now) => {
      const [product, found] = [dice.pick(GOODS).name, dice.int(0, 300) * UNIT];
      return own(dice.pick(ROLES), now, { kind: 'shelfCheck', product, found });
    },
  ],
];

function openings(dice: Dice, role: Role): PairEvent[] {
  return GOODS.filter(() => dice.percent(85)).map(({ name, pack, cost }) =>
    own(role, FIRST_MOMENT, {
      kind: 'shelfCheck',
      product: name,
      found: dice.int(1, role === 'supplier' ? 40 : 2) * pack.baseUnits * UNIT,
      cost: someCost(dice, role === 'supplier' ? cost * 0.8 : cost),
    }),
  );
}

/** Makes up what happens in two shops and between them, in order. They end up linked. */
export function makeUpPairStory(dice: Dice, length: number): PairEvent[] {
  const deck = HAPPENINGS.flatMap(([weight, makeUp]) =>
    Array<MakeUp>(dice.int(weight / 2, weight)).fill(makeUp),
  );
  const opened = ROLES.flatMap((role) => openings(dice, role));
  const story: PairEvent[] = dice.percent(60) ? [{ ...FIRST_MOMENT, kind: 'link' }] : [];
  let now = momentAfter(FIRST_MOMENT, 30);
  while (story.length < length) {
    const event = dice.pick(deck)?.(dice, now, story);
    if (!event) continue;
    story.push(event);
    now = momentAfter(now, dice.int(20, 600));
  }
  if (!isLinkedAfter(story)) story.push({ ...now, kind: 'link' });
  return [...opened, ...story];
}
