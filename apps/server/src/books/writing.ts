import type { Instant } from '@jorakhata/domain/calendar/day';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';
import { marks } from './marks.table';
import { users } from './users.table';

/** Ends a transaction that turned out to touch more users, so that it can begin again with them. */
export class MoreUsersNeeded extends Error {
  readonly userIds: readonly string[];

  constructor(userIds: readonly string[]) {
    super('The transaction touches users whom it has not locked');
    this.userIds = userIds;
  }
}

/**
 * A transaction that holds some users' locks and hands out their next versions. The lock makes
 * versions commit in order, so a pull never skips one. Locking in id order rules out deadlock.
 */
export class Writing {
  private readonly touched = new Set<string>();

  private constructor(
    readonly queries: Queries,
    readonly now: Instant,
    private readonly asked: readonly string[],
    private readonly versions: Map<string, number>,
  ) {}

  static async begin(queries: Queries, userIds: readonly string[], now: Instant): Promise<Writing> {
    const locked = await queries
      .select({ id: users.id, version: users.version })
      .from(users)
      .where(isAnyOf(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
    return new Writing(
      queries,
      now,
      userIds,
      new Map(locked.map(({ id, version }) => [id, version])),
    );
  }

  /** Makes sure that these users are locked too. Call it before writing, as the work may rerun. */
  include(userIds: readonly (string | null | undefined)[]): void {
    const missing = userIds.filter(
      (id): id is string => typeof id === 'string' && !this.asked.includes(id),
    );
    if (missing.length > 0) throw new MoreUsersNeeded(missing);
  }

  /**
   * The version for a user's next record. A pull's page is a span of versions, so a record with
   * many lines takes several, and a page of long invoices stays small.
   */
  nextVersion(userId: string, lineCount = 0): number {
    this.include([userId]);
    const last = this.versions.get(userId);
    if (last === undefined) throw new Refusal('notFound', 'The account no longer exists');
    const version = last + 1 + Math.floor(lineCount / 2);
    this.versions.set(userId, version);
    this.touched.add(userId);
    return version;
  }

  /** Stores the raised counters, and names the users who now have news. */
  async finish(): Promise<string[]> {
    const ids = [...this.touched];
    if (ids.length === 0) return ids;
    const versions = ids.map((id) => this.versions.get(id));
    await this.queries.execute(sql`
      with raised as (
        update ${users} set version = next.version
        from unnest(${sql.param(ids)}::uuid[], ${sql.param(versions)}::bigint[]) as next(id, version)
        where ${users.id} = next.id returning next.id, next.version
      )
      insert into ${marks} (owner_id, version, at) select id, version, ${this.now} from raised`);
    return ids;
  }
}
