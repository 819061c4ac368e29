import type { Day } from '../calendar';
import { batchesAfter, batchesSold } from './batches';
import { applyChange, type Outcome } from './costing';
import type { StockLevel } from './level';
import type { MoveValue, StockChange } from './move';

const SUPPLIERS_KEPT = 3;

/** All that one move does to a level. `goods` gives their cost, and the date of returned ones. */
export function applyMove(
  level: StockLevel,
  change: StockChange,
  day: Day,
  goods: Pick<MoveValue, 'costMilliPaisa' | 'expiresOn'>,
): Outcome {
  const outcome = applyChange(level, change, goods.costMilliPaisa);
  if (outcome.after === level) outcome.after = { ...level };
  const { after } = outcome;

  const isRestocked = level.stockQty <= 0 && after.stockQty > 0;
  if ((change.kind === 'sale' || isRestocked) && level.idleSince !== day) after.idleSince = day;

  if (change.kind === 'purchase' && change.supplierId) {
    const supplierIds = new Set([change.supplierId, ...(level.supplierIds ?? [])]);
    after.supplierIds = [...supplierIds].slice(0, SUPPLIERS_KEPT);
  }

  if (level.batches ?? goods.expiresOn ?? 'expiresOn' in change) {
    const batches = batchesAfter(level, change, { day, returnedDate: goods.expiresOn });
    after.batches = batches.length > 0 ? batches : undefined;
    const [sold] = change.kind === 'sale' ? batchesSold(level, -change.qty, day) : [];
    outcome.expiresOn = (sold ?? goods).expiresOn;
  }
  return outcome;
}
