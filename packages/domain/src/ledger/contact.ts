import { z } from 'zod';
import { day, name, phone, recordBase } from '../fields/stored';

export const CONTACT_TYPES = ['customer', 'supplier', 'personal'] as const;

export const contactSchema = recordBase.extend({
  name,
  phone: phone.optional(),
  type: z.enum(CONTACT_TYPES),
  collectionDate: day.optional(),
  archived: z.boolean(),
});

export type Contact = z.infer<typeof contactSchema>;
export type ContactType = Contact['type'];
