import { type Day, DAY_MS, type Instant } from '@jorakhata/domain/calendar';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockChange, ValuedMove } from '@jorakhata/domain/stock/move';

/** Moves outnumber everything else in the books, and nearly all are sales, so they are kept short. */
type PackedMove = [
  msAfterPrevious: number,
  id: string,
  daysAfterEvent: number,
  change: StockChange | [soldQty: Quantity, totalPaisa: Paisa],
  /** Left out when it is the previous move's. Null is none. */
  costMilliPaisa?: number | null,
  gainPaisa?: Paisa | null,
  expiresOn?: Day,
];

/** Consecutive moves of one product. The row's key holds the event time of the first. */
export type MoveRow = PackedMove[];

const utcDayOf = (instant: Instant): number => Math.floor(instant / DAY_MS);

export function packMoves(moves: readonly ValuedMove[]): MoveRow {
  return moves.map((move, index) => {
    const { id, occurredAt, date, change, costMilliPaisa, gainPaisa, expiresOn } = move;
    const previous = moves[index - 1];
    const packed: PackedMove = [
      occurredAt - (previous?.occurredAt ?? occurredAt),
      id,
      utcDayOf(Date.parse(date)) - utcDayOf(occurredAt),
      change.kind === 'sale' ? [-change.qty, change.totalPaisa] : change,
    ];
    if (expiresOn) packed.push(costMilliPaisa ?? null, gainPaisa ?? null, expiresOn);
    else if (gainPaisa !== undefined) packed.push(costMilliPaisa ?? null, gainPaisa);
    else if (costMilliPaisa !== previous?.costMilliPaisa) packed.push(costMilliPaisa ?? null);
    return packed;
  });
}

export function unpackMoves(productId: string, startsAt: Instant, row: MoveRow): ValuedMove[] {
  let occurredAt = startsAt;
  let costMilliPaisa: number | undefined;
  return row.map(([msAfterPrevious, id, daysAfterEvent, packed, cost, gain, expiresOn]) => {
    occurredAt += msAfterPrevious;
    if (cost !== undefined) costMilliPaisa = cost ?? undefined;
    const date = new Date(occurredAt + daysAfterEvent * DAY_MS).toISOString().slice(0, 10);
    const change: StockChange = Array.isArray(packed)
      ? { kind: 'sale', qty: -packed[0], totalPaisa: packed[1] }
      : packed;
    const gainPaisa = gain ?? undefined;
    return { id, productId, occurredAt, date, change, costMilliPaisa, gainPaisa, expiresOn };
  });
}
