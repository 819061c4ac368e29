import type { Day } from '@jorakhata/domain/calendar';
import {
  type BookDocument,
  isPartyDocument,
  type PartyDocument,
} from '@jorakhata/domain/documents/document';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import { sourceOf, type ValuedMove } from '@jorakhata/domain/stock/move';
import type { Books } from './books';
import type { DaybookList } from './indexes/days';
import { StoredMoves, withStoredValue } from './stock/stored-moves';
import { idAfterDay, type LedgerRow, type LocalRecord } from './tables';

/** A ledger row with its running balance. Like every list in this file, it is read newest first. */
export interface LedgerLine extends LedgerRow {
  /** The document's id. */
  id: string;
  date: Day;
  balanceAfterPaisa: Paisa;
}

export interface MoveLine extends ValuedMove {
  documentId: string;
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
    const date = key.slice(0, key.indexOf('/'));
    const line = Object.assign(row, { id: idAfterDay(key), date, balanceAfterPaisa: balancePaisa });
    balancePaisa -= row.changePaisa;
    return line;
  });
}

export async function movesOf(
  books: Books,
  productId: string,
  span: { since?: number; limit?: number } = {},
): Promise<MoveLine[]> {
  const steps = await new StoredMoves(books.read, productId).latest(span);
  return steps.map(({ move, after }) => ({
    ...move,
    documentId: sourceOf(move).documentId,
    after,
  }));
}

/** A document's moves in the order of its lines, with their costs, gains and losses. */
export function valuedMovesOf(books: Books, document: BookDocument): Promise<ValuedMove[]> {
  return Promise.all(
    effectsOf(document).stockMoves.map((move) => withStoredValue(books.read, move)),
  );
}

/** `day` may also be a month. */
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
