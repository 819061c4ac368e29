import { z } from 'zod';
import { type Day, shiftDay } from '../calendar';
import { problem } from '../fields/problem';
import { day, positiveQuantity } from '../fields/stored';

/** The most dates that one product's stock is divided into. */
export const MAX_EXPIRY_DATES = 50;
const MAX_SHELF_LIFE_DAYS = 3660;

/** Stands where a date would, for the goods that have none. */
export const UNDATED = 'none';

export const shelfLifeDays = z
  .int()
  .min(1, problem('notPositive'))
  .max(MAX_SHELF_LIFE_DAYS, problem('invalid'));

/** Part of a line's goods. Only the proportions count, since each shop has its own units. */
const expiryShareSchema = z.object({ expiresOn: day.optional(), qty: positiveQuantity });

/** What a line says of the last day on which its goods are good. */
export const lineExpirySchema = z.object({
  /** The earliest, if the goods have several dates. */
  expiresOn: day.optional(),
  /** Set when they have several. */
  expiryShares: z
    .array(expiryShareSchema)
    .min(1)
    .max(MAX_EXPIRY_DATES + 1)
    .optional(),
  /** On a purchase, the product's usual shelf life at the time. It gives way to a date. */
  shelfLifeDays: shelfLifeDays.optional(),
});

export type ExpiryShare = z.infer<typeof expiryShareSchema>;
export type LineExpiry = z.infer<typeof lineExpirySchema>;

/** The dates alone, for copying from one line to another. */
export function expiryDatesOf({ expiresOn, expiryShares }: LineExpiry = {}): LineExpiry {
  return expiresOn === undefined ? {} : { expiresOn, expiryShares };
}

/** A buyer's line takes the seller's dates, unless it has one that the seller never told. */
export function withSellersDate<Line extends LineExpiry>(
  line: Line,
  sold: LineExpiry | undefined,
  toldBefore = sold,
): Line {
  const isTyped = line.expiresOn !== undefined && line.expiresOn !== toldBefore?.expiresOn;
  return isTyped ? line : { ...line, ...expiryDatesOf(sold) };
}

export function expiryDateOf(line: LineExpiry, boughtOn: Day): Day | undefined {
  const { expiresOn, shelfLifeDays: days } = line;
  return expiresOn ?? (days === undefined ? undefined : shiftDay(boughtOn, days));
}
