import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { TFunction } from 'i18next';
import { categoryName } from '@/language/expense-category';

/** What money came in or went out for. */
export function cashPurpose(t: TFunction, document: BookDocument): string {
  switch (document.kind) {
    case 'expense':
      return categoryName(t, document.category);
    case 'entry':
      return t(`ledger.${document.direction}`);
    case 'cashAdjustment':
      if (document.source === 'opening') return t('counter.shop.opening');
      return t(document.amountPaisa > 0 ? 'counter.shop.ways.in' : 'counter.shop.ways.out');
    default:
      return t(`ledger.kind.${document.kind}`);
  }
}
