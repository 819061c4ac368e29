import type { Day } from '@jorakhata/domain/calendar';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import { sharersOf } from '@jorakhata/domain/groups/shares';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { GroupBalances } from '@/components/groups/GroupBalances';
import { GroupMenu } from '@/components/groups/GroupMenu';
import { NotInGroup } from '@/components/groups/NotInGroup';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { balanceLabel } from '@/components/ledger/wording';
import { NotSyncedPill } from '@/components/sync/NotSyncedPill';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import type { LocalRecord } from '@/database/tables';
import { useGroup } from '@/hooks/groups/useGroups';
import { useFormat } from '@/hooks/useFormat';
import { useHistory, usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  keepSettlementSeparate,
  readDuplicateSettlements,
  restoreLostCopy,
  saveGroupExpense,
} from '@/services/groups/expenses';
import { type JoinedGroup, memberName, readGroupExpenses } from '@/services/groups/read-groups';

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
    useCallback((books, limit) => readGroupExpenses(books, groupId, limit), [groupId]),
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
          <DuplicateSettlementNotice joined={joined} />
          <GroupBalances joined={joined} />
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

function DuplicateSettlementNotice({ joined }: { joined: JoinedGroup }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const groupId = joined.group.id;
  const duplicates = useHistory(
    useCallback((books) => readDuplicateSettlements(books, groupId), [groupId]),
  );
  // Keeping both changes no history, so the list is not read again.
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const duplicate = duplicates?.find(({ id }) => !keptIds.includes(id));
  if (!duplicate) return null;

  const amount = format.money(duplicate.amountPaisa);
  const text = t('groups.doubled', {
    from: memberName(joined, duplicate.payerMemberId),
    to: memberName(joined, duplicate.shares[0]?.memberId),
    amount,
  });
  return (
    <Menu
      key={duplicate.id}
      title={t('trade.matching.duplicate.title')}
      opener={(onPress) => <Notice text={text} action={{ label: t('sync.open'), onPress }} />}
      choices={[
        {
          icon: 'git-compare-outline',
          label: t('trade.matching.duplicate.same'),
          hint: t('groups.doubledHint', { amount }),
          onPress: () => saveGroupExpense(shop, { ...duplicate, deleted: true }),
        },
        {
          icon: 'list-outline',
          label: t('trade.matching.duplicate.separate'),
          onPress: () =>
            keepSettlementSeparate(shop, duplicate).then(() =>
              setKeptIds([...keptIds, duplicate.id]),
            ),
        },
      ]}
    />
  );
}

interface ExpenseRowProps {
  joined: JoinedGroup;
  expense: LocalRecord<GroupExpense>;
  today: Day;
}

function ExpenseRow({ joined, expense, today }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const format = useFormat();
  const { id, groupId, note, split, lostCopyOf } = expense;
  const payer = memberName(joined, expense.payerMemberId);
  const { title, detail, caption } =
    expense.kind === 'settlement'
      ? {
          title: t('groups.transfer', {
            from: payer,
            to: memberName(joined, expense.shares[0]?.memberId),
          }),
          detail: note,
          caption: t('groups.settlement'),
        }
      : {
          title: note ?? t('groups.expense'),
          detail: t('groups.paidBy', { name: payer }),
          caption: t(`groups.${split}Among`, { count: sharersOf(expense).length }),
        };

  const row = (onPress: () => void): ReactNode => (
    <Row
      title={title}
      subtitle={joinWithDots(
        expense.isLostDeletion && t('sync.deleted'),
        format.day(expense.date, today),
        detail,
      )}
      value={format.money(expense.amountPaisa)}
      caption={caption}
      onPress={onPress}
    >
      {lostCopyOf !== undefined && (
        <Pill tone="waiting" icon="git-compare-outline" label={t('groups.lostCopy')} />
      )}
      {expense.unsent && <NotSyncedPill />}
    </Row>
  );

  if (!lostCopyOf)
    return row(() => navigation.navigate('GroupExpense', { groupId, expenseId: id }));
  return (
    <Menu
      key={id}
      title={t('groups.lostCopyTitle')}
      opener={row}
      choices={[
        {
          icon: 'arrow-undo-outline',
          label: t('groups.useCopy'),
          hint: t('groups.useCopyHint'),
          onPress: () => restoreLostCopy(shop, expense),
        },
        {
          icon: 'trash-outline',
          label: t('groups.dropCopy'),
          hint: t('groups.dropCopyHint'),
          isDestructive: true,
          onPress: () => saveGroupExpense(shop, { ...expense, deleted: true }),
        },
      ]}
    />
  );
}
