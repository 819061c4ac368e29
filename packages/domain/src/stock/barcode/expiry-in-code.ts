import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { dateOf, type Day, dayOf } from '../../calendar';
import { day } from '../../fields/stored';
import { toLatinDigits } from '../../text/language';

/** The product number and a date, with their field numbers. Anything shorter is another kind of code. */
const SHORTEST_DATED_CODE = 24;

/** Fields of a fixed length run into the next one. Any other ends with a group separator. */
const FIXED_FIELDS = String.raw`(?:0[12]\d{14}|1[1-7]\d{6}|20\d\d|3[1-6]\d{8})*`;

/** Field 17 is the expiry date and 15 the best-before date: as scanned, as printed, or in a web address. */
const DATE_FIELDS = ['17', '15'].map(
  (field) =>
    new RegExp(
      String.raw`(?:(?:^(?:\]\w\d)?|\x1d)${FIXED_FIELDS}${field}|\(${field}\)|[?&]${field}=)(\d\d)(\d\d)(\d\d)`,
    ),
);

/** The date in a GS1 code as it was scanned, before `cleanCode` drops it. */
export function expiryInCode(scanned: string): Day | undefined {
  const text = toLatinDigits(scanned).replaceAll(' ', '');
  if (text.length < SHORTEST_DATED_CODE) return undefined;
  const [, year, month, date] = DATE_FIELDS.map((field) => field.exec(text)).find(Boolean) ?? [];
  // Day 00 stands for the end of the month.
  const found = day.safeParse(`20${year}-${month}-${date === '00' ? '01' : date}`).data;
  return found && date === '00' ? dayOf(lastDayOfMonth(dateOf(found))) : found;
}
