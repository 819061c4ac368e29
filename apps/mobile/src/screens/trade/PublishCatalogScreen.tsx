import type { Product } from '@jorakhata/domain/stock/product';
import { offersOf } from '@jorakhata/domain/trade/catalog';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { NoProducts } from '@/components/stock/NoProducts';
import { offerText } from '@/components/trade/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { Toggle } from '@/components/ui/Toggle';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { useKhata } from '@/providers/contexts';
import { searchProducts } from '@/services/stock/product-search';
import { publishCatalog, publishProducts } from '@/services/trade/publishing';
import { categoriesIn } from '@/services/trade/storefront';

type Filter = 'all' | 'in' | 'out' | `of ${string}`;

export function PublishCatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const khata = useKhata();
  const navigation = useNavigation();
  const products = useBooks((state) => state.product);
  const isLoaded = useBooks((state) => state.isShelfLoaded);
  const isPublished = useBooks((state) => profileOf(state)?.catalogPublished ?? false);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const all = searchProducts(products, '');
  const items = searchProducts(products, useDeferredValue(query)).filter((product) =>
    passes(product, filter),
  );
  const options: { value: Filter; label: string }[] = [
    { value: 'all', label: t('kit.all') },
    { value: 'in', label: t('trade.publish.in') },
    { value: 'out', label: t('trade.publish.out') },
    ...categoriesIn(all).map((label) => ({ value: `of ${label}` as const, label })),
  ];

  return (
    <Screen
      title={t('trade.publish.title')}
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
        sections={isLoaded ? [{ items }] : undefined}
        keyOf={(product) => product.id}
        header={
          <>
            <Card>
              <Toggle
                label={t('trade.publish.switch')}
                hint={t(isPublished ? 'trade.publish.on' : 'trade.publish.off')}
                value={isPublished}
                onChange={(isOn) => publishCatalog(khata, isOn)}
              />
            </Card>
            <Chips
              scrolls
              label={t('kit.show')}
              options={options}
              value={filter}
              onChange={setFilter}
            />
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
              dotted(...offersOf(product).map((offer) => offerText(t, format, offer))) ||
              t('trade.publish.noPrice')
            }
            value={product.published}
            onChange={(isIn) => publishProducts(khata, [product.id], isIn)}
          />
        )}
      />
    </Screen>
  );
}

/** Adds or removes all that the search and the filter have left in the list. */
function BulkButtons({ products }: { products: readonly Product[] }): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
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
              onPress={() => publishProducts(khata, ids, isIn)}
            />
          )
        );
      })}
    </View>
  );
}

function passes({ published, category }: Product, filter: Filter): boolean {
  return ['all', published ? 'in' : 'out', category && `of ${category}`].includes(filter);
}
