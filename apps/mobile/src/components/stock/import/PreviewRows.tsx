import type { ImportStep } from '@jorakhata/domain/stock/import/plan';
import type { RowProblem } from '@jorakhata/domain/stock/import/problems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { problemText } from '@/services/stock/import/problem-text';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

/** A product as the import will leave it. */
export function StepRow({ step: { details, held, count } }: { step: ImportStep }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isRepriced = held && held.salePricePaisa !== details.salePricePaisa;
  return (
    <Row
      title={details.name}
      subtitle={dotted(
        count.qty !== undefined && format.quantity(count.qty, details.unit),
        count.unitCostPaisa !== undefined &&
          t('stock.import.cost', { amount: format.money(count.unitCostPaisa) }),
        details.category,
        ...details.barcodes,
      )}
      value={format.money(details.salePricePaisa)}
      caption={
        isRepriced
          ? t('stock.import.was', { before: format.money(held.salePricePaisa) })
          : `/ ${format.unit(details.unit)}`
      }
    >
      {held && held.name !== details.name && (
        <Text size="small" ink="waiting">
          {t('stock.import.was', { before: held.name })}
        </Text>
      )}
    </Row>
  );
}

export function ProblemRow({ problem }: { problem: RowProblem }): ReactNode {
  const { t } = useTranslation();
  const isLeftOut = problem.outcome === 'rowLeftOut';
  return (
    <Row
      leading={
        <Icon
          name={isLeftOut ? 'close-circle-outline' : 'alert-circle-outline'}
          ink={isLeftOut ? 'away' : 'waiting'}
          size={24}
        />
      }
      title={dotted(t('stock.import.row', { row: problem.row }), problem.name)}
    >
      <Text size="small" ink="quiet" className="max-w-full">
        {problemText(t, problem)}
      </Text>
    </Row>
  );
}
