import type { Dice } from '../../../acting/dice';
import { otherPurse, productsIn, type ShopEvent, type Trade, type TradeLine } from './events';
import { CUSTOMERS, GOODS, PIECE } from './goods';
import { totalOf } from './prices';
import { makeUpPayment } from './trades';

/** One zero too many, or too few. */
function slipped(dice: Dice, figure: number): number {
  return Math.abs(figure) >= 10 && dice.percent(50) ? Math.trunc(figure / 10) : figure * 10;
}

/** The event as a hurried person might type it. */
export function mistyped(dice: Dice, event: ShopEvent): ShopEvent {
  switch (event.kind) {
    case 'sale':
    case 'purchase':
      return mistypedTrade(dice, event);
    case 'return': {
      const lines = event.lines.map((line) => ({
        ...line,
        baseQty: dice.pick([line.baseQty, Math.ceil(line.baseQty / 10)]),
        reason: dice.pick(['returned', 'damaged', 'short']),
      }));
      return { ...event, lines, purse: dice.pick([event.purse, 'cash', 'mobile']) };
    }
    case 'entry':
      return dice.pick([
        { ...event, amount: dice.pick([-event.amount, slipped(dice, event.amount)]) },
        { ...event, contact: dice.pick(CUSTOMERS) },
        { ...event, purse: event.purse ? undefined : 'cash' },
      ]);
    case 'expense':
    case 'adjustment':
    case 'transfer':
      return dice.pick([
        { ...event, amount: slipped(dice, event.amount) },
        { ...event, purse: otherPurse(event.purse) },
      ]);
    case 'moneyCount':
      return { ...event, found: slipped(dice, event.found) };
    case 'writeOff':
      return { ...event, baseQty: slipped(dice, event.baseQty) };
    case 'shelfCheck':
      return event.cost === undefined
        ? { ...event, product: dice.pick(GOODS).name }
        : { ...event, cost: slipped(dice, event.cost) };
    case 'stockTake':
      return {
        ...event,
        lines: event.lines.map((line) => ({ ...line, found: slipped(dice, line.found) })),
      };
  }
}

function mistypedTrade(dice: Dice, trade: Trade): Trade {
  const misread = dice.pick(trade.lines);
  const lines = trade.lines.map((line) =>
    line === misread ? mistypedLine(dice, trade, line) : line,
  );
  const contact = trade.contact ?? dice.pick(CUSTOMERS);
  const wrong: Trade = dice.pick([
    { ...trade, lines },
    { ...trade, lines, discount: 0 },
    { ...trade, lines: trade.lines.slice(0, 1), discount: 0 },
    { ...trade, contact: dice.pick(CUSTOMERS) },
    { ...trade, contact, payment: makeUpPayment(dice, totalOf(trade), contact) },
  ]);
  // The till takes a bill with no contact only if it is paid in full.
  return wrong.contact ? wrong : { ...wrong, payment: makeUpPayment(dice, totalOf(wrong)) };
}

function mistypedLine(dice: Dice, trade: Trade, line: TradeLine): TradeLine {
  const own = GOODS.find(({ name }) => name === line.product);
  const other = dice.pick(GOODS.filter(({ name }) => !productsIn(trade).includes(name)));
  return dice.pick([
    { ...line, price: slipped(dice, line.price), bargainedTotal: undefined },
    { ...line, qty: slipped(dice, line.qty), freeQty: 0 },
    { ...line, measure: (line.measure === own?.unit ? own.pack : own?.unit) ?? line.measure },
    { ...line, product: other?.name, measure: other?.unit ?? PIECE },
  ]);
}
