import type { Instant } from '@jorakhata/domain/calendar';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { type FoldStep, replayMoves } from '@jorakhata/domain/stock/fold';
import { NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import type { StockMove, ValuedMove } from '@jorakhata/domain/stock/move';
import type { RunSummary } from '@jorakhata/domain/stock/run-summary';
import type { RangeQuery, TableReader } from '../reader';
import { fromSortableKey, toSortableKey } from '../tables';
import { unpackMoves } from './move-rows';

/** Later than any move, with room for one more in a sortable key. */
export const END_OF_TIME: Instant = fromSortableKey('zzzzzzzzy');

/**
 * A product's moves between two event times, both included. Its last run is open: that one lasts
 * until `END_OF_TIME`, has no summary, and takes a row for each save. Every other run is one row.
 */
export interface Run {
  startsAt: Instant;
  endsAt: Instant;
  summary?: RunSummary;
}

interface StockCount {
  countedAt: Instant;
  countedQty: Quantity;
}

/** Reads one product's moves. */
export class StoredMoves {
  private readonly prefix: string;

  constructor(
    private readonly reader: TableReader,
    private readonly productId: string,
  ) {
    this.prefix = `${productId}/`;
  }

  /** The run that a time falls in and all later ones, with the level before them. */
  async runsFrom(since: Instant): Promise<{ before: StockLevel; runs: Run[] }> {
    const start = await this.startOfRun(since);
    let { startsAt } = start;
    const from = toSortableKey(startsAt);
    const runs: Run[] = [];
    for (const [key, summary] of await this.reader.range('moveRuns', {
      prefix: this.prefix,
      from,
    })) {
      const endsAt = fromSortableKey(key);
      runs.push({ startsAt, endsAt, summary });
      startsAt = endsAt + 1;
    }
    return { before: start.before, runs: [...runs, { startsAt, endsAt: END_OF_TIME }] };
  }

  /** The moves of each row that starts in a run. */
  rowsIn({ startsAt, endsAt }: Run): Promise<ValuedMove[][]> {
    return this.rows({ from: toSortableKey(startsAt), before: toSortableKey(endsAt + 1) });
  }

  /** The moves that have exactly this event time. */
  async at(time: Instant): Promise<ValuedMove[]> {
    const rows = await this.rows({ before: toSortableKey(time + 1), reverse: true, limit: 1 });
    return rows.flat().filter(({ occurredAt }) => occurredAt === time);
  }

  async firstMovedAt(): Promise<Instant | undefined> {
    return (await this.rows({ limit: 1 }))[0]?.[0]?.occurredAt;
  }

  async levelBefore(time: Instant): Promise<StockLevel> {
    const { startsAt, before } = await this.startOfRun(time);
    return (await this.replay(before, { startsAt, endsAt: time - 1 })).at(-1)?.after ?? before;
  }

  /** The latest moves, newest first, each with the level after it. */
  async latest({ since = 0, limit = Infinity } = {}): Promise<FoldStep[]> {
    const steps: FoldStep[] = [];
    for (let endsAt = END_OF_TIME; endsAt >= since && steps.length < limit;) {
      const { startsAt, before } = await this.startOfRun(endsAt);
      steps.push(...(await this.replay(before, { startsAt, endsAt })).reverse());
      endsAt = startsAt - 1;
    }
    return steps.filter(({ move }) => move.occurredAt >= since).slice(0, limit);
  }

  /** What the stock was counted as, oldest first. */
  async countsAfter(time: Instant, until = END_OF_TIME): Promise<StockCount[]> {
    const counts: StockCount[] = [];
    for (const run of (await this.runsFrom(time + 1)).runs) {
      if (run.startsAt > until || (run.summary && !run.summary.mayCount)) continue;
      for (const { occurredAt, change } of (await this.rowsIn(run)).flat()) {
        if (change.kind !== 'count' || change.qty === undefined) continue;
        if (occurredAt > time && occurredAt <= until)
          counts.push({ countedAt: occurredAt, countedQty: change.qty });
      }
    }
    return counts;
  }

  private async startOfRun(time: Instant): Promise<{ startsAt: Instant; before: StockLevel }> {
    const range = { prefix: this.prefix, before: toSortableKey(time), reverse: true, limit: 1 };
    const [previous] = await this.reader.range('moveRuns', range);
    if (!previous) return { startsAt: 0, before: NO_STOCK };
    return { startsAt: fromSortableKey(previous[0]) + 1, before: previous[1].after };
  }

  private async replay(before: StockLevel, run: Run): Promise<FoldStep[]> {
    const moves = (await this.rowsIn(run)).flat();
    return replayMoves(
      before,
      moves.filter(({ occurredAt }) => occurredAt <= run.endsAt),
    );
  }

  private async rows(range: RangeQuery): Promise<ValuedMove[][]> {
    const rows = await this.reader.range('moves', { ...range, prefix: this.prefix });
    return rows.map(([, row]) => unpackMoves(this.productId, row));
  }
}

/** A document's move with the value that the books hold for it. */
export async function withStoredValue(reader: TableReader, move: StockMove): Promise<ValuedMove> {
  const stored = await new StoredMoves(reader, move.productId).at(move.occurredAt);
  return stored.find(({ id }) => id === move.id) ?? move;
}
