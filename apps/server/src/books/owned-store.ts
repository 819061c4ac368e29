import type { Records, RecordType } from '@jorakhata/domain/sync/records';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { bulkUpsert } from '../database/bulk-upsert';
import { isAnyOf, withoutNulls } from '../database/columns';
import type { Queries } from '../database/database';
import { type Feed, isWithin } from './feed';
import type { Writing } from './writing';

type TableWith<Field extends string> = PgTable & Record<Field, PgColumn>;

interface Layout<Type extends RecordType> {
  type: Type;
  schema: z.ZodType<Records[Type]>;
  table: TableWith<'ownerId' | 'id' | 'version'>;
  /** A list inside the record that has a table of its own. */
  list?: {
    field: string;
    table: TableWith<'ownerId' | 'parentId' | 'position'>;
    of(record: Records[Type]): readonly object[] | undefined;
  };
  /** Columns that are worked out from the record. */
  derive?(record: Records[Type]): object;
}

export interface Stored<Value> {
  record: Value;
  version: number;
  deviceId: string | undefined;
}

export interface OwnedStore<Type extends RecordType> {
  feed: Feed<Type>;
  where(
    queries: Queries,
    ownerId: string,
    filter: SQL | undefined,
  ): Promise<Stored<Records[Type]>[]>;
  byIds(
    queries: Queries,
    ownerId: string,
    ids: readonly string[],
  ): Promise<Stored<Records[Type]>[]>;
  find(queries: Queries, ownerId: string, id: string): Promise<Records[Type] | undefined>;
  /** Writes whole records under new versions. No id may stand twice. */
  save(
    writing: Writing,
    ownerId: string,
    records: readonly Records[Type][],
    deviceId?: string,
  ): Promise<void>;
}

const stampSchema = z.object({
  id: z.string(),
  version: z.number(),
  deviceId: z.string().optional(),
});

/** Reads and writes one type of record. Every query is bound to an owner, so none can cross users. */
export function ownedStore<Type extends RecordType>(layout: Layout<Type>): OwnedStore<Type> {
  const { type, schema, table, list } = layout;
  const upsertRecords = bulkUpsert(table, ['ownerId', 'id']);
  const upsertLines = list && bulkUpsert(list.table, ['ownerId', 'parentId', 'position']);

  async function linesOf(
    queries: Queries,
    ownerId: string,
    ids: string[],
  ): Promise<Map<unknown, object[]>> {
    const lines = new Map<unknown, object[]>(ids.map((id) => [id, []]));
    if (!list || ids.length === 0) return lines;
    const rows = await queries
      .select()
      .from(list.table)
      .where(and(eq(list.table.ownerId, ownerId), isAnyOf(list.table.parentId, ids)))
      .orderBy(list.table.position);
    for (const row of rows) lines.get(row.parentId)?.push(withoutNulls(row));
    return lines;
  }

  const where: OwnedStore<Type>['where'] = async (queries, ownerId, filter) => {
    const found = await queries
      .select()
      .from(table)
      .where(and(eq(table.ownerId, ownerId), filter));
    const rows = found.map(withoutNulls).map((row) => ({ row, ...stampSchema.parse(row) }));
    const lines = await linesOf(
      queries,
      ownerId,
      rows.map(({ id }) => id),
    );
    return rows.map(({ row, id, version, deviceId }) => {
      if (list) row[list.field] = lines.get(id);
      return { record: schema.parse(row), version, deviceId };
    });
  };

  const byIds: OwnedStore<Type>['byIds'] = async (queries, ownerId, ids) =>
    ids.length === 0 ? [] : where(queries, ownerId, isAnyOf(table.id, ids));

  return {
    where,
    byIds,
    find: async (queries, ownerId, id) => (await byIds(queries, ownerId, [id]))[0]?.record,

    async feed(queries, ownerId, span) {
      const stored = await where(queries, ownerId, isWithin(table.version, span));
      return stored.map(({ record, version }) => ({ type, record, version }));
    },

    async save(writing, ownerId, records, deviceId) {
      const rows = records.map((record) => {
        const version = writing.nextVersion(ownerId, list?.of(record)?.length);
        const withoutList = list && { [list.field]: undefined };
        return {
          ...record,
          ...layout.derive?.(record),
          ...withoutList,
          ownerId,
          version,
          deviceId,
        };
      });
      await upsertRecords(writing.queries, rows);

      const parents = records.filter((record) => list?.of(record));
      if (!list || parents.length === 0) return;
      await writing.queries.delete(list.table).where(
        and(
          eq(list.table.ownerId, ownerId),
          isAnyOf(
            list.table.parentId,
            parents.map(({ id }) => id),
          ),
        ),
      );
      const lines = parents.flatMap((record) =>
        (list.of(record) ?? []).map((line, position) => ({
          ...line,
          ownerId,
          parentId: record.id,
          position,
        })),
      );
      await upsertLines?.(writing.queries, lines);
    },
  };
}

export function recordsById<Value extends { id: string }>(
  stored: readonly Stored<Value>[],
): Map<string, Value> {
  return new Map(stored.map(({ record }) => [record.id, record]));
}
