import { z } from 'zod';
import { id, instant, label, phone } from '../fields/stored';

/** A pull carries this when the account's number has changed, or a new phone waits for approval. */
export const accountNewsSchema = z.object({
  phone: phone.nullable().describe('Null once the number has gone to other books'),
  claimEndsAt: instant.nullable().describe('Until when a new phone waits for approval'),
});

export const earlierBooksSchema = z.object({ hasEarlierBooks: z.boolean() });

const signedInPhoneSchema = z.object({
  id,
  deviceName: label.nullable(),
  signedInAt: instant,
  lastUsedAt: instant,
  isThisPhone: z.boolean(),
});

export const signedInPhonesSchema = z.object({ phones: z.array(signedInPhoneSchema) });

export type AccountNews = z.infer<typeof accountNewsSchema>;
export type EarlierBooks = z.infer<typeof earlierBooksSchema>;
export type SignedInPhone = z.infer<typeof signedInPhoneSchema>;
export type SignedInPhones = z.infer<typeof signedInPhonesSchema>;
