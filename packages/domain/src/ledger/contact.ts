import { z } from 'zod';
import { day, id, name, paisa, phone, positivePaisa, recordBase } from '../fields/stored';

export const CONTACT_TYPES = ['customer', 'supplier', 'personal'] as const;

export const PRICE_LISTS = ['retail', 'wholesale'] as const;

export const MAX_OWN_PRICES = 500;

/** A price agreed with one buyer, for one product in one unit. */
const ownPriceSchema = z.object({ itemKey: name, pricePaisa: positivePaisa });

/** A collection date that paying up cleared. It comes back if the payment proves to be a mistake. */
const clearedDateSchema = z.object({
  collectionDate: day,
  clearedOn: day,
  /** An id made at that moment. It sorts before every entry that was written afterwards. */
  markId: id,
});

export const contactSchema = recordBase.extend({
  name,
  phone: phone.optional(),
  type: z.enum(CONTACT_TYPES),
  collectionDate: day.optional(),
  clearedDate: clearedDateSchema.optional(),
  /** Until it is chosen, a linked contact is wholesale and any other is retail. */
  priceList: z.enum(PRICE_LISTS).optional(),
  ownPrices: z.array(ownPriceSchema).max(MAX_OWN_PRICES).optional(),
  creditLimitPaisa: paisa.optional(),
  archived: z.boolean(),
});

export type Contact = z.infer<typeof contactSchema>;
export type ClearedDate = z.infer<typeof clearedDateSchema>;
export type ContactType = Contact['type'];
