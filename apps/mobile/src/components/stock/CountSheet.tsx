import { quantity } from '@jorakhata/domain/fields/stored';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import { differenceOf } from '@jorakhata/domain/stock/difference';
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
  /** What the stock-take already has for this product, perhaps from another shelf. */
  earlierQty?: Quantity;
}

/** Asks what is on the shelf, and shows how that differs from the books as it is typed. */
export function CountSheet({ earlierQty, ...props }: CountSheetProps): ReactNode {
  const { id, unit } = props.product;
  const { t } = useTranslation();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, id));

  function verdictOn(countedQty: Quantity | undefined): ReactNode {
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
          {verdictOn(qty)}
        </>
      )}
    </ShelfSheet>
  );
}
