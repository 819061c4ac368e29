import type { ImportPlan, ImportStep, Replacing } from '@jorakhata/domain/stock/import/plan';
import type { RowProblem } from '@jorakhata/domain/stock/import/problems';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useMemo, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { problemText } from '@/services/stock/import/problem-text';
import { CardList } from '../layout/CardList';
import { Card } from '../ui/Card';
import { FilterChips } from '../ui/Chips';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { ImportStepRow } from './ImportStepRow';

interface ImportPreviewProps {
  plan: ImportPlan;
  replacing: Replacing;
  onReplacing: (replacing: Replacing) => void;
  /** The choice of sheet and columns. */
  children: ReactNode;
}

const LISTS = ['added', 'updated', 'problems', 'unchanged'] as const;
const FIGURES = ['stock', 'cost'] as const;

function keyOf(item: ImportStep | RowProblem): string {
  return 'listing' in item ? String(item.listing.row) : JSON.stringify(item);
}

/** Lists what the import would do, before anything is saved. */
export function ImportPreview({
  plan,
  replacing,
  onReplacing,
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
  const disputed = FIGURES.filter((figure) => plan.disagreements[figure] > 0);

  const header = (
    <>
      {children}
      {disputed.length > 0 && (
        <Card>
          {disputed.map((figure) => (
            <Toggle
              key={figure}
              role="checkbox"
              label={t(`stock.import.replace.${figure}`)}
              hint={t('stock.import.replace.hint', { count: plan.disagreements[figure] })}
              value={replacing[figure] ?? false}
              onChange={(replaces) => onReplacing({ ...replacing, [figure]: replaces })}
            />
          ))}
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
        'listing' in item ? <ImportStepRow step={item} /> : <ProblemRow problem={item} />
      }
    />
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
