import { CONTACT_TYPES, PRICE_LISTS } from '@jorakhata/domain/ledger/contact';
import { LANGUAGES } from '@jorakhata/domain/text/language';
import { isNotNull, type SQL, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  type PgColumn,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isDeclaredValue, wholeNumber } from '../database/columns';
import { ownedColumns, ownedKeys } from './owned-columns';

/** For records whose edits are merged field by field. The `EditLog` stays on the server. */
const mergedColumns = { ...ownedColumns, editLog: jsonb() };

export const profiles = pgTable(
  'profiles',
  {
    ...mergedColumns,
    name: text().notNull(),
    businessName: text(),
    address: text(),
    shopPhone: text(),
    language: text({ enum: LANGUAGES }).notNull(),
    catalogPublished: boolean().notNull(),
  },
  (table) => [...ownedKeys(table), check('one_profile', sql`${table.id} = ${table.ownerId}`)],
);

export const contacts = pgTable(
  'contacts',
  {
    ...mergedColumns,
    name: text().notNull(),
    phone: text(),
    type: text({ enum: CONTACT_TYPES }).notNull(),
    collectionDate: date(),
    clearedDate: jsonb(),
    priceList: text({ enum: PRICE_LISTS }),
    /** Always read whole, with the contact. */
    ownPrices: jsonb(),
    creditLimitPaisa: wholeNumber(),
    archived: boolean().notNull(),
  },
  (table) => [
    ...ownedKeys(table),
    check('contact_type', isDeclaredValue(table.type, CONTACT_TYPES)),
  ],
);

export const products = pgTable(
  'products',
  {
    ...mergedColumns,
    name: text().notNull(),
    formerNames: text().array(),
    unit: text().notNull(),
    salePricePaisa: wholeNumber().notNull(),
    wholesalePricePaisa: wholeNumber(),
    lowStockAt: wholeNumber(),
    lowStockOff: boolean(),
    hasExpiry: boolean(),
    shelfLifeDays: integer(),
    category: text(),
    sku: text(),
    photoId: uuid(),
    barcodes: text().array().notNull(),
    published: boolean().notNull(),
    archived: boolean().notNull(),
    removed: boolean(),
  },
  (table) => [...ownedKeys(table), check('product_price', sql`${table.salePricePaisa} >= 0`)],
);

export const productPacks = pgTable(
  'product_packs',
  {
    ownerId: uuid().notNull(),
    parentId: uuid().notNull(),
    position: integer().notNull(),
    name: text().notNull(),
    factor: wholeNumber().notNull(),
    pricePaisa: wholeNumber().notNull(),
    wholesalePricePaisa: wholeNumber(),
    barcodes: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.parentId, table.position] }),
    foreignKey({
      name: 'pack_of_product',
      columns: [table.ownerId, table.parentId],
      foreignColumns: [products.ownerId, products.id],
    }).onDelete('cascade'),
    check('pack_factor', sql`${table.factor} > 0`),
  ],
);

export function productInItemKey(itemKey: PgColumn): SQL {
  return sql`split_part(${itemKey}, '/', 1)`;
}

export const mappings = pgTable(
  'mappings',
  {
    ...ownedColumns,
    contactId: uuid().notNull(),
    partnerItem: text().notNull(),
    partnerName: text().notNull(),
    partnerUnit: text().notNull(),
    productId: uuid().notNull(),
    factor: wholeNumber().notNull(),
    factorPer: wholeNumber(),
    cleared: boolean(),
  },
  (table) => [
    ...ownedKeys(table),
    // The conditions are always true. They stop PostgreSQL choosing these for a look-up by id.
    index().on(table.ownerId, table.productId).where(isNotNull(table.productId)),
    index('mappings_by_partner_product')
      .on(table.ownerId, productInItemKey(table.partnerItem))
      .where(isNotNull(table.partnerItem)),
    check('mapping_factor', sql`${table.factor} > 0`),
  ],
);

export const conflicts = pgTable(
  'conflicts',
  {
    ...ownedColumns,
    /** The whole losing record, of any type. Nothing queries inside it. */
    lost: jsonb().notNull(),
    lostFields: text().array(),
    cause: text(),
    resolved: boolean().notNull(),
  },
  ownedKeys,
);
