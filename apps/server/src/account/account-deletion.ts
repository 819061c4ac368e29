import type { DeletionAnswer } from '@jorakhata/domain/account/deletion';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, like, or } from 'drizzle-orm';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { users } from '../books/users.table';
import { Wakeups } from '../books/wakeups';
import { Database } from '../database/database';
import { leaveAllGroups } from '../groups/group-departure';
import { rateLimits } from '../http/rate-limits.table';
import { linksOf, pairingOf, saveLinks } from '../trade/link.store';
import { type LinkRow, links } from '../trade/links.table';
import { endLink } from '../trade/unlinking';
import { deletedAccounts, signInCodes } from './auth.table';
import { hashOf } from './sessions';

@Injectable()
export class AccountDeletion {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
    private readonly wakeups: Wakeups,
  ) {}

  async delete(userId: string): Promise<void> {
    await this.writer.write([userId], async (transaction) => {
      const { queries } = transaction;
      await leavePartners(transaction, userId);
      await leaveAllGroups(transaction, userId);

      const ofUser = eq(users.id, userId);
      const phone = queries.select({ phone: users.phone }).from(users).where(ofUser);
      await queries.delete(signInCodes).where(eq(signInCodes.phone, phone));
      await queries.delete(rateLimits).where(like(rateLimits.key, `%:${userId}%`));
      // The books, photos, shared links and sessions all cascade from this row.
      await queries.delete(users).where(ofUser);
      await queries
        .insert(deletedAccounts)
        .values({ userIdHash: hashOf(userId) })
        .onConflictDoNothing();
    });
    // Wake the waiting pulls of the user's other phones, so that they find their sessions gone.
    this.wakeups.announce([userId]);
  }

  async confirm(userId: string): Promise<DeletionAnswer> {
    const ofUser = eq(deletedAccounts.userIdHash, hashOf(userId));
    const { queries } = this.database;
    const withNoNumber = and(eq(users.id, userId), isNull(users.phone));
    return {
      isDeleted: (await queries.$count(deletedAccounts, ofUser)) > 0,
      needsNumber: (await queries.$count(users, withNoNumber)) > 0 || undefined,
    };
  }
}

/** Ends the links of a user who is being deleted. Each partner keeps their own side of them. */
async function leavePartners(transaction: BooksTransaction, userId: string): Promise<void> {
  const { queries, now } = transaction;
  const own = await linksOf(queries, userId);
  transaction.requireLocks(own.flatMap(({ inviterId, inviteeId }) => [inviterId, inviteeId]));
  for (const pairing of own.flatMap((link) => pairingOf(link, userId) ?? [])) {
    await endLink(transaction, pairing);
  }

  const hasNobodyElse = or(
    and(eq(links.inviterId, userId), isNull(links.inviteeId)),
    and(eq(links.inviteeId, userId), isNull(links.inviterId)),
  );
  await queries.delete(links).where(hasNobodyElse);

  // Skip invitations never accepted: a change would tell the sender that the number had an account.
  const known = (await linksOf(queries, userId)).filter(
    ({ inviterId, inviteeContactId }) => inviterId === userId || inviteeContactId !== null,
  );
  await saveLinks(
    transaction,
    known.map((link): LinkRow => ({
      ...link,
      status: link.status === 'invited' ? 'withdrawn' : link.status,
      inviterPhone: link.inviterId === userId ? null : link.inviterPhone,
      inviteePhone: link.inviteeId === userId ? null : link.inviteePhone,
      updatedAt: now,
    })),
  );
}
