import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStockTake } from '@/hooks/stock/useStockTake';
import { useFormat } from '@/hooks/useFormat';
import { filterOf } from '@/services/stock/category-filter';
import type { ProductFilter, ShelfSummary } from '@/services/stock/product-list';
import { FilterChips } from '../ui/FilterChips';
import { Notice } from '../ui/Notice';

interface ProductFiltersProps {
  summary: ShelfSummary;
  filter: ProductFilter;
  onChange: (filter: ProductFilter) => void;
}

/** The chips over the list of products, and what in it needs attention. */
export function ProductFilters({
  summary: { counts, categories },
  filter,
  onChange,
}: ProductFiltersProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isCounting = Boolean(useStockTake().counted?.size);
  const wantingCount = (counts.get('low') ?? 0) + (counts.get('out') ?? 0);

  const options = [
    ...[...counts].map(([value, count]) => ({ value, count, name: t(`stock.filter.${value}`) })),
    ...categories.map((category) => ({ ...category, value: filterOf(category) })),
  ]
    .filter(({ value, count }) => count > 0 || value === 'all' || value === filter)
    .map(({ value, name, count }) => ({
      value,
      label: value === 'all' ? name : `${name} ${format.count(count)}`,
    }));

  return (
    <>
      <FilterChips options={options} value={filter} onChange={onChange} />
      {isCounting && (
        <Notice
          tone="primary"
          icon="clipboard-outline"
          text={t('stock.take.unsaved')}
          action={{
            label: t('stock.take.resume'),
            onPress: () => navigation.navigate('StockTake'),
          }}
        />
      )}
      {filter === 'noCost' && <Notice tone="primary" text={t('stock.noCostHint')} />}
      {filter !== 'noCost' && wantingCount > 0 && (
        <Notice
          text={t('stock.needRestocking', { count: wantingCount })}
          action={{
            label: t('stock.reorder.title'),
            onPress: () => navigation.navigate('Reorder'),
          }}
        />
      )}
    </>
  );
}
