import type { CashAdjustment, Expense } from '@jorakhata/domain/documents/cash';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useFormExit } from '@/hooks/useLeaveGuard';
import { useConfirm, useKhata } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { saveDocument, voidDocument } from '@/services/documents';
import { Body } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

interface CashFormFrameProps<Typed extends FieldValues, Saved> {
  title: string;
  deleteLabel: string;
  /** What is being edited. A new record has nothing to delete. */
  stored: Expense | CashAdjustment | undefined;
  form: UseFormReturn<Typed, unknown, Saved>;
  toDocument: (saved: Saved) => DocumentInput;
  children: ReactNode;
}

/** Saving, deleting and leaving, for the forms of expenses and of the cashbox. */
export function CashFormFrame<Typed extends FieldValues, Saved>({
  title,
  deleteLabel,
  stored,
  form: { control, handleSubmit },
  toDocument,
  children,
}: CashFormFrameProps<Typed, Saved>): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const confirm = useConfirm();
  const format = useFormat();
  const close = useFormExit(useFormState({ control }).isDirty);

  const save = handleSubmit((saved) => saveDocument(khata, toDocument(saved)).then(close));

  async function remove({ id, amountPaisa }: Expense | CashAdjustment): Promise<void> {
    const isSure = await confirm({
      title: t('shop.deleteTitle', { amount: format.money(Math.abs(amountPaisa)) }),
      body: t('shop.deleteBody'),
      yes: t('kit.delete'),
      isDestructive: true,
    });
    if (isSure) await voidDocument(khata, id).then(close);
  }

  return (
    <Screen
      title={title}
      actions={
        stored?.deleted === false && (
          <IconButton
            look="header"
            icon="trash-outline"
            label={deleteLabel}
            onPress={() => remove(stored)}
          />
        )
      }
      footer={<Button label={t('kit.save')} onPress={save} />}
    >
      <Body>{children}</Body>
    </Screen>
  );
}
