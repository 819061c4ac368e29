import { isBill, isPartyDocument } from '@jorakhata/domain/documents/document';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import type { Transaction } from '../transaction';
import { DayTotals } from './day-totals';
import type { DocumentChanges, DocumentWithEffects } from './document-changes';

/** `otherCash` holds what moved money and is in none of the other lists. */
export const DAYBOOK_LISTS = ['sales', 'purchases', 'expenses', 'otherCash'] as const;
/** `to` and a contact's id holds the sales to them, of which their ledger lists only the unpaid. */
export type DaybookList =
  (typeof DAYBOOK_LISTS)[number] | 'stockTakes' | 'moneyCounts' | `to ${string}`;

/** Keeps the lists of documents by day, which document corrects which, and each day's totals. */
export async function indexDays(
  transaction: Transaction,
  { leaving, entering }: DocumentChanges,
): Promise<void> {
  const days = new DayTotals();

  function applyDocument(copy: DocumentWithEffects, sign: 1 | -1): void {
    const { document, effects } = copy;
    const listed = sign > 0 || undefined;
    for (const list of [listOf(copy), secondListOf(copy)]) {
      if (list) transaction.set('daybook', `${list}/${document.date}/${document.id}`, listed);
    }
    const originalId = isPartyDocument(document) && !document.deleted && correctedId(document);
    if (originalId) transaction.set('corrections', `${originalId}/${document.id}`, listed);
    days.add(document.date, effects.totals, sign);
  }

  for (const copy of leaving) applyDocument(copy, -1);
  for (const copy of entering) applyDocument(copy, 1);
  await days.write(transaction);
}

/** A bill stays in its list once voided or reversed, so that every receipt number can be found. */
function listOf({ document, effects }: DocumentWithEffects): DaybookList | undefined {
  if (isBill(document) && document.linkState !== 'ordered') return `${document.kind}s`;
  if (document.kind === 'count' && !document.deleted && document.items[0]?.countedAt)
    return 'stockTakes';
  const { totals, cashMoves } = effects;
  if ('salesPaisa' in totals) return 'sales';
  if ('purchasesPaisa' in totals) return 'purchases';
  if ('expensesPaisa' in totals) return 'expenses';
  return cashMoves.length > 0 ? 'otherCash' : undefined;
}

function secondListOf({ document }: DocumentWithEffects): DaybookList | undefined {
  if (document.kind === 'sale' && document.contactId) return `to ${document.contactId}`;
  const isCount = document.kind === 'cashAdjustment' && document.source === 'count';
  return isCount && !document.deleted ? 'moneyCounts' : undefined;
}
