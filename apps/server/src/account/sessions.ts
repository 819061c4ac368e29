import type { SignedInPhone } from '@jorakhata/domain/account/access';
import type { Session } from '@jorakhata/domain/account/session';
import { DORMANT_AFTER_MS } from '@jorakhata/domain/account/sign-in';
import { HOUR_MS, type Instant } from '@jorakhata/domain/calendar';
import type { Checkpoint } from '@jorakhata/domain/sync/checkpoint';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, ne, type SQL, sql } from 'drizzle-orm';
import { hash, randomBytes, randomUUID } from 'node:crypto';
import { BooksTransaction } from '../books/books-transaction';
import { lockPhoneNumber } from '../books/phone-owner';
import { pruneCheckpoints, type Seen, sharedVersionOf } from '../books/shared-version';
import { users } from '../books/users.table';
import { Wakeups } from '../books/wakeups';
import { Database, type Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { ServerEnvironment } from '../environment';
import type { CallerSession } from '../http/access';
import { sessions } from './auth.table';
import { deliverInvitations } from './number-moves';

const TOKEN_BYTES = 32;
const MAX_SESSIONS = 50;
const NEXT_SEAT = sql`${users.lastSeat} + 1`;
const LATEST_FIRST = [desc(sessions.lastUsedAt), desc(sessions.createdAt)];

export function newToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** An unsalted hash, so use it only for values too random to guess. */
export function hashOf(value: string): string {
  return hash('sha256', value, 'base64url');
}

const findSession = prepared((queries, param: Param<Seen & { tokenHash: string }>) =>
  queries
    .select({
      userId: sessions.userId,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      sharedVersion: sharedVersionOf(queries, sessions.userId, param),
    })
    .from(sessions)
    .where(eq(sessions.tokenHash, param('tokenHash'))),
);

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly wakeups: Wakeups,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Signs in the owner of a phone number. The caller must have verified the number. */
  async begin(
    queries: Queries,
    phone: string,
    deviceName?: string | null,
    token = newToken(),
  ): Promise<Session> {
    const now = this.environment.now();
    const { userId, seat } = await findOrCreateUser(queries, phone, now);
    const longestUnused = queries
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.userId, userId))
      .orderBy(...LATEST_FIRST)
      .offset(MAX_SESSIONS - 1);
    await queries.delete(sessions).where(inArray(sessions.tokenHash, longestUnused));

    await queries
      .insert(sessions)
      .values({ tokenHash: hashOf(token), userId, deviceName, createdAt: now, lastUsedAt: now });
    return { token, userId, phone, seat, serverTime: now };
  }

  /** A session begun since that time, once more, for a phone that never got the reply. */
  async repeat(token: string, since: Instant): Promise<Session | undefined> {
    const { queries } = this.database;
    const owner = queries
      .select({ id: sessions.userId })
      .from(sessions)
      .where(and(eq(sessions.tokenHash, hashOf(token)), gt(sessions.createdAt, since)));
    const [user] = await queries
      .update(users)
      .set({ lastSeat: NEXT_SEAT })
      .where(inArray(users.id, owner))
      .returning({ userId: users.id, phone: users.phone, seat: users.lastSeat });
    if (!user?.phone) return undefined;
    return { ...user, phone: user.phone, token, serverTime: this.environment.now() };
  }

  /** The token's session, with the newest version that both the phone and the server have. */
  async find(
    token: string,
    seen: Checkpoint,
  ): Promise<(CallerSession & { sharedVersion: number }) | undefined> {
    const { queries } = this.database;
    const now = this.environment.now();
    const [tokenHash, prunedUntil] = [hashOf(token), now - DORMANT_AFTER_MS];
    const [session] = await findSession(queries, { ...seen, tokenHash, prunedUntil });
    if (!session || now - session.lastUsedAt >= DORMANT_AFTER_MS) return undefined;

    // Once an hour is exact enough, and spares the other calls a write.
    if (now - session.lastUsedAt >= HOUR_MS) {
      const ofToken = eq(sessions.tokenHash, tokenHash);
      await queries.update(sessions).set({ lastUsedAt: now }).where(ofToken);
      await pruneCheckpoints(queries, session.userId, prunedUntil);
    }
    return session;
  }

  list({ userId, tokenHash }: CallerSession): Promise<SignedInPhone[]> {
    const isLive = gt(sessions.lastUsedAt, this.environment.now() - DORMANT_AFTER_MS);
    return this.database.queries
      .select({
        id: sessions.id,
        deviceName: sessions.deviceName,
        signedInAt: sessions.createdAt,
        lastUsedAt: sessions.lastUsedAt,
        isThisPhone: eq(sessions.tokenHash, tokenHash).mapWith(Boolean),
      })
      .from(sessions)
      .where(and(eq(sessions.userId, userId), isLive))
      .orderBy(...LATEST_FIRST);
  }

  async end({ tokenHash }: CallerSession): Promise<void> {
    await this.database.queries.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  endOthers({ userId, tokenHash }: CallerSession): Promise<void> {
    return this.endWhere(userId, ne(sessions.tokenHash, tokenHash));
  }

  endOne(userId: string, id: string): Promise<void> {
    return this.endWhere(userId, eq(sessions.id, id));
  }

  private async endWhere(userId: string, filter: SQL): Promise<void> {
    await this.database.queries.delete(sessions).where(and(eq(sessions.userId, userId), filter));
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
    .values({ id: randomUUID(), phone, provenAt: now, lastSeat: 1, createdAt: now })
    .onConflictDoUpdate({
      target: users.phone,
      set: { provenAt: now, lastSeat: NEXT_SEAT },
    })
    .returning({ userId: users.id, seat: users.lastSeat });
  if (!user) throw new Error('An upsert returned no row');

  if (user.seat === 1) {
    await lockPhoneNumber(queries, phone);
    const transaction = await BooksTransaction.begin(queries, [user.userId], now);
    await deliverInvitations(transaction, user.userId, phone);
    await transaction.finish();
  }
  return user;
}
