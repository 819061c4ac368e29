import { nameOrBarcode } from '@jorakhata/domain/stock/forms';
import type { Product } from '@jorakhata/domain/stock/product';
import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ProductFilters } from '@/components/stock/ProductFilters';
import { ProductRow } from '@/components/stock/ProductRow';
import { ProductSearchField } from '@/components/stock/ProductSearchField';
import { ProductsMenu } from '@/components/stock/ProductsMenu';
import { WaysToStart } from '@/components/stock/WaysToStart';
import { Button } from '@/components/ui/Button';
import { Placeholder } from '@/components/ui/Placeholder';
import { SortMenu } from '@/components/ui/SortMenu';
import { useProductList } from '@/hooks/stock/useProductList';
import { useFormat } from '@/hooks/useFormat';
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
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [chosenOrder, setOrder] = useState<ProductOrder>();
  // What sells most without a cost leaves the largest hole in profit.
  const order = chosenOrder ?? (filter === 'noCost' ? 'sold' : 'name');

  const { products, summary } = useProductList(query, filter, order);
  const sections = useMemo(() => products && [{ items: products }], [products]);
  const count = summary.counts.get('all') ?? 0;
  const hasProducts = [...summary.counts.values()].some(Boolean);
  const opens = filter === 'noCost' ? 'ProductForm' : 'Product';
  const open = useCallback(
    ({ id }: Product) => navigation.navigate(opens, { productId: id }),
    [navigation, opens],
  );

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
          query={typed}
          onChange={setTyped}
          onScanned={open}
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
        renderItem={(product) => <ProductRow product={product} onPress={open} />}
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
            <WaysToStart />
          )
        }
      />
    </Screen>
  );
}
