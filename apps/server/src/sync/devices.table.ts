import type { UntakenWrite } from '@jorakhata/domain/sync/protocol';
import type { RefusalCode } from '@jorakhata/domain/sync/refusal';
import { foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userColumn } from '../books/users.table';
import { wholeNumber } from '../database/columns';

/**
 * The last write processed from each run of the app, so that a repeated push changes nothing.
 * Both tables are keyed by run, since a copied phone shares its device id but none of its later runs.
 */
export const devices = pgTable(
  'devices',
  { ownerId: userColumn(), id: uuid().notNull(), lastSeq: wholeNumber().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);

/** The writes that were refused or lost a conflict, so that a repeat gets the same answer. */
export const untakenWrites = pgTable(
  'untaken_writes',
  {
    ownerId: uuid().notNull(),
    deviceId: uuid().notNull(),
    seq: wholeNumber().notNull(),
    status: integer().$type<UntakenWrite['status']>().notNull(),
    code: text().$type<RefusalCode>(),
    message: text(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.deviceId, table.seq] }),
    foreignKey({
      name: 'write_of_device',
      columns: [table.ownerId, table.deviceId],
      foreignColumns: [devices.ownerId, devices.id],
    }).onDelete('cascade'),
  ],
);
