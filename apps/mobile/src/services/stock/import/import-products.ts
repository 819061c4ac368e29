import { type ImportPlan, planImport } from '@jorakhata/domain/stock/import/plan';
import type { ParsedTable } from '@jorakhata/domain/stock/import/read-table';
import { runAction } from '../../action';
import type { ShopSession } from '../../shop-session';
import { saveCounts } from '../counts';
import { letScreenDraw } from './let-screen-draw';

interface Options {
  replacesStock?: boolean;
  onProgress?: (fraction: number) => void;
}

const ROWS_PER_FRAME = 250;
/** The share of the progress bar for saving rows. The rest is for the commit. */
const SHARE_OF_ROWS = 0.8;

/** Imports all of the rows or none. It plans afresh, since a pull may have followed the preview. */
export function importProducts(
  shop: ShopSession,
  reading: ParsedTable,
  { replacesStock, onProgress }: Options = {},
): Promise<ImportPlan> {
  return runAction(shop, async (action) => {
    const plan = planImport(reading, action.state, replacesStock);

    // A new product keeps its exported id, so that the same file finds it again after a rename.
    const usedIds = new Set(action.state.product.keys());
    const steps = plan.steps.map((step) => {
      const { id: exported } = step.listing;
      const isFree = exported !== undefined && !usedIds.has(exported);
      const id = step.stored?.id ?? (isFree ? exported : shop.clock.newId());
      usedIds.add(id);
      return { ...step, id };
    });

    const edits = steps.filter(({ isEdited }) => isEdited);
    await action.transaction.before(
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
    return plan;
  });
}
