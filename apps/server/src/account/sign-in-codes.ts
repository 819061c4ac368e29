import { CODE_LENGTH, type NumberProof } from '@jorakhata/domain/account/sign-in';
import { DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '@jorakhata/domain/calendar';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { eq, lte } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { type RateLimit, RateLimits } from '../http/rate-limits';
import { loggable } from '../loggable';
import { signInCodes } from './auth.table';

const CODE_LIFE_MS = 5 * MINUTE_MS;
const LOCKOUT_MS = 10 * MINUTE_MS;
const MAX_WRONG_CODES = 5;
const CODE_TEXT = 'জোড়াখাতা কোড (Jorakhata code): {code}';

const PER_PHONE: RateLimit = { name: 'codes for one phone', limit: 5, windowMs: 15 * MINUTE_MS };
/** Generous, because a mobile operator puts many phones behind one address. */
const PER_ADDRESS: RateLimit = { name: 'codes for one address', limit: 100, windowMs: HOUR_MS };

/** Proves by SMS that someone holds a number. */
@Injectable()
export class SignInCodes {
  constructor(
    private readonly database: Database,
    private readonly limits: RateLimits,
    private readonly environment: ServerEnvironment,
  ) {}

  async send(phone: string, address: string): Promise<void> {
    const { callingCodes } = this.environment;
    if (callingCodes !== 'any' && !callingCodes.some((code) => phone.startsWith(`+${code}`)))
      throw new Refusal('otherCountry', 'Codes are not sent to that country');

    const { queries } = this.database;
    const now = this.environment.now();
    const [earlier] = await queries.select().from(signInCodes).where(eq(signInCodes.phone, phone));
    if (earlier && earlier.lockedUntil > now) throw lockedOut(earlier.lockedUntil, now);
    await this.limits.consume(PER_ADDRESS, this.keyedHash(address));
    await this.limits.consume(PER_PHONE, this.keyedHash(phone));
    await this.countTowardsDailyLimit();
    // Delete old codes, so that numbers which never finished signing in are not kept.
    await queries.delete(signInCodes).where(lte(signInCodes.expiresAt, now - DAY_MS));

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const fresh = { codeHash: this.keyedHash(phone + code), expiresAt: now + CODE_LIFE_MS };
    await queries
      .insert(signInCodes)
      .values({ ...fresh, phone })
      .onConflictDoUpdate({
        target: signInCodes.phone,
        set: fresh,
        setWhere: lte(signInCodes.lockedUntil, now),
      });

    try {
      await this.environment.sms.send(
        phone,
        (this.environment.codeText ?? CODE_TEXT).replaceAll('{code}', code),
      );
    } catch (error) {
      this.environment.log.error(loggable(error), 'the SMS gateway did not take a message');
      throw new Refusal('smsFailed', 'The code could not be sent');
    }
  }

  /**
   * A refusal is returned rather than thrown, so that the caller commits the count of wrong codes.
   * The row's lock makes parallel guesses take turns, so that each one is counted.
   */
  async spend(queries: Queries, { phone, code }: NumberProof): Promise<Refusal | undefined> {
    const now = this.environment.now();
    const ofPhone = eq(signInCodes.phone, phone);
    const wrongCode = new Refusal('wrongCode', 'The code is wrong or has expired');

    const [sent] = await queries.select().from(signInCodes).where(ofPhone).for('update');
    if (!sent) return wrongCode;
    if (sent.lockedUntil > now) return lockedOut(sent.lockedUntil, now);

    if (sent.expiresAt > now && sent.codeHash === this.keyedHash(phone + code)) {
      await queries.delete(signInCodes).where(ofPhone);
      return undefined;
    }
    const wrongCount = sent.wrongCount + 1;
    if (wrongCount < MAX_WRONG_CODES) {
      await queries.update(signInCodes).set({ wrongCount }).where(ofPhone);
      return wrongCode;
    }
    const lockedUntil = now + LOCKOUT_MS;
    await queries
      .update(signInCodes)
      .set({ wrongCount: 0, codeHash: null, lockedUntil })
      .where(ofPhone);
    return lockedOut(lockedUntil, now);
  }

  private async countTowardsDailyLimit(): Promise<void> {
    const { dailySmsLimit: limit, log } = this.environment;
    try {
      await this.limits.consume({ name: 'codes in one day', limit, windowMs: DAY_MS }, 'all');
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      log.error('the daily limit on SMS is used up');
      throw new Refusal('smsPaused', error.message, error.details);
    }
  }

  private keyedHash(text: string): string {
    return createHmac('sha256', this.environment.authSecret).update(text).digest('base64url');
  }
}

function lockedOut(until: Instant, now: Instant): Refusal {
  const retryAfterSeconds = Math.ceil((until - now) / 1000);
  return new Refusal('lockedOut', 'Too many wrong codes', { retryAfterSeconds });
}
