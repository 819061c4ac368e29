import {
  linkIdPrefix,
  type LinkSubject,
  newLinkId,
  newLinkToken,
  type StatementLink,
  subjectIdOf,
} from '@jorakhata/domain/ledger/statement-link';
import type { Books } from '@/database/books';
import type { Tables } from '@/database/tables';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { pause } from '../sync/back-off';
import { revokeLinkCall, shareLinkCall } from './statement-link-requests';

export interface SharedLink {
  link: Tables['statementLink'];
  receipt?: Tables['document'];
}

const SYNC_WAIT_MS = 2000;

/**
 * The subject's active link, or a new one if that has none or bears the letterhead of an unlink.
 * A new link works only after `publishLink`.
 */
export async function statementLinkFor(
  { books, clock, device }: ShopSession,
  subject: LinkSubject,
): Promise<StatementLink> {
  const active = await activeLinksOf(books, subject);
  return (
    active.find(({ contactId, letterhead }) => contactId === subject.contactId && !letterhead) ?? {
      ...subject,
      id: newLinkId(subject, device.randomUuid()),
      token: newLinkToken((count) => device.randomBytes(count)),
      ...(subject.documentId && subject.contactId && { showsDue: true }),
      createdAt: clock.now(),
      updatedAt: clock.now(),
      revoked: false,
    }
  );
}

export async function publishLink(shop: ShopSession, link: StatementLink): Promise<void> {
  if (await shop.books.read.get('statementLink', link.id)) return;
  const { request, expected } = shareLinkCall(link);
  await runAction(shop, (action) => action.request(request, expected));
}

/** Waits briefly for a link to sync before another app opens. If it does not, it stays queued. */
export async function waitForLinkSync({ sync }: ShopSession): Promise<void> {
  const syncEnded = new AbortController();
  void Promise.allSettled([sync.once()]).then(() => syncEnded.abort());
  await pause(SYNC_WAIT_MS, syncEnded.signal);
}

/** Revokes every link to the subject: two offline phones may each have made one. */
export function revokeLinks(shop: ShopSession, subject: LinkSubject): Promise<void> {
  return runAction(shop, async (action) => {
    for (const link of await activeLinksOf(shop.books, subject)) {
      const { request, expected } = revokeLinkCall(link);
      await action.request(request, expected);
    }
  });
}

/** Whether the server has confirmed that no link to the subject opens any more. */
export async function isRevokedOnServer(books: Books, subject: LinkSubject): Promise<boolean> {
  return (await linksOf(books, subject)).every(({ revoked, unsent }) => revoked && !unsent);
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
  return (await linksOf(books, subject)).filter((link) => !link.revoked);
}

async function linksOf(books: Books, subject: LinkSubject): Promise<Tables['statementLink'][]> {
  const rows = await books.read.range('statementLink', { prefix: linkIdPrefix(subject) });
  return rows.map(([, link]) => link).filter((link) => subjectIdOf(link) === subjectIdOf(subject));
}
