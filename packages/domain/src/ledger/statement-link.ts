import { z } from 'zod';
import { letterheadSchema } from '../account/profile';
import { id, instant, recordBase } from '../fields/stored';

const TOKEN_LENGTH = 22;

/** No `-` or `_`: messaging apps cut those off the end of a link, or read them as formatting. */
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** All of a UUID but its last group. */
const SHARED_ID_LENGTH = 24;

export const linkToken = z
  .string()
  .length(TOKEN_LENGTH)
  .regex(/^[\w-]+$/);

/** A public page: a document's receipt if it names one, and otherwise its contact's statement. */
export const statementLinkSchema = recordBase.extend({
  token: linkToken,
  contactId: id.optional(),
  documentId: id.optional(),
  /** A receipt shows the contact's due only if its link was made to. */
  showsDue: z.boolean().optional(),
  /** Fixed at an unlink from the contact. Until then the page follows its owner's profile. */
  letterhead: letterheadSchema.optional(),
  createdAt: instant,
  revoked: z.boolean(),
});

/** The phone makes the token, so that a link can go out by SMS while there is no internet. */
export const linkRequestSchema = statementLinkSchema
  .pick({ id: true, token: true, contactId: true, documentId: true, showsDue: true })
  .refine((link) => subjectIdOf(link) !== '', 'Name a contact or a document');

export type StatementLink = z.infer<typeof statementLinkSchema>;
export type LinkRequest = z.infer<typeof linkRequestSchema>;
export type LinkSubject = Pick<StatementLink, 'contactId' | 'documentId'>;

export function subjectIdOf({ documentId, contactId }: LinkSubject): string {
  return documentId ?? contactId ?? '';
}

/** A link's id begins like its subject's, so a phone finds a subject's links without reading the rest. */
export function linkIdPrefix(subject: LinkSubject): string {
  return subjectIdOf(subject).slice(0, SHARED_ID_LENGTH);
}

export function newLinkId(subject: LinkSubject, randomUuid: string): string {
  return linkIdPrefix(subject) + randomUuid.slice(SHARED_ID_LENGTH);
}

export function newLinkToken(randomBytes: (count: number) => Uint8Array): string {
  return Array.from(randomBytes(TOKEN_LENGTH), (byte) =>
    TOKEN_ALPHABET.charAt(byte % TOKEN_ALPHABET.length),
  ).join('');
}

export function linkAddress(serverUrl: string, token: string): string {
  return `${serverUrl.replace(/\/$/, '')}/s/${token}`;
}
