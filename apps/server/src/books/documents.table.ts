import { LINK_STATES } from '@jorakhata/domain/documents/base';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isDeclaredValue, wholeNumber } from '../database/columns';
import { ownedColumns, ownedKeys } from './owned-columns';

/** Entries, bills, returns, orders, expenses, counts and adjustments. A kind fills its own columns. */
export const documents = pgTable(
  'documents',
  {
    ...ownedColumns,
    kind: text().notNull(),
    date: date().notNull(),
    occurredAt: wholeNumber().notNull(),
    note: text(),
    deleted: boolean().notNull(),

    contactId: uuid(),
    reference: text(),
    correctsId: uuid(),
    paysForId: uuid(),
    /** The document's ledger entry, from its effects: positive for Gave, null when it has none. */
    ledgerPaisa: wholeNumber(),

    linkId: uuid(),
    linkState: text({ enum: LINK_STATES }),
    recordedBy: text(),
    reversedById: uuid(),
    hasOwnLines: boolean(),
    mergedIntoId: uuid(),
    correctedById: uuid(),
    postedPaisa: wholeNumber(),

    /** A correction's two versions of its original, kept as they were sent. */
    before: jsonb(),
    after: jsonb(),
    countedIds: uuid().array(),

    direction: text(),
    amountPaisa: wholeNumber(),
    feePaisa: wholeNumber(),
    mode: text(),
    source: text(),
    photoId: uuid(),
    category: text(),
    reason: text(),

    receiptNo: text(),
    discountPaisa: wholeNumber(),
    totalPaisa: wholeNumber(),
    paidPaisa: wholeNumber(),
    mobilePaisa: wholeNumber(),
    deliveredAt: wholeNumber(),

    orderId: uuid(),
    knownDeliveryIds: uuid().array(),
    dueOn: date(),
    isClosed: boolean(),
    promisedInLinkId: uuid(),
  },
  (table) => [
    ...ownedKeys(table),
    index().on(table.ownerId, table.contactId, table.date).where(isNotNull(table.contactId)),
    index().on(table.ownerId, table.correctsId).where(isNotNull(table.correctsId)),
    index().on(table.ownerId, table.orderId).where(isNotNull(table.orderId)),
    check('link_state', isDeclaredValue(table.linkState, LINK_STATES)),
    check('linked_as_a_whole', sql`(${table.linkId} is null) = (${table.linkState} is null)`),
    check('entry_has_contact', sql`${table.ledgerPaisa} is null or ${table.contactId} is not null`),
    check(
      'bill_amounts',
      sql`least(${table.totalPaisa}, ${table.paidPaisa}, ${table.discountPaisa}) >= 0`,
    ),
  ],
);

export const documentItems = pgTable(
  'document_items',
  {
    ownerId: uuid().notNull(),
    parentId: uuid().notNull(),
    position: integer().notNull(),
    productId: uuid(),
    name: text(),
    unit: text(),
    factor: wholeNumber(),
    factorPer: wholeNumber(),
    qty: wholeNumber(),
    freeQty: wholeNumber(),
    freeUnit: text(),
    freePerUnit: wholeNumber(),
    unitPricePaisa: wholeNumber(),
    totalPaisa: wholeNumber(),
    /** A cost that was typed in a count. */
    unitCostPaisa: wholeNumber(),
    partnerItem: text(),
    countedAt: wholeNumber(),
    expiresOn: date(),
    expiryShares: jsonb(),
    replacesDate: text(),
    shelfLifeDays: integer(),
    itemIndex: integer(),
    reason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.parentId, table.position] }),
    foreignKey({
      name: 'item_of_document',
      columns: [table.ownerId, table.parentId],
      foreignColumns: [documents.ownerId, documents.id],
    }).onDelete('cascade'),
  ],
);
