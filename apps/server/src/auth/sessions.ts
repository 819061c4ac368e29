import type { Session } from '@jorakhata/domain/account/sign-in';
import { Injectable } from '@nestjs/common';
import { and, eq, ne } from 'drizzle-orm';
import { createHash, randomBytes } from 'node:crypto';
import { Database, type Queries } from '../database/database';
import type { CallerSession } from '../http/access';
import { World } from '../world';
import { sessions } from './auth.table';
import { enrol } from './enrol';

const TOKEN_BYTES = 32;

function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

@Injectable()
export class Sessions {
  constructor(
    private readonly database: Database,
    private readonly world: World,
  ) {}

  /** Signs in the owner of a phone number that has been proved. */
  async begin(queries: Queries, phone: string): Promise<Session> {
    const now = this.world.now();
    const { userId, seat } = await enrol(queries, phone, now);
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    await queries.insert(sessions).values({ tokenHash: hashOf(token), userId, createdAt: now });
    return { token, userId, phone, seat, serverTime: now };
  }

  async find(token: string): Promise<CallerSession | undefined> {
    const [session] = await this.database.queries
      .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.tokenHash, hashOf(token)));
    return session;
  }

  async end({ tokenHash }: CallerSession): Promise<void> {
    await this.database.queries.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  async endOthers({ userId, tokenHash }: CallerSession): Promise<void> {
    await this.database.queries
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
  }
}
