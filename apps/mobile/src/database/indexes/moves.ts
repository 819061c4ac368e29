import type { Instant } from '@jorakhata/domain/calendar';
import { NO_STOCK, type StockChange, type StockLevel } from '@jorakhata/domain/stock/level';
import { applyStep, condenseChanges, type StockStep } from '@jorakhata/domain/stock/steps';
import type { TableReader } from '../reader';
import { lowerBound } from '../storage/lines';
import { fromSortableKey, type MoveRun, type Stock, toSortableKey } from '../tables';
import type { Transaction } from '../transaction';

/** One product's moves by event time and id. `undefined` is a move that is taken out. */
export type MovesByKey = Map<string, StockChange | undefined>;
type Move = [key: string, change: StockChange];

/**
 * The stock level is stored once per run of about this many moves. Editing an old move then rereads
 * only its own run, and applies each later run's summary.
 */
const RUN_LENGTH = 100;
const AFTER_EVERY_MOVE = '~';

const justAfter = (key: string): string => `${key} `;

export function timeOfMove(key: string): number {
  return fromSortableKey(key.slice(0, key.indexOf('/')));
}

export async function levelBeforeMove(
  reader: TableReader,
  productId: string,
  before: string,
): Promise<StockLevel> {
  const prefix = `${productId}/`;
  const { from, stock } = await startOfRun(reader, prefix, before);
  return levelAfter(stock, await reader.range('moves', { prefix, from, before }));
}

/** A product's stock steps after a time, unordered. Whole runs are read as their summaries. */
export async function stepsSince(
  reader: TableReader,
  productId: string,
  since: Instant,
): Promise<StockStep[]> {
  const [prefix, from] = [`${productId}/`, toSortableKey(since + 1)];
  const runs = await reader.range('moveRuns', { prefix, from });
  const ends = runs.map(([lastKey]) => justAfter(lastKey));
  const moves = [
    ...(await reader.range('moves', { prefix, from, before: ends[0] ?? from })),
    ...(await reader.range('moves', { prefix, from: ends.at(-1) ?? from })),
  ];
  return [...moves.map(([, change]) => change), ...runs.slice(1).flatMap(([, run]) => run.steps)];
}

/** Stores edited moves and the resulting stock. Appending the newest moves rarely needs a read. */
export async function editMoves(
  transaction: Transaction,
  productId: string,
  current: Stock | undefined,
  edits: MovesByKey,
): Promise<void> {
  const prefix = `${productId}/`;
  edits.forEach((change, key) => transaction.set('moves', prefix + key, change));
  const areLatest =
    !current || [...edits.keys()].every((key) => timeOfMove(key) > current.lastMovedAt);
  const stock =
    areLatest && (current?.looseMoveCount ?? 0) + edits.size < RUN_LENGTH
      ? withLooseMoves(current, inOrder(edits))
      : await refold(transaction, prefix, edits);
  transaction.set('stock', productId, stock);
}

async function refold(
  transaction: Transaction,
  prefix: string,
  edits: MovesByKey,
): Promise<Stock | undefined> {
  const { committed } = transaction;
  const keys = [...edits.keys()].sort();
  let { from, stock } = await startOfRun(committed, prefix, keys[0] ?? '');

  function closeRun(lastKey: string, steps: StockStep[]): void {
    const run = { steps, after: steps.reduce(applyStep, bareLevel(stock)) };
    transaction.set('moveRuns', prefix + lastKey, run);
    stock = stockAfterRun(lastKey, run);
  }

  const runs = await committed.range('moveRuns', { prefix, from });
  for (const [lastKey, run] of [...runs, [AFTER_EVERY_MOVE, undefined] as const]) {
    const before = justAfter(lastKey);
    const edited = keys.slice(lowerBound(keys, from), lowerBound(keys, before));
    if (run && edited.length === 0) closeRun(lastKey, run.steps);
    else {
      if (run) transaction.set('moveRuns', prefix + lastKey, undefined);
      const stored: MovesByKey = new Map(await committed.range('moves', { prefix, from, before }));
      for (const key of edited) stored.set(key, edits.get(key));
      const moves = inOrder(stored);
      if (!run && moves.length < RUN_LENGTH) return withLooseMoves(stock, moves);
      for (const part of inRuns(moves)) {
        closeRun(part.at(-1)?.[0] ?? '', condenseChanges(part.map(([, change]) => change)));
      }
    }
    from = before;
  }
  return stock;
}

/** Where the run that a key falls in begins, and the stock until then. */
async function startOfRun(
  reader: TableReader,
  prefix: string,
  before: string,
): Promise<{ from: string; stock?: Stock }> {
  const [previous] = await reader.range('moveRuns', { prefix, before, reverse: true, limit: 1 });
  return previous
    ? { from: justAfter(previous[0]), stock: stockAfterRun(...previous) }
    : { from: '' };
}

/** The last run takes what is left over, so that a move put into a full run does not split it. */
function inRuns(moves: readonly Move[]): Move[][] {
  const count = Math.floor(moves.length / RUN_LENGTH) || Math.sign(moves.length);
  return Array.from({ length: count }, (_, index) =>
    moves.slice(index * RUN_LENGTH, index + 1 < count ? (index + 1) * RUN_LENGTH : undefined),
  );
}

function inOrder(moves: MovesByKey): Move[] {
  return [...moves.keys()].sort().flatMap((key): Move[] => {
    const change = moves.get(key);
    return change ? [[key, change]] : [];
  });
}

function stockAfterRun(lastKey: string, { after }: MoveRun): Stock {
  return { ...after, lastMovedAt: timeOfMove(lastKey), looseMoveCount: 0 };
}

function withLooseMoves(stock: Stock | undefined, moves: readonly Move[]): Stock | undefined {
  const last = moves.at(-1);
  if (!last) return stock;
  const looseMoveCount = (stock?.looseMoveCount ?? 0) + moves.length;
  return { ...levelAfter(stock, moves), lastMovedAt: timeOfMove(last[0]), looseMoveCount };
}

function levelAfter(stock: Stock | undefined, moves: readonly Move[]): StockLevel {
  return moves.reduce((level, [, change]) => applyStep(level, change), bareLevel(stock));
}

function bareLevel(stock: Stock | undefined): StockLevel {
  if (!stock) return NO_STOCK;
  const { lastMovedAt, looseMoveCount, ...level } = stock;
  return level;
}
