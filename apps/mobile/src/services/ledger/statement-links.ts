import {
  linkIdPrefix,
  type LinkSubject,
  newLinkId,
  newToken,
  type StatementLink,
  subjectIdOf,
} from '@jorakhata/domain/ledger/statement-link';
import type { Books } from '@/database/books';
import type { Tables } from '@/database/tables';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { pause } from '../sync/back-off';
import { revocationOf, sharingOf } from './statement-link-requests';

export interface SharedLink {
  link: Tables['statementLink'];
  receipt?: Tables['document'];
}

const SENDING_MS = 2000;

/** The subject's link that still works, or else a new one, which opens nothing until it is published. */
export async function linkTo(
  { books, clock, device }: ShopSession,
  subject: LinkSubject,
): Promise<StatementLink> {
  const active = await activeLinksOf(books, subject);
  return (
    active.find(({ contactId }) => contactId === subject.contactId) ?? {
      ...subject,
      id: newLinkId(subject, device.randomUuid()),
      token: newToken((count) => device.randomBytes(count)),
      createdAt: clock.now(),
      updatedAt: clock.now(),
      revoked: false,
    }
  );
}

export async function publishLink(shop: ShopSession, link: StatementLink): Promise<void> {
  if (await shop.books.read.get('statementLink', link.id)) return;
  const { request, expected } = sharingOf(link);
  await runAction(shop, (action) => action.request(request, expected));
}

/** Gives a link a moment to leave before another app takes over. One that does not stays queued. */
export async function letLinkOut({ sync }: ShopSession): Promise<void> {
  const tried = new AbortController();
  void Promise.allSettled([sync.once()]).then(() => tried.abort());
  await pause(SENDING_MS, tried.signal);
}

/** Revokes every link to the subject: two offline phones may each have made one. */
export function revokeLinks(shop: ShopSession, subject: LinkSubject): Promise<void> {
  return runAction(shop, async (action) => {
    for (const link of await activeLinksOf(shop.books, subject)) {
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
