import type { Day } from '@jorakhata/domain/calendar';
import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { expiredQtySold } from '@jorakhata/domain/counter/stock-warning';
import { expiryDateOf } from '@jorakhata/domain/documents/expiry';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockLevel } from '@jorakhata/domain/stock/level';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { Text } from '../ui/Text';

interface LineExpiryNoteProps {
  kind: Cart['kind'];
  line: CartLine;
  level: StockLevel;
  /** The base units of this product that the whole bill will move. */
  movedQty: Quantity;
  /** The bill's date, unless that is today. */
  day?: Day;
  className: string;
}

/** A purchase line's date, or a warning that a sale reaches expired goods. */
export function LineExpiryNote(props: LineExpiryNoteProps): ReactNode {
  const { kind, line, level } = props;
  const dates = kind === 'sale' ? level.batches : (line.expiresOn ?? line.shelfLifeDays);
  return dates !== undefined && <DatedLineNote {...props} />;
}

function DatedLineNote({
  kind,
  line,
  level,
  movedQty,
  day,
  className,
}: LineExpiryNoteProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const unit = useBooks((state) => state.product.get(line.productId ?? '')?.unit);
  const billDay = day ?? today;
  const expiresOn = kind === 'purchase' ? expiryDateOf(line, billDay) : undefined;

  if (expiresOn) {
    const isExpired = expiresOn < billDay;
    return (
      <Text size="small" ink={isExpired ? 'away' : 'quiet'} className={className}>
        {t(isExpired ? 'stock.expiry.expiredOn' : 'stock.expiry.until', {
          day: format.date(expiresOn, 'd MMM y'),
        })}
      </Text>
    );
  }
  const expiredQty = expiredQtySold(level, movedQty, billDay);
  return (
    expiredQty > 0 && (
      <Text size="small" ink="away" className={className}>
        {t('stock.expiry.selling', { qty: format.quantity(expiredQty, unit) })}
      </Text>
    )
  );
}
