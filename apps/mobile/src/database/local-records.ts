import type { Change, Records, RecordType, VersionedChange } from '@jorakhata/domain/sync/records';
import type { LocalRecord } from './tables';
import type { Transaction } from './transaction';

type AnyHeld = LocalRecord<Records[RecordType]>;

/** Shows a local write, remembering the server's copy. Gives the version that the write is based on. */
export async function holdUnsent(
  transaction: Transaction,
  { type, record }: Change,
  seq: number,
): Promise<number> {
  const held = await transaction.get(type, record.id);
  const version = held?.version ?? 0;
  const server = held?.unsent ? held.unsent.server : held;
  hold(transaction, type, record.id, { ...record, version, unsent: { seq, server } });
  return version;
}

/** Takes pulled records in. One with an unsent write keeps showing that write. */
export async function holdPulled(
  transaction: Transaction,
  changes: readonly VersionedChange[],
): Promise<void> {
  for (const type of new Set(changes.map((change) => change.type))) {
    const ofType = changes.filter((change) => change.type === type);
    const held = await transaction.getMany(
      type,
      ofType.map(({ record }) => record.id),
    );
    ofType.forEach(({ record, version }, index) => {
      const local = held[index];
      const server = Object.assign(record, { version });
      hold(
        transaction,
        type,
        record.id,
        local?.unsent ? { ...local, unsent: { ...local.unsent, server } } : server,
      );
    });
  }
}

/** Lets the server's copy, or its absence, take over from writes up to `seq`. */
export async function releaseUnsent(
  transaction: Transaction,
  changes: readonly Change[],
  seq: number,
): Promise<void> {
  for (const type of new Set(changes.map((change) => change.type))) {
    const ids = changes.filter((change) => change.type === type).map(({ record }) => record.id);
    for (const held of await transaction.getMany(type, ids)) {
      if (held?.unsent && held.unsent.seq <= seq)
        hold(transaction, type, held.id, held.unsent.server);
    }
  }
}

function hold(
  transaction: Transaction,
  type: RecordType,
  id: string,
  held: AnyHeld | undefined,
): void {
  // A resolved conflict is of no more use, and would otherwise be read at every start.
  const isSpent = held && !held.unsent && 'resolved' in held && held.resolved;
  const rows: Map<string, AnyHeld | undefined> = transaction.changes(type);
  rows.set(id, isSpent ? undefined : held);
}
