import type { Change, Records, RecordType, VersionedChange } from '@jorakhata/domain/sync/records';
import type { Draft } from './draft';
import type { Held } from './tables';

type AnyHeld = Held<Records[RecordType]>;

/** Shows a local write, remembering the server's copy. Gives the version that the write is based on. */
export async function holdUnsent(
  draft: Draft,
  { type, record }: Change,
  seq: number,
): Promise<number> {
  const held = await draft.get(type, record.id);
  const version = held?.version ?? 0;
  const server = held?.unsent ? held.unsent.server : held;
  hold(draft, type, record.id, { ...record, version, unsent: { seq, server } });
  return version;
}

/** Takes pulled records in. One with an unsent write keeps showing that write. */
export async function holdPulled(draft: Draft, changes: readonly VersionedChange[]): Promise<void> {
  for (const type of new Set(changes.map((change) => change.type))) {
    const ofType = changes.filter((change) => change.type === type);
    const held = await draft.getMany(
      type,
      ofType.map(({ record }) => record.id),
    );
    ofType.forEach(({ record, version }, index) => {
      const local = held[index];
      const server = Object.assign(record, { version });
      hold(
        draft,
        type,
        record.id,
        local?.unsent ? { ...local, unsent: { ...local.unsent, server } } : server,
      );
    });
  }
}

/** Lets the server's copy, or its absence, take over from writes up to `seq`. */
export async function releaseUnsent(
  draft: Draft,
  changes: readonly Change[],
  seq: number,
): Promise<void> {
  for (const type of new Set(changes.map((change) => change.type))) {
    const ids = changes.filter((change) => change.type === type).map(({ record }) => record.id);
    for (const held of await draft.getMany(type, ids)) {
      if (held?.unsent && held.unsent.seq <= seq) hold(draft, type, held.id, held.unsent.server);
    }
  }
}

function hold(draft: Draft, type: RecordType, id: string, held: AnyHeld | undefined): void {
  // A resolved conflict is of no more use, and would otherwise be read at every start.
  const isSpent = held && !held.unsent && 'resolved' in held && held.resolved;
  const rows: Map<string, AnyHeld | undefined> = draft.changes(type);
  rows.set(id, isSpent ? undefined : held);
}
