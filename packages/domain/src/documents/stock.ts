import { z } from 'zod';
import type { Instant } from '../calendar';
import { day, id, instant, paisa, positiveQuantity, signedQuantity } from '../fields/stored';
import { documentBase, MAX_ITEMS } from './base';
import { UNDATED } from './expiry';

/** Sets a product's stock, its cost, or both, whatever came before. Quantities are in base units. */
const countItemSchema = z.object({
  productId: id,
  qty: signedQuantity.optional(),
  unitCostPaisa: paisa.optional(),
  /** The date of all that was counted. Without it, the goods keep the dates that they had. */
  expiresOn: day.optional(),
  /** Gives the date only to the goods that had this one. */
  replacesDate: day.or(z.literal(UNDATED)).optional(),
  /** When this line was counted in a stock-take. Later sales still reduce the stock. */
  countedAt: instant.optional(),
});

export const countSchema = documentBase.extend({
  kind: z.literal('count'),
  items: z.array(countItemSchema).min(1).max(MAX_ITEMS),
});

export const WRITE_OFF_REASONS = ['damaged', 'expired', 'ownUse', 'lost'] as const;

const writeOffItemSchema = z.object({ productId: id, qty: positiveQuantity });

/** Goods that left the stock unsold. */
export const writeOffSchema = documentBase.extend({
  kind: z.literal('writeOff'),
  reason: z.enum(WRITE_OFF_REASONS),
  items: z.array(writeOffItemSchema).min(1).max(MAX_ITEMS),
});

export type CountItem = z.infer<typeof countItemSchema>;
export type Count = z.infer<typeof countSchema>;
export type WriteOff = z.infer<typeof writeOffSchema>;

/** When a line was counted. A fast clock is capped by the document's time, which the server clamps. */
export function countTimeOf({ occurredAt }: Count, { countedAt = occurredAt }: CountItem): Instant {
  return Math.min(countedAt, occurredAt);
}
