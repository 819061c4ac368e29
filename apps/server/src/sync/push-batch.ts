import {
  asPrivate,
  isLinked,
  isPartyDocument,
  wasMerged,
} from '@jorakhata/domain/documents/document';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Conflict } from '@jorakhata/domain/sync/conflict';
import {
  isMergedByField,
  type OwnChange,
  ownChangeSchema,
  type OwnType,
} from '@jorakhata/domain/sync/own-records';
import type { Write, WriteBasis, UntakenWrite } from '@jorakhata/domain/sync/protocol';
import type { Change } from '@jorakhata/domain/sync/records';
import { referencesOf } from '@jorakhata/domain/sync/references';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { BooksTransaction } from '../books/books-transaction';
import { clampEventTime } from '../books/clamp-event-time';
import { stores } from '../books/stores';
import { inOneStatement } from '../database/one-statement';
import { invalidInput } from '../http/invalid';
import { withdrawMisaddressed } from '../trade/link-numbers';
import { announceProfile } from '../trade/link.store';
import { savePushedDocuments } from '../trade/pushed-documents';
import { PushedRecords } from './pushed-records';
import { returnClashes } from './return-clashes';
import { type PushedWrite, UnitGuard } from './unit-guard';

const changeSchema = z.compile(ownChangeSchema);

/** Checks a phone's writes one by one in memory, and then stores them with a few queries. */
export class PushBatch {
  private conflicts: Conflict[] = [];
  /** The documents that were written knowing that a partner would see them. */
  private readonly meantForPartner = new Set<string>();
  private readonly records: { [Type in OwnType]: PushedRecords<Type> } = {
    profile: new PushedRecords('profile', stores.profile),
    contact: new PushedRecords('contact', stores.contact),
    product: new PushedRecords('product', stores.product),
    mapping: new PushedRecords('mapping', stores.mapping),
    document: new PushedRecords('document', stores.document),
  };
  private readonly units = new UnitGuard(this.records.product, this.records.document, (copy) =>
    this.keepForReview(copy),
  );

  constructor(
    private readonly transaction: BooksTransaction,
    private readonly ownerId: string,
    private readonly deviceId: string,
  ) {}

  async take(writes: readonly Write[]): Promise<UntakenWrite[]> {
    const parsed = writes.map((write) => ({ write, ...changeSchema.safeParse(write) }));
    await this.load(
      parsed.flatMap(({ write, data }) => (data ? { change: data, basis: write } : [])),
    );

    const verdicts = parsed.map(({ write, data, error }, index) => {
      if (error) return invalidInput(error.issues);
      // Clamp each write 1 ms after the one before, so that future times keep their order.
      const latest = this.transaction.now - (writes.length - 1 - index);
      return (
        this.refusalOf(data) ??
        this.units.admit({ change: data, basis: write }, this.deviceId) ??
        this.apply(this.cleaned(data, latest), write)
      );
    });
    const refused = new Map([...(await this.dropClashes()), ...(await this.save())]);

    return parsed.flatMap(({ write: { seq }, data }, index): UntakenWrite | [] => {
      const late = data?.type === 'document' ? refused.get(data.record.id) : undefined;
      const verdict = late ?? verdicts[index];
      if (!(verdict instanceof Refusal)) return verdict === 'lost' ? { seq, status: 409 } : [];
      return { seq, status: 422, refusal: { code: verdict.code, message: verdict.message } };
    });
  }

  private async load(writes: readonly PushedWrite[]): Promise<void> {
    const { ownerId } = this;
    const { queries } = this.transaction;
    const changes = writes.map(({ change }) => change);
    const references = changes.flatMap(referencesOf);
    const named = (name: OwnType): string[] =>
      references.filter(({ type }) => type === name).map(({ id }) => id);
    const written = (name: string): string[] =>
      changes.filter(({ type }) => type === name).map(({ record }) => record.id);
    const [contactIds, productIds] = await inOneStatement(queries, () => [
      stores.contact.missing(queries, ownerId, named('contact')),
      UnitGuard.doubtfulProducts(queries, ownerId, named('product'), writes),
      ...Object.entries(this.records).map(([name, records]) =>
        records.load(queries, ownerId, written(name)),
      ),
    ]);
    await this.records.contact.loadDoubtful(queries, ownerId, contactIds);
    await this.records.product.loadDoubtful(queries, ownerId, productIds);
    await this.units.load(queries, ownerId, writes);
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
    if (stored && (isLinked(stored.record) || wasMerged(stored.record))) {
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

  private apply<Type extends OwnType>(
    { type, record }: Change<Type>,
    basis: WriteBasis,
  ): 'taken' | 'lost' | Refusal {
    const records = this.records[type];
    const current = basis.was && isMergedByField(type) && records.current(record.id);
    const { verdict, loser } = current
      ? records.merge(current, record, basis)
      : records.replace(record, basis.baseVersion, this.deviceId);
    if (!loser) return verdict;

    // The losing copy's merged lists may exceed the schema's limits. The pushed record is kept then.
    const kept = changeSchema.safeParse({ type, record: loser.record }).data;
    const lost = kept ?? changeSchema.parse({ type, record });
    this.keepForReview({ lost, lostFields: loser.fields });
    return verdict;
  }

  private keepForReview(copy: Pick<Conflict, 'lost' | 'lostFields' | 'cause'>): void {
    const updatedAt = this.transaction.now;
    this.conflicts.push({ ...copy, id: randomUUID(), updatedAt, resolved: false });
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

  private renumberedContacts(): Contact[] {
    const { before, taken } = this.records.contact;
    return [...taken.values()].filter(
      ({ id, phone }) => (before.get(id)?.record.phone ?? phone) !== phone,
    );
  }

  /** Stores the batch. Returns refusals for the documents that could not become proposals. */
  private async save(): Promise<Map<string, Refusal>> {
    const { transaction, ownerId, deviceId, meantForPartner } = this;
    for (const type of ['profile', 'contact', 'product', 'mapping'] as const)
      await this.records[type].save(transaction, ownerId, deviceId);
    await stores.conflict.save(transaction, ownerId, this.conflicts);
    if (this.records.profile.taken.size > 0) await announceProfile(transaction, ownerId);
    await withdrawMisaddressed(transaction, ownerId, this.renumberedContacts());

    const { before, taken } = this.records.document;
    const pushed = [...taken.values()].map((document) => ({
      document,
      stored: before.get(document.id)?.record,
      isMeantForPartner: meantForPartner.has(document.id),
    }));
    return savePushedDocuments(transaction, ownerId, deviceId, pushed);
  }
}
