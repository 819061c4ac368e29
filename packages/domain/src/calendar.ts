import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfDay } from 'date-fns/endOfDay';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A business day, `YYYY-MM-DD`, in the device's zone. Days sort as text. */
export type Day = string;

/** `YYYY-MM`, with which each of its days starts. */
export type Month = string;

/** Milliseconds since 1970. */
export type Instant = number;

export function dayOf(instant: Instant | Date): Day {
  return formatISO(instant, { representation: 'date' });
}

/** Local midnight at the start of the day. */
export function dateOf(day: Day): Date {
  return parseISO(day);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dateOf(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function lastInstantOf(day: Day): Instant {
  return endOfDay(dateOf(day)).getTime();
}

export function monthOf(day: Day): Month {
  return day.slice(0, 'YYYY-MM'.length);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(dayOf(addMonths(dateOf(firstDayOf(month)), months)));
}
