import type { Session } from '@jorakhata/domain/account/sign-in';
import type { Mark } from '@jorakhata/domain/sync/mark';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, lte, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { hash, randomBytes } from 'node:crypto';
import { marks } from '../books/marks.table';
import { Wakeups } from '../books/wakeups';
import { Database, type Queries } from '../database/database';
import { type Param, prepared } from '../database/prepared';
import { ServerEnvironment } from '../environment';
import type { CallerSession } from '../http/access';
import { sessions } from './auth.table';
import { enrol } from './enrol';

const TOKEN_BYTES = 32;

/** Only for values too random to guess. */
export function hashOf(value: string): string {
  return hash('sha256', value, 'base64url');
}

const findSession = prepared(
  (queries, given: Param<{ tokenHash: string; version: number; at: number }>) => {
    const lastVouched = (isCandidate: SQL): SQLWrapper =>
      queries
        .select({ version: marks.version })
        .from(marks)
        .where(and(eq(marks.ownerId, sessions.userId), isCandidate, lte(marks.at, given('at'))))
        .orderBy(desc(marks.version))
        .limit(1);
    // Only after a restore is the mark itself missing, and need the earlier ones be searched.
    const exact = lastVouched(eq(marks.version, given('version')));
    const earlier = lastVouched(lt(marks.version, given('version')));
    return queries
      .select({
        userId: sessions.userId,
        tokenHash: sessions.tokenHash,
        sharedVersion: sql`coalesce(${exact}, ${earlier}, 0)`.mapWith(Number),
      })
      .from(sessions)
      .where(eq(sessions.tokenHash, given('tokenHash')));
  },
);

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly wakeups: Wakeups,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Signs in the owner of a phone number that has been proved. */
  async begin(queries: Queries, phone: string): Promise<Session> {
    const now = this.environment.now();
    const { userId, seat } = await enrol(queries, phone, now);
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await queries.insert(sessions).values({ tokenHash: hashOf(token), userId, createdAt: now });
    return { token, userId, phone, seat, serverTime: now };
  }

  /** With the session comes the last version of its books that the phone's mark vouches for. */
  async find(
    token: string,
    seen: Mark,
  ): Promise<(CallerSession & { sharedVersion: number }) | undefined> {
    const [session] = await findSession(this.database.queries, {
      tokenHash: hashOf(token),
      ...seen,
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
