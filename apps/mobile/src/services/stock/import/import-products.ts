import {
  changesUnit,
  type ImportPlan,
  planImport,
  type Replacing,
} from '@jorakhata/domain/stock/import/plan';
import type { ParsedTable } from '@jorakhata/domain/stock/import/read-table';
import { isRemoved } from '@jorakhata/domain/stock/product';
import type { Books } from '@/database/books';
import { movesOf } from '@/database/history';
import type { BooksState } from '@/database/state';
import { runAction } from '../../action';
import type { ShopSession } from '../../shop-session';
import { saveCounts } from '../counts';
import { rememberImport } from './last-import';
import { letScreenDraw } from './let-screen-draw';

interface Options {
  /** Only an import from a file can be undone. */
  fileName?: string;
  replacing?: Replacing;
  onProgress?: (fraction: number) => void;
}

const ROWS_PER_FRAME = 250;
/** The share of the progress bar for saving rows. The rest is for the commit. */
const SHARE_OF_ROWS = 0.8;

/** What the import would do. It reads the moves of only those products whose unit would change. */
export async function previewImport(
  books: Books,
  tables: Pick<BooksState, 'product' | 'stock'>,
  reading: ParsedTable,
  replacing?: Replacing,
): Promise<ImportPlan> {
  const plan = planImport(reading, tables, replacing);
  const tradedIds = new Set<string>();
  for (const { id } of plan.steps.filter(changesUnit).flatMap(({ stored }) => stored ?? [])) {
    const moves = await movesOf(books, id);
    if (moves.some(({ change }) => change.kind !== 'count')) tradedIds.add(id);
  }
  return tradedIds.size > 0 ? planImport(reading, tables, replacing, tradedIds) : plan;
}

/** Imports all of the rows or none. It plans afresh, since a pull may have followed the preview. */
export function importProducts(
  shop: ShopSession,
  reading: ParsedTable,
  { fileName, replacing, onProgress }: Options = {},
): Promise<ImportPlan> {
  return runAction(shop, async (action) => {
    const { state, transaction } = action;
    const plan = await previewImport(shop.books, state, reading, replacing);

    // A new product keeps its exported id, so that the same file finds it again after a rename.
    const usedIds = new Set(
      [...state.product.values()].flatMap((each) => (isRemoved(each, state.stock) ? [] : each.id)),
    );
    const steps = plan.steps.map((step) => {
      const { id: exported } = step.listing;
      const isFree = exported !== undefined && !usedIds.has(exported);
      const id = step.stored?.id ?? (isFree ? exported : shop.clock.newId());
      usedIds.add(id);
      return { ...step, id };
    });

    const edits = steps.filter(({ isEdited }) => isEdited);
    await transaction.before(
      'product',
      edits.map(({ id }) => id),
    );
    for (const [index, { id, details }] of edits.entries()) {
      await action.save('product', { ...details, id });
      if (onProgress && index % ROWS_PER_FRAME === 0) {
        onProgress((SHARE_OF_ROWS * index) / edits.length);
        await letScreenDraw();
      }
    }
    await saveCounts(
      action,
      steps.map(({ id, count }) => ({ productId: id, ...count })),
    );

    const changed = steps.filter(({ result }) => result !== 'unchanged');
    if (fileName !== undefined && changed.length > 0) {
      const countIds = [...transaction.changes('document').keys()];
      await rememberImport(
        action,
        { fileName, at: shop.clock.now(), countIds },
        changed.map(({ id, stored, details, count }) => ({
          id,
          before: stored,
          after: details,
          count,
        })),
      );
    }
    return plan;
  });
}
