import type { RecordType, VersionedChange } from '@jorakhata/domain/sync/records';
import { and, gt, lte, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queries } from '../database/database';

/** Versions after `since`, up to and including `until`. */
export interface Span {
  since: number;
  until: number;
}

/** Reads one user's records of one type whose versions fall in a span. */
export type Feed<Type extends RecordType> = (
  queries: Queries,
  userId: string,
  span: Span,
) => Promise<VersionedChange<Type>[]>;

export function isWithin(version: PgColumn, { since, until }: Span): SQL | undefined {
  return and(gt(version, since), lte(version, until));
}
