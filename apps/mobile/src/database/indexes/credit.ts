import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { creditChangeOf } from '@jorakhata/domain/ledger/credit';
import type { Transaction } from '../transaction';
import type { DocumentChanges, DocumentWithEffects } from './document-changes';
import { addTo, addToTable } from './sums';

/** Keeps each day's credit by contact, since only customers count and a contact's type can change. */
export function indexCredit(
  transaction: Transaction,
  { leaving, entering }: DocumentChanges,
): Promise<void> {
  const sums = new Map<string, number>();

  function applyDocument({ document }: DocumentWithEffects, sign: 1 | -1): void {
    if (!isPartyDocument(document) || !document.contactId) return;
    const change = creditChangeOf(document);
    if (!change) return;
    addTo(sums, `${change.kind}/${document.date}/${document.contactId}`, sign * change.amountPaisa);
  }

  for (const copy of leaving) applyDocument(copy, -1);
  for (const copy of entering) applyDocument(copy, 1);
  return addToTable(transaction, 'credit', sums);
}
