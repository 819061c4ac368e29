import { cashOf } from '@jorakhata/domain/documents/totals';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { bulkPackOf } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import type { Forecast } from '@jorakhata/domain/trade/forecast';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { allTimeTotals } from '@/database/selectors';
import { useShelves } from '@/hooks/trade/useShelves';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/language/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Row';
import { signedMoney } from '../wording';

interface ForecastCardProps {
  forecast: Forecast;
  /** The row for the balance. */
  children: ReactNode;
  /** How many products show before the user asks for all. Those that would run short come first. */
  productLimit: number;
}

/** Cash and stock as they are, and as accepting would leave them. */
export function ForecastCard({ forecast, children, productLimit }: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shelves = useShelves();
  const cashPaisa = useBooks((state) => cashOf(allTimeTotals(state)));
  const [limit, setLimit] = useState(productLimit);

  const moved = [...forecast.stock]
    .flatMap(([productId, qty]) => {
      const product = shelves.product.get(productId);
      const { stockQty = 0, isTracked = false } = shelves.stock.get(productId) ?? {};
      const isShort = isTracked && qty < 0 && stockQty + qty < 0;
      return product ? { product, stockQty, qty, isShort } : [];
    })
    .sort((a, b) => Number(b.isShort) - Number(a.isShort));

  return (
    <Card>
      {children}
      {forecast.cashPaisa !== 0 && (
        <FigureRow
          label={t('trade.forecast.cash')}
          from={format.money(cashPaisa)}
          value={format.money(cashPaisa + forecast.cashPaisa)}
        />
      )}
      {forecast.mobilePaisa !== 0 && (
        <FigureRow
          label={t('trade.forecast.mobile')}
          value={signedMoney(format, forecast.mobilePaisa)}
        />
      )}
      {moved.slice(0, limit).map(({ product, stockQty, qty, isShort }) => (
        <FigureRow
          key={product.id}
          label={product.name}
          {...stockFigures(format, product, stockQty, stockQty + qty)}
          ink={isShort ? 'away' : 'ink'}
        />
      ))}
      {moved.length > limit && (
        <Button
          look="plain"
          label={t('trade.terms.showAll', { count: moved.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Card>
  );
}

/** In sacks or cartons where both figures are whole ones, which is how a wholesaler counts. */
function stockFigures(
  format: Format,
  product: Product,
  before: Quantity,
  after: Quantity,
): { from: string; value: string } {
  const pack = bulkPackOf(product);
  const isWhole = pack && before % pack.factor === 0 && after % pack.factor === 0;
  const { name, factor } = isWhole ? pack : { name: product.unit, factor: ONE };
  return {
    from: format.quantity((before * ONE) / factor),
    value: format.quantity((after * ONE) / factor, name),
  };
}
