import type { Dice } from '../../../acting/dice';
import { amountsIn, type SharedEvent, signOf } from './dealings';
import { type Entry, isTrade, otherPurse, type Trade, UNIT } from './events';
import { GOODS } from './goods';

/**
 * What one record says of a dealing. `goods` is its lines with nothing paid. `total` and `unpaid`
 * are a bare Gave or Got, for the goods or for what was left owing on them.
 */
export type Part = 'whole' | 'goods' | 'money' | 'total' | 'unpaid';

export function partOf(event: SharedEvent, part: Part): SharedEvent {
  if (part === 'whole' || event.kind === 'entry') return event;
  if (part === 'goods') {
    return isTrade(event)
      ? { ...event, payment: { cash: 0, mobile: 0, change: 0 } }
      : { ...event, purse: undefined };
  }
  const { goods, paid, mobile } = amountsIn(event);
  const { contact = '' } = isTrade(event) ? event : event.trade;
  const amount = signOf(event) * { money: -paid, total: goods, unpaid: goods - paid }[part];
  const entry: Entry = { kind: 'entry', at: event.at, day: event.day, contact, amount };
  return part === 'money' ? { ...entry, purse: mobile > 0 ? 'mobile' : 'cash' } : entry;
}

/** The same goods, as "100 kg" in place of "2 sacks". */
export function inBaseUnits(trade: Trade): Trade {
  const lines = trade.lines.map((line) => {
    const { measure, qty, price } = line;
    const unit = GOODS.find(({ name }) => name === line.product)?.unit;
    return unit && price % measure.baseUnits === 0
      ? { ...line, measure: unit, qty: qty * measure.baseUnits, price: price / measure.baseUnits }
      : line;
  });
  return { ...trade, lines };
}

/** The record with one slip in it. It stays with the same partner, and on the same day. */
export function withSlip(
  dice: Dice,
  event: SharedEvent,
  mayBe: { inPayment: boolean },
): SharedEvent {
  if (isTrade(event))
    return mayBe.inPayment && dice.percent(40)
      ? withWrongPayment(dice, event)
      : withWrongGoods(dice, event);
  if (event.purse && dice.percent(30)) return { ...event, purse: otherPurse(event.purse) };
  if (event.kind === 'entry') return { ...event, amount: event.amount * dice.pick([2, 10, -1]) };
  const lines = event.lines.map((line) =>
    dice.pick([
      { ...line, baseQty: line.baseQty / 2 },
      { ...line, reason: line.reason === 'damaged' ? 'returned' : 'damaged' },
    ]),
  );
  return { ...event, lines };
}

function withWrongPayment(dice: Dice, trade: Trade): Trade {
  const { cash, mobile } = trade.payment;
  const wrong =
    cash !== mobile && dice.percent(50) ? { cash: mobile, mobile: cash } : { cash: cash + 70_000 };
  return { ...trade, payment: { ...trade.payment, ...wrong } };
}

function withWrongGoods(dice: Dice, trade: Trade): Trade {
  const { lines } = trade;
  const misread = dice.pick(lines);
  const changing = (field: 'qty' | 'price', by: number): Trade => ({
    ...trade,
    lines: lines.map((line) => (line === misread ? { ...line, [field]: line[field] + by } : line)),
  });
  const slips: [Trade, ...Trade[]] = [
    changing('qty', UNIT),
    changing('price', dice.pick([-500, 5000])),
  ];
  if (lines.length > 1) slips.push({ ...trade, lines: lines.filter((line) => line !== misread) });
  return dice.pick(slips);
}
