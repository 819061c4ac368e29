import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Balances } from '@/components/groups/Balances';
import { DoubledSettlement } from '@/components/groups/DoubledSettlement';
import { ExpenseRow } from '@/components/groups/ExpenseRow';
import { GroupMenu } from '@/components/groups/GroupMenu';
import { NotInGroup } from '@/components/groups/NotInGroup';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { balanceLabel } from '@/components/ledger/wording';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { useGroup } from '@/hooks/groups/useGroups';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { expensesOf } from '@/services/groups/reading';

const PARTS = ['balances', 'expenses'] as const;

export function GroupScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactNode {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const joined = useGroup(groupId);
  const [part, setPart] = useState<(typeof PARTS)[number]>('balances');
  const { items, loadMore } = usePagedHistory(
    useCallback((books, limit) => expensesOf(books, groupId, limit), [groupId]),
  );

  if (!joined) return <NotInGroup />;
  const { group, tally, ownNetPaisa } = joined;
  const spentPaisa = sumOf(Object.values(tally), ({ paidPaisa }) => paidPaisa);
  const chips = (
    <Chips
      label={t('kit.show')}
      value={part}
      onChange={setPart}
      options={PARTS.map((value) => ({ value, label: t(`groups.${value}`) }))}
    />
  );

  return (
    <Screen
      title={group.name}
      subtitle={t('groups.memberCount', { count: group.memberIds.length })}
      actions={<GroupMenu joined={joined} />}
      header={
        <MastheadFigures
          figures={[
            { label: balanceLabel(t, ownNetPaisa), value: format.money(Math.abs(ownNetPaisa)) },
            { label: t('groups.spent'), value: format.money(spentPaisa) },
          ]}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('groups.addExpense')}
          onPress={() => navigation.navigate('GroupExpense', { groupId })}
        />
      }
    >
      {part === 'balances' ? (
        <Body>
          {chips}
          {items?.[0]?.lostCopyOf !== undefined && (
            <Notice
              text={t('groups.lostCopyNotice')}
              action={{ label: t('sync.open'), onPress: () => setPart('expenses') }}
            />
          )}
          <DoubledSettlement joined={joined} />
          <Balances joined={joined} />
        </Body>
      ) : (
        <CardList
          sections={items && [{ items }]}
          keyOf={(expense) => expense.id}
          renderItem={(expense) => <ExpenseRow joined={joined} expense={expense} today={today} />}
          header={chips}
          empty={
            <Placeholder
              icon="receipt-outline"
              title={t('groups.noExpensesTitle')}
              body={t('groups.noExpensesBody')}
            />
          }
          onEndReached={loadMore}
        />
      )}
    </Screen>
  );
}
