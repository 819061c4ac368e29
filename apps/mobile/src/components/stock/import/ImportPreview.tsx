import type { ImportStep, Plan } from '@jorakhata/domain/stock/import/plan';
import type { RowProblem } from '@jorakhata/domain/stock/import/problems';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { CardList } from '../../layout/CardList';
import { Card } from '../../ui/Card';
import { FilterChips } from '../../ui/FilterChips';
import { Notice } from '../../ui/Notice';
import { Toggle } from '../../ui/Toggle';
import { ProblemRow, StepRow } from './PreviewRows';

interface ImportPreviewProps {
  plan: Plan;
  replacesStock: boolean;
  onReplacesStock: (replaces: boolean) => void;
  /** The choice of sheet and columns. */
  children: ReactNode;
}

const LISTS = ['added', 'updated', 'problems', 'unchanged'] as const;

function keyOf(item: ImportStep | RowProblem): string {
  return 'listing' in item ? String(item.listing.row) : JSON.stringify(item);
}

/** All that the import would do, before any of it is done. */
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
