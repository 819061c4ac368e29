import type { ExpenseDetails } from '@jorakhata/domain/groups/forms';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import { type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { LocalRecord } from '@/database/tables';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { type GroupExpenseInput, saveGroupExpense } from '@/services/groups/expenses';
import type { JoinedGroup } from '@/services/groups/read-groups';
import { FormScreen } from '../forms/FormScreen';

export interface GroupPaymentProps {
  joined: JoinedGroup;
  /** The record that is being edited, if this is not a new one. */
  saved?: LocalRecord<GroupExpense>;
}

interface GroupPaymentFormProps<Typed extends FieldValues> extends GroupPaymentProps {
  kind: GroupExpense['kind'];
  title: string;
  form: UseFormReturn<Typed, unknown, ExpenseDetails>;
  warning?: ReactNode;
  children: ReactNode;
}

/** What the expense form and the settlement form share: saving and deleting. */
export function GroupPaymentForm<Typed extends FieldValues>({
  joined: { group },
  saved,
  kind,
  ...screen
}: GroupPaymentFormProps<Typed>): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  // Keep the version seen on opening, so that an edit synced meanwhile is treated as a conflict.
  const [opened] = useState(() => ({
    id: saved?.id ?? shop.clock.newId(),
    version: saved?.version,
  }));

  const store = (expense: Omit<GroupExpenseInput, 'id'>): Promise<void> =>
    saveGroupExpense(shop, { ...expense, ...opened });

  return (
    <FormScreen
      {...screen}
      subtitle={group.name}
      onSave={(details) => store({ ...details, kind, groupId: group.id, deleted: false })}
      deletion={
        saved && {
          label: t('kit.delete'),
          question: t('groups.deleteTitle'),
          consequence: t('groups.deleteBody'),
          onDelete: () => store({ ...saved, deleted: true }),
        }
      }
    />
  );
}
