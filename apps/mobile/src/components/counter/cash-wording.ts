import type { MoneyMode } from '@jorakhata/domain/money/amount';
import type { TFunction } from 'i18next';
import { categoryName } from '@/language/expense-category';
import type { CashLine } from '@/services/counter/cashbox';

export function openingTexts(t: TFunction, mode: MoneyMode): { title: string; hint: string } {
  return mode === 'cash'
    ? { title: t('counter.shop.opening'), hint: t('counter.shop.openingHint') }
    : { title: t('counter.money.mobileOpening'), hint: t('counter.money.mobileOpeningHint') };
}

/** What money came in or went out for. */
export function cashPurpose(t: TFunction, { document, kind, mode, amountPaisa }: CashLine): string {
  switch (document.kind) {
    case 'expense':
      return categoryName(t, document.category);
    case 'entry':
      return t(`ledger.${document.direction}`);
    case 'cashAdjustment':
      if (document.source === 'opening') return openingTexts(t, mode).title;
      if (document.source === 'count') {
        return t(amountPaisa > 0 ? 'counter.money.count.wasOver' : 'counter.money.count.wasShort');
      }
      return t(amountPaisa > 0 ? 'counter.shop.ways.in' : 'counter.shop.ways.out');
    case 'transfer':
      if (kind === 'expense') return t('counter.money.transfer.feeName');
      return t(`counter.money.transfer.from.${document.mode}`);
    default:
      return t(`ledger.kind.${document.kind}`);
  }
}
