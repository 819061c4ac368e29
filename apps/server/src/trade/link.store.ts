import { tradingName } from '@jorakhata/domain/account/profile';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Link } from '@jorakhata/domain/trade/link';
import { and, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { type ChangeReader, isInRange } from '../books/change-reader';
import type { UserContact } from '../books/party-documents';
import { profiles } from '../books/records.table';
import { bulkUpsert } from '../database/bulk-upsert';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { type LinkRow, links } from './links.table';

export const readLinkChanges: ChangeReader<'link'> = async (queries, userId, range) => {
  const isInviter = eq(links.inviterId, userId);
  const partnerId = sql`case when ${isInviter} then ${links.inviteeId} else ${links.inviterId} end`;
  const rows = await queries
    .select({ link: links, profile: profiles })
    .from(links)
    .leftJoin(profiles, eq(profiles.ownerId, partnerId))
    .where(
      or(
        and(isInviter, isInRange(links.inviterVersion, range)),
        and(eq(links.inviteeId, userId), isInRange(links.inviteeVersion, range)),
      ),
    );

  return rows.map(({ link, profile }) => {
    const { id, status, isStartAgreed, updatedAt } = link;
    const role = link.inviterId === userId ? 'inviter' : 'invitee';
    // The name is read as it is now, so a link that is over must not carry it.
    const isNamed =
      status === 'active' ||
      isAnswered(link) ||
      (role === 'invitee' && UNANSWERED_STATUSES.includes(status));
    const record: Link = {
      id,
      updatedAt,
      role,
      status: role === 'inviter' && status === 'declined' ? 'invited' : status,
      isStartAgreed,
      isAnswered: isAnswered(link) || undefined,
      contactId: link[`${role}ContactId`] ?? undefined,
      partnerName: isNamed && profile ? tradingName(profile) : undefined,
      partnerPhone: (role === 'inviter' ? link.inviteePhone : link.inviterPhone) ?? undefined,
      partnerHasCatalog: status === 'active' && profile?.catalogPublished === true,
    };
    return { type: 'link', record, version: link[`${role}Version`] ?? 0 };
  });
};

/** An active link, seen from one of its ends. Each side's contact stands for the other user. */
export interface Pairing {
  link: LinkRow;
  me: UserContact;
  partner: UserContact;
}

/** To its sender, a declined invitation is still unanswered. */
export const UNANSWERED_STATUSES: LinkRow['status'][] = ['invited', 'declined'];

/** Whether the invitee has accepted, and the inviter has yet to confirm. */
export function isAnswered({ status, inviteeContactId }: LinkRow): boolean {
  return status === 'invited' && inviteeContactId !== null;
}

export function withdrawn(link: LinkRow, now: number): LinkRow {
  return { ...link, status: 'withdrawn', updatedAt: now };
}

const upsertLinks = bulkUpsert(links, ['id']);

const linksOfContacts = prepared(
  (queries, param: Param<{ userId: string; contactIds: readonly string[] }>) => {
    const isAt = (end: 'inviter' | 'invitee'): SQL | undefined =>
      and(
        eq(links[`${end}Id`], param('userId')),
        isAnyOf(links[`${end}ContactId`], param('contactIds')),
      );
    return queries
      .select()
      .from(links)
      .where(or(isAt('inviter'), isAt('invitee')));
  },
);

/** Stores links under a new version for each of their users. */
export async function saveLinks(
  transaction: BooksTransaction,
  rows: readonly LinkRow[],
): Promise<void> {
  transaction.requireLocks(rows.flatMap((row) => [row.inviterId, row.inviteeId]));
  const versioned = rows.map((row) => ({
    ...row,
    inviterVersion: row.inviterId && transaction.nextVersion(row.inviterId),
    inviteeVersion: row.inviteeId && transaction.nextVersion(row.inviteeId),
  }));
  await upsertLinks(transaction.queries, versioned);
}

/** The user's links and invitations, at either end. */
export function linksOf(queries: Queries, userId: string, filter?: SQL): Promise<LinkRow[]> {
  const isTheirs = or(eq(links.inviterId, userId), eq(links.inviteeId, userId));
  return queries.select().from(links).where(and(isTheirs, filter));
}

export async function requireLink(queries: Queries, userId: string, id: string): Promise<LinkRow> {
  const [link] = await linksOf(queries, userId, eq(links.id, id));
  if (!link) throw new Refusal('notFound', 'No such link');
  return link;
}

export function pairingOf(link: LinkRow, userId: string): Pairing | undefined {
  const { status, inviterId, inviterContactId, inviteeId, inviteeContactId } = link;
  if (status !== 'active' || !inviterId || !inviteeId || !inviteeContactId) return undefined;
  const inviter = { userId: inviterId, contactId: inviterContactId };
  const invitee = { userId: inviteeId, contactId: inviteeContactId };
  return userId === inviterId
    ? { link, me: inviter, partner: invitee }
    : { link, me: invitee, partner: inviter };
}

export async function requirePairing(
  queries: Queries,
  userId: string,
  linkId: string,
): Promise<Pairing> {
  const pairing = pairingOf(await requireLink(queries, userId, linkId), userId);
  if (!pairing) throw new Refusal('notLinked', 'The link is not active');
  return pairing;
}

/** The active links of these of a user's contacts, by contact. */
export async function pairingsOf(
  queries: Queries,
  userId: string,
  contactIds: readonly string[],
): Promise<Map<string, Pairing>> {
  if (contactIds.length === 0) return new Map();
  const rows = await linksOfContacts(queries, { userId, contactIds });
  const pairings = rows.flatMap((link) => pairingOf(link, userId) ?? []);
  return new Map(pairings.map((pairing) => [pairing.me.contactId, pairing]));
}

/** Gives a user's links new versions, as a link shows their name and whether they have a catalogue. */
export async function announceProfile(
  transaction: BooksTransaction,
  userId: string,
): Promise<void> {
  const isShown = or(
    eq(links.status, 'active'),
    // Include declined invitations: skipping them would reveal the decline to the inviter.
    and(inArray(links.status, UNANSWERED_STATUSES), eq(links.inviterId, userId)),
  );
  await saveLinks(transaction, await linksOf(transaction.queries, userId, isShown));
}

/** Attaches to a number's new holder the invitations sent to it, without telling the inviters. */
export async function deliverWaitingInvitations(
  transaction: BooksTransaction,
  userId: string,
  phone: string,
): Promise<void> {
  const waiting = await transaction.queries
    .select({ id: links.id })
    .from(links)
    .where(
      and(eq(links.inviteePhone, phone), eq(links.status, 'invited'), isNull(links.inviteeId)),
    );
  for (const { id } of waiting) {
    await transaction.queries
      .update(links)
      .set({ inviteeId: userId, inviteeVersion: transaction.nextVersion(userId) })
      .where(eq(links.id, id));
  }
}
