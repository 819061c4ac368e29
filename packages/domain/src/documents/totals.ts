export const NO_TOTALS = {
  /** Sales and purchases are net of returns. */
  salesPaisa: 0,
  saleCount: 0,
  purchasesPaisa: 0,
  purchaseCount: 0,
  expensesPaisa: 0,
  expenseCount: 0,
  /** Price less cost, over the lines whose cost is known. */
  marginPaisa: 0,
  /** What was sold with no known cost, and so stays out of profit. */
  uncostedPaisa: 0,
  /** Stock at cost that came or went with no trade to explain it. These stand beside profit. */
  gainPaisa: 0,
  lossPaisa: 0,
  cashInPaisa: 0,
  cashOutPaisa: 0,
  mobileInPaisa: 0,
  mobileOutPaisa: 0,
};

/** Sums over one day, or over all time. */
export type Totals = typeof NO_TOTALS;

export function profitOf(totals: Totals): number {
  return totals.marginPaisa - totals.expensesPaisa;
}

export function cashOf(totals: Totals): number {
  return totals.cashInPaisa - totals.cashOutPaisa;
}

export function mobileOf(totals: Totals): number {
  return totals.mobileInPaisa - totals.mobileOutPaisa;
}

/** Adds a part into running totals, or takes it back out. */
export function addToTotals(totals: Totals, part: Partial<Totals>, sign: 1 | -1 = 1): void {
  let figure: keyof Totals;
  for (figure in part) totals[figure] += sign * (part[figure] ?? 0);
}
