import { FEE_CATEGORY, usualCategory } from '@jorakhata/domain/counter/expense';
import type { TFunction } from 'i18next';

export function categoryName(t: TFunction, category: string): string {
  if (category === FEE_CATEGORY) return t('counter.money.transfer.feeName');
  const usual = usualCategory(category);
  return usual ? t(`counter.shop.categories.${usual}`) : category;
}
