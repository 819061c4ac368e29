import { asPrivate, isLinked, isPartyDocument } from '@jorakhata/domain/documents/document';
import { type Conflict, contest } from '@jorakhata/domain/sync/conflict';
import { type OwnChange, ownChangeSchema, type OwnType } from '@jorakhata/domain/sync/own-records';
import type { Write, WriteResult } from '@jorakhata/domain/sync/protocol';
import type { Change } from '@jorakhata/domain/sync/records';
import { referencesOf } from '@jorakhata/domain/sync/references';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { BooksTransaction } from '../books/books-transaction';
import { clampEventTime } from '../books/clamp';
import { stores } from '../books/stores';
import { invalid } from '../http/invalid';
import { announceProfile } from '../trade/link.store';
import { savePushedDocuments } from '../trade/pushed-documents';
import { Copies } from './copies';
import { returnClashes } from './return-clashes';

const changeSchema = z.compile(ownChangeSchema);

/** Judges a phone's writes one by one in memory, and then stores them with a few queries. */
export class PushBatch {
  private conflicts: Conflict[] = [];
  /** The documents that were written knowing that a partner would see them. */
  private readonly meantForPartner = new Set<string>();
  private readonly copies: { [Type in OwnType]: Copies<Type> } = {
    profile: new Copies(stores.profile),
    contact: new Copies(stores.contact),
    product: new Copies(stores.product),
    mapping: new Copies(stores.mapping),
    document: new Copies(stores.document),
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
      if (error) return invalid(error.issues);
      // Times from the future keep their order in the queue.
      const latest = this.transaction.now - (writes.length - 1 - index);
      return this.refusalOf(data) ?? this.judge(this.cleaned(data, latest), write.baseVersion);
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
    for (const [name, copies] of Object.entries(this.copies)) {
      const written = changes.filter(({ type }) => type === name).map(({ record }) => record.id);
      const named = references.filter(({ type }) => type === name).map(({ id }) => id);
      await copies.load(transaction.queries, ownerId, written, named);
    }
  }

  private refusalOf(change: OwnChange): Refusal | undefined {
    const missing = referencesOf(change).find(({ type, id }) => this.copies[type].lacks(id));
    if (missing) {
      const code = missing.type === 'contact' ? 'missingContact' : 'missingProduct';
      return new Refusal(code, `There is no ${missing.type} ${missing.id}`);
    }
    if (change.type === 'profile' && change.record.id !== this.ownerId) {
      return new Refusal('invalid', "A profile has its user's id");
    }
    const stored = change.type === 'document' && this.copies.document.before.get(change.record.id);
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
    const stored = this.copies.document.before.get(own.id)?.record;
    return { type: 'document', record: clampEventTime(own, latest, stored) };
  }

  private judge<Type extends OwnType>(
    { type, record }: Change<Type>,
    baseVersion: number,
  ): 'taken' | 'lost' {
    const { before, taken } = this.copies[type];
    const stored = taken.has(record.id) ? undefined : before.get(record.id);
    const incoming = { version: baseVersion, deviceId: this.deviceId, updatedAt: record.updatedAt };
    const outcome = stored
      ? contest({ ...stored, updatedAt: stored.record.updatedAt }, incoming)
      : 'follows';

    if (stored && outcome !== 'follows' && !saysTheSame(stored.record, record)) {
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

  /** Takes back the bills and returns that would not agree, and gives their refusals. */
  private async dropClashes(): Promise<Map<string, Refusal>> {
    const { before, taken } = this.copies.document;
    const { queries } = this.transaction;
    const clashes = await returnClashes(queries, this.ownerId, [...taken.values()], before);
    for (const id of clashes.keys()) taken.delete(id);
    this.conflicts = this.conflicts.filter(({ lost }) => !clashes.has(lost.record.id));
    return clashes;
  }

  /** Gives the documents that had to become proposals and could not. */
  private async save(): Promise<Map<string, Refusal>> {
    const { transaction, ownerId, deviceId, meantForPartner } = this;
    for (const type of ['profile', 'contact', 'product', 'mapping'] as const)
      await this.saveType(type);
    await stores.conflict.save(transaction, ownerId, this.conflicts);
    if (this.copies.profile.taken.size > 0) await announceProfile(transaction, ownerId);

    const { before, taken } = this.copies.document;
    const pushed = [...taken.values()].map((document) => ({
      document,
      stored: before.get(document.id)?.record,
      isMeantForPartner: meantForPartner.has(document.id),
    }));
    return savePushedDocuments(transaction, ownerId, deviceId, pushed);
  }

  private saveType<Type extends OwnType>(type: Type): Promise<void> {
    const { store, taken } = this.copies[type];
    return store.save(this.transaction, this.ownerId, [...taken.values()], this.deviceId);
  }
}

/** Two phones that made the same change leave nothing to review. */
function saysTheSame(a: object, b: object): boolean {
  return JSON.stringify({ ...a, updatedAt: 0 }) === JSON.stringify({ ...b, updatedAt: 0 });
}
