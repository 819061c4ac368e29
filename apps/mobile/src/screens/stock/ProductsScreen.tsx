import { nameOrBarcode } from '@jorakhata/domain/stock/forms';
import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { NoProducts } from '@/components/stock/list/NoProducts';
import { PacedProductRow } from '@/components/stock/list/PacedProductRow';
import { ProductFilters } from '@/components/stock/list/ProductFilters';
import { ProductsMenu } from '@/components/stock/list/ProductsMenu';
import { ProductSearchField } from '@/components/stock/ProductSearchField';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { SortMenu } from '@/components/ui/SortMenu';
import { useProductList } from '@/hooks/stock/useProductList';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import {
  PRODUCT_ORDERS,
  type ProductFilter,
  type ProductOrder,
} from '@/services/stock/product-list';

export function ProductsScreen({
  route,
}: StaticScreenProps<{ show?: ProductFilter } | undefined>): ReactNode {
  const filter = route.params?.show ?? 'all';
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [chosenOrder, setOrder] = useState<ProductOrder>();
  // What sells most without a cost leaves the largest hole in profit.
  const order = chosenOrder ?? (filter === 'noCost' ? 'sold' : 'name');

  const { products, summary } = useProductList(query, filter, order);
  const sections = useMemo(() => products && [{ items: products }], [products]);
  const count = summary.counts.get('all') ?? 0;
  const hasProducts = [...summary.counts.values()].some(Boolean);
  const open = (productId: string): void =>
    navigation.navigate(filter === 'noCost' ? 'ProductForm' : 'Product', { productId });

  return (
    <Screen
      tabIcon="cube-outline"
      title={t('kit.tabs.products')}
      subtitle={
        count > 0
          ? t('stock.summary', { count, value: format.money(summary.valuePaisa) })
          : undefined
      }
      actions={<ProductsMenu hasProducts={hasProducts} />}
      header={
        <ProductSearchField
          query={query}
          onChange={setQuery}
          onScanned={({ id }) => open(id)}
          trailing={
            <SortMenu
              value={order}
              onChange={setOrder}
              options={PRODUCT_ORDERS.map((value) => ({ value, label: t(`stock.order.${value}`) }))}
            />
          }
        />
      }
      floating={
        <Button
          shape="floating"
          icon="add"
          label={t('stock.add')}
          onPress={() => navigation.navigate('ProductForm')}
        />
      }
    >
      <CardList
        // A new search or order starts from the top.
        key={`${order} ${query === ''}`}
        sections={sections}
        keyOf={(product) => product.id}
        renderItem={(product) => (
          <PacedProductRow product={product} today={today} onPress={() => open(product.id)} />
        )}
        header={
          hasProducts && (
            <ProductFilters
              summary={summary}
              filter={filter}
              onChange={(show) => navigation.dispatch(CommonActions.setParams({ show }))}
            />
          )
        }
        empty={
          hasProducts ? (
            <Placeholder
              icon="search-outline"
              title={t('stock.noMatch')}
              action={{
                label: t('stock.form.new'),
                onPress: () => navigation.navigate('ProductForm', nameOrBarcode(query)),
              }}
            />
          ) : (
            <NoProducts />
          )
        }
      />
    </Screen>
  );
}
