import type { FieldTimes } from '@jorakhata/domain/sync/field-edits';
import { and, eq, getTableColumns, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Queries } from '../database/database';
import { jsonList, jsonObject } from '../database/json-rows';
import { readPart } from '../database/one-statement';
import { type AnyValues, type Param, prepared, unnested } from '../database/prepared';
import { isInRange, rangeParams, type VersionRange } from './change-reader';
import type { RecordLayout } from './layout';

/** What the server remembers of a record's edits, to judge those that arrive late. */
export interface EditLog {
  fieldTimes?: FieldTimes;
  /** A product's unit and prices from before its unit was last changed. */
  inFormerUnit?: Record<string, unknown>;
}

export interface Stored<Value> {
  record: Value;
  version: number;
  deviceId: string | undefined;
  editLog?: EditLog;
}

type Read<Wanted, Value> = (
  queries: Queries,
  ownerId: string,
  wanted: Wanted,
) => Promise<Stored<Value>[]>;

/** Each read is one query, however many records and lines it gives. */
export interface RecordReader<Value> {
  where: Read<SQL | undefined, Value>;
  inRange: Read<VersionRange, Value>;
  /** Builds a reader with one prepared filter, whose values are given at each read. */
  matching<Values>(filterOf: (param: Param<Values>) => SQL | undefined): Read<Values, Value>;
  /** Builds a reader that looks records up by keys. It needs an index on the owner and the key. */
  byKeys(
    hasKey: (key: SQL, ownerId: Placeholder) => SQL | undefined,
  ): Read<readonly string[], Value>;
}

interface Row {
  fields: Record<string, unknown> & { editLog?: EditLog };
  lines: unknown;
  version: number;
  deviceId: string | null;
}

export function recordReader<Value>(layout: RecordLayout<Value>): RecordReader<Value> {
  const { table, list } = layout;
  const schema = z.compile(layout.schema);
  const selection = selectionOf(layout);
  const isOwned = (ownerId: string | Placeholder, filter: SQL | undefined): SQL | undefined =>
    and(eq(table.ownerId, ownerId), filter);

  function storedOf({ fields, lines, version, deviceId }: Row): Stored<Value> {
    if (list) fields[list.field] = lines;
    const { editLog } = fields;
    return { record: schema.parse(fields), version, deviceId: deviceId ?? undefined, editLog };
  }

  const inRange = prepared((queries, param: Param<VersionRange & { ownerId: string }>) =>
    queries
      .select(selection)
      .from(table)
      .where(isOwned(param('ownerId'), isInRange(table.version, rangeParams(param))))
      .orderBy(table.version),
  );

  return {
    where: async (queries, ownerId, filter) =>
      (await queries.select(selection).from(table).where(isOwned(ownerId, filter))).map(storedOf),

    inRange: async (queries, ownerId, range) =>
      (await inRange(queries, { ...range, ownerId })).map(storedOf),

    matching(filterOf) {
      const filtered = readPart<AnyValues, Row>((queries, param) =>
        queries
          .select(selection)
          .from(table)
          .where(
            isOwned(
              param('ownerId'),
              filterOf((name) => param(name)),
            ),
          ),
      );
      return async (queries, ownerId, values) =>
        (await filtered(queries, { ...values, ownerId })).map(storedOf);
    },

    byKeys(hasKey) {
      const withKeys = readPart<{ ownerId: string; keys: string[] }, Row>((queries, param) => {
        // Given `= any(…)` or a plain join, PostgreSQL may walk all of the owner's rows instead.
        // It never merges a subquery that has a limit, and so has to look up each key.
        const found = queries
          .select(selection)
          .from(table)
          .where(isOwned(param('ownerId'), hasKey(sql`key`, param('ownerId'))))
          .limit(Number.MAX_SAFE_INTEGER);
        return sql`select found.* from ${unnested(param('keys'), 'text')} as key, lateral ${found} as found`;
      });
      return async (queries, ownerId, keys) => {
        if (keys.length === 0) return [];
        return (await withKeys(queries, { ownerId, keys: [...new Set(keys)] })).map(storedOf);
      };
    },
  };
}

function selectionOf<Value>(layout: RecordLayout<Value>): {
  [Field in keyof Row]: SQL.Aliased<Row[Field]>;
} {
  const { ownerId, version, deviceId, ...fields } = getTableColumns(layout.table);
  return {
    fields: jsonObject<Row['fields']>(fields).as('fields'),
    lines: linesOf(layout).as('lines'),
    version: sql`${version}`.mapWith(Number).as('version'),
    deviceId: sql<string | null>`${deviceId}`.as('deviceId'),
  };
}

function linesOf<Value>({ table, list }: RecordLayout<Value>): SQL {
  if (!list) return sql`null`;
  const { ownerId, parentId, position, ...fields } = getTableColumns(list.table);
  const isChild = and(eq(list.table.ownerId, table.ownerId), eq(list.table.parentId, table.id));
  return jsonList(list.table, fields, isChild);
}
