import type { Change, Records, RecordType, VersionedChange } from '@jorakhata/domain/sync/records';
import type { LocalRecord } from './tables';
import type { Transaction } from './transaction';

type AnyLocalRecord = LocalRecord<Records[RecordType]>;

/** Stores a local write, keeping the server's copy beside it. Returns the write's base version. */
export async function storeUnsent(
  transaction: Transaction,
  { type, record }: Change,
  seq: number,
): Promise<number> {
  const stored = await transaction.get(type, record.id);
  const version = stored?.version ?? 0;
  const server = stored?.unsent ? stored.unsent.server : stored;
  setLocalRecord(transaction, type, record.id, { ...record, version, unsent: { seq, server } });
  return version;
}

/** Stores pulled records. A record with an unsent write keeps showing that write. */
export async function storePulled(
  transaction: Transaction,
  changes: readonly VersionedChange[],
): Promise<void> {
  for (const type of new Set(changes.map((change) => change.type))) {
    const ofType = changes.filter((change) => change.type === type);
    const stored = await transaction.getMany(
      type,
      ofType.map(({ record }) => record.id),
    );
    ofType.forEach(({ record, version }, index) => {
      const local = stored[index];
      const server = Object.assign(record, { version });
      setLocalRecord(
        transaction,
        type,
        record.id,
        local?.unsent ? { ...local, unsent: { ...local.unsent, server } } : server,
      );
    });
  }
}

/** Replaces local writes up to `seq` with the server's copy, or removes them if it has none. */
export async function settleUnsent(
  transaction: Transaction,
  changes: readonly Change[],
  seq: number,
): Promise<void> {
  for (const type of new Set(changes.map((change) => change.type))) {
    const ids = changes.filter((change) => change.type === type).map(({ record }) => record.id);
    for (const stored of await transaction.getMany(type, ids)) {
      if (stored?.unsent && stored.unsent.seq <= seq)
        setLocalRecord(transaction, type, stored.id, stored.unsent.server);
    }
  }
}

function setLocalRecord(
  transaction: Transaction,
  type: RecordType,
  id: string,
  stored: AnyLocalRecord | undefined,
): void {
  // A resolved conflict is of no more use, and would otherwise be read at every start.
  const isResolvedConflict = stored && !stored.unsent && 'resolved' in stored && stored.resolved;
  const rows: Map<string, AnyLocalRecord | undefined> = transaction.changes(type);
  rows.set(id, isResolvedConflict ? undefined : stored);
}
