import { DAY_MS } from '@jorakhata/domain/calendar';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { Invitation, Link } from '@jorakhata/domain/trade/link';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, not, or } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { documents } from '../books/documents.table';
import { isInLedgerOf } from '../books/party-documents';
import { phoneOfUser, userWithPhone } from '../books/phone-owner';
import { requireContact } from '../books/references';
import { users } from '../books/users.table';
import { type RateLimit, RateLimits } from '../http/rate-limits';
import { noteSuspectsOnLinking } from './duplicate-suspects';
import { showNumberToPartners } from './link-numbers';
import {
  isAnswered,
  linksOf,
  type Pairing,
  pairingOf,
  requireLink,
  saveLinks,
  UNANSWERED_STATUSES,
  withdrawn,
} from './link.store';
import { type LinkRow, links } from './links.table';
import { agreeStartIfBalanced } from './starting-balances';

const INVITATIONS: RateLimit = { name: 'invitations', limit: 200, windowMs: DAY_MS };
/** Without this limit, withdrawing and inviting again could notify one phone all day. */
const REPEATS: RateLimit = { name: 'repeated invitations', limit: 3, windowMs: DAY_MS };
const QUIET_AFTER_DECLINE_MS = 90 * DAY_MS;

/** Whatever an inviter can see is the same whether or not the number has an account. */
@Injectable()
export class Invitations {
  constructor(
    private readonly writer: BooksWriter,
    private readonly limits: RateLimits,
  ) {}

  invite(userId: string, { id, contactId }: Invitation): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const { queries, now } = transaction;
      const [repeat] = await queries.select().from(links).where(eq(links.id, id));
      if (repeat?.inviterId === userId) return;
      if (repeat) throw new Refusal('inUse', 'The id is taken');

      const { phone } = await requireContact(queries, userId, contactId);
      if (!phone) throw new Refusal('missingPhone', 'The contact has no phone number');
      const inviteeId = await userWithPhone(queries, phone);
      if (inviteeId === userId) throw new Refusal('ownPhone', 'That is your own number');
      transaction.requireLocks([inviteeId]);

      const mine = await linksOf(queries, userId);
      if (isLinkedAlready(mine, userId, contactId, inviteeId)) return;
      const crossed = inviteeId && (await invitationTo(transaction, userId, inviteeId));
      if (crossed) return activate(transaction, crossed, userId, contactId);

      const earlier = mine.filter(
        (link) => link.inviterId === userId && link.inviteePhone === phone,
      );
      const unanswered = earlier.filter((link) => UNANSWERED_STATUSES.includes(link.status));
      if (unanswered.some((link) => link.inviterContactId === contactId)) return;
      await this.limits.consume(INVITATIONS, userId, queries);
      if (earlier.some((link) => link.status !== 'ended')) {
        await this.limits.consume(REPEATS, `${userId}:${phone}`, queries);
      }

      const isUnwelcome = earlier.some(
        ({ declinedAt }) => (declinedAt ?? 0) > now - QUIET_AFTER_DECLINE_MS,
      );
      const invitation: LinkRow = {
        id,
        status: isUnwelcome ? 'declined' : 'invited',
        isStartAgreed: false,
        inviterPhone: await phoneOfUser(queries, userId),
        inviterId: userId,
        inviterContactId: contactId,
        inviterVersion: null,
        inviteePhone: phone,
        inviteeId: isUnwelcome ? null : (inviteeId ?? null),
        inviteeContactId: null,
        inviteeVersion: null,
        declinedAt: null,
        updatedAt: now,
      };
      await saveLinks(transaction, [...unanswered.map((link) => withdrawn(link, now)), invitation]);
    });
  }

  accept(userId: string, id: string, contactId: string): Promise<void> {
    return this.answer(userId, id, 'invitee', async (transaction, link) => {
      if (link.status === 'active' && link.inviteeContactId === contactId) return;
      if (link.status !== 'invited') throw new Refusal('stale', `The invitation is ${link.status}`);
      await requireContact(transaction.queries, userId, contactId);
      await activate(transaction, link, userId, contactId);
    });
  }

  /** The inviter has seen who answered, and it is who they meant. */
  confirm(userId: string, id: string): Promise<void> {
    return this.answer(userId, id, 'inviter', async (transaction, link) => {
      const { status, inviteeId, inviteeContactId } = link;
      if (status === 'active') return;
      if (status !== 'invited' || !inviteeId || !inviteeContactId)
        throw new Refusal('stale', 'No answer waits');
      await activate(transaction, link, inviteeId, inviteeContactId, { isConfirmed: true });
    });
  }

  decline(userId: string, id: string): Promise<void> {
    return this.answer(userId, id, 'invitee', async (transaction, link) => {
      if (link.status === 'active') throw new Refusal('stale', 'The invitation was accepted');
      if (link.status !== 'invited') return;
      // Even an empty pull would reveal the decline to an inviter who has not seen an answer.
      const inviterVersion =
        isAnswered(link) && link.inviterId
          ? transaction.nextVersion(link.inviterId)
          : link.inviterVersion;
      await transaction.queries
        .update(links)
        .set({
          status: 'declined',
          declinedAt: transaction.now,
          inviterVersion,
          inviteeContactId: null,
          inviteeVersion: transaction.nextVersion(userId),
        })
        .where(eq(links.id, id));
    });
  }

  withdraw(userId: string, id: string): Promise<void> {
    return this.answer(userId, id, 'inviter', async (transaction, link) => {
      if (link.status === 'active') throw new Refusal('stale', 'The invitation was accepted');
      if (UNANSWERED_STATUSES.includes(link.status))
        await saveLinks(transaction, [withdrawn(link, transaction.now)]);
    });
  }

  private answer(
    userId: string,
    id: string,
    role: Link['role'],
    work: (transaction: BooksTransaction, link: LinkRow) => Promise<void>,
  ): Promise<void> {
    return this.writer.write([userId], async (transaction) => {
      const link = await requireLink(transaction.queries, userId, id);
      if (link[`${role}Id`] !== userId) throw new Refusal('forbidden', `Only the ${role} may`);
      transaction.requireLocks([link.inviterId]);
      await work(transaction, link);
    });
  }
}

/** True when this contact is linked to this partner. One contact or partner in two links is refused. */
function isLinkedAlready(
  own: LinkRow[],
  userId: string,
  contactId: string,
  partnerId?: string | null,
): boolean {
  const taken = own
    .flatMap((link) => pairingOf(link, userId) ?? [])
    .find(({ me, partner }) => me.contactId === contactId || partner.userId === partnerId);
  if (!taken) return false;
  if (taken.me.contactId === contactId && taken.partner.userId === partnerId) return true;
  throw new Refusal('alreadyLinked', 'The contact or the partner is in another link');
}

async function invitationTo(
  { queries }: BooksTransaction,
  userId: string,
  fromId: string,
): Promise<LinkRow | undefined> {
  const ownPhone = queries.select({ phone: users.phone }).from(users).where(eq(users.id, userId));
  const [link] = await queries
    .select()
    .from(links)
    .where(
      and(
        eq(links.inviterId, fromId),
        or(
          eq(links.inviteeId, userId),
          and(isNull(links.inviteeId), inArray(links.inviteePhone, ownPhone)),
        ),
        inArray(links.status, UNANSWERED_STATUSES),
      ),
    );
  return link;
}

async function activate(
  transaction: BooksTransaction,
  invitation: LinkRow,
  inviteeId: string,
  inviteeContactId: string,
  { isConfirmed } = { isConfirmed: false },
): Promise<void> {
  const link: LinkRow = {
    ...invitation,
    status: 'active',
    inviteeId,
    inviteeContactId,
    declinedAt: null,
    updatedAt: transaction.now,
  };
  const pairing = pairingOf(link, inviteeId);
  if (!pairing) throw new Refusal('stale', 'The sender has no account any more');

  const { me, partner } = pairing;
  for (const [side, other] of [
    [me, partner],
    [partner, me],
  ] as const) {
    const own = await linksOf(transaction.queries, side.userId, eq(links.status, 'active'));
    if (isLinkedAlready(own, side.userId, side.contactId, other.userId)) {
      return saveLinks(transaction, [withdrawn(invitation, transaction.now)]);
    }
  }
  if (!isConfirmed && (await wouldShowEarlierEntries(transaction, pairing)))
    return saveLinks(transaction, [{ ...link, status: 'invited' }]);
  await saveLinks(transaction, [link]);
  await noteSuspectsOnLinking(transaction, me, partner.userId);
  await noteSuspectsOnLinking(transaction, partner, me.userId);
  await agreeStartIfBalanced(transaction, pairing);
  for (const { userId } of [me, partner]) await showNumberToPartners(transaction, userId);
}

/** Whether the inviter has records under this contact, and has never linked it to this invitee. */
async function wouldShowEarlierEntries(
  { queries }: BooksTransaction,
  { me: invitee, partner: inviter }: Pairing,
): Promise<boolean> {
  const ended = await linksOf(queries, inviter.userId, eq(links.status, 'ended'));
  const wereLinked = ended
    .map((link) => pairingOf({ ...link, status: 'active' }, inviter.userId))
    .some(
      (old) => old?.me.contactId === inviter.contactId && old.partner.userId === invitee.userId,
    );
  if (wereLinked) return false;
  return (await queries.$count(documents, and(isInLedgerOf(inviter), not(documents.deleted)))) > 0;
}
