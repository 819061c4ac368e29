import type { BookDocument } from '@jorakhata/domain/documents/document';
import { usualCategory } from '@jorakhata/domain/shop/expense';
import type { TFunction } from 'i18next';

export function categoryName(t: TFunction, category: string): string {
  const usual = usualCategory(category);
  return usual ? t(`shop.categories.${usual}`) : category;
}

/** What money came in or went out for. */
export function cashPurpose(t: TFunction, document: BookDocument): string {
  switch (document.kind) {
    case 'expense':
      return categoryName(t, document.category);
    case 'entry':
      return t(`ledger.${document.direction}`);
    case 'cashAdjustment':
      if (document.source === 'opening') return t('shop.opening');
      return t(document.amountPaisa > 0 ? 'shop.ways.in' : 'shop.ways.out');
    default:
      return t(`ledger.kind.${document.kind}`);
  }
}
