import { nameOrBarcode } from '@jorakhata/domain/stock/forms';
import type { Product } from '@jorakhata/domain/stock/product';
import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ExpiryNotice } from '@/components/stock/ExpiryNotice';
import { ProductRow } from '@/components/stock/ProductRow';
import { ProductSearchField } from '@/components/stock/ProductSearchField';
import { DamageNotice } from '@/components/sync/DamageNotice';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FilterChips } from '@/components/ui/Chips';
import { Menu, SortMenu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { useExportProducts } from '@/hooks/stock/useExportProducts';
import { useStockTake } from '@/hooks/stock/useStockTake';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { categoryFilterOf } from '@/services/stock/category-filter';
import {
  listProducts,
  PRODUCT_ORDERS,
  type ProductFilter,
  type ProductOrder,
  type ProductSummary,
  productSummaryOf,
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
  const sections = useMemo(() => [{ items: products }], [products]);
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
        rewindsOn={`${order} ${query}`}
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

function useProductList(
  query: string,
  filter: ProductFilter,
  order: ProductOrder,
): { products: Product[]; summary: ProductSummary } {
  const product = useBooks((state) => state.product);
  const stock = useBooks((state) => state.stock);
  const today = useToday();
  const summary = useMemo(
    () => productSummaryOf({ product, stock, today }),
    [product, stock, today],
  );
  const products = useMemo(
    () => listProducts({ product, stock, today }, query, filter, order),
    [product, stock, today, query, filter, order],
  );
  return { products, summary };
}

interface ProductFiltersProps {
  summary: ProductSummary;
  filter: ProductFilter;
  onChange: (filter: ProductFilter) => void;
}

/** The filter chips above the product list, and notices for what needs attention. */
function ProductFilters({
  summary: { counts, categories, restockCount },
  filter,
  onChange,
}: ProductFiltersProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isCounting = Boolean(useStockTake().counted?.size);

  const options = [
    ...[...counts].map(([value, count]) => ({ value, count, name: t(`stock.filter.${value}`) })),
    ...categories.map((category) => ({ ...category, value: categoryFilterOf(category) })),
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
      {filter !== 'noCost' && restockCount > 0 && (
        <Notice
          text={t('stock.needRestocking', { count: restockCount })}
          action={{
            label: t('stock.reorder.title'),
            onPress: () => navigation.navigate('Reorder'),
          }}
        />
      )}
      {filter !== 'noCost' && <ExpiryNotice />}
    </>
  );
}

function ProductsMenu({ hasProducts }: { hasProducts: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareProducts = useExportProducts();
  return (
    <Menu
      title={t('kit.tabs.products')}
      choices={[
        hasProducts && {
          icon: 'alert-circle-outline',
          label: t('stock.attention.title'),
          hint: t('stock.attention.hint'),
          onPress: () => navigation.navigate('NeedsALook'),
        },
        hasProducts && {
          icon: 'pricetags-outline',
          label: t('stock.prices.title'),
          hint: t('stock.prices.hint'),
          onPress: () => navigation.navigate('Prices'),
        },
        hasProducts && {
          icon: 'clipboard-outline',
          label: t('stock.take.title'),
          hint: t('stock.take.hint'),
          onPress: () => navigation.navigate('StockTake'),
        },
        hasProducts && {
          icon: 'cart-outline',
          label: t('stock.reorder.title'),
          onPress: () => navigation.navigate('Reorder'),
        },
        {
          icon: 'list-outline',
          label: t('stock.menu.starter'),
          onPress: () => navigation.navigate('StarterProducts'),
        },
        {
          icon: 'download-outline',
          label: t('stock.menu.import'),
          onPress: () => navigation.navigate('ImportProducts'),
        },
        hasProducts && {
          icon: 'share-outline',
          label: t('stock.menu.export'),
          onPress: shareProducts,
        },
        hasProducts && {
          icon: 'barcode-outline',
          label: t('stock.menu.labels'),
          onPress: () => navigation.navigate('Labels'),
        },
        hasProducts && {
          icon: 'storefront-outline',
          label: t('trade.publish.title'),
          onPress: () => navigation.navigate('PublishCatalog'),
        },
      ]}
    />
  );
}

/** The ways to set up a shop that has no products yet. */
function WaysToStart(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Products that damage has hidden come back, so setting them up again would double them.
  if (useBooks((state) => state.isDamaged)) return <DamageNotice />;
  return (
    <>
      <Placeholder
        icon="cube-outline"
        title={t('stock.empty.title')}
        body={t('stock.empty.body')}
      />
      <Card>
        <ActionRow
          icon="list-outline"
          label={t('stock.menu.starter')}
          onPress={() => navigation.navigate('StarterProducts')}
        />
        <ActionRow
          icon="download-outline"
          label={t('stock.menu.import')}
          onPress={() => navigation.navigate('ImportProducts')}
        />
      </Card>
    </>
  );
}
