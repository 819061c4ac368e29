import type { RecordType, VersionedChange } from '@jorakhata/domain/sync/records';
import { and, gt, lte, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';
import type { Param } from '../database/prepared';

/** Versions after `since`, up to and including `until`. */
export type VersionRange<Version = number> = Record<'since' | 'until', Version>;

/** Reads one user's records of one type whose versions are in a range. */
export type ChangeReader<Type extends RecordType> = (
  queries: Queries,
  userId: string,
  range: VersionRange,
) => Promise<VersionedChange<Type>[]>;

/** Two columns that are indexed together, and give a row's version in one user's books. */
export type VersionColumns = [user: PgColumn, version: PgColumn];

/** How a pull reads one type of record, and the columns that show whether any has changed. */
export interface ChangeSource<Type extends RecordType> {
  readChanges: ChangeReader<Type>;
  versionColumns: VersionColumns[];
}

export function rangeParams(param: Param<VersionRange>): VersionRange<Placeholder> {
  return { since: param('since'), until: param('until') };
}

export function isInRange(
  version: PgColumn,
  { since, until }: VersionRange<number | Placeholder>,
): SQL | undefined {
  return and(gt(version, since), lte(version, until));
}
