import { transferFormSchema } from '@jorakhata/domain/counter/cashbox';
import type { Transfer } from '@jorakhata/domain/documents/cash';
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
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Versioned } from '@/services/sync/queue-edits';

/** A move between mobile money and cash, with its fee. */
export function TransferScreen({
  route,
}: StaticScreenProps<{ documentId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const documentId = route.params?.documentId;
  const stored = useStored('document', documentId);

  if (documentId === undefined) return <TransferForm />;
  if (stored?.kind === 'transfer') return <TransferForm stored={stored} />;
  return (
    <MissingRecord title={t('counter.money.transfer.title')} isLoading={stored === undefined} />
  );
}

const SOURCES = ['mobile', 'cash'] as const;

function TransferForm({ stored }: { stored?: Versioned<Transfer> }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useShop();
  const format = useFormat();
  const [id] = useState(() => stored?.id ?? clock.newId());
  const form = useSchemaForm(transferFormSchema, {
    mode: stored?.mode ?? 'mobile',
    amountPaisa: format.moneyAsTyped(stored?.amountPaisa),
    feePaisa: format.moneyAsTyped(stored?.feePaisa),
    note: stored?.note ?? '',
    date: stored?.date ?? clock.today(),
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });

  return (
    <CashFormFrame
      title={t('counter.money.transfer.title')}
      deleteLabel={t('counter.money.transfer.delete')}
      stored={stored}
      form={form}
      toDocument={(saved) => ({ ...saved, id, kind: 'transfer' })}
    >
      <Panel>
        <FormChips
          control={control}
          name="mode"
          label={t('counter.money.transfer.way')}
          options={SOURCES.map((value) => ({
            value,
            label: t(`counter.money.transfer.from.${value}`),
          }))}
        />
        <AmountField control={control} name="amountPaisa" autoFocus={!stored} />
        <AmountField
          control={control}
          name="feePaisa"
          large={false}
          label={t('counter.money.transfer.fee')}
          hint={t(`counter.money.transfer.feeHint.${mode}`)}
        />
        <FormField control={control} name="note" label={t('kit.note')} />
        <FormDay control={control} name="date" label={t('kit.date')} followsToday={!stored} />
      </Panel>
    </CashFormFrame>
  );
}
