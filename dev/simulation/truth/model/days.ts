import type { Moment } from './events';

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const FIRST_DAY = '2027-01-25';

export const openingTimeOf = (day: string): number => Date.parse(`${day}T08:00+06:00`);
export const closingTimeOf = (day: string): number => Date.parse(`${day}T22:00+06:00`);

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, day.length);
}

export const FIRST_MOMENT: Moment = { day: FIRST_DAY, at: openingTimeOf(FIRST_DAY) };

/** That much later, or the next morning if the shop has closed by then. */
export function momentAfter({ day, at }: Moment, minutes: number): Moment {
  const [later, nextDay] = [at + minutes * MINUTE_MS, addDays(day, 1)];
  return later < closingTimeOf(day)
    ? { day, at: later }
    : { day: nextDay, at: openingTimeOf(nextDay) };
}
