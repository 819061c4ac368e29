import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';

type TableWith<Field extends string> = PgTable & Record<Field, PgColumn>;

/** How one type of record lies in the tables. */
export interface Layout<Value> {
  schema: z.ZodType<Value>;
  table: TableWith<'ownerId' | 'id' | 'version' | 'deviceId'>;
  list?: List<Value>;
  /** Columns that are worked out from the record. */
  derive?(record: Value): object;
}

/** A list inside the record that has a table of its own. */
export interface List<Value> {
  field: string;
  table: TableWith<'ownerId' | 'parentId' | 'position'>;
  of(record: Value): readonly object[] | undefined;
}
