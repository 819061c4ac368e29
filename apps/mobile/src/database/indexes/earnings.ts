import type { Month } from '@jorakhata/domain/calendar';
import { memoized } from '@jorakhata/domain/collections';
import { earningsOf } from '@jorakhata/domain/stock/earnings';
import { sourceOf, type ValuedMove } from '@jorakhata/domain/stock/move';
import type { MoveChanges } from '../stock/edited-runs';
import type { Transaction } from '../transaction';
import type { DayTotals } from './day-totals';
import type { Sign } from './document-index';
import { Sums } from './sums';

/** How the keys of a month's `productMargins` rows start, and where those rows have its sum. */
export const placeOfMonth = memoized((monthOrDay: Month) => {
  const [year, number] = monthOrDay.split('-');
  return { prefix: `${year}/`, place: Number(number) - 1 };
});

/** Gathers the sums of moves' values: by day, by month and product, and by document. */
export class EarningsSums {
  private readonly margins = new Sums('productMargins');
  private readonly gains = new Sums('gains');

  constructor(private readonly days: DayTotals) {}

  add(productId: string, { leaving, entering }: MoveChanges): void {
    const { days, margins, gains } = this;
    const marginKey = memoized((prefix: string) => prefix + productId);

    function apply(move: ValuedMove, sign: Sign): void {
      const { date, gainPaisa } = move;
      const earnings = earningsOf(move);
      days.add(date, earnings, sign);
      const { prefix, place } = placeOfMonth(date);
      margins.add(marginKey(prefix), place, sign * earnings.marginPaisa);
      if (gainPaisa === undefined) return;
      gains.add(`${date}/${sourceOf(move).documentId}`, gainPaisa > 0 ? 1 : 0, sign * gainPaisa);
    }

    for (const move of leaving) apply(move, -1);
    for (const move of entering) apply(move, 1);
  }

  async write(transaction: Transaction): Promise<void> {
    await this.margins.write(transaction);
    await this.gains.write(transaction);
  }
}
