import { usualCategory } from '@jorakhata/domain/counter/expense';
import type { TFunction } from 'i18next';

export function categoryName(t: TFunction, category: string): string {
  const usual = usualCategory(category);
  return usual ? t(`counter.shop.categories.${usual}`) : category;
}
