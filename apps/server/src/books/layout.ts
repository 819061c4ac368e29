import type { PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { ColumnForEachField, TableFor } from '../database/columns';

/** Which tables store one type of record. */
export interface RecordLayout<Value, Derived = object> {
  schema: z.ZodType<Value>;
  table: PgTable & ColumnForEachField<'ownerId' | 'id' | 'version' | 'deviceId'>;
  list?: ListLayout<Value>;
  /** Extra columns, computed from the record for queries to use. */
  derive?(record: Value): Derived;
}

/** A list inside the record, such as a bill's lines, that has a table of its own. */
export interface ListLayout<Value> {
  field: string;
  table: PgTable & ColumnForEachField<'ownerId' | 'parentId' | 'position'>;
  of(record: Value): readonly object[] | undefined;
}

/** A layout that type-checks only if every field of the record, and of its lines, has a column. */
export type CompleteLayout<Value, ListField extends string, Derived> = RecordLayout<
  Value,
  Derived
> & {
  table: NoInfer<TableFor<Value | Derived, ListField>>;
  list?: { field: ListField; table: NoInfer<TableFor<LineOf<Value, ListField>>> };
};

type LineOf<Value, Field> = Value extends unknown ? ElementOf<Value[Field & keyof Value]> : never;
type ElementOf<Items> = Items extends readonly (infer Item)[] ? Item : never;
