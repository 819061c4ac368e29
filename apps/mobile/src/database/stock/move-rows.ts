import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { type Day, DAY_MS } from '@jorakhata/domain/calendar';
import { memoized } from '@jorakhata/domain/collections';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockChange, ValuedMove } from '@jorakhata/domain/stock/move';
import { timeOfId } from '@jorakhata/domain/sync/ids';

/** Moves outnumber everything else in the books, and nearly all are sales, so they are kept short. */
type PackedMove = [
  /** The part of the move's id that follows the UUID. */
  idEnd: string,
  msAfterId: number,
  /** A sale is its quantity and total. Any other change is whole, with 0 for a total. */
  change: Quantity | StockChange,
  totalPaisa: Paisa,
  /** Left out when it is the previous move's. Null is none. */
  costMilliPaisa?: number | null,
  daysAfterEvent?: number,
  gainPaisa?: Paisa | null,
  expiresOn?: Day,
];

/** Consecutive moves of one product, with the bytes of the UUIDs that start their ids. */
export type PackedMoves = [uuidsInBase64: string, moves: PackedMove[]];

const UUID_LENGTH = 36;
const UUID_DIGITS = 32;

// Days are counted from 1970 in UTC, so that a row reads the same in every time zone.
const numberOfDay = memoized((day: Day) => Date.parse(day) / DAY_MS);
const dayOfNumber = memoized((days: number) => new Date(days * DAY_MS).toISOString().slice(0, 10));

export function packMoves(moves: readonly ValuedMove[]): PackedMoves {
  let previousCost: number | undefined;
  const uuids = moves.map(({ id }) => id.slice(0, UUID_LENGTH)).join('');
  const packedMoves = moves.map(
    ({ id, occurredAt, date, change, costMilliPaisa, gainPaisa, expiresOn }) => {
      const idEnd = id.slice(UUID_LENGTH);
      const msAfterId = occurredAt - timeOfId(id);
      const packed: PackedMove =
        change.kind === 'sale'
          ? [idEnd, msAfterId, -change.qty, change.totalPaisa]
          : [idEnd, msAfterId, change, 0];
      const cost = costMilliPaisa ?? null;
      const days = numberOfDay(date) - Math.floor(occurredAt / DAY_MS);
      if (expiresOn) packed.push(cost, days, gainPaisa ?? null, expiresOn);
      else if (gainPaisa !== undefined) packed.push(cost, days, gainPaisa);
      else if (days !== 0) packed.push(cost, days);
      else if (costMilliPaisa !== previousCost) packed.push(cost);
      previousCost = costMilliPaisa;
      return packed;
    },
  );
  return [toBase64(fromHex(uuids.replaceAll('-', ''))), packedMoves];
}

export function unpackMoves(productId: string, [uuids, moves]: PackedMoves): ValuedMove[] {
  const digits = toHex(fromBase64(uuids));
  let costMilliPaisa: number | undefined;
  return moves.map((move, index) => {
    const [idEnd, msAfterId, packed, totalPaisa, cost, days = 0, gain, expiresOn] = move;
    const id = uuidAt(digits, index * UUID_DIGITS) + idEnd;
    if (cost !== undefined) costMilliPaisa = cost ?? undefined;
    const occurredAt = timeOfId(id) + msAfterId;
    const date = dayOfNumber(Math.floor(occurredAt / DAY_MS) + days);
    const change: StockChange =
      typeof packed === 'number' ? { kind: 'sale', qty: -packed, totalPaisa } : packed;
    const gainPaisa = gain ?? undefined;
    return { id, productId, occurredAt, date, change, costMilliPaisa, gainPaisa, expiresOn };
  });
}

function uuidAt(digits: string, start: number): string {
  const part = (from: number, to: number): string => digits.slice(start + from, start + to);
  return `${part(0, 8)}-${part(8, 12)}-${part(12, 16)}-${part(16, 20)}-${part(20, UUID_DIGITS)}`;
}
