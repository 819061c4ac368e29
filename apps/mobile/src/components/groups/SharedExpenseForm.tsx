import { sharedExpenseFormSchema } from '@jorakhata/domain/groups/forms';
import { SPLITS } from '@jorakhata/domain/groups/records';
import { sharersOf } from '@jorakhata/domain/groups/shares';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { membersFor } from '@/services/groups/reading';
import { AmountField } from '../forms/AmountField';
import { Panel } from '../ui/Card';
import { FormChips, FormDay, FormField } from '../ui/FormField';
import { PaymentForm, type PaymentProps } from './PaymentForm';
import { CustomSplit, EqualSplit, SplitWarning } from './SplitFields';

export function SharedExpenseForm({ joined, saved }: PaymentProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // Typed shares are held by position, so the list must not shift while the form is open.
  const [members] = useState(() => membersFor(joined, saved));
  const customShares = saved?.split === 'custom' ? saved.shares : [];

  const form = useSchemaForm(sharedExpenseFormSchema, {
    amountPaisa: format.moneyAsTyped(saved?.amountPaisa),
    payerMemberId: saved?.payerMemberId ?? joined.membership.memberId,
    date: saved?.date ?? today,
    note: saved?.note ?? '',
    split: saved?.split ?? 'equal',
    sharerIds: saved ? sharersOf(saved) : joined.group.memberIds,
    shares: members.map(({ id }) => ({
      memberId: id,
      amountPaisa: format.moneyAsTyped(
        customShares.find(({ memberId }) => memberId === id)?.amountPaisa,
      ),
    })),
  });
  const { control } = form;
  const Split = useWatch({ control, name: 'split' }) === 'equal' ? EqualSplit : CustomSplit;

  return (
    <PaymentForm
      kind="expense"
      title={t(saved ? 'groups.editExpense' : 'groups.addExpense')}
      joined={joined}
      saved={saved}
      form={form}
      warning={<SplitWarning control={control} />}
    >
      <Panel>
        <AmountField control={control} name="amountPaisa" autoFocus={!saved} />
        <FormField control={control} name="note" label={t('groups.whatFor')} />
        <FormChips
          control={control}
          name="payerMemberId"
          label={t('groups.payer')}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormDay control={control} name="date" label={t('kit.date')} />
      </Panel>
      <FormChips
        control={control}
        name="split"
        label={t('groups.split')}
        options={SPLITS.map((value) => ({ value, label: t(`groups.${value}`) }))}
      />
      <Split control={control} members={members} />
    </PaymentForm>
  );
}
