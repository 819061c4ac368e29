import { z } from 'zod';
import { id, instant } from '../fields/stored';

/** One link's books, summed afresh by the server. */
const linkCheckSchema = z.object({
  linkId: id,
  balancePaisa: z.int(),
  agreedPaisa: z.int(),
  partnerAgreedPaisa: z.int(),
});

export const checksQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const checksSchema = z.object({
  /** The version of the caller's books that was summed. */
  cursor: z.int(),
  checkedAt: instant,
  links: z.array(linkCheckSchema),
});

export type LinkCheck = z.infer<typeof linkCheckSchema>;
export type ChecksQuery = z.infer<typeof checksQuerySchema>;
export type Checks = z.infer<typeof checksSchema>;
