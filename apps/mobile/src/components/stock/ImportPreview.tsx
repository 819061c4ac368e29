import type { ImportPlan, ImportStep } from '@jorakhata/domain/stock/import/plan';
import type { RowProblem } from '@jorakhata/domain/stock/import/problems';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { joinWithDots } from '@/language/join-with-dots';
import { problemText } from '@/services/stock/import/problem-text';
import { CardList } from '../layout/CardList';
import { Card } from '../ui/Card';
import { FilterChips } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

interface ImportPreviewProps {
  plan: ImportPlan;
  replacesStock: boolean;
  onReplacesStock: (replaces: boolean) => void;
  /** The choice of sheet and columns. */
  children: ReactNode;
}

const LISTS = ['added', 'updated', 'problems', 'unchanged'] as const;

function keyOf(item: ImportStep | RowProblem): string {
  return 'listing' in item ? String(item.listing.row) : JSON.stringify(item);
}

/** Lists what the import would do, before anything is saved. */
export function ImportPreview({
  plan,
  replacesStock,
  onReplacesStock,
  children,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<(typeof LISTS)[number]>();
  const lists = useMemo(
    () =>
      LISTS.map((name) => ({
        name,
        items:
          name === 'problems' ? plan.problems : plan.steps.filter((step) => step.result === name),
      })).filter(({ items }) => items.length > 0),
    [plan],
  );
  const shown = lists.find(({ name }) => name === chosen) ?? lists[0];
  const sections = useMemo(() => (shown ? [shown] : []), [shown]);

  const header = (
    <>
      {children}
      {plan.stockDisagreements > 0 && (
        <Card>
          <Toggle
            role="checkbox"
            label={t('stock.import.replaceStock')}
            hint={t('stock.import.replaceStockHint', { count: plan.stockDisagreements })}
            value={replacesStock}
            onChange={onReplacesStock}
          />
        </Card>
      )}
      <FilterChips
        options={lists.map(({ name, items }) => ({
          value: name,
          label: `${t(`stock.import.show.${name}`)} ${format.count(items.length)}`,
        }))}
        value={shown?.name}
        onChange={setChosen}
      />
      {plan.problems.length > 0 && shown?.name !== 'problems' && (
        <Notice
          text={t('stock.import.toCheck', {
            count: new Set(plan.problems.map(({ row }) => row)).size,
          })}
          action={{ label: t('kit.show'), onPress: () => setChosen('problems') }}
        />
      )}
    </>
  );

  return (
    <CardList<ImportStep | RowProblem>
      header={header}
      sections={sections}
      keyOf={keyOf}
      renderItem={(item) =>
        'listing' in item ? <StepRow step={item} /> : <ProblemRow problem={item} />
      }
    />
  );
}

/** A product as the import will leave it. */
function StepRow({ step: { details, stored, count } }: { step: ImportStep }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isRepriced = stored && stored.salePricePaisa !== details.salePricePaisa;
  return (
    <Row
      title={details.name}
      subtitle={joinWithDots(
        count.qty !== undefined && format.quantity(count.qty, details.unit),
        count.unitCostPaisa !== undefined &&
          t('stock.import.cost', { amount: format.money(count.unitCostPaisa) }),
        details.category,
        ...details.barcodes,
      )}
      value={format.money(details.salePricePaisa)}
      caption={
        isRepriced
          ? t('stock.import.was', { before: format.money(stored.salePricePaisa) })
          : `/ ${format.unit(details.unit)}`
      }
    >
      {stored && stored.name !== details.name && (
        <Text size="small" ink="waiting">
          {t('stock.import.was', { before: stored.name })}
        </Text>
      )}
    </Row>
  );
}

function ProblemRow({ problem }: { problem: RowProblem }): ReactNode {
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
      title={joinWithDots(t('stock.import.row', { row: problem.row }), problem.name)}
    >
      <Text size="small" ink="quiet" className="max-w-full">
        {problemText(t, problem)}
      </Text>
    </Row>
  );
}
