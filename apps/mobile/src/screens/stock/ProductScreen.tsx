import { hasMoved, stockValueOf } from '@jorakhata/domain/stock/level';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Missing } from '@/components/layout/Missing';
import { Screen } from '@/components/layout/Screen';
import { MoveRow } from '@/components/stock/MoveRow';
import { ProductActions } from '@/components/stock/ProductActions';
import { ProductPrices } from '@/components/stock/ProductPrices';
import { StockButtons } from '@/components/stock/StockButtons';
import { StockCourse } from '@/components/stock/StockCourse';
import { StockWarning } from '@/components/stock/StockWarning';
import { packedText } from '@/components/stock/wording';
import { Placeholder } from '@/components/ui/Placeholder';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { toldMovesOf } from '@/services/stock/stock-history';

export function ProductScreen({ route }: StaticScreenProps<{ productId: string }>): ReactNode {
  const { productId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isLoaded = useBooks((state) => state.areProductsLoaded);
  const product = useBooks((state) => state.product.get(productId));
  const level = useBooks((state) => levelOf(state, productId));
  const { items, loadMore } = usePagedHistory(
    useCallback((books, limit) => toldMovesOf(books, productId, limit), [productId]),
  );

  if (!product) return <Missing title={t('kit.tabs.products')} isLoading={!isLoaded} />;
  const valuePaisa = level.isTracked ? stockValueOf(level) : undefined;
  const figures = [
    {
      label: t('stock.page.inStock'),
      value: level.isTracked
        ? format.quantity(level.stockQty, product.unit)
        : t('stock.status.uncounted'),
    },
    {
      label: t('stock.page.value'),
      value: valuePaisa === undefined ? t('stock.page.unknown') : format.money(valuePaisa),
    },
  ];

  return (
    <Screen
      title={product.name}
      subtitle={packedText(format, product, level.stockQty) ?? product.category}
      actions={<ProductActions product={product} />}
      header={<MastheadFigures figures={figures} />}
      footer={<StockButtons product={product} />}
    >
      <CardList
        sections={items && [{ title: t('stock.page.moves'), items }]}
        keyOf={(move) => move.id}
        renderItem={(move) => <MoveRow move={move} unit={product.unit} today={today} />}
        header={
          <>
            <StockWarning product={product} level={level} />
            <ProductPrices product={product} level={level} />
            {hasMoved(level) && <StockCourse product={product} today={today} />}
          </>
        }
        empty={
          <Placeholder
            icon="swap-vertical"
            title={t('stock.page.noMoves')}
            body={t('stock.page.noMovesBody')}
          />
        }
        onEndReached={loadMore}
      />
    </Screen>
  );
}
