import {
  EXPENSE_CATEGORIES,
  expenseFormSchema,
  usualCategory,
} from '@jorakhata/domain/counter/expense';
import { type Expense, expenseSchema } from '@jorakhata/domain/documents/cash';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { CashFormFrame } from '@/components/counter/CashFormFrame';
import { AmountField } from '@/components/forms/AmountField';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Panel } from '@/components/ui/Card';
import { FormChips, FormDay, FormField } from '@/components/ui/FormField';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { categoryName } from '@/language/expense-category';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Versioned } from '@/services/sync/queue-edits';

export function ExpenseFormScreen({
  route,
}: StaticScreenProps<{ documentId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const documentId = route.params?.documentId;
  const stored = useStored('document', documentId);

  if (documentId === undefined) return <ExpenseForm />;
  if (stored?.kind === 'expense') return <ExpenseForm stored={stored} />;
  return <MissingRecord title={t('counter.shop.editExpense')} isLoading={stored === undefined} />;
}

const MODES = expenseSchema.shape.mode.options;

function ExpenseForm({ stored }: { stored?: Versioned<Expense> }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useShop();
  const format = useFormat();
  const [id] = useState(() => stored?.id ?? clock.newId());
  const { category = 'other', mode = 'cash', note = '' } = stored ?? {};
  const form = useSchemaForm(expenseFormSchema, {
    amountPaisa: format.moneyAsTyped(stored?.amountPaisa),
    category: usualCategory(category) ?? 'other',
    ownCategory: usualCategory(category) ? '' : category,
    mode,
    date: stored?.date ?? clock.today(),
    note,
  });
  const { control, formState } = form;
  const isOther = useWatch({ control, name: 'category' }) === 'other';

  return (
    <CashFormFrame
      title={t(stored ? 'counter.shop.editExpense' : 'counter.shop.newExpense')}
      deleteLabel={t('counter.shop.deleteExpense')}
      stored={stored}
      form={form}
      toDocument={(saved) => ({ ...saved, id, kind: 'expense' })}
    >
      <Panel>
        <AmountField control={control} name="amountPaisa" autoFocus={!stored} />
        <FormChips
          control={control}
          name="category"
          label={t('counter.shop.category')}
          options={EXPENSE_CATEGORIES.map((value) => ({ value, label: categoryName(t, value) }))}
        />
        {(isOther || formState.errors.ownCategory) && (
          <FormField control={control} name="ownCategory" label={t('counter.shop.ownCategory')} />
        )}
      </Panel>
      <Panel>
        <FormChips
          control={control}
          name="mode"
          label={t('counter.shop.paidBy')}
          options={MODES.map((value) => ({ value, label: t(`ledger.mode.${value}`) }))}
        />
        <FormField control={control} name="note" label={t('kit.note')} />
        <FormDay control={control} name="date" label={t('kit.date')} followsToday={!stored} />
      </Panel>
    </CashFormFrame>
  );
}
