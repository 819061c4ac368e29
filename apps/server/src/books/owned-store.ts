import type { Records, RecordType, VersionedChange } from '@jorakhata/domain/sync/records';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { readPart } from '../database/one-statement';
import { unnested } from '../database/prepared';
import type { ChangeSource } from './change-reader';
import type { CompleteLayout } from './layout';
import { type RecordReader, recordReader, type Stored } from './record-reader';
import { type RecordWriter, recordWriter } from './record-writer';

export interface OwnedStore<Type extends RecordType>
  extends RecordReader<Records[Type]>, ChangeSource<Type> {
  byIds(
    queries: Queries,
    ownerId: string,
    ids: readonly string[],
  ): Promise<Stored<Records[Type]>[]>;
  find(queries: Queries, ownerId: string, id: string): Promise<Records[Type] | undefined>;
  /** The ids for which the owner has no record. */
  missing(queries: Queries, ownerId: string, ids: readonly string[]): Promise<Set<string>>;
  save: RecordWriter<Records[Type]>;
  /** A quicker `save`, for records that are known not to be stored. */
  add: RecordWriter<Records[Type]>;
}

/** Reads and writes one type of record. Every query is bound to an owner, so none can cross users. */
export function ownedStore<
  Type extends RecordType,
  ListField extends string = never,
  Derived extends object = object,
>(layout: CompleteLayout<Records[Type], ListField, Derived> & { type: Type }): OwnedStore<Type> {
  const { type, table } = layout;
  const reader = recordReader(layout);
  const byIds = reader.byKeys((key, ownerId) => {
    // Ids rise with time, so this one look-up rules out all of a push's new records.
    const lastId = sql`(select id from ${table} where ${eq(table.ownerId, ownerId)} order by id desc limit 1)`;
    return and(eq(table.id, sql`${key}::uuid`), lte(sql`${key}::uuid`, lastId));
  });
  const absent = readPart<{ ownerId: string; ids: string[] }, { id: string }>((queries, param) => {
    const isWanted = and(eq(table.ownerId, param('ownerId')), eq(table.id, sql`wanted`));
    return queries
      .select({ id: sql`wanted`.as('id') })
      .from(sql`${unnested(param('ids'), 'uuid')} as wanted`)
      .where(eq(queries.$count(table, isWanted), 0));
  });

  return {
    ...reader,
    byIds,
    find: async (queries, ownerId, id) => (await byIds(queries, ownerId, [id]))[0]?.record,
    save: recordWriter(layout),
    add: recordWriter(layout, { areNew: true }),

    async missing(queries, ownerId, ids) {
      const rows = ids.length > 0 ? await absent(queries, { ownerId, ids: [...new Set(ids)] }) : [];
      return new Set(rows.map(({ id }) => id));
    },

    versionColumns: [[table.ownerId, table.version]],
    readChanges: async (queries, ownerId, range) =>
      asChanges(type, await reader.inRange(queries, ownerId, range)),
  };
}

export function recordsById<Value extends { id: string }>(
  stored: readonly Stored<Value>[],
): Map<string, Value> {
  return new Map(stored.map(({ record }) => [record.id, record]));
}

export function asChanges<Type extends RecordType>(
  type: Type,
  stored: readonly Stored<Records[Type]>[],
): VersionedChange<Type>[] {
  return stored.map(({ record, version }) => ({ type, record, version }));
}
