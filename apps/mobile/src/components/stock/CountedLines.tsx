import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { ReactNode } from 'react';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { CountedLine } from '@/services/stock/counted-lines';
import { toneOfBalance } from '@/theme/colours';
import { MastheadFigures } from '../layout/Masthead';
import { Row } from '../ui/Row';
import { goodUntilText, signedQuantityText } from './wording';

export function CountedRow({
  line,
  onPress,
}: {
  line: CountedLine;
  onPress?: () => void;
}): ReactNode {
  const { productId, qty, unitCostPaisa, difference } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const { name = '', unit = '' } = useBooks((state) => state.product.get(productId)) ?? {};
  const change = difference?.qty ? difference : undefined;
  const from = qty !== undefined && change ? `${format.quantity(qty - change.qty)} → ` : '';

  return (
    <Row
      title={name}
      subtitle={joinWithDots(
        qty !== undefined && from + format.quantity(qty, unit),
        unitCostPaisa !== undefined &&
          t('stock.move.costing', { rate: format.rate(unitCostPaisa, unit) }),
        goodUntilText(t, format, line),
      )}
      value={change && signedQuantityText(format, change.qty, unit)}
      valueInk={change && toneOfBalance(change.qty)}
      caption={
        change?.valuePaisa === undefined ? undefined : format.money(Math.abs(change.valuePaisa))
      }
      onPress={onPress}
    />
  );
}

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
