import { z } from 'zod';
import { id, name, phone, recordBase } from '../fields/stored';

export const LINK_STATUSES = ['invited', 'active', 'declined', 'withdrawn', 'ended'] as const;

/** A link as one of its two users sees it. Only the server writes it. */
export const linkSchema = recordBase.extend({
  role: z.enum(['inviter', 'invitee']),
  /** An inviter is never shown `declined`, which would reveal that the number has an account. */
  status: z.enum(LINK_STATUSES),
  /** This user's contact for the partner. An invitee has none until accepting. */
  contactId: id.optional(),
  partnerPhone: phone.optional(),
  /** Hidden from the inviter until the invitation is accepted. */
  partnerName: name.optional(),
  /** The invitee has accepted, and the inviter has yet to say that it is who they meant. */
  isAnswered: z.boolean().optional(),
  partnerHasCatalog: z.boolean(),
  /** Whether the entries from before the link have been agreed, and so are frozen. */
  isStartAgreed: z.boolean(),
});

export const invitationSchema = z.object({ id, contactId: id });
export const linkAcceptanceSchema = z.object({ contactId: id });

export type Link = z.infer<typeof linkSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type LinkAcceptance = z.infer<typeof linkAcceptanceSchema>;
