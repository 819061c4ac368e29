import type { CashAdjustment, Expense } from '@jorakhata/domain/documents/cash';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import type { DocumentInput } from '@/services/action';
import { saveDocument, voidDocument } from '@/services/documents';
import { FormScreen } from '../forms/FormScreen';

interface CashFormFrameProps<Typed extends FieldValues, Saved> {
  title: string;
  deleteLabel: string;
  /** What is being edited. A new record has nothing to delete. */
  stored: Expense | CashAdjustment | undefined;
  form: UseFormReturn<Typed, unknown, Saved>;
  toDocument: (saved: Saved) => DocumentInput;
  children: ReactNode;
}

/** Saving and deleting, for the forms of expenses and of the cashbox. */
export function CashFormFrame<Typed extends FieldValues, Saved>({
  deleteLabel,
  stored,
  toDocument,
  ...screen
}: CashFormFrameProps<Typed, Saved>): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const deletion = stored && {
    label: deleteLabel,
    question: t('counter.shop.deleteTitle', { amount: format.money(Math.abs(stored.amountPaisa)) }),
    consequence: t('counter.shop.deleteBody'),
    onDelete: () => voidDocument(shop, stored.id),
  };

  return (
    <FormScreen
      {...screen}
      onSave={(saved) => saveDocument(shop, toDocument(saved))}
      deletion={stored?.deleted ? undefined : deletion}
    />
  );
}
