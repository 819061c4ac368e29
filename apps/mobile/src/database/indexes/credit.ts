import { type Day, monthOf } from '@jorakhata/domain/calendar';
import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { creditChangeOf } from '@jorakhata/domain/ledger/credit';
import type { Transaction } from '../transaction';
import type { DocumentIndex } from './document-index';
import { Sums } from './sums';

/** Where a `credit` row has a day's sum. */
export function placeOfDay(day: Day): number {
  return Number(day.slice('YYYY-MM-'.length)) - 1;
}

/** Keeps each day's credit by contact, since only customers count and a contact's type can change. */
export function creditIndex(transaction: Transaction): DocumentIndex {
  const sums = new Sums('credit');
  return {
    apply(document, _, sign) {
      if (!isPartyDocument(document) || !document.contactId) return;
      const change = creditChangeOf(document);
      if (!change) return;
      const { date, contactId } = document;
      const key = `${change.kind}/${monthOf(date)}/${contactId}`;
      sums.add(key, placeOfDay(date), sign * change.amountPaisa);
    },
    finish: () => sums.write(transaction),
  };
}
