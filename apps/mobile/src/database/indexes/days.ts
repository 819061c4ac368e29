import { isBill, isPartyDocument } from '@jorakhata/domain/documents/document';
import { addToTotals, NO_TOTALS, type Totals } from '@jorakhata/domain/documents/totals';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import { ALL_TIME } from '../tables';
import type { Transaction } from '../transaction';
import type { DocumentChanges, DocumentWithEffects } from './document-changes';

/** `otherCash` holds what moved money and is in none of the other lists. */
export const DAYBOOK_LISTS = ['sales', 'purchases', 'expenses', 'otherCash'] as const;
export type DaybookList = (typeof DAYBOOK_LISTS)[number];

/** Keeps the lists of documents by day, which document corrects which, and each day's totals. */
export async function indexDays(
  transaction: Transaction,
  { leaving, entering }: DocumentChanges,
): Promise<void> {
  const differences = new Map<string, Totals>();

  function applyDocument(copy: DocumentWithEffects, sign: 1 | -1): void {
    const { document, effects } = copy;
    const listed = sign > 0 || undefined;
    const list = listOf(copy);
    if (list) transaction.set('daybook', `${list}/${document.date}/${document.id}`, listed);
    const originalId = isPartyDocument(document) && !document.deleted && correctedId(document);
    if (originalId) transaction.set('corrections', `${originalId}/${document.id}`, listed);

    for (const key of [document.date, ALL_TIME]) {
      const difference = differences.get(key) ?? { ...NO_TOTALS };
      addToTotals(difference, effects.totals, sign);
      differences.set(key, difference);
    }
  }

  for (const copy of leaving) applyDocument(copy, -1);
  for (const copy of entering) applyDocument(copy, 1);

  const changed = [...differences].filter(([, difference]) => !isAllZero(difference));
  const before = await transaction.before(
    'totals',
    changed.map(([key]) => key),
  );
  for (const [key, totals] of changed) {
    addToTotals(totals, before.get(key) ?? {});
    transaction.set('totals', key, isAllZero(totals) ? undefined : totals);
  }
}

/** A bill stays in its list once voided or reversed, so that every receipt number can be found. */
function listOf({ document, effects }: DocumentWithEffects): DaybookList | undefined {
  if (isBill(document) && document.linkState !== 'ordered') return `${document.kind}s`;
  const { totals, cashMoves } = effects;
  if ('salesPaisa' in totals) return 'sales';
  if ('purchasesPaisa' in totals) return 'purchases';
  if ('expensesPaisa' in totals) return 'expenses';
  return cashMoves.length > 0 ? 'otherCash' : undefined;
}

function isAllZero(totals: Totals): boolean {
  return Object.values(totals).every((figure) => figure === 0);
}
