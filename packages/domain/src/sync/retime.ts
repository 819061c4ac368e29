import { dayOf, type Instant, lastInstantOf } from '../calendar';
import { isObject } from '../collections';
import { type Shift, shifted } from './clock-log';

/** The fields that a phone fills from its clock, in any record or call. */
const TIME_FIELDS = new Set(['updatedAt', 'createdAt', 'occurredAt', 'countedAt', 'deliveredAt']);

/**
 * Corrects, in place, the times inside something that was written by a wrong clock. A date moves
 * too if it was the day of its event, or else of `datedAt`. Any other date was chosen, and stays.
 */
export function retime(value: unknown, shifts: readonly Shift[], datedAt?: Instant): void {
  if (!isObject(value)) return;
  const { date, occurredAt = datedAt } = value;
  for (const [field, part] of Object.entries(value)) {
    if (typeof part === 'number' && TIME_FIELDS.has(field)) value[field] = shifted(part, shifts);
    else retime(part, shifts, datedAt);
  }
  if (typeof date !== 'string' || typeof occurredAt !== 'number') return;

  const { updatedAt } = value;
  if (occurredAt !== lastInstantOf(date)) {
    if (date === dayOf(occurredAt)) value.date = dayOf(shifted(occurredAt, shifts));
  } else if (typeof updatedAt === 'number') {
    // An event on a chosen day is put at its end, which by the right clock may not have come yet.
    value.occurredAt = Math.min(occurredAt, updatedAt);
  }
}
