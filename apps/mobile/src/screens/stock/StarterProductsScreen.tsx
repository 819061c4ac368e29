import type { Starter, TypedFigures } from '@jorakhata/domain/stock/import/starters';
import { FIXED_FACTORS } from '@jorakhata/domain/stock/units';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { packText } from '@/components/stock/wording';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { Toggle } from '@/components/ui/Toggle';
import { type FigureProblems, useStarterList, useStarterTicks } from '@/hooks/stock/useStarters';
import { toast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTranslation } from '@/providers/LanguageProvider';

/** What the list shows, besides one category. */
const ALL = 'all';
const FAULTY = 'faulty';

export function StarterProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL);
  const { sections, isOwned } = useStarterList(query);
  const { ticks, setTick, faulty, problemsOf, save } = useStarterTicks();
  const leave = useLeaveGuard(ticks.size > 0);
  const count = ticks.size;
  const lastTicked = [...ticks.keys()].at(-1);
  const isFixing = filter === FAULTY;

  function search(text: string): void {
    setQuery(text);
    setFilter(ALL);
  }

  function showFaulty(): void {
    setQuery('');
    setFilter(FAULTY);
  }

  async function add(): Promise<void> {
    if (!(await save(showFaulty))) return;
    toast.done(t('stock.import.startersAdded', { count }));
    leave();
  }

  const header = isFixing ? (
    <Notice
      text={t('stock.import.starter.toFix')}
      action={{ label: t('stock.import.starter.showAll'), onPress: () => setFilter(ALL) }}
    />
  ) : (
    <FilterChips
      options={[
        { value: ALL, label: t('kit.all') },
        ...sections.map(({ title }) => ({ value: title, label: title })),
      ]}
      value={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen
      title={t('stock.import.starter.title')}
      subtitle={t('stock.import.starter.subtitle')}
      header={
        <SearchField label={t('stock.import.starter.search')} value={query} onChangeText={search} />
      }
      footer={
        <Button
          label={
            count > 0 ? t('stock.import.addStarters', { count }) : t('stock.import.starter.none')
          }
          disabled={count === 0}
          onPress={add}
        />
      }
    >
      <CardList<Starter>
        key={String(isFixing)}
        header={header}
        sections={
          isFixing
            ? [{ items: faulty }]
            : sections.filter(({ title }) => filter === ALL || filter === title)
        }
        keyOf={({ name }) => name.en}
        renderItem={(starter) => (
          <StarterRow
            starter={starter}
            isOwned={isOwned(starter)}
            figures={ticks.get(starter)}
            problems={problemsOf(starter)}
            takesFocus={starter === lastTicked}
            onChange={(figures) => setTick(starter, figures)}
          />
        )}
        empty={
          <Placeholder
            icon="search-outline"
            title={t('stock.import.starter.noMatch')}
            body={t('stock.import.starter.noMatchHint')}
          />
        }
      />
    </Screen>
  );
}

interface StarterRowProps {
  starter: Starter;
  isOwned: boolean;
  /** What has been typed, once the row is ticked. */
  figures: TypedFigures | undefined;
  problems: FigureProblems;
  onChange: (figures: TypedFigures | undefined) => void;
  /** Only the row that was just ticked takes the keyboard, and not one that scrolls into view. */
  takesFocus: boolean;
}

const NOTHING_TYPED: TypedFigures = { salePricePaisa: '', costPaisa: '', stockQty: '' };

const FIELDS = [
  { name: 'salePricePaisa', text: 'price', kind: 'amount' },
  { name: 'costPaisa', text: 'cost', kind: 'amount' },
  { name: 'stockQty', text: 'stock', kind: 'quantity' },
] as const;

function StarterRow({
  starter,
  isOwned,
  figures,
  problems,
  onChange,
  takesFocus,
}: StarterRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title = starter.name[format.language];
  const measures = joinWithDots(
    t('stock.import.starter.per', { unit: format.unit(starter.unit) }),
    ...starter.packs.map((pack) =>
      FIXED_FACTORS.has(pack.name)
        ? format.unit(pack.name)
        : packText(t, format, pack, starter.unit),
    ),
  );

  return (
    <>
      <Toggle
        role="checkbox"
        label={title}
        hint={isOwned ? t('stock.import.starter.owned') : measures}
        value={isOwned || figures !== undefined}
        disabled={isOwned}
        onChange={(isTicked) => onChange(isTicked ? NOTHING_TYPED : undefined)}
      />
      {figures && (
        <View key={title} className="flex-row gap-2 px-3.5 pb-3">
          {FIELDS.map(({ name, text, kind }) => (
            <View key={name} className={kind === 'amount' ? 'flex-[4]' : 'flex-[3]'}>
              <Field
                kind={kind}
                label={t(`stock.import.starter.${text}`)}
                aria-label={joinWithDots(title, t(`stock.import.starter.${text}`))}
                autoFocus={takesFocus && text === 'price' && figures === NOTHING_TYPED}
                hint={kind === 'quantity' ? format.unit(starter.unit, 0) : undefined}
                value={figures[name]}
                error={problems[name] && t(`problems.field.${problems[name]}`)}
                onChangeText={(typed) => onChange({ ...figures, [name]: typed })}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}
