import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotInGroup } from '@/components/groups/NotInGroup';
import { SettlementForm } from '@/components/groups/SettlementForm';
import { SharedExpenseForm } from '@/components/groups/SharedExpenseForm';
import { Missing } from '@/components/layout/Missing';
import { useGroup } from '@/hooks/groups/useGroups';
import { useStored } from '@/hooks/useHistory';

/** A new expense, or a saved expense or settlement. */
export function GroupExpenseScreen({
  route,
}: StaticScreenProps<{ groupId: string; expenseId?: string }>): ReactNode {
  const { groupId, expenseId } = route.params;
  const { t } = useTranslation();
  const joined = useGroup(groupId);
  const saved = useStored('groupExpense', expenseId);

  if (!joined) return <NotInGroup />;
  if (!expenseId) return <SharedExpenseForm joined={joined} />;
  if (saved?.groupId !== groupId)
    return <Missing title={t('groups.editExpense')} isLoading={saved === undefined} />;
  const Form = saved.kind === 'settlement' ? SettlementForm : SharedExpenseForm;
  return <Form key={saved.id} joined={joined} saved={saved} />;
}
