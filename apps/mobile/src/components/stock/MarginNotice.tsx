import type { Paisa } from '@jorakhata/domain/money/amount';
import { marginOf } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../ui/Notice';

interface MarginNoticeProps {
  pricePaisa: Paisa | undefined;
  costPaisa: Paisa | undefined;
  unit: string;
}

export function MarginNotice({ pricePaisa, costPaisa, unit }: MarginNoticeProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const margin = marginOf(pricePaisa, costPaisa);
  if (!margin) return null;

  const rate = format.rate(Math.abs(margin.profitPaisa), unit);
  if (margin.profitPaisa < 0) {
    return <Notice tone="away" icon="trending-down" text={t('stock.margin.loss', { rate })} />;
  }
  const percent = format.digits(margin.percent);
  return (
    <Notice tone="toward" icon="trending-up" text={t('stock.margin.profit', { rate, percent })} />
  );
}
