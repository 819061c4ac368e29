// What really happens in a shop. Money is in paisa, and quantities are in thousandths of a unit.

export const UNIT = 1000;

export type Purse = 'cash' | 'mobile';

/** A product's base unit, or a pack of it. */
export interface Measure {
  name: string;
  baseUnits: number;
}

export interface Moment {
  at: number;
  day: string;
}

export interface TradeLine {
  /** Absent for goods that the shop keeps no stock of. */
  product?: string;
  measure: Measure;
  qty: number;
  /** Given on top, in the base unit. */
  freeQty: number;
  price: number;
  /** Replaces quantity × price. */
  bargainedTotal?: number;
}

/** What was handed over each way, and the cash that came back. */
export type Payment = Record<Purse | 'change', number>;

export interface Trade extends Moment {
  kind: 'sale' | 'purchase';
  contact?: string;
  lines: TradeLine[];
  discount: number;
  payment: Payment;
}

export interface ReturnLine {
  of: TradeLine;
  baseQty: number;
  reason: 'returned' | 'damaged' | 'short';
  refund: number;
}

export interface Return extends Moment {
  kind: 'return';
  trade: Trade;
  lines: ReturnLine[];
  /** Absent when the refund comes off the dues. */
  purse?: Purse;
}

export interface Entry extends Moment {
  kind: 'entry';
  contact: string;
  /** Above zero for Gave, and below for Got. */
  amount: number;
  purse?: Purse;
}

/** An adjustment's amount goes into the purse, and the others' leave it. */
export interface MoneyMove extends Moment {
  kind: 'expense' | 'adjustment' | 'transfer';
  purse: Purse;
  amount: number;
  fee?: number;
}

export interface MoneyCount extends Moment {
  kind: 'moneyCount';
  purse: Purse;
  found: number;
}

export interface WriteOff extends Moment {
  kind: 'writeOff';
  product: string;
  baseQty: number;
}

/** What the owner finds on one shelf, what its goods cost from now on, or both. */
export interface ShelfCheck extends Moment {
  kind: 'shelfCheck';
  product: string;
  found?: number;
  cost?: number;
}

export interface StockTake extends Moment {
  kind: 'stockTake';
  lines: { product: string; found: number }[];
}

export type ShopEvent =
  Trade | Return | Entry | MoneyMove | MoneyCount | WriteOff | ShelfCheck | StockTake;

export type Untimed<Event> = Event extends unknown ? Omit<Event, keyof Moment> : never;

export const isTrade = (event: ShopEvent): event is Trade => 'payment' in event;

export const otherPurse = (purse: Purse): Purse => (purse === 'cash' ? 'mobile' : 'cash');

export function productsIn(event: ShopEvent): string[] {
  if (event.kind === 'return') return event.lines.flatMap(({ of }) => of.product ?? []);
  if ('lines' in event) return event.lines.flatMap(({ product }) => product ?? []);
  return 'product' in event ? [event.product] : [];
}
