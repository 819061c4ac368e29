import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ProductScanner } from '@/components/stock/barcode/ProductScanner';
import { CountSheet } from '@/components/stock/CountSheet';
import { NoProducts } from '@/components/stock/NoProducts';
import { ProductSearchField } from '@/components/stock/ProductSearchField';
import { ProductTile } from '@/components/stock/ProductTile';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { levelOf } from '@/database/selectors';
import { useStockTake } from '@/hooks/stock/useStockTake';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { categoriesOnSale, categoryChipOf, inCategory } from '@/services/stock/category-filter';
import { searchProducts } from '@/services/stock/product-search';
import { discardStockTake } from '@/services/stock/stock-take';

export function StockTakeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [isScanning, setScanning] = useState(false);
  const { counted, note, forget } = useStockTake();
  const { shown, total, filters } = useTallyList(query, filter, counted);
  const count = counted?.size ?? 0;

  // The sheet moves on to the next uncounted product, so the user never leaves the keypad.
  const [[current, ...following], setQueue] = useState<Product[]>([]);
  const moveOn = (): void => setQueue(following);
  const countOnly = (product: Product): void => setQueue([product]);

  function startAt(product: Product): void {
    const below = shown?.slice(shown.indexOf(product) + 1) ?? [];
    const isRecount = counted?.has(product.id);
    setQueue([product, ...below.filter(({ id }) => !isRecount && !counted?.has(id))]);
  }

  return (
    <Screen
      title={t('stock.take.title')}
      subtitle={t('stock.take.progress', { count, total })}
      actions={
        <View className="flex-row gap-2">
          <IconButton
            look="header"
            icon="time-outline"
            label={t('stock.take.past')}
            onPress={() => navigation.navigate('StockTakes')}
          />
          {count > 0 && (
            <DeleteButton
              label={t('stock.take.discard')}
              question={t('stock.take.discardAsk')}
              onDelete={() => discardStockTake(shop).then(() => navigation.goBack())}
            />
          )}
        </View>
      }
      header={
        <ProductSearchField
          query={query}
          onChange={setQuery}
          onScanned={countOnly}
          camera={{ isOn: isScanning, toggle: () => setScanning(!isScanning) }}
        />
      }
      footer={
        <Button
          label={t('stock.take.review')}
          disabled={count === 0}
          onPress={() => navigation.navigate('StockTakeReview')}
        />
      }
    >
      {isScanning && (
        <View className="px-4 pt-3">
          <ProductScanner onPick={countOnly} isPaused={current !== undefined} />
        </View>
      )}
      <CardList
        sections={shown && [{ items: shown }]}
        keyOf={(product) => product.id}
        renderItem={(product) => (
          <TallyRow
            product={product}
            countedQty={counted?.get(product.id)}
            onPress={() => startAt(product)}
          />
        )}
        header={
          total > 0 && (
            <>
              <FilterChips options={filters} value={filter} onChange={setFilter} />
              {counted?.size === 0 && !isScanning && (
                <Notice tone="primary" icon="clipboard-outline" text={t('stock.take.intro')} />
              )}
            </>
          )
        }
        empty={
          total > 0 ? (
            <Placeholder icon="search-outline" title={t('stock.noMatch')} />
          ) : (
            <NoProducts />
          )
        }
      />
      {current && (
        <CountSheet
          product={current}
          earlierQty={counted?.get(current.id)}
          submitLabel={t(following.length > 0 ? 'stock.take.next' : 'kit.done')}
          otherAction={
            counted?.has(current.id)
              ? { label: t('stock.take.forget'), onPress: () => forget(current.id).then(moveOn) }
              : { label: t('stock.take.skip'), onPress: moveOn }
          }
          onSubmit={(qty, expiresOn) => note(current.id, qty, expiresOn).then(moveOn)}
          onClose={() => setQueue([])}
        />
      )}
    </Screen>
  );
}

interface TallyList {
  shown: Product[] | undefined;
  total: number;
  filters: { value: string; label: string }[];
}

/** The products of a stock-take: all, those left, those counted, or one category. */
function useTallyList(
  typed: string,
  filter: string,
  counted: ReadonlyMap<string, unknown> | undefined,
): TallyList {
  const { t } = useTranslation();
  const query = useDeferredValue(typed);
  const products = useBooks((state) => state.product);
  const all = useMemo(() => searchProducts(products, ''), [products]);
  const categories = useBooks((state) => categoriesOnSale(state.product));

  const shown = useMemo(() => {
    if (!counted) return undefined;
    const found = searchProducts(products, query);
    if (filter === 'all') return found;
    if (filter !== 'left' && filter !== 'counted')
      return found.filter(inCategory(categories, filter));
    return found.filter(({ id }) => counted.has(id) === (filter === 'counted'));
  }, [products, categories, query, filter, counted]);

  const filters = [
    { value: 'all', label: t('kit.all') },
    { value: 'left', label: t('stock.take.left') },
    { value: 'counted', label: t('stock.take.counted') },
    ...categories.map(categoryChipOf),
  ];
  return { shown, total: all.length, filters };
}

interface TallyRowProps {
  product: Product;
  countedQty: Quantity | undefined;
  onPress: () => void;
}

function TallyRow({ product, countedQty, onPress }: TallyRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { stockQty, isTracked } = useBooks((state) => levelOf(state, product.id));
  return (
    <Row
      leading={<ProductTile product={product} />}
      title={product.name}
      subtitle={
        isTracked
          ? t('stock.count.inBooks', { qty: format.quantity(stockQty, product.unit) })
          : undefined
      }
      trailing={
        countedQty === undefined ? (
          <Icon name="ellipse-outline" size={22} />
        ) : (
          <Pill icon="checkmark" label={format.quantity(countedQty, product.unit)} />
        )
      }
      onPress={onPress}
    />
  );
}
