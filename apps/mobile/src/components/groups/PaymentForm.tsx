import type { ExpenseDetails } from '@jorakhata/domain/groups/forms';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Held } from '@/database/tables';
import { useFormExit } from '@/hooks/useLeaveGuard';
import { useConfirm, useKhata } from '@/providers/contexts';
import { type ExpenseInput, saveGroupExpense } from '@/services/groups/expenses';
import type { JoinedGroup } from '@/services/groups/reading';
import { Body } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export interface PaymentProps {
  joined: JoinedGroup;
  /** The record that is being edited, if this is not a new one. */
  saved?: Held<GroupExpense>;
}

interface PaymentFormProps<Typed extends FieldValues> extends PaymentProps {
  kind: GroupExpense['kind'];
  title: string;
  form: UseFormReturn<Typed, unknown, ExpenseDetails>;
  /** Stays in view above the Save button. */
  warning?: ReactNode;
  children: ReactNode;
}

/** What the expense form and the settlement form share: the frame, saving and deleting. */
export function PaymentForm<Typed extends FieldValues>({
  joined: { group },
  saved,
  kind,
  title,
  form: { control, handleSubmit },
  warning,
  children,
}: PaymentFormProps<Typed>): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const confirm = useConfirm();
  const close = useFormExit(useFormState({ control }).isDirty);
  // Fixed on opening, so that an edit that arrives while the form is open counts as a rival.
  const [opened] = useState(() => ({
    id: saved?.id ?? khata.clock.newId(),
    version: saved?.version,
  }));

  async function store(expense: ExpenseInput): Promise<void> {
    await saveGroupExpense(khata, expense);
    close();
  }

  async function remove(expense: GroupExpense): Promise<void> {
    const question = { title: t('groups.deleteTitle'), body: t('groups.deleteBody') };
    if (await confirm({ ...question, yes: t('kit.delete'), isDestructive: true }))
      await store({ ...expense, ...opened, deleted: true });
  }

  const save = handleSubmit((details) =>
    store({ ...details, ...opened, kind, groupId: group.id, deleted: false }),
  );

  return (
    <Screen
      title={title}
      subtitle={group.name}
      actions={
        saved && (
          <IconButton
            look="header"
            icon="trash-outline"
            label={t('kit.delete')}
            onPress={() => remove(saved)}
          />
        )
      }
      footer={
        <>
          {warning}
          <Button label={t('kit.save')} onPress={save} />
        </>
      }
    >
      <Body>{children}</Body>
    </Screen>
  );
}
