import type { Instant } from '@jorakhata/domain/calendar';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import { inMoveOrder, type StockMove, type ValuedMove } from '@jorakhata/domain/stock/move';
import type { RunSummary } from '@jorakhata/domain/stock/run-summary';
import { type Stock, toSortableKey } from '../tables';
import type { Transaction } from '../transaction';
import { packMoves } from './move-rows';
import { END_OF_TIME, type Run, StoredMoves } from './stored-moves';

/** The open run is closed once it has this many moves. */
export const RUN_LENGTH = 50;

/** The moves that a transaction takes out and puts in. One that changes is in both. */
export interface MoveChanges {
  leaving: ValuedMove[];
  entering: ValuedMove[];
}

export interface EditedRun extends Run {
  /** Absent until the run is read. */
  moves?: ValuedMove[];
}

/** The key of a `moves` or `moveRuns` row. */
export function moveKey({
  productId,
  occurredAt,
}: Pick<StockMove, 'productId' | 'occurredAt'>): string {
  return `${productId}/${toSortableKey(occurredAt)}`;
}

/** One product's runs from some time on, as a transaction changes them. */
export class EditedRuns {
  runs: EditedRun[] = [];
  private startsAt = Infinity;
  private readonly stored: StoredMoves;
  /** The rows that were read for changing, by key. */
  private readonly oldRows = new Map<string, ValuedMove[]>();

  constructor(
    private readonly transaction: Transaction,
    private readonly productId: string,
  ) {
    this.stored = new StoredMoves(transaction.committed, productId);
  }

  /** Makes `runs` start with the run that a time falls in, and gives the level before it. */
  async reachBackTo(time: Instant): Promise<StockLevel> {
    const { before, runs } = await this.stored.runsFrom(time);
    this.runs = [...runs.filter(({ endsAt }) => endsAt < this.startsAt), ...this.runs];
    this.startsAt = runs[0]?.startsAt ?? 0;
    return before;
  }

  async read(run: EditedRun): Promise<ValuedMove[]> {
    if (run.moves) return run.moves;
    const rows = await this.stored.rowsIn(run);
    for (const row of rows) if (row[0]) this.oldRows.set(moveKey(row[0]), row);
    return (run.moves = rows.flat());
  }

  /** Moves as they now stand, among them all that have this event time. */
  async around(time: Instant): Promise<ValuedMove[]> {
    const run = time >= this.startsAt && this.runs.find(({ endsAt }) => endsAt >= time);
    if (!run) return this.stored.at(time);
    return run.moves ?? (await this.stored.rowsIn(run)).flat();
  }

  /** Takes moves out of their runs and puts others in. Until it is folded, a run ends at `level`. */
  async edit({ leaving, entering }: MoveChanges, level: StockLevel): Promise<void> {
    const leavingIds = new Set(leaving.map(({ id }) => id));
    const takeLeaving = takerByTime(leaving);
    const takeEntering = takerByTime(entering);
    const edited: EditedRun[][] = [];

    for (const run of this.runs) {
      const added = takeEntering(run.endsAt);
      if (takeLeaving(run.endsAt).length + added.length === 0) edited.push([run]);
      else {
        const kept = (await this.read(run)).filter(({ id }) => !leavingIds.has(id));
        edited.push(this.divide(run, inMoveOrder(kept.concat(added)), level));
      }
    }
    this.runs = edited.flat();
  }

  summarise(run: EditedRun, summary: RunSummary | undefined): void {
    if (run.endsAt === END_OF_TIME || JSON.stringify(summary) === JSON.stringify(run.summary))
      return;
    run.summary = summary;
    const key = moveKey({ productId: this.productId, occurredAt: run.endsAt });
    this.transaction.setIndexRow('moveRuns', key, summary);
  }

  /** Where the product's moves end. Undefined when it has none. */
  async end(): Promise<Pick<Stock, 'lastMovedAt' | 'looseMoveCount'> | undefined> {
    const open = this.runs.at(-1);
    const loose = open ? await this.read(open) : [];
    const lastMovedAt = loose.at(-1)?.occurredAt ?? this.runs.at(-2)?.endsAt ?? this.startsAt - 1;
    return lastMovedAt < 0 ? undefined : { lastMovedAt, looseMoveCount: loose.length };
  }

  /** Writes the rows that changed, and gives the moves that did. */
  write(): MoveChanges {
    const { transaction, oldRows } = this;
    const rows = new Map<string, ValuedMove[]>();
    for (const { moves } of this.runs) if (moves?.[0]) rows.set(moveKey(moves[0]), moves);

    for (const key of oldRows.keys())
      if (!rows.has(key)) transaction.setIndexRow('moves', key, undefined);
    rows.forEach((moves, key) => {
      const old = oldRows.get(key);
      const isSame = old?.length === moves.length && moves.every((move, at) => move === old[at]);
      if (!isSame) transaction.setIndexRow('moves', key, packMoves(moves));
    });

    const leaving = new Set([...oldRows.values()].flat());
    const entering = [...rows.values()].flat().filter((move) => !leaving.delete(move));
    return { leaving: [...leaving], entering };
  }

  /** The runs that take the place of one whose moves have changed. */
  private divide(run: EditedRun, moves: ValuedMove[], level: StockLevel): EditedRun[] {
    const isOpen = run.endsAt === END_OF_TIME;
    if (isOpen && moves.length < RUN_LENGTH) return [{ ...run, moves }];

    this.summarise(run, undefined);
    let { startsAt } = run;
    const closed = inParts(moves).map((part) => {
      const each = { startsAt, endsAt: part.at(-1)?.occurredAt ?? startsAt, moves: part };
      this.summarise(each, { after: level, mayCount: true });
      startsAt = each.endsAt + 1;
      return each;
    });
    return isOpen ? [...closed, { startsAt, endsAt: END_OF_TIME, moves: [] }] : closed;
  }
}

/** Each call gives the moves up to a time that no earlier call gave. */
function takerByTime(moves: ValuedMove[]): (until: Instant) => ValuedMove[] {
  const waiting = inMoveOrder(moves);
  let next = 0;
  return (until) => {
    const first = next;
    while ((waiting[next]?.occurredAt ?? Infinity) <= until) next++;
    return waiting.slice(first, next);
  };
}

/**
 * Moves that share an event time stay together. The last part takes what is left over, so that a
 * move put into a full run does not split it.
 */
function inParts(moves: readonly ValuedMove[]): ValuedMove[][] {
  const parts: ValuedMove[][] = [];
  for (let start = 0, end = 0; start < moves.length; start = end) {
    end = start + RUN_LENGTH;
    while (end < moves.length && moves[end]?.occurredAt === moves[end - 1]?.occurredAt) end++;
    if (moves.length - end < RUN_LENGTH) end = moves.length;
    parts.push(moves.slice(start, end));
  }
  return parts;
}
