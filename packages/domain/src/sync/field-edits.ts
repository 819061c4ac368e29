import type { Instant } from '../calendar';
import { isObject } from '../collections';

/** A profile, a contact or a product: the records whose fields are edited one by one. */
type Fields = Record<string, unknown>;

/** The fields that an edit changed, each with its earlier value. Null stands for none. */
type EarlierValues = Record<string, unknown>;

/** When each field was last changed. A field that is not listed is as old as its record's copy. */
export type FieldTimes = Record<string, Instant>;

/** Housekeeping is dated before every person's edit, and so gives way to any of them. */
const HOUSEKEEPING_TIME = 0;

export function isSameValue(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/** Two phones that made the same change leave nothing to review. */
export function hasSameContent(a: object, b: object): boolean {
  return isSameValue({ ...a, updatedAt: 0 }, { ...b, updatedAt: 0 });
}

export function earlierValuesOf(before: Fields, after: Fields): EarlierValues {
  const changed = Object.keys({ ...before, ...after }).filter(
    (field) => field !== 'updatedAt' && !isSameValue(before[field], after[field]),
  );
  return Object.fromEntries(changed.map((field) => [field, before[field] ?? null]));
}

export function pickFields(record: Fields, fields: readonly string[]): Fields {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}

interface FieldEdit {
  record: Fields & { updatedAt: Instant };
  was: EarlierValues;
  isHousekeeping?: boolean;
}

interface Merged {
  record: Fields;
  fieldTimes: FieldTimes;
  /** The fields that two people changed differently, with the value that lost. */
  lost: Fields;
}

/** Applies an edit to a record that may have changed since the edit began. */
export function mergeEdit(
  stored: { record: FieldEdit['record']; fieldTimes?: FieldTimes },
  edit: FieldEdit,
): Merged {
  const editedAt = edit.isHousekeeping ? HOUSEKEEPING_TIME : edit.record.updatedAt;
  const updatedAt = Math.max(stored.record.updatedAt, edit.record.updatedAt);
  const merged: Merged = {
    record: { ...stored.record, updatedAt },
    fieldTimes: { ...stored.fieldTimes },
    lost: {},
  };

  for (const [field, earlier] of Object.entries(edit.was)) {
    if (![stored, edit].some(({ record }) => Object.hasOwn(record, field))) continue;
    const storedAt = merged.fieldTimes[field] ?? stored.record.updatedAt;
    const [winner, loser] = editedAt >= storedAt ? [edit, stored] : [stored, edit];
    const base = earlier ?? undefined;
    const value = mergeValues(base, winner.record[field], loser.record[field]);
    const otherValue = mergeValues(base, loser.record[field], winner.record[field]);
    const isBetweenPeople = Math.min(editedAt, storedAt) > HOUSEKEEPING_TIME;
    if (isBetweenPeople && !hasSameParts(value, otherValue)) merged.lost[field] = otherValue;

    // A list holds several people's changes, so housekeeping in it leaves its time alone.
    const isReplaced = !Array.isArray(value) && !isSameValue(value, stored.record[field]);
    merged.fieldTimes[field] = isReplaced ? editedAt : Math.max(editedAt, storedAt);
    merged.record[field] = value;
  }
  return merged;
}

/** Takes both sides' changes to `base`. Where they changed the same thing, `preferred` stands. */
function mergeValues(base: unknown, preferred: unknown, other: unknown): unknown {
  if (isSameValue(base, preferred)) return other;
  if (isSameValue(base, other)) return preferred;

  if (Array.isArray(preferred) && Array.isArray(other)) {
    return [...mergeParts(base, preferred, other).values()].filter((item) => item !== undefined);
  }
  if (isObject(preferred) && isObject(other))
    return Object.fromEntries(mergeParts(base, preferred, other));
  return preferred;
}

function mergeParts(base: unknown, preferred: unknown, other: unknown): Map<string, unknown> {
  const [before, first, second] = [partsOf(base), partsOf(preferred), partsOf(other)];
  return new Map(
    [...first.keys(), ...second.keys()].map((key) => [
      key,
      mergeValues(before.get(key), first.get(key), second.get(key)),
    ]),
  );
}

/** An object's fields, or a list's items: packs by name, prices by item, barcodes by themselves. */
function partsOf(value: unknown): Map<string, unknown> {
  if (!Array.isArray(value)) return new Map(isObject(value) ? Object.entries(value) : []);
  const keyOf = (item: unknown): string =>
    JSON.stringify((isObject(item) && (item.name ?? item.itemKey)) || item);
  return new Map(value.map((item: unknown) => [keyOf(item), item]));
}

/** Equal, but for the order of a list's items or an object's fields. */
function hasSameParts(a: unknown, b: unknown): boolean {
  if (!isObject(a) || !isObject(b)) return a === b;
  const [first, second] = [partsOf(a), partsOf(b)];
  return [...first.keys(), ...second.keys()].every((key) =>
    hasSameParts(first.get(key), second.get(key)),
  );
}
