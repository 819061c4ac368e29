import type { Product } from '@jorakhata/domain/stock/product';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { offersOf } from '@jorakhata/domain/trade/catalog';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { NoProducts } from '@/components/stock/NoProducts';
import { offerText } from '@/components/trade/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FilterChips } from '@/components/ui/Chips';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { Toggle } from '@/components/ui/Toggle';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  categoriesOnSale,
  categoryChipOf,
  type CategoryFilter,
  inCategory,
} from '@/services/stock/category-filter';
import { searchProducts } from '@/services/stock/product-search';
import { publishCatalog, publishProducts } from '@/services/trade/catalogs';

type Filter = 'all' | 'in' | 'out' | CategoryFilter;

export function PublishCatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const navigation = useNavigation();
  const products = useBooks((state) => state.product);
  const isPublished = useBooks((state) => profileOf(state)?.catalogPublished ?? false);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const all = searchProducts(products, '');
  const categories = useBooks((state) => categoriesOnSale(state.product));
  const isInCategory = inCategory(categories, filter);
  const items = searchProducts(products, useDeferredValue(query)).filter(
    (product) =>
      filter === 'all' || filter === (product.published ? 'in' : 'out') || isInCategory(product),
  );
  const options: { value: Filter; label: string }[] = [
    { value: 'all', label: t('kit.all') },
    { value: 'in', label: t('trade.publish.in') },
    { value: 'out', label: t('trade.publish.out') },
    ...categories.map(categoryChipOf),
  ];

  return (
    <Screen
      title={t('trade.publish.yours')}
      subtitle={t('trade.publish.count', {
        count: all.filter(({ published }) => published).length,
      })}
      header={
        <SearchField label={t('stock.searchProducts')} value={query} onChangeText={setQuery} />
      }
      footer={
        <Button
          look="tinted"
          icon="eye-outline"
          label={t('trade.publish.preview')}
          onPress={() => navigation.navigate('CatalogPreview')}
        />
      }
    >
      <CardList
        sections={[{ items }]}
        keyOf={(product) => product.id}
        header={
          <>
            <Card>
              <Toggle
                label={t('trade.publish.switch')}
                hint={t(isPublished ? 'trade.publish.on' : 'trade.publish.off')}
                value={isPublished}
                onChange={(isOn) => publishCatalog(shop, isOn)}
              />
            </Card>
            <FilterChips options={options} value={filter} onChange={setFilter} />
            <BulkButtons products={items} />
          </>
        }
        empty={
          all.length > 0 ? (
            <Placeholder icon="search-outline" title={t('trade.catalog.noMatch')} />
          ) : (
            <NoProducts />
          )
        }
        renderItem={(product) => (
          <Toggle
            role="checkbox"
            label={product.name}
            hint={
              joinWithDots(
                ...offersOf(product, { priceList: 'wholesale' }).map((offer) =>
                  offerText(t, format, offer),
                ),
              ) || t('trade.publish.noPrice')
            }
            value={product.published}
            onChange={(isIn) => publishProducts(shop, [product.id], isIn)}
          />
        )}
      />
    </Screen>
  );
}

/** Publishes or unpublishes all the listed products at once. */
function BulkButtons({ products }: { products: readonly Product[] }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  return (
    <View className="flex-row gap-2">
      {[true, false].map((isIn) => {
        const ids = products.filter(({ published }) => published !== isIn).map(({ id }) => id);
        return (
          ids.length > 0 && (
            <Button
              key={String(isIn)}
              look={isIn ? 'tinted' : 'outline'}
              shape="compact"
              className="flex-1"
              label={t(isIn ? 'trade.publish.addAll' : 'trade.publish.removeAll', {
                count: ids.length,
              })}
              onPress={() => publishProducts(shop, ids, isIn)}
            />
          )
        );
      })}
    </View>
  );
}
