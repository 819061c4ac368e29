import { type BookDocument, isBill, isPartyDocument } from '@jorakhata/domain/documents/document';
import type { Effects } from '@jorakhata/domain/effects/effects';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import type { Transaction } from '../transaction';
import type { DayTotals } from './day-totals';
import type { DocumentIndex } from './document-index';

/** `otherCash` holds what moved money and is in none of the other lists. */
export const DAYBOOK_LISTS = ['sales', 'purchases', 'expenses', 'otherCash'] as const;
/** `to` and a contact's id holds the sales to them, of which their ledger lists only the unpaid. */
export type DaybookList =
  (typeof DAYBOOK_LISTS)[number] | 'stockTakes' | 'moneyCounts' | `to ${string}`;

/**
 * Keeps the lists of documents by day, which document corrects which, and each day's totals. It
 * finishes after any other index that adds to `days`.
 */
export function daysIndex(transaction: Transaction, days: DayTotals): DocumentIndex {
  return {
    apply(document, effects, sign) {
      const { id, date } = document;
      const listed = sign > 0 || undefined;
      const list = listOf(document, effects);
      if (list) transaction.setIndexRow('daybook', `${list}/${date}/${id}`, listed);
      const secondList = secondListOf(document);
      if (secondList) transaction.setIndexRow('daybook', `${secondList}/${date}/${id}`, listed);
      const originalId = isPartyDocument(document) && !document.deleted && correctedId(document);
      if (originalId) transaction.set('corrections', `${originalId}/${id}`, listed);
      days.add(date, effects.totals, sign);
    },
    finish: () => days.write(transaction),
  };
}

/** A bill stays in its list once voided or reversed, so that every receipt number can be found. */
function listOf(document: BookDocument, { totals, cashMoves }: Effects): DaybookList | undefined {
  if (isBill(document) && document.linkState !== 'ordered') return `${document.kind}s`;
  if (document.kind === 'count' && !document.deleted && document.items[0]?.countedAt)
    return 'stockTakes';
  if ('salesPaisa' in totals) return 'sales';
  if ('purchasesPaisa' in totals) return 'purchases';
  if ('expensesPaisa' in totals) return 'expenses';
  return cashMoves.length > 0 ? 'otherCash' : undefined;
}

function secondListOf(document: BookDocument): DaybookList | undefined {
  if (document.kind === 'sale' && document.contactId) return `to ${document.contactId}`;
  const isCount = document.kind === 'cashAdjustment' && document.source === 'count';
  return isCount && !document.deleted ? 'moneyCounts' : undefined;
}
