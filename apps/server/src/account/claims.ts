import { type Claim, type NameAnswer, PIN_LENGTH } from '@jorakhata/domain/account/claim';
import type { Session } from '@jorakhata/domain/account/session';
import type { Verification } from '@jorakhata/domain/account/sign-in';
import { HOUR_MS, MINUTE_MS } from '@jorakhata/domain/calendar';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { BooksTransaction } from '../books/books-transaction';
import { BooksWriter } from '../books/books-writer';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { type RateLimit, RateLimits } from '../http/rate-limits';
import { announceAccount } from './account-news';
import { claims, sessions } from './auth.table';
import { undoLeaving } from './former-numbers';
import { NameCheck } from './name-check';
import { giveNumber, releaseNumber } from './number-moves';
import { hashOf, newToken, Sessions } from './sessions';

const CLAIM_LIFE_MS = 30 * MINUTE_MS;
const APPROVALS: RateLimit = { name: 'approvals', limit: 20, windowMs: HOUR_MS };

type ClaimRow = typeof claims.$inferSelect;
type ClaimRows = [ClaimRow, ...ClaimRow[]];

/**
 * A claim is a sign-in that has proven its number, but not that the books are its own. It
 * reveals nothing, and becomes a session by the right name, a phone's approval, or starting
 * empty books.
 */
@Injectable()
export class Claims {
  constructor(
    private readonly database: Database,
    private readonly writer: BooksWriter,
    private readonly names: NameCheck,
    private readonly limits: RateLimits,
    private readonly sessions: Sessions,
    private readonly environment: ServerEnvironment,
  ) {}

  /** The caller must have verified the number. The claim replaces any other for that number. */
  async open(userIds: string[], { phone, deviceName }: Verification): Promise<Claim> {
    const claimToken = newToken();
    const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
    await this.writer.write(userIds, async (transaction) => {
      const { queries, now } = transaction;
      const expiresAt = now + CLAIM_LIFE_MS;
      const claim = { tokenHash: hashOf(claimToken), phone, deviceName, pin, expiresAt };
      await queries.delete(claims).where(or(eq(claims.phone, phone), lte(claims.expiresAt, now)));
      await queries.insert(claims).values(userIds.map((userId) => ({ ...claim, userId })));
      await announceAccount(transaction, userIds);
    });
    return { claimToken, pin };
  }

  answer({ claimToken, ...answer }: NameAnswer): Promise<Session> {
    return this.settle(claimToken, async (rows, token) =>
      this.admit(await this.names.findNamed(rows, answer), token),
    );
  }

  /** The pin is typed rather than tapped, so that nobody lets a stranger in by a slip. */
  async approve(userId: string, pin: string): Promise<void> {
    await this.limits.consume(APPROVALS, userId);
    await this.writer.write([userId], async (transaction) => {
      const { queries, now } = transaction;
      const { rowCount } = await queries
        .update(claims)
        .set({ isApproved: true })
        .where(and(eq(claims.userId, userId), eq(claims.pin, pin), gt(claims.expiresAt, now)));
      if (!rowCount) throw new Refusal('wrongPin', 'No phone waits with that pin');
      await announceAccount(transaction, [userId]);
    });
  }

  sessionIfApproved(claimToken: string): Promise<Session | null> {
    return this.settle(claimToken, (rows, token) => {
      const approved = rows.find(({ isApproved }) => isApproved);
      return approved ? this.admit(approved, token) : Promise.resolve(null);
    });
  }

  startEmpty(claimToken: string): Promise<Session> {
    return this.settle(claimToken, async ([claim], token) => {
      const { userId, phone, deviceName } = claim;
      await this.writer.write([userId], async (transaction) => {
        await this.close(transaction, claim);
        await releaseNumber(transaction, phone);
      });
      return this.database.transaction((queries) =>
        this.sessions.begin(queries, phone, deviceName, token),
      );
    });
  }

  /** The session's token follows from the claim's, so a phone that lost the reply gets the same one. */
  private async settle<Outcome>(
    claimToken: string,
    end: (rows: ClaimRows, token: string) => Promise<Outcome>,
  ): Promise<Outcome | Session> {
    const token = hashOf(`session of ${claimToken}`);
    const begun = await this.sessions.repeat(token, this.environment.now() - CLAIM_LIFE_MS);
    return begun ?? end(await this.rowsOf(this.database.queries, hashOf(claimToken)), token);
  }

  private admit(claim: ClaimRow, token: string): Promise<Session> {
    const { userId, phone, deviceName } = claim;
    return this.writer.write([userId], async (transaction) => {
      await this.close(transaction, claim);
      // The phone that moved the books away may be a lost one, and may have let others in.
      if (await undoLeaving(transaction, userId, phone))
        await transaction.queries.delete(sessions).where(eq(sessions.userId, userId));
      await giveNumber(transaction, userId, phone);
      return this.sessions.begin(transaction.queries, phone, deviceName, token);
    });
  }

  /** Reads the claim again under its users' locks, so that it is spent only once. */
  private async close(transaction: BooksTransaction, { tokenHash }: ClaimRow): Promise<void> {
    const userIds = (await this.rowsOf(transaction.queries, tokenHash)).map(({ userId }) => userId);
    await announceAccount(transaction, userIds);
    await transaction.queries.delete(claims).where(eq(claims.tokenHash, tokenHash));
  }

  private async rowsOf(queries: Queries, tokenHash: string): Promise<ClaimRows> {
    const [first, ...others] = await queries
      .select()
      .from(claims)
      .where(and(eq(claims.tokenHash, tokenHash), gt(claims.expiresAt, this.environment.now())));
    if (!first) throw new Refusal('claimEnded', 'Ask for a new code');
    return [first, ...others];
  }
}
