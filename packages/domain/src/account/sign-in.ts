import { z } from 'zod';
import { id, instant, phone } from '../fields/stored';
import { typedPhone } from '../fields/typed';
import { toLatinDigits } from '../text/language';

export const CODE_LENGTH = 6;

export const codeRequestSchema = z.object({ phone: typedPhone });

export const verificationSchema = z.object({
  phone: typedPhone,
  code: z.string().trim().overwrite(toLatinDigits).length(CODE_LENGTH).regex(/^\d+$/),
});

export const sessionSchema = z.object({
  token: z.string(),
  userId: id,
  phone,
  /** The device number. Each sign-in gets its own, which keeps receipt numbers unique offline. */
  seat: z.int().min(1),
  serverTime: instant,
});

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type Verification = z.infer<typeof verificationSchema>;
export type Session = z.infer<typeof sessionSchema>;
