import type { Dice } from '../../../acting/dice';
import {
  isTrade,
  type Payment,
  type Return,
  type ReturnLine,
  type ShopEvent,
  type Trade,
  type TradeLine,
  UNIT,
  type Untimed,
} from './events';
import { CUSTOMERS, type Goods, GOODS, PIECE, SUPPLIERS } from './goods';
import { baseQtyOf, netOf, returnsOf, together, totalOf } from './prices';

const BANKNOTE = 50_000;
const RETURNABLE_TRADES = 25;

export function someQty(dice: Dice, { isLoose }: Goods, mostUnits: number): number {
  return isLoose && dice.percent(50)
    ? dice.int(100, mostUnits * UNIT)
    : dice.int(1, mostUnits) * UNIT;
}

export function someCost(dice: Dice, cost: number): number {
  return dice.int(Math.round(cost * 0.8), Math.round(cost * 1.2));
}

export function makeUpTrade(dice: Dice, kind: Trade['kind']): Untimed<Trade> {
  // The first product is on most sales, so that its history grows long.
  const staple = kind === 'sale' && dice.percent(70) ? [GOODS[0]] : [];
  const lines = [...new Set([...staple, ...dice.some(GOODS, 2)])].map((goods, index) => {
    const line = makeUpLine(dice, kind, goods);
    return index > 0 && dice.percent(10) ? { ...line, price: 0, bargainedTotal: undefined } : line;
  });
  if (dice.percent(10))
    lines.push({ measure: PIECE, qty: UNIT, freeQty: 0, price: dice.int(500, 30_000) });

  const gross = totalOf({ lines, discount: 0 });
  const discount = dice.percent(25) ? dice.int(1, Math.ceil(gross / 20)) : 0;
  const contact = dice.percent(60) ? dice.pick(kind === 'sale' ? CUSTOMERS : SUPPLIERS) : undefined;
  return {
    kind,
    contact,
    lines,
    discount,
    payment: makeUpPayment(dice, gross - discount, contact),
  };
}

function makeUpLine(dice: Dice, kind: Trade['kind'], goods: Goods): TradeLine {
  const isPacked = dice.percent(kind === 'sale' ? 10 : 70);
  const measure = isPacked ? goods.pack : goods.unit;
  const qty = isPacked ? dice.int(1, 3) * UNIT : someQty(dice, goods, kind === 'sale' ? 8 : 40);
  const price = someCost(dice, goods.cost * measure.baseUnits * (kind === 'sale' ? 1.25 : 1));
  return {
    product: goods.name,
    measure,
    qty,
    freeQty: dice.percent(15) ? dice.int(1, 4) * UNIT : 0,
    price,
    bargainedTotal: dice.percent(20) ? someCost(dice, (qty * price) / UNIT) : undefined,
  };
}

/** Only someone with an account can pay less than the total, or more. */
export function makeUpPayment(dice: Dice, total: number, contact?: string): Payment {
  const paid = contact ? dice.pick([0, total, dice.int(1, total), total + BANKNOTE]) : total;
  const handed = paid === total && dice.percent(40) ? Math.ceil(paid / BANKNOTE) * BANKNOTE : paid;
  const mobile = dice.pick([0, 0, handed, dice.int(0, handed)]);
  return { cash: handed - mobile, mobile, change: handed - paid };
}

/** Gives nothing if the trade that it picks has all gone back already. */
export function makeUpReturn(dice: Dice, story: readonly ShopEvent[]): Untimed<Return> | undefined {
  const kind = dice.pick(['sale', 'purchase']);
  const recent = story.filter(isTrade).slice(-RETURNABLE_TRADES);
  const trade = dice.pick(recent.filter((each) => each.kind === kind));
  if (!trade) return undefined;

  const lines = dice.some(trade.lines, 2).flatMap((of): ReturnLine[] => {
    const gone = together(returnsOf(story, of));
    const left = baseQtyOf(of) - gone.baseQty;
    if (left === 0) return [];
    const baseQty = dice.percent(25) ? left : Math.min(left, dice.int(1, 6) * UNIT);
    const refund = Math.round(((netOf(trade, of) - gone.refund) * baseQty) / left);
    return [{ of, baseQty, refund, reason: dice.pick(['returned', 'damaged', 'short']) }];
  });
  const purse = trade.contact && dice.percent(50) ? undefined : dice.pick(['cash', 'mobile']);
  return lines.length > 0 ? { kind: 'return', trade, lines, purse } : undefined;
}
