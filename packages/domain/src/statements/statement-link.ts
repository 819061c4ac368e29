import { z } from 'zod';
import { id, instant, recordBase } from '../fields/stored';

export const linkToken = z.string().regex(/^[\w-]{22}$/);

/** A public page: one contact's statement, or one document's receipt. */
export const statementLinkSchema = recordBase.extend({
  token: linkToken,
  contactId: id.optional(),
  documentId: id.optional(),
  createdAt: instant,
  revoked: z.boolean(),
});

export type StatementLink = z.infer<typeof statementLinkSchema>;
