import type { Day } from '@jorakhata/domain/calendar';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import { sharersOf } from '@jorakhata/domain/groups/shares';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalRecord } from '@/database/tables';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { useShop } from '@/providers/contexts';
import { restoreLostCopy, saveGroupExpense } from '@/services/groups/expenses';
import { type JoinedGroup, memberName } from '@/services/groups/reading';
import { Menu } from '../ui/Menu';
import { PendingPill } from '../ui/PendingPill';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

interface ExpenseRowProps {
  joined: JoinedGroup;
  expense: LocalRecord<GroupExpense>;
  today: Day;
}

export function ExpenseRow({ joined, expense, today }: ExpenseRowProps): ReactNode {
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
      subtitle={dotted(format.day(expense.date, today), detail)}
      value={format.money(expense.amountPaisa)}
      caption={caption}
      onPress={onPress}
    >
      {lostCopyOf !== undefined && (
        <Pill tone="waiting" icon="git-compare-outline" label={t('groups.lostCopy')} />
      )}
      {expense.unsent && <PendingPill reason="notSynced" />}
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
