import type { Day } from '@jorakhata/domain/calendar';
import { addToTotals, NO_TOTALS, type Totals } from '@jorakhata/domain/documents/totals';
import { ALL_TIME } from '../tables';
import type { Transaction } from '../transaction';
import type { Sign } from './document-index';

/** Gathers differences to days' totals, and then adds them to those days and to all time. */
export class DayTotals {
  private readonly differences = new Map<string, Totals>();

  add(day: Day, part: Partial<Totals>, sign: Sign): void {
    let difference = this.differences.get(day);
    if (!difference && isAllZero(part)) return;
    if (!difference) this.differences.set(day, (difference = { ...NO_TOTALS }));
    addToTotals(difference, part, sign);
  }

  async write(transaction: Transaction): Promise<void> {
    for (const [day, difference] of this.differences) {
      if (isAllZero(difference)) continue;
      for (const key of [day, ALL_TIME]) {
        const totals = { ...NO_TOTALS, ...(await transaction.get('totals', key)) };
        addToTotals(totals, difference);
        transaction.set('totals', key, isAllZero(totals) ? undefined : totals);
      }
    }
  }
}

function isAllZero(totals: Partial<Totals>): boolean {
  return Object.values(totals).every((figure) => figure === 0);
}
