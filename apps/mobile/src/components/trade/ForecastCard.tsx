import { cashOf } from '@jorakhata/domain/documents/totals';
import { ONE, type Quantity } from '@jorakhata/domain/money/quantity';
import { bulkPackOf } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import type { Forecast } from '@jorakhata/domain/trade/forecast';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { allTimeTotals } from '@/database/selectors';
import { useShelves } from '@/hooks/trade/useShelves';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/language/format';
import { LongCard } from '../ui/LongCard';
import { FigureRow } from '../ui/Row';

/** How many show before the user asks for all. Those that would run short come first. */
const PRODUCTS_AT_FIRST = 12;

interface ForecastCardProps {
  forecast: Forecast;
  /** The row for the balance. */
  children: ReactNode;
}

/** Cash and stock as they are, and as accepting would leave them. */
export function ForecastCard({ forecast, children }: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shelves = useShelves();
  const cashPaisa = useBooks((state) => cashOf(allTimeTotals(state)));

  const moved = [...forecast.stock]
    .flatMap(([productId, qty]) => {
      const product = shelves.product.get(productId);
      const { stockQty = 0, isTracked = false } = shelves.stock.get(productId) ?? {};
      const isShort = isTracked && qty < 0 && stockQty + qty < 0;
      return product ? { product, stockQty, qty, isShort } : [];
    })
    .sort((a, b) => Number(b.isShort) - Number(a.isShort));

  const { cashPaisa: cashChange, mobilePaisa } = forecast;
  const rows: ComponentProps<typeof FigureRow>[] = moved.map(
    ({ product, stockQty, qty, isShort }) => ({
      label: product.name,
      ...stockFigures(format, product, stockQty, stockQty + qty),
      ink: isShort ? 'away' : 'ink',
    }),
  );
  if (mobilePaisa !== 0) {
    rows.unshift({ label: t('counter.shop.mobileNet'), value: format.signedMoney(mobilePaisa) });
  }
  if (cashChange !== 0) {
    const [from, value] = [format.money(cashPaisa), format.money(cashPaisa + cashChange)];
    rows.unshift({ label: t('counter.shop.cashInHand'), from, value });
  }

  return (
    <LongCard
      header={children}
      items={rows}
      atFirst={rows.length - moved.length + PRODUCTS_AT_FIRST}
      renderItem={(row, index) => <FigureRow key={index} {...row} />}
    />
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
