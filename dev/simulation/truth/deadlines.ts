import { addDays, closingTimeOf, openingTimeOf } from './model/days';
import { productsIn, type ShopEvent } from './model/events';

/** How long people can put an event off, and still tell the app all that it needs to know. */
export interface Deadlines {
  /** For an edit, which keeps the event's time. */
  editBy: number;
  /** For a new document. No form takes an hour, and some take no date. */
  writeBy: number;
}

export const takesDate = (event: ShopEvent): boolean => 'payment' in event || 'amount' in event;

export function deadlinesOf(event: ShopEvent, later: readonly ShopEvent[]): Deadlines {
  const end = openingTimeOf(addDays((later.at(-1) ?? event).day, 2));
  const editBy = later.find((next) => needs(next, event))?.at ?? end;
  const rival = later.find((next) => next.day === event.day && dependOnOrder(event, next));
  const dayEnd = takesDate(event) ? Infinity : closingTimeOf(event.day);
  return { editBy, writeBy: Math.min(editBy, rival?.at ?? dayEnd) };
}

/** Whether an event can be written only once an earlier one stands right on the same phone. */
export function needs(event: ShopEvent, earlier: ShopEvent): boolean {
  switch (event.kind) {
    case 'moneyCount':
      return 'payment' in earlier || 'purse' in earlier;
    case 'return':
      return event.trade === (earlier.kind === 'return' ? earlier.trade : earlier);
    case 'shelfCheck':
      // Only the cost that was typed last can be called wrong.
      return earlier.kind === 'shelfCheck' && earlier.product === event.product;
    case 'stockTake':
      return earlier.kind === 'stockTake';
    default:
      return false;
  }
}

function dependOnOrder(first: ShopEvent, second: ShopEvent): boolean {
  const onlyTakes = ({ kind }: ShopEvent): boolean => kind === 'sale' || kind === 'writeOff';
  const shareGoods = productsIn(first).some((product) => productsIn(second).includes(product));
  return shareGoods && !(onlyTakes(first) && onlyTakes(second));
}
