import { z } from 'zod';
import { DAY_MS } from '../calendar';
import { id, label } from '../fields/stored';
import { typedPhone } from '../fields/typed';
import { toLatinDigits } from '../text/language';

export const CODE_LENGTH = 6;
/** A number not proven for this long may have been resold, and a session unused for this long ends. */
export const DORMANT_AFTER_MS = 180 * DAY_MS;
export const MAX_KEPT_USERS = 20;

export const codeRequestSchema = z.object({ phone: typedPhone });

export const numberProofSchema = z.object({
  phone: typedPhone,
  code: z.string().trim().overwrite(toLatinDigits).length(CODE_LENGTH).regex(/^\d+$/),
});

export const numberChangeSchema = numberProofSchema.extend({
  takesOver: z.boolean().optional().describe('Take the number even if other books have it'),
});

export const verificationSchema = numberProofSchema.extend({
  deviceName: label.optional().catch(undefined),
  keptUserIds: z
    .array(id)
    .max(MAX_KEPT_USERS)
    .default([])
    .describe('The users whose books this phone already holds'),
  wantsEarlierBooks: z
    .boolean()
    .optional()
    .describe('Claim books that once had this number, though it now has others'),
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type NumberProof = z.infer<typeof numberProofSchema>;
export type NumberChange = z.infer<typeof numberChangeSchema>;
export type Verification = z.infer<typeof verificationSchema>;
