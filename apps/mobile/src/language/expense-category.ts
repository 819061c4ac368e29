import { usualCategory } from '@jorakhata/domain/shop/expense';
import type { TFunction } from 'i18next';

export function categoryName(t: TFunction, category: string): string {
  const usual = usualCategory(category);
  return usual ? t(`shop.categories.${usual}`) : category;
}
