import { and, eq, gte, or, sql } from 'drizzle-orm';
import { bulkUpsert, upsertFromJson, withWrites } from '../database/bulk-upsert';
import type { Queries } from '../database/database';
import { type Param, prepared, unnested } from '../database/prepared';
import type { BooksTransaction } from './books-transaction';
import type { RecordLayout, ListLayout } from './layout';

/** Writes whole records under new versions. Their ids must be distinct. */
export type RecordWriter<Value> = (
  transaction: BooksTransaction,
  ownerId: string,
  records: readonly Value[],
  deviceId?: string,
) => Promise<void>;

type LinesById = Map<string, readonly object[]>;

const RECORD_KEY = ['ownerId', 'id'];
const LINE_KEY = ['ownerId', 'parentId', 'position'];

export function recordWriter<Value extends { id: string }>(
  layout: RecordLayout<Value>,
): RecordWriter<Value> {
  const { table, list } = layout;
  const upsert = bulkUpsert(table, RECORD_KEY);
  const upsertWithLines = list && lineWriter(table, list);
  const withoutList = list && { [list.field]: undefined };

  return (transaction, ownerId, records, deviceId) => {
    const linesById: LinesById = new Map();
    const rows: object[] = records.map((record) => {
      const lines = list?.of(record);
      if (lines) linesById.set(record.id, lines);
      const version = transaction.nextVersion(ownerId, lines?.length);
      // The server's columns come last, so that no field of a record can replace its owner.
      return { ...record, ...layout.derive?.(record), ...withoutList, ownerId, version, deviceId };
    });
    return upsertWithLines && linesById.size > 0
      ? upsertWithLines(transaction.queries, ownerId, rows, linesById)
      : upsert(transaction.queries, rows);
  };
}

/** Lines are written over the earlier ones, so only a list that has shrunk takes a second query. */
function lineWriter<Value>(
  parents: RecordLayout<Value>['table'],
  { table }: ListLayout<Value>,
): (queries: Queries, ownerId: string, rows: object[], linesById: LinesById) => Promise<void> {
  const overwrite = prepared(
    (queries, param: Param<{ ownerId: string; ids: string[]; rows: string; lines: string }>) => {
      const isChild = and(eq(table.ownerId, param('ownerId')), eq(table.parentId, sql`written`));
      return withWrites(
        queries,
        upsertFromJson(parents, RECORD_KEY, param('rows')),
        upsertFromJson(table, LINE_KEY, param('lines')),
      )
        .select({ id: sql<string>`written`, earlierCount: queries.$count(table, isChild) })
        .from(sql`${unnested(param('ids'), 'uuid')} as written`);
    },
  );

  return async (queries, ownerId, rows, linesById) => {
    const lines = [...linesById].flatMap(([parentId, list]) =>
      list.map((line, position) => ({ ...line, ownerId, parentId, position })),
    );
    const written = await overwrite(queries, {
      ownerId,
      ids: [...linesById.keys()],
      rows: JSON.stringify(rows),
      lines: JSON.stringify(lines),
    });

    const leftovers = written.flatMap(({ id, earlierCount }) => {
      const count = linesById.get(id)?.length ?? 0;
      return earlierCount > count ? [and(eq(table.parentId, id), gte(table.position, count))] : [];
    });
    if (leftovers.length === 0) return;
    await queries.delete(table).where(and(eq(table.ownerId, ownerId), or(...leftovers)));
  };
}
