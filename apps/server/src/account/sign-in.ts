import type { Claim } from '@jorakhata/domain/account/claim';
import type { Session } from '@jorakhata/domain/account/session';
import { DORMANT_AFTER_MS, type Verification } from '@jorakhata/domain/account/sign-in';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, notExists } from 'drizzle-orm';
import { users } from '../books/users.table';
import { isAnyOf } from '../database/columns';
import { Database, type Queries } from '../database/database';
import { ServerEnvironment } from '../environment';
import { sessions } from './auth.table';
import { Claims } from './claims';
import { formerHolders } from './former-numbers';
import { Sessions } from './sessions';
import { SignInCodes } from './sign-in-codes';

@Injectable()
export class SignIn {
  constructor(
    private readonly database: Database,
    private readonly codes: SignInCodes,
    private readonly claims: Claims,
    private readonly sessions: Sessions,
    private readonly environment: ServerEnvironment,
  ) {}

  /** Gives a session, or a claim where the code alone does not show whose books to open. */
  async verify(verification: Verification): Promise<Session | Claim> {
    const { phone, deviceName } = verification;
    const outcome = await this.database.transaction(async (queries) => {
      const refusal = await this.codes.spend(queries, verification);
      if (refusal) return refusal;
      const userIds = await this.usersToClaim(queries, verification);
      return userIds.length > 0 ? userIds : this.sessions.begin(queries, phone, deviceName);
    });
    if (outcome instanceof Refusal) throw outcome;
    return Array.isArray(outcome) ? this.claims.open(outcome, verification) : outcome;
  }

  /** The users whom this sign-in may or may not be. There are none if the code is proof enough. */
  private async usersToClaim(
    queries: Queries,
    { phone, keptUserIds, wantsEarlierBooks }: Verification,
  ): Promise<string[]> {
    const now = this.environment.now();
    const dormantBefore = now - DORMANT_AFTER_MS;
    const [holder] = await queries.select().from(users).where(eq(users.phone, phone));
    const isOwner = holder && (holder.provenAt > dormantBefore || keptUserIds.includes(holder.id));
    if (isOwner && !wantsEarlierBooks) return [];

    // Books that have lost their number and all their sessions can be claimed by a phone that
    // kept a copy.
    const liveSessions = queries
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, users.id), gt(sessions.lastUsedAt, dormantBefore)));
    const isStranded = and(
      isAnyOf(users.id, keptUserIds),
      isNull(users.phone),
      notExists(liveSessions),
    );
    const candidates = [
      ...(holder && !isOwner ? [holder] : []),
      ...(await formerHolders(queries, phone, now)).filter(({ id }) => id !== holder?.id),
      ...(await queries.select({ id: users.id }).from(users).where(isStranded)),
    ];
    return [...new Set(candidates.map(({ id }) => id))];
  }
}
