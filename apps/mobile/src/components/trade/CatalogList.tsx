import { NO_STOCK } from '@jorakhata/domain/stock/level';
import { needsRestocking } from '@jorakhata/domain/stock/status';
import type { CatalogItem } from '@jorakhata/domain/trade/catalog';
import type { Shelves } from '@jorakhata/domain/trade/inspection';
import { ownProductId, type Storefront } from '@jorakhata/domain/trade/storefront';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CartControl } from '@/hooks/trade/useCart';
import { useShelves } from '@/hooks/trade/useShelves';
import { type CategoryFilter, chipOf, inCategory } from '@/services/stock/category-filter';
import { CardList } from '../layout/CardList';
import { FilterChips } from '../ui/FilterChips';
import { Placeholder } from '../ui/Placeholder';
import { CatalogRow } from './CatalogRow';
import { OffersSheet } from './OffersSheet';

type Filter = 'all' | 'low' | 'bought' | CategoryFilter;

interface CatalogListProps extends Pick<CartControl, 'cart' | 'setQuantities'> {
  storefront: Storefront;
  query: string;
  /** Notices above the list. */
  children: ReactNode;
}

export function CatalogList({
  storefront,
  query,
  children,
  ...picking
}: CatalogListProps): ReactNode {
  const { t } = useTranslation();
  const shelves = useShelves();
  const [chosen, setChosen] = useState<Filter>('all');
  const [opened, setOpened] = useState<CatalogItem>();
  const sought = useDeferredValue(query);
  // A search looks through the whole catalogue, whichever chip was chosen.
  const filter = sought === '' ? chosen : 'all';
  const sections = useMemo(
    () => [{ items: storefront.search(sought).filter(testFor(filter, storefront, shelves)) }],
    [storefront, sought, filter, shelves],
  );
  const options: { value: Filter; label: string }[] = [
    { value: 'all', label: t('kit.all') },
    { value: 'low', label: t('trade.catalog.low') },
    { value: 'bought', label: t('trade.catalog.bought') },
    ...storefront.categories.map(chipOf),
  ];

  return (
    <>
      <CardList
        sections={sections}
        keyOf={(item) => item.productId}
        header={
          <>
            {sought === '' && <FilterChips options={options} value={filter} onChange={setChosen} />}
            {children}
          </>
        }
        empty={<Placeholder icon="search-outline" title={t('trade.catalog.noMatch')} />}
        renderItem={(item) => (
          <CatalogRow
            item={item}
            storefront={storefront}
            onOpen={() => setOpened(item)}
            {...picking}
          />
        )}
      />
      {opened && <OffersSheet item={opened} onClose={() => setOpened(undefined)} {...picking} />}
    </>
  );
}

function testFor(
  filter: Filter,
  storefront: Storefront,
  shelves: Shelves,
): (item: CatalogItem) => boolean {
  const { categories, lastPrices } = storefront;
  if (filter === 'all') return () => true;
  if (filter === 'bought')
    return ({ offers }) => offers.some(({ itemKey }) => lastPrices.has(itemKey));
  if (filter !== 'low') return inCategory(categories, filter);
  return (item) => {
    const product = shelves.product.get(ownProductId(storefront, item) ?? '');
    return (
      product !== undefined && needsRestocking(product, shelves.stock.get(product.id) ?? NO_STOCK)
    );
  };
}
