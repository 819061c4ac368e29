import { z } from 'zod';
import { id } from '../fields/stored';
import { refusalSchema } from '../sync/refusal';
import { acceptanceSchema } from './answers';

export const MAX_ACCEPTANCES = 100;

export const acceptManySchema = z.object({
  acceptances: z.array(acceptanceSchema.extend({ id })).max(MAX_ACCEPTANCES),
});

/** One result for each acceptance, in the same order. */
export const acceptManyReplySchema = z.object({
  results: z.array(z.object({ id, refusal: refusalSchema.optional() })),
});

export type AcceptMany = z.infer<typeof acceptManySchema>;
export type AcceptManyReply = z.infer<typeof acceptManyReplySchema>;
