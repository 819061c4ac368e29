import { tradingName } from '@jorakhata/domain/account/profile';
import { type Day, monthOf } from '@jorakhata/domain/calendar';
import { oncePerObject } from '@jorakhata/domain/collections';
import { NO_TOTALS, type Totals } from '@jorakhata/domain/documents/totals';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import type { Link } from '@jorakhata/domain/trade/link';
import type { BooksState } from './state';
import { ALL_TIME, type Tables } from './tables';

export function profileOf(state: BooksState): Tables['profile'] | undefined {
  return [...state.profile.values()][0];
}

/** The name that the user trades under. */
export function ownName(state: BooksState): string {
  const profile = profileOf(state);
  return profile ? tradingName(profile) : '';
}

export function balanceOf(state: BooksState, contactId: string): Paisa {
  return state.balances.get(contactId)?.balancePaisa ?? 0;
}

export function levelOf(state: BooksState, productId: string): StockLevel {
  return state.stock.get(productId) ?? NO_STOCK;
}

/** Only recent days are in memory. Older ones are read from the `totals` table. */
export function totalsOn(state: BooksState, day: Day): Totals {
  return state.totals.get(day) ?? NO_TOTALS;
}

/** The days in memory always cover more than the present month. */
export function sumInMonthOf(state: BooksState, today: Day, figure: keyof Totals): number {
  const month = monthOf(today);
  return sumOf(state.totals, ([day, totals]) => (day.startsWith(month) ? totals[figure] : 0));
}

export function allTimeTotals(state: BooksState): Totals {
  return totalsOn(state, ALL_TIME);
}

export function activeLinkOf(state: BooksState, contactId: string | undefined): Link | undefined {
  if (contactId === undefined) return undefined;
  return [...state.link.values()].find(
    (link) => link.contactId === contactId && link.status === 'active',
  );
}

const lastActions = oncePerObject((requests: BooksState['requests']) => {
  const actions = new Map<string, string>();
  requests.forEach(({ subjectId, action }) => actions.set(subjectId, action));
  return actions;
});

/** The last queued action on a record whose result has not been pulled yet. */
export function queuedActionOn(state: BooksState, subjectId: string): string | undefined {
  return lastActions(state.requests).get(subjectId);
}
