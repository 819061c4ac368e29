import type { Instant } from '@jorakhata/domain/calendar';
import { foldMoves, saleOf } from '@jorakhata/domain/stock/fold';
import { NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import { inMoveOrder, type ValuedMove } from '@jorakhata/domain/stock/move';
import { type RunSummary, summaryFrom, summaryOf } from '@jorakhata/domain/stock/run-summary';
import type { BooksState } from '../state';
import type { Stock } from '../tables';
import type { Transaction } from '../transaction';
import { type EditedRun, EditedRuns, type MoveChanges, moveKey, RUN_LENGTH } from './edited-runs';
import { packMoves } from './move-rows';

/** How many runs one transaction reads only to value them again. The rest wait in `staleStock`. */
const RUNS_PER_TRANSACTION = 20;

const NEVER_MOVED = { ...NO_STOCK, lastMovedAt: -1, looseMoveCount: 0 };

/** How far a fold came: to the product's present level, or to a run that it had no time for. */
type Progress = { level: StockLevel } | { staleFrom: Instant; firstCostMilliPaisa?: number };

/** One transaction's work on moves, their values and the stock. It takes each product once. */
export class StockUpdate {
  private runsLeft = RUNS_PER_TRANSACTION;

  constructor(
    private readonly transaction: Transaction,
    private readonly state: Pick<BooksState, 'stock' | 'staleStock'>,
    /** Takes every move that came, went or changed its value. */
    private readonly changes: { add(productId: string, changes: MoveChanges): void },
  ) {}

  /** Goes on with the folds that earlier transactions left unfinished. */
  async catchUp(): Promise<void> {
    for (const productId of this.state.staleStock.keys()) {
      await this.refold(productId, { leaving: [], entering: [] });
      if (--this.runsLeft <= 0) return;
    }
  }

  /** Adds a product's newest moves without a read. False if they need a `refold` instead. */
  append(productId: string, edits: MoveChanges): boolean {
    if (edits.leaving.length > 0) return false;
    const moves = inMoveOrder(edits.entering);
    const stock = this.state.stock.get(productId);
    const level: Stock = stock ?? NEVER_MOVED;
    const looseMoveCount = level.looseMoveCount + moves.length;
    const reachesBack = ({ occurredAt, change }: ValuedMove): boolean =>
      occurredAt <= level.lastMovedAt || change.kind === 'saleReturn';
    if (looseMoveCount >= RUN_LENGTH || moves.some(reachesBack)) return false;

    let steps = foldMoves(level, moves, level);
    const [first, last] = [steps[0], steps.at(-1)];
    if (!first || !last) return true;
    const { firstCostMilliPaisa } = last.after;
    if (stock && firstCostMilliPaisa !== stock.firstCostMilliPaisa) return false;
    // The moves before a new product's first cost take it too.
    if (steps.some(({ after }) => after.firstCostMilliPaisa !== firstCostMilliPaisa))
      steps = foldMoves(level, moves, { firstCostMilliPaisa });

    const entering = steps.map(({ move }) => move);
    const lastMovedAt = last.move.occurredAt;
    this.transaction.setIndexRow('moves', moveKey(first.move), packMoves(entering));
    this.transaction.set(
      'stock',
      productId,
      Object.assign(last.after, { lastMovedAt, looseMoveCount }),
    );
    this.changes.add(productId, { leaving: [], entering });
    return true;
  }

  async refold(productId: string, edits: MoveChanges): Promise<void> {
    const { transaction, state } = this;
    const stock = state.stock.get(productId) ?? NO_STOCK;
    const since = [...edits.leaving, ...edits.entering].reduce(
      (earliest, { occurredAt }) => Math.min(earliest, occurredAt),
      state.staleStock.get(productId) ?? Infinity,
    );

    const edited = new EditedRuns(transaction, productId);
    const before = await edited.reachBackTo(since);
    await edited.edit(edits, before);
    const end = await edited.end();
    const progress = await this.fold(edited, before, stock.firstCostMilliPaisa);
    this.changes.add(productId, edited.write());

    if ('level' in progress) {
      transaction.set(
        'stock',
        productId,
        end && { ...progress.level, autoLowAt: stock.autoLowAt, ...end },
      );
      if (state.staleStock.has(productId)) transaction.set('staleStock', productId, undefined);
    } else {
      const { staleFrom, firstCostMilliPaisa } = progress;
      transaction.set('stock', productId, end && { ...stock, firstCostMilliPaisa, ...end });
      transaction.set('staleStock', productId, staleFrom);
    }
  }

  /** Assumes that the product's first cost is unchanged. If it has changed, folds every move again. */
  private async fold(
    edited: EditedRuns,
    before: StockLevel,
    firstCostMilliPaisa: number | undefined,
  ): Promise<Progress> {
    let level = before;
    for (const run of edited.runs) {
      let summary = run.summary && summaryFrom(level, run.summary, firstCostMilliPaisa);
      if (!summary && !run.moves && this.runsLeft-- <= 0) {
        return { staleFrom: run.endsAt, firstCostMilliPaisa };
      }
      summary ??= await valueRun(edited, run, level, firstCostMilliPaisa);
      edited.summarise(run, summary);
      level = summary.after;
      if ((level.firstCostMilliPaisa ?? firstCostMilliPaisa) !== firstCostMilliPaisa) break;
    }
    if (level.firstCostMilliPaisa === firstCostMilliPaisa) return { level };
    return this.fold(edited, await edited.reachBackTo(0), level.firstCostMilliPaisa);
  }
}

async function valueRun(
  edited: EditedRuns,
  run: EditedRun,
  before: StockLevel,
  firstCostMilliPaisa: number | undefined,
): Promise<RunSummary> {
  const moves = await edited.read(run);
  const sales = new Map<ValuedMove, ValuedMove | undefined>();
  for (const move of moves) {
    const soldAt = move.change.kind === 'saleReturn' ? move.change.sale?.occurredAt : undefined;
    if (soldAt === undefined || soldAt >= run.startsAt) continue;
    sales.set(move, saleOf(move, await edited.around(soldAt)));
  }

  const steps = foldMoves(before, moves, {
    firstCostMilliPaisa,
    whenSold: (move) => sales.get(move),
  });
  run.moves = steps.map(({ move }) => move);
  return summaryOf(before, steps);
}
