import { type Day, daysBetween } from '@jorakhata/domain/calendar';
import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import { type ExpiryShare, UNDATED } from '@jorakhata/domain/documents/expiry';
import { qtyIn } from '@jorakhata/domain/stock/batches';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeExpiryDate } from '@/services/stock/counts';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { DayField } from '../ui/DayField';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { ExpiryPill } from './ExpiryPill';
import { goodUntilText } from './wording';

const NEAR_DAYS = 7;

/** What a product holds of each date. A tap changes one. With no dates it draws nothing. */
export function ExpiryDatesCard({
  product,
  level,
  today,
}: ProductWithStock & { today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [opened, open] = useState<ExpiryShare>();
  const { batches, stockQty } = level;
  if (!batches) return null;
  const undatedQty = stockQty - qtyIn(batches);
  return (
    <Section title={t('stock.expiry.tapToChange')}>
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
            onPress={() => open({ expiresOn, qty })}
          />
        ))}
        {undatedQty > 0 && (
          <Row
            title={format.quantity(undatedQty, product.unit)}
            subtitle={t('stock.expiry.undated')}
            onPress={() => open({ qty: undatedQty })}
          />
        )}
      </Card>
      {opened && (
        <DateSheet product={product} goods={opened} today={today} onClose={() => open(undefined)} />
      )}
    </Section>
  );
}

interface DateSheetProps {
  product: Product;
  goods: ExpiryShare;
  today: Day;
  onClose: () => void;
}

function DateSheet({ product, goods, today, onClose }: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const [expiresOn, setExpiresOn] = useState(goods.expiresOn ?? today);
  const change = { productId: product.id, replacesDate: goods.expiresOn ?? UNDATED, expiresOn };
  return (
    <Sheet
      title={product.name}
      onClose={onClose}
      footer={
        <Button
          label={t('kit.save')}
          disabled={expiresOn === goods.expiresOn}
          onPress={() => changeExpiryDate(shop, change).then(onClose)}
        />
      }
    >
      <DayField
        label={t('stock.expiry.dateOf', { qty: format.quantity(goods.qty, product.unit) })}
        range="any"
        value={expiresOn}
        onChange={setExpiresOn}
      />
    </Sheet>
  );
}
