import { type Day, dayOf } from '@jorakhata/domain/calendar';
import { pricePaidFor } from '@jorakhata/domain/stock/level';
import { PACE_DAYS } from '@jorakhata/domain/stock/pace';
import { inPacks } from '@jorakhata/domain/stock/packs';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContactName } from '@/hooks/ledger/useContactName';
import { usePace } from '@/hooks/stock/usePace';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { dotted } from '@/language/dotted';
import { closingStocksOf, deliveriesOf } from '@/services/stock/stock-history';
import { Card } from '../ui/Card';
import { DayLine } from '../ui/DayLine';
import { FigureRow, Row } from '../ui/Row';

/** How a product's stock has run lately, how long it will last, and where it last came from. */
export function StockCourse({ product, today }: { product: Product; today: Day }): ReactNode {
  const { id, unit } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const { pace, outlook } = usePace(id, today);
  const points = useHistory(useCallback((books) => closingStocksOf(books, id, today), [id, today]));
  const hadStockBefore = points?.slice(0, -1).some(({ value }) => value > 0);
  const deliveries = useHistory(useCallback((books) => deliveriesOf(books, id, 1), [id]));
  const delivery = deliveries?.[0];
  const supplier = useContactName(delivery?.supplierId);
  const pack = delivery && inPacks(product, delivery.qty)?.pack;

  return (
    <Card>
      {points && hadStockBefore && (
        <View className="px-3.5 py-3">
          <DayLine
            label={t('stock.page.chart', { days: PACE_DAYS })}
            points={points}
            formatValue={(qty) => format.quantity(qty, unit)}
          />
        </View>
      )}
      {pace && (
        <FigureRow
          label={t('stock.page.sold', { days: PACE_DAYS })}
          value={format.quantity(pace.soldQty, unit)}
        />
      )}
      {outlook !== undefined && <FigureRow label={t('stock.page.atThisRate')} value={outlook} />}
      {delivery && (
        <Row
          title={t('stock.page.lastBought')}
          subtitle={dotted(supplier, format.day(dayOf(delivery.occurredAt), today))}
          value={format.rate(pricePaidFor(delivery), unit)}
          caption={pack && format.rate(pricePaidFor(delivery, pack.factor), pack.name)}
        />
      )}
    </Card>
  );
}
