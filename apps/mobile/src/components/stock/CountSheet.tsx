import type { Day } from '@jorakhata/domain/calendar';
import { quantity } from '@jorakhata/domain/fields/stored';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { countDifferenceOf } from '@jorakhata/domain/stock/level';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { levelOf } from '@/database/selectors';
import { useHasExpiryDates } from '@/hooks/stock/useExpiry';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../ui/Notice';
import { ExpiryField } from './ExpiryField';
import { QuantitySheet, type QuantitySheetProps } from './QuantitySheet';
import { differenceText } from './wording';

interface CountSheetProps extends Omit<
  QuantitySheetProps,
  'label' | 'range' | 'children' | 'onSubmit'
> {
  onSubmit: (qty: Quantity, expiresOn?: Day) => Promise<void>;
  /** The quantity already noted for this product in the current stock-take. */
  earlierQty?: Quantity;
}

/** Asks for the counted quantity, and shows how it differs from the books as it is typed. */
export function CountSheet({ earlierQty, onSubmit, ...props }: CountSheetProps): ReactNode {
  const { id, unit } = props.product;
  const { t } = useTranslation();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, id));
  const hasDates = useHasExpiryDates();
  // By product, since a stock-take keeps the sheet open from one to the next.
  const [dates, setDates] = useState<Record<string, Day | undefined>>({});

  function differenceNotice(countedQty: Quantity | undefined): ReactNode {
    const difference = countedQty !== undefined && countDifferenceOf(level, countedQty);
    if (!difference) return null;
    const { qty, valuePaisa } = difference;
    if (qty === 0)
      return <Notice tone="toward" icon="checkmark-circle-outline" text={t('stock.count.same')} />;
    const value = valuePaisa !== undefined && format.money(Math.abs(valuePaisa));
    return <Notice text={joinWithDots(differenceText(t, format, qty, unit), value)} />;
  }

  return (
    <QuantitySheet
      {...props}
      startsWithPacks
      label={t('stock.count.inStock')}
      range={quantity}
      onSubmit={(qty) => onSubmit(qty, dates[id])}
    >
      {(qty) => (
        <>
          {earlierQty !== undefined && (
            <Notice
              tone="primary"
              text={t('stock.take.again', { qty: format.quantity(earlierQty, unit) })}
            />
          )}
          {differenceNotice(qty)}
          {hasDates && (
            <ExpiryField
              value={dates[id]}
              hint={t('stock.expiry.countHint')}
              onChange={(day) => setDates({ [id]: day })}
            />
          )}
        </>
      )}
    </QuantitySheet>
  );
}
