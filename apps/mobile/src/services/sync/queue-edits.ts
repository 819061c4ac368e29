import { type BookDocument, itemsOf } from '@jorakhata/domain/documents/document';
import { earlierValuesOf, mergeEdit } from '@jorakhata/domain/sync/field-edits';
import {
  isMergedByField,
  type OwnChange,
  ownChangeSchema,
} from '@jorakhata/domain/sync/own-records';
import type { WriteBasis } from '@jorakhata/domain/sync/protocol';
import { changeOf } from '@jorakhata/domain/sync/records';
import { queueWrite } from '@/database/outbox';
import type { BooksState } from '@/database/state';
import type { Transaction } from '@/database/transaction';

interface OpenAction {
  transaction: Transaction;
  state: BooksState;
}

export interface EditOrigin<Edited = OwnChange['record']> {
  /** The copy that a form opened. Only what differs from it is saved. */
  opened?: Edited;
  /** The app made the edit by itself, so it gives way to a person's and is never up for review. */
  isHousekeeping?: boolean;
}

export type Versioned<Stored> = Stored & { version: number };

/** The copy that a form opened, or null if it opened blank. A change since then is a conflict. */
export type OpenedDocument = Versioned<BookDocument> | null;

/** Queues a record with the earlier values of what changed, for the server to merge by. */
export function queueEdit(
  { transaction, state }: OpenAction,
  edited: OwnChange,
  stored: OwnChange['record'] | undefined,
  { opened, isHousekeeping }: EditOrigin,
): Promise<void> {
  const { type, record } = edited;
  if (!stored || !isMergedByField(type)) return queueWrite(transaction, edited);

  const was = earlierValuesOf(changeOf(type, opened ?? stored).record, record);
  const merged = opened && mergeEdit({ record: stored }, { record, was }).record;
  const write = merged ? ownChangeSchema.parse({ type, record: merged }) : edited;
  // A change of unit rests on every stock move that the phone has pulled, not only on the product.
  const baseVersion = 'unit' in was ? state.position.cursor : undefined;
  return queueWrite(transaction, write, { baseVersion, was, isHousekeeping });
}

export function queueDocument(
  action: OpenAction,
  record: BookDocument,
  opened: OpenedDocument | undefined,
): Promise<void> {
  return queueWrite(
    action.transaction,
    { type: 'document', record },
    { baseVersion: opened === null ? 0 : opened?.version, units: unitsOf(action, record) },
  );
}

/** The units that a document's quantities are in. They go with it, as another phone may change them. */
export function unitsOf(
  { transaction, state }: OpenAction,
  document: BookDocument,
): WriteBasis['units'] {
  const saved = transaction.changes('product');
  const units = itemsOf(document).map(
    ({ productId = '' }) => (saved.get(productId) ?? state.product.get(productId))?.unit ?? null,
  );
  return units.length > 0 ? units : undefined;
}
