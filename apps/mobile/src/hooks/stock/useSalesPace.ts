import type { Day } from '@jorakhata/domain/calendar';
import { goodQtyOf } from '@jorakhata/domain/stock/batches';
import { daysLeftOf, type SalesPace } from '@jorakhata/domain/stock/reorder';
import { useCallback } from 'react';
import { levelOf } from '@/database/selectors';
import { useTranslation } from '@/providers/LanguageProvider';
import { paceOf } from '@/services/stock/stock-history';
import { useBooks } from '../useBooks';
import { useHistory } from '../useHistory';

const DAYS_IN_A_YEAR = 365;

/** How fast a product sells, and in words how long its stock will last. */
export function useSalesPace(
  productId: string,
  today: Day,
): { pace?: SalesPace; daysLeftText?: string } {
  const { t } = useTranslation();
  const goodQty = useBooks((state) => goodQtyOf(levelOf(state, productId), today));
  const pace = useHistory(
    useCallback(
      async (books) => ({ productId, ...(await paceOf(books, productId, today)) }),
      [productId, today],
    ),
  );
  // A recycled row still holds the pace of the product that it showed before.
  if (pace?.productId !== productId) return {};

  const count = daysLeftOf(goodQty, pace);
  if (count === undefined) return { pace };
  return {
    pace,
    daysLeftText:
      count > DAYS_IN_A_YEAR ? t('stock.overAYearLeft') : t('stock.daysLeft', { count }),
  };
}
