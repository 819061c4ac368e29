import { type Day, daysBetween } from '@jorakhata/domain/calendar';
import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import { qtyIn } from '@jorakhata/domain/stock/batches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Card, Section } from '../ui/Card';
import { Row } from '../ui/Row';
import { ExpiryPill } from './ExpiryPill';
import { goodUntilText } from './wording';

const NEAR_DAYS = 7;

/** What a product holds of each date. It draws nothing when all of it is undated. */
export function ExpiryDatesCard({
  product,
  level,
  today,
}: ProductWithStock & { today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { batches, stockQty } = level;
  if (!batches) return null;
  const undatedQty = stockQty - qtyIn(batches);
  return (
    <Section title={t('stock.expiry.dates')}>
      <Card>
        {batches.map(({ expiresOn, qty }) => (
          <Row
            key={expiresOn}
            title={format.quantity(qty, product.unit)}
            subtitle={goodUntilText(t, format, { expiresOn })}
            trailing={
              <ExpiryPill
                expiresOn={expiresOn}
                today={today}
                isNear={daysBetween(today, expiresOn) <= NEAR_DAYS}
              />
            }
          />
        ))}
        {undatedQty > 0 && (
          <Row
            title={format.quantity(undatedQty, product.unit)}
            subtitle={t('stock.expiry.undated')}
          />
        )}
      </Card>
    </Section>
  );
}
