import {
  linkIdPrefix,
  type LinkSubject,
  newLinkId,
  newToken,
  type StatementLink,
  subjectIdOf,
} from '@jorakhata/domain/statements/statement-link';
import type { Books } from '@/database/books';
import type { Tables } from '@/database/tables';
import { act } from '../action';
import type { Khata } from '../khata';
import { revocationOf, sharingOf } from './calls';

export interface SharedLink {
  link: Tables['statementLink'];
  receipt?: Tables['document'];
}

/** The subject's link. One is made and queued unless it has one that still works. */
export function shareLink(khata: Khata, subject: LinkSubject): Promise<StatementLink> {
  const { books, clock, device } = khata;
  return act(khata, async (action) => {
    const active = await activeLinksOf(books, subject);
    const known = active.find(({ contactId }) => contactId === subject.contactId);
    if (known) return known;

    const record = {
      ...subject,
      id: newLinkId(subject, device.randomUuid()),
      token: newToken((count) => device.randomBytes(count)),
      createdAt: clock.now(),
      updatedAt: clock.now(),
      revoked: false,
    };
    const { request, expected } = sharingOf(record);
    await action.request(request, expected);
    return record;
  });
}

/** Revokes every link to the subject: two offline phones may each have made one. */
export function revokeLinks(khata: Khata, subject: LinkSubject): Promise<void> {
  return act(khata, async (action) => {
    for (const link of await activeLinksOf(khata.books, subject)) {
      const { request, expected } = revocationOf(link);
      await action.request(request, expected);
    }
  });
}

/** Links to the newest receipts and contacts come first. */
export async function sharedLinks({ read }: Books, limit: number): Promise<SharedLink[]> {
  const rows = await read.range('statementLink', { reverse: true, limit });
  return Promise.all(
    rows.map(async ([, link]) => ({
      link,
      receipt: link.documentId ? await read.get('document', link.documentId) : undefined,
    })),
  );
}

async function activeLinksOf(
  books: Books,
  subject: LinkSubject,
): Promise<Tables['statementLink'][]> {
  const rows = await books.read.range('statementLink', { prefix: linkIdPrefix(subject) });
  return rows
    .map(([, link]) => link)
    .filter((link) => !link.revoked && subjectIdOf(link) === subjectIdOf(subject));
}
