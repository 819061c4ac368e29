import { z } from 'zod';
import { id, instant, phone } from '../fields/stored';

export const sessionSchema = z.object({
  token: z.string(),
  userId: id,
  phone,
  /** The device number. Each sign-in gets its own, which keeps receipt numbers unique offline. */
  seat: z.int().min(1),
  serverTime: instant,
});

export type Session = z.infer<typeof sessionSchema>;
