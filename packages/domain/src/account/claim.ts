import { z } from 'zod';
import { problem } from '../fields/problem';
import { name } from '../fields/stored';
import { orBlank, typedText } from '../fields/typed';
import { toLatinDigits } from '../text/language';
import { isEasyToGuess } from './owner-name';
import { sessionSchema } from './session';

export const PIN_LENGTH = 4;

/** A sign-in that has proven its number, and has yet to show that the number's books are its own. */
const claimSchema = z.object({
  claimToken: z.string().max(64),
  pin: z.string().describe('To be typed on a signed-in phone, which approves the sign-in'),
});

export const verificationReplySchema = z.union([sessionSchema, claimSchema]);
export const claimTokenSchema = claimSchema.pick({ claimToken: true });
export const approvalReplySchema = z.object({ session: sessionSchema.nullable() });

export const nameAnswerSchema = claimTokenSchema.extend({
  name,
  contactName: name.optional().describe('One of the contacts. A very common name needs it.'),
});

export const nameAnswerFormSchema = z
  .object({ name: typedText(name), contactName: orBlank(typedText(name)) })
  .refine((answer) => answer.contactName !== undefined || !isEasyToGuess(answer.name), {
    ...problem('required'),
    path: ['contactName'],
  });

export const approvalSchema = z.object({
  pin: z
    .string()
    .trim()
    .overwrite(toLatinDigits)
    .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), problem('badPin')),
});

export type Claim = z.infer<typeof claimSchema>;
export type ClaimToken = z.infer<typeof claimTokenSchema>;
export type NameAnswer = z.infer<typeof nameAnswerSchema>;
export type Approval = z.infer<typeof approvalSchema>;
export type ApprovalReply = z.infer<typeof approvalReplySchema>;
