import type { Instant } from '@jorakhata/domain/calendar';
import { timeOrderedId } from '@jorakhata/domain/sync/ids';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type SQL, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';
import { inOneStatement, writePart } from '../database/one-statement';
import { type Param, prepared } from '../database/prepared';
import { checkpoints } from './checkpoints.table';
import { users } from './users.table';

const lockUsers = prepared((queries, param: Param<{ userIds: readonly string[] }>) =>
  queries
    .select({ id: users.id, version: users.version })
    .from(users)
    .where(isAnyOf(users.id, param('userIds')))
    .orderBy(users.id)
    .for('no key update'),
);

interface Raised {
  ids: string[];
  versions: number[];
  at: Instant;
}

const isRaised = (param: Param<Raised>): SQL => isAnyOf(users.id, param('ids'));
const raisedVersion = (param: Param<Raised>): SQL =>
  sql`(${param('versions')}::bigint[])[array_position(${param('ids')}::uuid[], ${users.id})]`;

const raiseVersions = writePart((queries, param: Param<Raised>) =>
  queries
    .update(users)
    .set({ version: raisedVersion(param) })
    .where(isRaised(param)),
);

/** A deleted user has no row, and is skipped. */
const addCheckpoints = writePart((queries, param: Param<Raised>) =>
  queries
    .insert(checkpoints)
    .select(
      sql`select id, ${raisedVersion(param)}, ${param('at')} from ${users} where ${isRaised(param)}`,
    ),
);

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
export class BooksTransaction {
  private readonly raised = new Map<string, number>();
  private readonly unsaved = new Map<string, number>();

  private constructor(
    readonly queries: Queries,
    readonly now: Instant,
    private readonly includedIds: readonly string[],
    private readonly locked: ReadonlyMap<string, number>,
  ) {}

  static async begin(
    queries: Queries,
    userIds: readonly string[],
    now: Instant,
  ): Promise<BooksTransaction> {
    const locked = await lockUsers(queries, { userIds });
    // An account can be deleted after a request's session was checked.
    if (locked.length === 0) throw new Refusal('signedOut', 'The account no longer exists');
    return new BooksTransaction(
      queries,
      now,
      userIds,
      new Map(locked.map(({ id, version }) => [id, version])),
    );
  }

  /** Makes sure that these users are locked too. Call it before writing, as the work may rerun. */
  requireLocks(userIds: readonly (string | null | undefined)[]): void {
    const missing = userIds.filter(
      (id): id is string => typeof id === 'string' && !this.includedIds.includes(id),
    );
    if (missing.length > 0) throw new MoreUsersNeeded(missing);
  }

  /**
   * The version for a user's next record. A pull's page is a fixed range of versions, so a record
   * with many lines uses up several, which keeps a page of long invoices small.
   */
  nextVersion(userId: string, lineCount = 0): number {
    this.requireLocks([userId]);
    const last = this.versionOf(userId);
    if (last === undefined) throw new Refusal('notFound', 'The account no longer exists');
    const version = last + 1 + Math.floor(lineCount / 2);
    this.raised.set(userId, version);
    this.unsaved.set(userId, version);
    return version;
  }

  newId(): string {
    return timeOrderedId(this.now, randomUUID());
  }

  /** Whether the user's books are still at this version, so that what was read of them holds. */
  isAt(userId: string, version: number | undefined): boolean {
    return this.versionOf(userId) === version;
  }

  /** Saves the versions given out so far. The last write can take this into its own statement. */
  async saveVersions(): Promise<void> {
    const { queries, unsaved } = this;
    if (unsaved.size === 0) return;
    const raised = { ids: [...unsaved.keys()], versions: [...unsaved.values()], at: this.now };
    unsaved.clear();
    await inOneStatement(queries, () => [
      raiseVersions(queries, raised),
      addCheckpoints(queries, raised),
    ]);
  }

  /** Saves the new versions, and returns the ids of the users whose books changed. */
  async finish(): Promise<string[]> {
    await this.saveVersions();
    return [...this.raised.keys()];
  }

  private versionOf(userId: string): number | undefined {
    return this.raised.get(userId) ?? this.locked.get(userId);
  }
}
