import type { Starter } from '@jorakhata/domain/import/starters';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StarterRow } from '@/components/import/StarterRow';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { FilterChips } from '@/components/lists/FilterChips';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { useStarterList } from '@/hooks/import/useStarterList';
import { useStarterTicks } from '@/hooks/import/useStarterTicks';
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
    toast.done(t('importing.startersAdded', { count }));
    leave();
  }

  const header = isFixing ? (
    <Notice
      text={t('importing.starter.toFix')}
      action={{ label: t('importing.starter.showAll'), onPress: () => setFilter(ALL) }}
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
      title={t('importing.starter.title')}
      subtitle={t('importing.starter.subtitle')}
      header={
        <SearchField label={t('importing.starter.search')} value={query} onChangeText={search} />
      }
      footer={
        <Button
          label={count > 0 ? t('importing.addStarters', { count }) : t('importing.starter.none')}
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
            title={t('importing.starter.noMatch')}
            body={t('importing.starter.noMatchHint')}
          />
        }
      />
    </Screen>
  );
}
