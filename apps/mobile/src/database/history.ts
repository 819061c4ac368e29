import type { Day, Instant } from '@jorakhata/domain/calendar';
import {
  type BookDocument,
  isPartyDocument,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { applyChange, type StockChange, type StockLevel } from '@jorakhata/domain/stock/level';
import type { Books } from './books';
import type { DaybookList } from './indexes/days';
import { levelBeforeMove } from './indexes/moves';
import {
  fromSortableKey,
  idAfterDay,
  type LedgerRow,
  type LocalRecord,
  toSortableKey,
} from './tables';

/** A ledger row with its running balance. Like every list in this file, it is read newest first. */

export interface LedgerLine extends LedgerRow {
  /** The document's id. */
  id: string;
  date: Day;
  balanceAfterPaisa: Paisa;
}

export interface MoveLine {
  id: string;
  documentId: string;
  occurredAt: Instant;
  change: StockChange;
  after: StockLevel;
}

export async function ledgerOf(
  books: Books,
  contactId: string,
  limit = Infinity,
): Promise<LedgerLine[]> {
  let balancePaisa = books.state.getState().balances.get(contactId)?.balancePaisa ?? 0;
  const rows = await books.read.range('ledger', { prefix: `${contactId}/`, reverse: true, limit });
  return rows.map(([key, row]) => {
    const [date = '', id = ''] = key.split('/');
    const line = Object.assign(row, { id, date, balanceAfterPaisa: balancePaisa });
    balancePaisa -= row.changePaisa;
    return line;
  });
}

export async function movesOf(
  books: Books,
  productId: string,
  { since = 0, limit = Infinity } = {},
): Promise<MoveLine[]> {
  const rows = await books.read.range('moves', {
    prefix: `${productId}/`,
    from: toSortableKey(since),
    reverse: true,
    limit,
  });
  const [earliest] = rows.reverse();
  if (!earliest) return [];
  let after = await levelBeforeMove(books.read, productId, earliest[0]);
  const lines = rows.map(([key, change]) => {
    const [time = '', id = ''] = key.split('/');
    const documentId = id.split('.').at(-2) ?? '';
    after = applyChange(after, change);
    return { id, documentId, occurredAt: fromSortableKey(time), change, after };
  });
  return lines.reverse();
}

export async function daybookOf(
  books: Books,
  list: DaybookList,
  { day, limit }: { day?: Day; limit?: number } = {},
): Promise<LocalRecord<BookDocument>[]> {
  const rows = await books.read.range('daybook', {
    prefix: `${list}/${day ?? ''}`,
    reverse: true,
    limit,
  });
  return documentsById(
    books,
    rows.map(([key]) => idAfterDay(key)),
  );
}

/** The returns and counter-entries that point to a document, waiting ones among them. */
export async function correctionsOf(books: Books, documentId: string): Promise<PartyDocument[]> {
  const rows = await books.read.range('corrections', { prefix: `${documentId}/`, reverse: true });
  const documents: BookDocument[] = await documentsById(
    books,
    rows.map(([id]) => id),
  );
  return documents.filter(isPartyDocument);
}

export async function documentsById(
  books: Books,
  ids: readonly string[],
): Promise<LocalRecord<BookDocument>[]> {
  return (await books.read.getMany('document', ids)).filter((document) => document !== undefined);
}
