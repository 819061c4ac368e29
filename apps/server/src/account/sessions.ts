import type { Session } from '@jorakhata/domain/account/sign-in';
import type { Instant } from '@jorakhata/domain/calendar';
import type { Checkpoint } from '@jorakhata/domain/sync/checkpoint';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, lte, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { BooksTransaction } from '../books/books-transaction';
import { checkpoints } from '../books/checkpoints.table';
import { lockPhoneNumber } from '../books/phone-owner';
import { users } from '../books/users.table';
import { Wakeups } from '../books/wakeups';
import { Database, type Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { ServerEnvironment } from '../environment';
import { claimGroupInvitations } from '../groups/membership.store';
import type { CallerSession } from '../http/access';
import { deliverWaitingInvitations } from '../trade/link.store';
import { sessions } from './auth.table';

const TOKEN_BYTES = 32;

/** An unsalted hash, so use it only for values too random to guess. */
export function hashOf(value: string): string {
  return hash('sha256', value, 'base64url');
}

const findSession = prepared(
  (queries, param: Param<{ tokenHash: string; version: number; at: number }>) => {
    const lastShared = (isCandidate: SQL): SQLWrapper =>
      queries
        .select({ version: checkpoints.version })
        .from(checkpoints)
        .where(
          and(
            eq(checkpoints.ownerId, sessions.userId),
            isCandidate,
            lte(checkpoints.at, param('at')),
          ),
        )
        .orderBy(desc(checkpoints.version))
        .limit(1);
    // Earlier checkpoints are searched only if the phone's own is missing, as after a restore.
    const exact = lastShared(eq(checkpoints.version, param('version')));
    const earlier = lastShared(lt(checkpoints.version, param('version')));
    return queries
      .select({
        userId: sessions.userId,
        tokenHash: sessions.tokenHash,
        sharedVersion: sql`coalesce(${exact}, ${earlier}, 0)`.mapWith(Number),
      })
      .from(sessions)
      .where(eq(sessions.tokenHash, param('tokenHash')));
  },
);

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly wakeups: Wakeups,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Signs in the owner of a phone number. The caller must have verified the number. */
  async begin(queries: Queries, phone: string): Promise<Session> {
    const now = this.environment.now();
    const { userId, seat } = await findOrCreateUser(queries, phone, now);
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await queries.insert(sessions).values({ tokenHash: hashOf(token), userId, createdAt: now });
    return { token, userId, phone, seat, serverTime: now };
  }

  /** The token's session, with the newest version that both the phone and the server have. */
  async find(
    token: string,
    seen: Checkpoint,
  ): Promise<(CallerSession & { sharedVersion: number }) | undefined> {
    const [session] = await findSession(this.database.queries, {
      ...seen,
      tokenHash: hashOf(token),
    });
    return session;
  }

  async end({ tokenHash }: CallerSession): Promise<void> {
    await this.database.queries.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  async endOthers({ userId, tokenHash }: CallerSession): Promise<void> {
    await this.database.queries
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
    // A lost phone's waiting pull must end now, or it would still bring the next change.
    this.wakeups.announce([userId]);
  }
}

/** Finds or creates the user with this number, and gives this sign-in the next device number. */
async function findOrCreateUser(
  queries: Queries,
  phone: string,
  now: Instant,
): Promise<Pick<Session, 'userId' | 'seat'>> {
  const [user] = await queries
    .insert(users)
    .values({ id: randomUUID(), phone, lastSeat: 1, createdAt: now })
    .onConflictDoUpdate({ target: users.phone, set: { lastSeat: sql`${users.lastSeat} + 1` } })
    .returning({ userId: users.id, seat: users.lastSeat });
  if (!user) throw new Error('An upsert returned no row');

  if (user.seat === 1) {
    await lockPhoneNumber(queries, phone);
    const transaction = await BooksTransaction.begin(queries, [user.userId], now);
    await deliverWaitingInvitations(transaction, user.userId, phone);
    await claimGroupInvitations(transaction, user.userId, phone);
    await transaction.finish();
  }
  return user;
}
