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
    if (!difference) this.differences.set(day, (difference = { ...NO_TOTALS }));
    addToTotals(difference, part, sign);
  }

  async write(transaction: Transaction): Promise<void> {
    const allTime = { ...NO_TOTALS };
    this.differences.forEach((difference) => addToTotals(allTime, difference));
    const changed = [...this.differences.set(ALL_TIME, allTime)].filter(
      ([, each]) => !isAllZero(each),
    );
    if (changed.length === 0) return;
    const before = await transaction.getMany(
      'totals',
      changed.map(([key]) => key),
    );
    changed.forEach(([key, totals], index) => {
      addToTotals(totals, before[index] ?? {});
      transaction.set('totals', key, isAllZero(totals) ? undefined : totals);
    });
  }
}

function isAllZero(totals: Totals): boolean {
  return Object.values(totals).every((figure) => figure === 0);
}
