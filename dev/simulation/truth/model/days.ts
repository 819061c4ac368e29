export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export const FIRST_DAY = '2027-01-25';

export const openingTimeOf = (day: string): number => Date.parse(`${day}T08:00+06:00`);
export const closingTimeOf = (day: string): number => Date.parse(`${day}T22:00+06:00`);

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, day.length);
}
