import type { Day } from '@jorakhata/domain/calendar';
import type { Cart } from '@jorakhata/domain/counter/cart';
import type { ProductWithStock } from '@jorakhata/domain/counter/line';
import { expiredQtySold } from '@jorakhata/domain/counter/stock-warning';
import { expiryDateOf, type LineExpiry } from '@jorakhata/domain/documents/expiry';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { NO_STOCK } from '@jorakhata/domain/stock/level';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Text } from '../ui/Text';

interface LineExpiryNoteProps {
  kind: Cart['kind'];
  line: LineExpiry;
  stocked: Partial<ProductWithStock>;
  /** The base units of this product that the whole bill will move. */
  movedQty: Quantity;
  /** The bill's date. */
  day: Day;
  className?: string;
}

/** A purchase line's date, or a warning that a sale reaches expired goods. */
export function LineExpiryNote({
  kind,
  line,
  stocked: { product, level = NO_STOCK },
  movedQty,
  day,
  className,
}: LineExpiryNoteProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  if (kind === 'sale') {
    const expiredQty = expiredQtySold(level, movedQty, day);
    return (
      expiredQty > 0 && (
        <Text size="small" ink="away" className={className}>
          {t('stock.expiry.selling', { qty: format.quantity(expiredQty, product?.unit) })}
        </Text>
      )
    );
  }
  const expiresOn = expiryDateOf(line, day);
  if (!expiresOn) return null;
  const isExpired = expiresOn < day;
  return (
    <Text size="small" ink={isExpired ? 'away' : 'quiet'} className={className}>
      {t(isExpired ? 'stock.expiry.expiredOn' : 'stock.expiry.until', {
        day: format.date(expiresOn, 'd MMM y'),
      })}
    </Text>
  );
}
