import { resolveConflict } from '@jorakhata/domain/sync/conflict';
import { hasSameContent, mergeEdit } from '@jorakhata/domain/sync/field-edits';
import type { OwnType } from '@jorakhata/domain/sync/own-records';
import type { WriteBasis } from '@jorakhata/domain/sync/protocol';
import { type Records, recordSchemas } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import type { z } from 'zod';
import type { BooksTransaction } from '../books/books-transaction';
import type { OwnedStore } from '../books/owned-store';
import type { EditLog, Stored } from '../books/record-reader';
import type { Queries } from '../database/database';

const schemas: { [Type in OwnType]: z.ZodType<Records[Type]> } = recordSchemas;

interface Outcome {
  verdict: 'taken' | 'lost' | Refusal;
  /** The copy to keep for review. With `fields`, the rest of it did not lose. */
  loser?: { record: object; fields?: string[] };
}

/** One type's records in a push: the stored copies, and the pushed ones that will replace them. */
export class PushedRecords<Type extends OwnType> {
  readonly before = new Map<string, Stored<Records[Type]>>();
  readonly taken = new Map<string, Records[Type]>();
  readonly editLogs = new Map<string, EditLog | undefined>();
  private doubtfulIds = new Set<string>();

  constructor(
    private readonly type: Type,
    private readonly store: OwnedStore<Type>,
  ) {}

  async load(queries: Queries, ownerId: string, ids: readonly string[]): Promise<void> {
    for (const stored of await this.store.byIds(queries, ownerId, ids)) {
      this.before.set(stored.record.id, stored);
      this.editLogs.set(stored.record.id, stored.editLog);
    }
  }

  /** Loads records that are referred to, but may not be as the phone thinks. */
  loadDoubtful(queries: Queries, ownerId: string, ids: Set<string>): Promise<void> {
    this.doubtfulIds = ids;
    return this.load(queries, ownerId, [...ids]);
  }

  /** The record as the push's writes so far have left it. */
  current(id: string): Records[Type] | undefined {
    return this.taken.get(id) ?? this.before.get(id)?.record;
  }

  lacks(referencedId: string): boolean {
    return this.doubtfulIds.has(referencedId) && !this.current(referencedId);
  }

  log(id: string, change: EditLog): void {
    this.editLogs.set(id, { ...this.editLogs.get(id), ...change });
  }

  /** Takes the whole record, unless another phone's later edit stands. */
  replace(record: Records[Type], baseVersion: number, deviceId: string): Outcome {
    const stored = this.taken.has(record.id) ? undefined : this.before.get(record.id);
    const incoming = { version: baseVersion, deviceId, updatedAt: record.updatedAt };
    const outcome = stored
      ? resolveConflict({ ...stored, updatedAt: stored.record.updatedAt }, incoming)
      : 'follows';

    const verdict = outcome === 'loses' ? 'lost' : 'taken';
    if (verdict === 'taken') {
      this.taken.set(record.id, record);
      if (stored?.editLog) this.log(record.id, { fieldTimes: undefined });
    }
    if (!stored || outcome === 'follows' || hasSameContent(stored.record, record))
      return { verdict };
    return { verdict, loser: { record: outcome === 'wins' ? stored.record : record } };
  }

  /** Takes only the fields that the edit changed, so that another phone's other changes stand. */
  merge(
    current: Records[Type],
    record: Records[Type],
    { was = {}, isHousekeeping }: WriteBasis,
  ): Outcome {
    const { id } = record;
    const { lost, fieldTimes, ...merged } = mergeEdit(
      { record: current, ...this.editLogs.get(id) },
      { record, was, isHousekeeping },
    );

    const { data } = schemas[this.type].safeParse(merged.record);
    if (!data) return { verdict: new Refusal('limitReached', 'Both edits together pass a limit') };
    this.taken.set(id, data);
    this.log(id, { fieldTimes });
    const fields = Object.keys(lost);
    if (fields.length === 0) return { verdict: 'taken' };
    return { verdict: 'taken', loser: { record: { ...data, ...lost }, fields } };
  }

  save(transaction: BooksTransaction, ownerId: string, deviceId?: string): Promise<void> {
    const rows = [...this.taken].map(([id, each]) => ({ ...each, editLog: this.editLogs.get(id) }));
    return this.store.save(transaction, ownerId, rows, deviceId);
  }
}
