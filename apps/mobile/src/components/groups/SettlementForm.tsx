import { settlementFormSchema } from '@jorakhata/domain/groups/forms';
import type { SuggestedPayment } from '@jorakhata/domain/groups/settle-up';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { selectableMembers } from '@/services/groups/read-groups';
import { AmountField } from '../forms/AmountField';
import { Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { Labelled } from '../ui/Field';
import { FormChips, FormDay, FormField } from '../ui/FormField';
import { GroupPaymentForm, type GroupPaymentProps } from './GroupPaymentForm';

export function SettlementForm({
  joined,
  saved,
  suggested,
}: GroupPaymentProps & { suggested?: Partial<SuggestedPayment> }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const form = useSchemaForm(settlementFormSchema, {
    amountPaisa: format.moneyAsTyped((saved ?? suggested)?.amountPaisa),
    payerMemberId: saved?.payerMemberId ?? suggested?.fromMemberId ?? joined.membership.memberId,
    toMemberId: saved?.shares[0]?.memberId ?? suggested?.toMemberId ?? '',
    date: saved?.date ?? today,
    note: saved?.note ?? '',
  });
  const { control } = form;
  const payerMemberId = useWatch({ control, name: 'payerMemberId' });
  const { field, fieldState } = useController({ control, name: 'toMemberId' });
  const options = selectableMembers(joined, saved).map(({ id, name }) => ({
    value: id,
    label: name,
  }));

  return (
    <GroupPaymentForm
      kind="settlement"
      title={t(saved ? 'groups.editSettlement' : 'groups.recordSettlement')}
      joined={joined}
      saved={saved}
      form={form}
    >
      <Panel>
        <FormChips
          control={control}
          name="payerMemberId"
          label={t('groups.payer')}
          options={options}
        />
        <Labelled
          label={t('groups.receiver')}
          error={fieldState.error && t('groups.chooseReceiver')}
        >
          <Chips
            label={t('groups.receiver')}
            value={field.value}
            onChange={field.onChange}
            options={options.filter(({ value }) => value !== payerMemberId)}
          />
        </Labelled>
        <AmountField control={control} name="amountPaisa" />
      </Panel>
      <Panel>
        <FormField control={control} name="note" label={t('kit.groupNote')} />
        <FormDay control={control} name="date" label={t('kit.date')} followsToday={!saved} />
      </Panel>
    </GroupPaymentForm>
  );
}
