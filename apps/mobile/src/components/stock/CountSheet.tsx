import { quantity } from '@jorakhata/domain/fields/stored';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { differenceOf } from '@jorakhata/domain/stock/level';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { Notice } from '../ui/Notice';
import { ShelfSheet, type ShelfSheetProps } from './ShelfSheet';
import { differenceText } from './wording';

interface CountSheetProps extends Omit<ShelfSheetProps, 'label' | 'range' | 'children'> {
  /** The quantity already noted for this product in the current stock-take. */
  earlierQty?: Quantity;
}

/** Asks for the counted quantity, and shows how it differs from the books as it is typed. */
export function CountSheet({ earlierQty, ...props }: CountSheetProps): ReactNode {
  const { id, unit } = props.product;
  const { t } = useTranslation();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, id));

  function differenceNotice(countedQty: Quantity | undefined): ReactNode {
    const difference = countedQty !== undefined && differenceOf(level, countedQty);
    if (!difference) return null;
    const { qty, valuePaisa } = difference;
    if (qty === 0)
      return <Notice tone="toward" icon="checkmark-circle-outline" text={t('stock.count.same')} />;
    const value = valuePaisa !== undefined && format.money(Math.abs(valuePaisa));
    return <Notice text={dotted(differenceText(t, format, qty, unit), value)} />;
  }

  return (
    <ShelfSheet {...props} startsWithPacks label={t('stock.count.onShelf')} range={quantity}>
      {(qty) => (
        <>
          {earlierQty !== undefined && (
            <Notice
              tone="primary"
              text={t('stock.take.again', { qty: format.quantity(earlierQty, unit) })}
            />
          )}
          {differenceNotice(qty)}
        </>
      )}
    </ShelfSheet>
  );
}
