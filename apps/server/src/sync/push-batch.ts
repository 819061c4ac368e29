import { asPrivate, isLinked, isPartyDocument } from '@jorakhata/domain/documents/document';
import { type Conflict, resolveConflict } from '@jorakhata/domain/sync/conflict';
import { type OwnChange, ownChangeSchema, type OwnType } from '@jorakhata/domain/sync/own-records';
import type { Write, WriteResult } from '@jorakhata/domain/sync/protocol';
import type { Change, Records } from '@jorakhata/domain/sync/records';
import { referencesOf } from '@jorakhata/domain/sync/references';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { BooksTransaction } from '../books/books-transaction';
import { clampEventTime } from '../books/clamp-event-time';
import type { OwnedStore } from '../books/owned-store';
import type { Stored } from '../books/record-reader';
import { stores } from '../books/stores';
import type { Queries } from '../database/database';
import { invalidInput } from '../http/invalid';
import { announceProfile } from '../trade/link.store';
import { savePushedDocuments } from '../trade/pushed-documents';
import { returnClashes } from './return-clashes';

/** One type's records in a push: the stored copies, and the pushed ones that will replace them. */
class PushedRecords<Type extends OwnType> {
  readonly before = new Map<string, Stored<Records[Type]>>();
  readonly taken = new Map<string, Records[Type]>();
  private missing = new Set<string>();

  constructor(readonly store: OwnedStore<Type>) {}

  /** Loads the records being written. For those only referred to, it checks that they exist. */
  async load(
    queries: Queries,
    ownerId: string,
    writtenIds: string[],
    referencedIds: string[],
  ): Promise<void> {
    for (const stored of await this.store.byIds(queries, ownerId, writtenIds)) {
      this.before.set(stored.record.id, stored);
    }
    this.missing = await this.store.missing(queries, ownerId, referencedIds);
  }

  lacks(referencedId: string): boolean {
    return this.missing.has(referencedId) && !this.taken.has(referencedId);
  }
}

const changeSchema = z.compile(ownChangeSchema);

/** Checks a phone's writes one by one in memory, and then stores them with a few queries. */
export class PushBatch {
  private conflicts: Conflict[] = [];
  /** The documents that were written knowing that a partner would see them. */
  private readonly meantForPartner = new Set<string>();
  private readonly records: { [Type in OwnType]: PushedRecords<Type> } = {
    profile: new PushedRecords(stores.profile),
    contact: new PushedRecords(stores.contact),
    product: new PushedRecords(stores.product),
    mapping: new PushedRecords(stores.mapping),
    document: new PushedRecords(stores.document),
  };

  constructor(
    private readonly transaction: BooksTransaction,
    private readonly ownerId: string,
    private readonly deviceId: string,
  ) {}

  async take(writes: readonly Write[]): Promise<WriteResult[]> {
    const parsed = writes.map((write) => ({ write, ...changeSchema.safeParse(write) }));
    await this.load(parsed.flatMap(({ data }) => data ?? []));

    const verdicts = parsed.map(({ write, data, error }, index) => {
      if (error) return invalidInput(error.issues);
      // Clamp each write 1 ms after the one before, so that future times keep their order.
      const latest = this.transaction.now - (writes.length - 1 - index);
      return (
        this.refusalOf(data) ?? this.applyOrLose(this.cleaned(data, latest), write.baseVersion)
      );
    });
    const refused = new Map([...(await this.dropClashes()), ...(await this.save())]);

    return parsed.map(({ write: { seq }, data }, index) => {
      const late = data?.type === 'document' ? refused.get(data.record.id) : undefined;
      const verdict = late ?? verdicts[index];
      if (!(verdict instanceof Refusal)) return { seq, status: verdict === 'lost' ? 409 : 200 };
      return { seq, status: 422, refusal: { code: verdict.code, message: verdict.message } };
    });
  }

  private async load(changes: readonly OwnChange[]): Promise<void> {
    const { transaction, ownerId } = this;
    const references = changes.flatMap(referencesOf);
    for (const [name, records] of Object.entries(this.records)) {
      const written = changes.filter(({ type }) => type === name).map(({ record }) => record.id);
      const named = references.filter(({ type }) => type === name).map(({ id }) => id);
      await records.load(transaction.queries, ownerId, written, named);
    }
  }

  private refusalOf(change: OwnChange): Refusal | undefined {
    const missing = referencesOf(change).find(({ type, id }) => this.records[type].lacks(id));
    if (missing) {
      const code = missing.type === 'contact' ? 'missingContact' : 'missingProduct';
      return new Refusal(code, `There is no ${missing.type} ${missing.id}`);
    }
    if (change.type === 'profile' && change.record.id !== this.ownerId) {
      return new Refusal('invalid', "A profile has its user's id");
    }
    const stored = change.type === 'document' && this.records.document.before.get(change.record.id);
    if (stored && isLinked(stored.record)) {
      return new Refusal('linkedRecord', 'A linked record changes only through a proposal');
    }
    return undefined;
  }

  /** Clamps the record's times, and drops the link fields, which are the server's to set. */
  private cleaned(change: OwnChange, latest: number): OwnChange {
    change.record.updatedAt = Math.min(change.record.updatedAt, latest);
    if (change.type !== 'document') return change;

    if (isLinked(change.record)) this.meantForPartner.add(change.record.id);
    const own = isPartyDocument(change.record) ? asPrivate(change.record) : change.record;
    const stored = this.records.document.before.get(own.id)?.record;
    return { type: 'document', record: clampEventTime(own, latest, stored) };
  }

  private applyOrLose<Type extends OwnType>(
    { type, record }: Change<Type>,
    baseVersion: number,
  ): 'taken' | 'lost' {
    const { before, taken } = this.records[type];
    const stored = taken.has(record.id) ? undefined : before.get(record.id);
    const incoming = { version: baseVersion, deviceId: this.deviceId, updatedAt: record.updatedAt };
    const outcome = stored
      ? resolveConflict({ ...stored, updatedAt: stored.record.updatedAt }, incoming)
      : 'follows';

    if (stored && outcome !== 'follows' && !hasSameContent(stored.record, record)) {
      const lost = changeSchema.parse({
        type,
        record: outcome === 'wins' ? stored.record : record,
      });
      this.conflicts.push({
        id: randomUUID(),
        updatedAt: this.transaction.now,
        lost,
        resolved: false,
      });
    }
    if (outcome === 'loses') return 'lost';
    taken.set(record.id, record);
    return 'taken';
  }

  /** Drops the pushed bills and returns that contradict each other, and returns their refusals. */
  private async dropClashes(): Promise<Map<string, Refusal>> {
    const { before, taken } = this.records.document;
    const { queries } = this.transaction;
    const clashes = await returnClashes(queries, this.ownerId, [...taken.values()], before);
    for (const id of clashes.keys()) taken.delete(id);
    this.conflicts = this.conflicts.filter(({ lost }) => !clashes.has(lost.record.id));
    return clashes;
  }

  /** Stores the batch. Returns refusals for the documents that could not become proposals. */
  private async save(): Promise<Map<string, Refusal>> {
    const { transaction, ownerId, deviceId, meantForPartner } = this;
    for (const type of ['profile', 'contact', 'product', 'mapping'] as const)
      await this.saveType(type);
    await stores.conflict.save(transaction, ownerId, this.conflicts);
    if (this.records.profile.taken.size > 0) await announceProfile(transaction, ownerId);

    const { before, taken } = this.records.document;
    const pushed = [...taken.values()].map((document) => ({
      document,
      stored: before.get(document.id)?.record,
      isMeantForPartner: meantForPartner.has(document.id),
    }));
    return savePushedDocuments(transaction, ownerId, deviceId, pushed);
  }

  private saveType<Type extends OwnType>(type: Type): Promise<void> {
    const { store, taken } = this.records[type];
    return store.save(this.transaction, this.ownerId, [...taken.values()], this.deviceId);
  }
}

/** Two phones that made the same change leave nothing to review. */
function hasSameContent(a: object, b: object): boolean {
  return JSON.stringify({ ...a, updatedAt: 0 }) === JSON.stringify({ ...b, updatedAt: 0 });
}
