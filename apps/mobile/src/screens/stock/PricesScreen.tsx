import { priceAndLevelFormSchema } from '@jorakhata/domain/stock/forms';
import { costOf } from '@jorakhata/domain/stock/level';
import type { Product } from '@jorakhata/domain/stock/product';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SideBySide } from '@/components/forms/SideBySide';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { NoProducts } from '@/components/stock/NoProducts';
import { ProductSearchField } from '@/components/stock/ProductSearchField';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { levelOf } from '@/database/selectors';
import {
  figuresOf,
  type PriceEdits,
  type TypedPriceAndLevel,
  usePriceEdits,
} from '@/hooks/stock/usePriceEdits';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslation } from '@/providers/LanguageProvider';
import { explainError } from '@/services/errors';
import { categoriesOnSale, categoryChipOf, inCategory } from '@/services/stock/category-filter';
import { searchProducts } from '@/services/stock/product-search';

/** Every product's sale price and low-stock level, typed in place and saved together. */
export function PricesScreen(): ReactNode {
  const { t } = useTranslation();
  const form = usePriceEdits();
  const count = useStore(form.edits, (edits) => edits.size);
  useLeaveGuard(count > 0);

  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  // The changed products are noted when they are asked for, so that no row goes while it is typed in.
  const [{ filter, changed }, setShown] = useState({
    filter: 'all',
    changed: form.edits.getInitialState(),
  });
  const show = (chosen: string): void =>
    setShown({ filter: chosen, changed: form.edits.getState() });

  const products = useBooks((state) => state.product);
  const categories = useBooks((state) => categoriesOnSale(state.product));
  const sections = useMemo(() => {
    const found = searchProducts(products, query);
    if (filter === 'all') return [{ items: found }];
    const isShown =
      filter === 'changed' ? ({ id }: Product) => changed.has(id) : inCategory(categories, filter);
    return [{ items: found.filter(isShown) }];
  }, [products, categories, query, filter, changed]);

  const filters = [
    { value: 'all', label: t('kit.all') },
    { value: 'changed', label: t('stock.prices.changed') },
    ...categories.map(categoryChipOf),
  ];

  function showChanged(): void {
    setTyped('');
    show('changed');
  }

  return (
    <Screen
      title={t('stock.prices.title')}
      header={
        <ProductSearchField
          query={typed}
          onChange={setTyped}
          onScanned={({ name }) => setTyped(name)}
        />
      }
      footer={
        <Button
          label={count > 0 ? t('stock.prices.save', { count }) : t('kit.save')}
          disabled={count === 0}
          onPress={() => form.save(showChanged)}
        />
      }
    >
      <CardList
        sections={sections}
        keyOf={({ id }) => id}
        // The key stops a recycled row from carrying the cursor into another product.
        renderItem={(product) => <PriceRow key={product.id} product={product} form={form} />}
        header={<FilterChips options={filters} value={filter} onChange={show} />}
        empty={
          products.size > 0 ? (
            <Placeholder icon="search-outline" title={t('stock.noMatch')} />
          ) : (
            <NoProducts />
          )
        }
      />
    </Screen>
  );
}

function PriceRow({ product, form }: { product: Product; form: PriceEdits }): ReactNode {
  const { id, name, unit, lowStockOff } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, id));
  const typed = useStore(form.edits, (edits) => edits.get(id)?.typed);
  const costPaisa = costOf(level);

  function field(figure: keyof TypedPriceAndLevel): Partial<FieldProps> {
    const value = typed?.[figure] ?? figuresOf(format, product)[figure];
    const error = typed && priceAndLevelFormSchema.shape[figure].safeParse(value).error;
    return {
      value,
      error: error && explainError(t, error),
      selectTextOnFocus: true,
      onChangeText: (text) => form.type(product, figure, text),
    };
  }

  return (
    <View className={`gap-1.5 px-3.5 py-2.5 ${typed ? 'bg-primary-tint' : ''}`}>
      <View>
        <Text bold numberOfLines={2}>
          {name}
        </Text>
        <Text size="small" ink="quiet">
          {joinWithDots(
            costPaisa === undefined
              ? format.unit(unit)
              : t('stock.move.costing', { rate: format.rate(costPaisa, unit) }),
            level.isTracked &&
              t('stock.move.after', { qty: format.quantity(level.stockQty, unit) }),
          )}
        </Text>
      </View>
      <SideBySide>
        <Field
          {...field('salePricePaisa')}
          kind="amount"
          label={t('stock.form.price')}
          aria-label={t('stock.prices.price', { name })}
        />
        <Field
          {...field('lowStockAt')}
          kind="quantity"
          label={t('stock.form.lowStockAt')}
          aria-label={t('stock.prices.level', { name })}
          placeholder={
            lowStockOff
              ? t('stock.level.off')
              : t('stock.prices.automatic', { qty: format.quantity(level.autoLowAt ?? 0) })
          }
        />
      </SideBySide>
    </View>
  );
}
