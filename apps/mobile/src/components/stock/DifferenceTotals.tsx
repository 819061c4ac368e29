import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import type { CountedLine } from '@/services/stock/counted-lines';
import { MastheadFigures } from '../layout/Masthead';

/** What is short and what is extra, at cost, for the masthead. */
export function DifferenceTotals({ lines }: { lines: readonly CountedLine[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const totalOf = (sign: 1 | -1): string =>
    format.money(
      sumOf(lines, ({ difference }) => Math.max(0, sign * (difference?.valuePaisa ?? 0))),
    );
  return (
    <MastheadFigures
      figures={[
        { label: t('stock.take.short'), value: totalOf(-1) },
        { label: t('stock.take.over'), value: totalOf(1) },
      ]}
    />
  );
}
