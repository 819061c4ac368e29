import type { Starter } from '@jorakhata/domain/stock/import/starters';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { StarterRow } from '@/components/stock/import/StarterRow';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { useStarterList } from '@/hooks/stock/useStarterList';
import { useStarterTicks } from '@/hooks/stock/useStarterTicks';
import { toast } from '@/hooks/toast';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

/** What the list shows, besides one category. */
const ALL = 'all';
const FAULTY = 'faulty';

export function StarterProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL);
  const { shelves, isOwned } = useStarterList(query);
  const { ticks, setTick, faulty, problemsOf, save } = useStarterTicks();
  const leave = useLeaveGuard(ticks.size > 0);
  const count = ticks.size;
  const lastTicked = [...ticks.keys()].at(-1);
  const isFixing = filter === FAULTY;

  function search(text: string): void {
    setQuery(text);
    setFilter(ALL);
  }

  async function add(): Promise<void> {
    if (!(await save())) {
      setQuery('');
      return setFilter(FAULTY);
    }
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
        ...shelves.map(({ title }) => ({ value: title, label: title })),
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
            : shelves.filter(({ title }) => filter === ALL || filter === title)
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
