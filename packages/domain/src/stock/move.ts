import type { Day, Instant } from '../calendar';
import { memoized } from '../collections';
import type { LineExpiry } from '../documents/expiry';
import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';
import { compareText } from '../text/order';

/** A line of a bill or a return. `totalPaisa` is after its share of the discount. */
interface Traded {
  qty: Quantity;
  totalPaisa: Paisa;
}

export interface PurchaseMove extends Traded, Pick<LineExpiry, 'expiresOn' | 'expiryShares'> {
  kind: 'purchase';
  supplierId?: string;
}

export interface SaleReturnMove extends Traded {
  kind: 'saleReturn';
  /** The event time and the move id of the sale. */
  sale?: Pick<StockMove, 'occurredAt' | 'id'>;
  /** Goods that were refunded and do not go back into stock. `qty` is then zero. */
  damagedQty?: Quantity;
}

export interface CountMove {
  kind: 'count';
  qty?: Quantity;
  unitCostPaisa?: Paisa;
  expiresOn?: Day;
  replacesDate?: string;
}

/** What a move does, in the product's base unit. Goods that leave have a `qty` below zero. */
export type StockChange =
  | CountMove
  | PurchaseMove
  | SaleReturnMove
  | ({ kind: 'sale' | 'purchaseReturn' } & Traded)
  | { kind: 'writeOff'; qty: Quantity };

export interface StockMove {
  /** Orders moves that share an event time. */
  id: string;
  productId: string;
  occurredAt: Instant;
  /** Its document's date: the day that its profit, gain or loss belongs to. */
  date: Day;
  change: StockChange;
}

/** What the stock fold works out for a move. */
export interface MoveValue {
  /** What one base unit of a sale or a customer's return cost. Absent while that is unknown. */
  costMilliPaisa?: number;
  /** Below zero for a loss, and absent for neither. */
  gainPaisa?: Paisa;
  /** The date of the first dated goods that a sale took, which a customer's return brings back. */
  expiresOn?: Day;
}

export type ValuedMove = StockMove & MoveValue;

/** The order of the stock fold. */
export function compareMoves(a: StockMove, b: StockMove): number {
  return a.occurredAt - b.occurredAt || compareText(a.id, b.id);
}

/** Sorts in place. Moves mostly come in order, and Hermes takes as long over those as over any. */
export function inMoveOrder<Move extends StockMove>(moves: Move[]): Move[] {
  const isOrdered = moves.every((move, index) => compareMoves(move, moves[index + 1] ?? move) <= 0);
  return isOrdered ? moves : moves.sort(compareMoves);
}

const lineSuffix = memoized((lineIndex: number) => `.${lineIndex.toString(36).padStart(2, '0')}`);

export function moveId(documentId: string, lineIndex: number): string {
  return documentId + lineSuffix(lineIndex);
}

/** Short goods sort straight after the move that delivered them. */
export function shortMoveId(deliveryId: string, ownId: string): string {
  return `${deliveryId}.${ownId}`;
}

export function isShortOf(move: StockMove, delivery: StockMove): boolean {
  return move.occurredAt === delivery.occurredAt && move.id.startsWith(`${delivery.id}.`);
}

/** The document and the line that made a move. */
export function sourceOf({ id }: Pick<StockMove, 'id'>): { documentId: string; lineIndex: number } {
  const [documentId = '', line = ''] = id.split('.').slice(-2);
  return { documentId, lineIndex: parseInt(line, 36) };
}
