import { type Instant, lastInstantOf } from '@jorakhata/domain/calendar';
import {
  asPrivate,
  asProposed,
  type BookDocument,
  canBePrivate,
  documentSchema,
  isAgreed,
  isLinked,
  isOrder,
  isPartyDocument,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import { ownChangeSchema, type OwnType } from '@jorakhata/domain/sync/own-records';
import { type Change, changeOf, type Records } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { queueRequest, updateSyncPosition } from '@/database/outbox';
import type { BooksState } from '@/database/state';
import { skipDamaged } from '@/database/storage/damage';
import type { LocalRecord, QueuedRequest } from '@/database/tables';
import type { Transaction } from '@/database/transaction';
import { reversedReturnLike } from './counter/corrections';
import { withReceiptNo } from './counter/receipt-numbers';
import type { ShopSession } from './shop-session';
import { withLineDates } from './stock/line-dates';
import {
  type EditOrigin,
  type OpenedDocument,
  queueDocument,
  queueEdit,
  unitsOf,
} from './sync/queue-edits';
import { queuePhotos } from './sync/queue-photos';
import { withKnownDeliveries } from './trade/deliveries/known-deliveries';
import { linkForSave, proposalCallOf } from './trade/proposal-call';

type Optional<Value, Key extends keyof Value> = Value extends unknown
  ? Omit<Value, Key> & Partial<Pick<Value, Key>>
  : never;

/** A record as a form makes it. Its times are filled in when it is saved. */
export type RecordInput<Type extends OwnType> = Optional<Records[Type], 'updatedAt'>;
export type DocumentInput<Document extends BookDocument = BookDocument> = Optional<
  Document,
  'updatedAt' | 'occurredAt' | 'deleted'
> & {
  opened?: OpenedDocument;
  /** When the user says that it happened. */
  timedAt?: Instant;
};

/** Runs one thing that the user did. All that it saves and queues is stored together or not at all. */
export function runAction<Result>(
  shop: ShopSession,
  work: (action: Action) => Result | Promise<Result>,
): Promise<Result> {
  return attempt(shop, work).catch((error: unknown) => {
    // Finding damage starts a repair, and the second attempt waits for it.
    skipDamaged(error);
    return attempt(shop, work);
  });
}

function attempt<Result>(
  shop: ShopSession,
  work: (action: Action) => Result | Promise<Result>,
): Promise<Result> {
  return shop.books.transact(async (transaction, state) => {
    const action = new Action(shop, transaction, state);
    const result = await work(action);
    await queuePhotos(shop, transaction);
    // The clock's log is stored with what it dated, so that a correction after a restart finds it.
    if (
      transaction.hasChanged('outbox') ||
      shop.clock.read().gaps !== state.position.clockLog?.gaps
    )
      await updateSyncPosition(transaction, () => shop.clock.toStored());
    return result;
  });
}

export class Action {
  private lastEventTime = 0;

  constructor(
    readonly shop: ShopSession,
    readonly transaction: Transaction,
    /** The books as they were when the action began. */
    readonly state: BooksState,
  ) {}

  async save<Type extends Exclude<OwnType, 'document'>>(
    type: Type,
    input: RecordInput<Type> & { id: string },
    origin: EditOrigin<Records[Type]> = {},
  ): Promise<void> {
    const stored = await this.transaction.get(type, input.id);
    const record = { ...input, updatedAt: this.editTime(stored) };
    await queueEdit(this, ownChangeSchema.parse({ type, record }), stored, origin);
  }

  /**
   * The one way to add, edit or void a document. With a linked contact, adding sends a proposal
   * (an order, if `linkState` says so), editing a waiting one revises it, and voiding cancels it.
   */
  async saveDocument(input: DocumentInput): Promise<void> {
    const { opened } = input;
    const previous = await this.transaction.get('document', input.id);
    if (previous && isOrder(previous) && previous.kind !== input.kind)
      throw new Refusal('stale', 'The order has been promised since');
    if (opened?.deleted === false && previous?.deleted && !input.deleted)
      throw new Refusal('deleted', 'It was deleted while the form was open');
    const replaced = previous ?? (await reversedReturnLike(this.transaction, input));
    const times = {
      occurredAt: this.eventTime(input, replaced),
      updatedAt: this.editTime(previous),
    };
    const numbered = await withReceiptNo(this, input, previous);
    const parsed = documentSchema.parse({
      ...numbered,
      deleted: input.deleted ?? false,
      ...times,
    });
    const dated = await withLineDates(this, parsed, previous);
    const document = await withKnownDeliveries(this.transaction, dated, previous);
    if (!isPartyDocument(document)) return queueDocument(this, document, opened);
    if (previous && isPartyDocument(previous) && isLinked(previous))
      return this.changeProposal(previous, document, opened);

    const link = linkForSave(this.state, document.contactId, previous);
    if (!link || document.deleted) {
      if (!canBePrivate(document)) throw new Refusal('notLinked', 'The contact is not linked');
      return queueDocument(this, asPrivate(document), opened);
    }

    if (previous) return queueDocument(this, asProposed(document, link.id), opened);
    const { request, expected } = proposalCallOf(document, link.id, unitsOf(this, document));
    return this.request(request, expected);
  }

  /** Queues a call. The `expected` records show at once, until the server's own replace them. */
  request(request: QueuedRequest, expected: Change[] = []): Promise<void> {
    return queueRequest(this.transaction, request, expected);
  }

  /** Keeps a value on this phone only. `undefined` forgets it. */
  keepLocally(key: string, value: unknown): void {
    this.transaction.set('local', key, value);
  }

  /** The revision that a proposal will be at once this phone's queued revisions have been sent. */
  revisionOf(proposalId: string): number {
    const queued = [...this.state.requests.values()].findLast(
      ({ subjectId, revision }) => subjectId === proposalId && revision !== undefined,
    );
    return queued?.revision ?? this.state.openProposals.get(proposalId)?.revision ?? 1;
  }

  private changeProposal(
    previous: PartyDocument & LocalRecord<BookDocument>,
    document: PartyDocument,
    opened: OpenedDocument | undefined,
  ): Promise<void> {
    const { id, linkId, linkState, recordedBy, contactId } = previous;
    if (isAgreed(previous) || document.contactId !== contactId) {
      throw new Refusal('linkedRecord', 'A linked record changes only through a counter-entry');
    }
    if (previous.deleted) throw new Refusal('stale', 'The proposal is closed');

    const revision = this.revisionOf(id);
    const record = { ...document, linkId, linkState, recordedBy };
    const edited = opened ?? (previous.unsent && revision > 1 ? previous : undefined);
    const base = edited && changeOf('document', edited).record;
    const request = document.deleted
      ? { action: 'cancel', body: { revision } }
      : {
          action: 'revise',
          body: { revision, document: record, base, units: unitsOf(this, record) },
          revision: revision + 1,
        };
    const path = `/links/orders/${id}/${request.action}`;
    return this.request({ ...request, subjectId: id, path }, [{ type: 'document', record }]);
  }

  /** Always later than the copy being edited, whatever this phone's clock says. */
  editTime(previous: { updatedAt: Instant } | undefined): Instant {
    return Math.max(this.shop.clock.now(), (previous?.updatedAt ?? 0) + 1);
  }

  /**
   * When a document happened: as the user says, else kept on edit, else the end of a past day, else
   * after all its goods' moves.
   */
  eventTime(input: DocumentInput, previous: BookDocument | undefined): Instant {
    const { clock } = this.shop;
    if (input.timedAt !== undefined) return input.timedAt;
    if (previous?.date === input.date) return previous.occurredAt;
    if (!previous && input.occurredAt !== undefined) return input.occurredAt;
    if (input.date < clock.today()) return Math.max(0, lastInstantOf(input.date));

    const lines: readonly { productId?: string }[] = 'items' in input ? input.items : [];
    const lastMoveTimes = lines.map(
      ({ productId = '' }) => this.state.stock.get(productId)?.lastMovedAt ?? 0,
    );
    this.lastEventTime = Math.max(clock.now(), 1 + Math.max(this.lastEventTime, ...lastMoveTimes));
    return this.lastEventTime;
  }
}
