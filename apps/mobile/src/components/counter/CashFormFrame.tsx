import type { CashAdjustment, Expense, Transfer } from '@jorakhata/domain/documents/cash';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useCountQuestions } from '@/hooks/useCountQuestions';
import { useFormat } from '@/hooks/useFormat';
import { useOpened } from '@/hooks/useOpened';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { DocumentInput } from '@/services/action';
import { saveDocument, voidDocument } from '@/services/documents';
import { doubtsAbout } from '@/services/doubts';
import type { Versioned } from '@/services/sync/queue-edits';
import { FormScreen } from '../forms/FormScreen';

interface CashFormFrameProps<Typed extends FieldValues, Saved> {
  title: string;
  deleteLabel: string;
  /** What is being edited. A new record has nothing to delete. */
  stored: Versioned<Expense | CashAdjustment | Transfer> | undefined;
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
  const confirmFigures = useConfirmFigures();
  const { askingAboutMoney } = useCountQuestions();
  const opened = useOpened(stored ?? null);
  const deletion = stored && {
    label: deleteLabel,
    question: t('counter.shop.deleteTitle', { amount: format.money(Math.abs(stored.amountPaisa)) }),
    consequence: t('counter.shop.deleteBody'),
    onDelete: () => askingAboutMoney(stored.id, () => voidDocument(shop, stored.id, opened)),
  };

  async function save(saved: Saved): Promise<boolean> {
    const input = toDocument(saved);
    const isMeant = await confirmFigures(await doubtsAbout(shop.books, input));
    if (isMeant) await askingAboutMoney(input.id, () => saveDocument(shop, { ...input, opened }));
    return isMeant;
  }

  return <FormScreen {...screen} onSave={save} deletion={stored?.deleted ? undefined : deletion} />;
}
