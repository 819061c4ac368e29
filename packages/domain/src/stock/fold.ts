import { applyMove } from './apply-move';
import type { StockLevel } from './level';
import { isShortOf, type MoveValue, type StockChange, type ValuedMove } from './move';

export interface FoldStep {
  move: ValuedMove;
  after: StockLevel;
}

/** What a fold over some of a product's moves needs to know of the rest. */
interface OtherMoves {
  /** The product's first cost, which the moves before it take. It changes no level. */
  firstCostMilliPaisa?: number;
  /** The cost and date that a return's goods left with, when their sale came before these moves. */
  whenSold?: (saleReturn: ValuedMove) => MoveValue | undefined;
}

/**
 * Values one product's moves, which must be in order and include all that share an event time.
 * A move that already has the right value comes back as the same object.
 */
export function foldMoves(
  start: StockLevel,
  moves: readonly ValuedMove[],
  { firstCostMilliPaisa, whenSold }: OtherMoves = {},
): FoldStep[] {
  const steps: FoldStep[] = [];
  let level = start;

  for (let move = moves[0]; move; move = moves[steps.length]) {
    const isReturn = move.change.kind === 'saleReturn';
    const sale = isReturn
      ? saleOf(
          move,
          steps.map((step) => step.move),
        )
      : undefined;
    const known = isReturn ? whenSold?.(move) : undefined;
    const leftAt = sale?.costMilliPaisa ?? known?.costMilliPaisa;
    const goods = {
      costMilliPaisa: leftAt ?? level.costMilliPaisa ?? firstCostMilliPaisa,
      expiresOn: (sale ?? known)?.expiresOn,
    };

    let { change } = move;
    let outcome = applyMove(level, change, move.date, goods);
    const step = { move, after: outcome.after };
    steps.push(step);
    // Each report of short goods takes the delivery again from the start, that much smaller.
    for (
      let next = moves[steps.length];
      next && isShortOf(next, move);
      next = moves[steps.length]
    ) {
      change = lessShort(change, next.change);
      outcome = applyMove(level, change, move.date, goods);
      const { costMilliPaisa, after } = outcome;
      steps.push({ move: withValue(next, { costMilliPaisa }), after });
    }
    step.move = withValue(move, outcome);
    level = outcome.after;
  }
  return steps;
}

/** The level after each of some moves that have their values already. */
export function replayMoves(start: StockLevel, moves: readonly ValuedMove[]): FoldStep[] {
  const steps = foldMoves(start, moves, { whenSold: (move) => move });
  return steps.map(({ move, after }, index) => ({ move: moves[index] ?? move, after }));
}

/** The sale that a customer's return takes back, if it is among these moves. */
export function saleOf(
  { change }: ValuedMove,
  moves: readonly ValuedMove[],
): ValuedMove | undefined {
  const sale = change.kind === 'saleReturn' ? change.sale : undefined;
  const sales = moves.filter(
    (move) => move.occurredAt === sale?.occurredAt && move.change.kind === 'sale',
  );
  return sales.find(({ id }) => id === sale?.id) ?? sales[0];
}

function lessShort(delivery: StockChange, short: StockChange): StockChange {
  if (!('totalPaisa' in delivery && 'totalPaisa' in short)) return delivery;
  const totalPaisa = delivery.totalPaisa - short.totalPaisa;
  return { ...delivery, qty: delivery.qty + short.qty, totalPaisa };
}

function withValue(move: ValuedMove, value: MoveValue): ValuedMove {
  const { costMilliPaisa, expiresOn } = value;
  const gainPaisa = value.gainPaisa === 0 ? undefined : value.gainPaisa;
  const isSame =
    move.costMilliPaisa === costMilliPaisa &&
    move.gainPaisa === gainPaisa &&
    move.expiresOn === expiresOn;
  if (isSame) return move;
  // A spread that adds fields is many times slower, and a restore values every move.
  const { id, productId, occurredAt, date, change } = move;
  return { id, productId, occurredAt, date, change, costMilliPaisa, gainPaisa, expiresOn };
}
