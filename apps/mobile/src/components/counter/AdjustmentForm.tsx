import { adjustmentFormSchema, CASH_WAYS } from '@jorakhata/domain/counter/cashbox';
import type { CashAdjustment } from '@jorakhata/domain/documents/cash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { AmountField } from '../forms/AmountField';
import { Panel } from '../ui/Card';
import { FormChips, FormDay, FormField } from '../ui/FormField';
import { CashFormFrame } from './CashFormFrame';

export function AdjustmentForm({ stored }: { stored?: CashAdjustment }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useShop();
  const format = useFormat();
  const [id] = useState(() => stored?.id ?? clock.newId());
  const form = useSchemaForm(adjustmentFormSchema, {
    amountPaisa: format.moneyAsTyped(stored && Math.abs(stored.amountPaisa)),
    way: stored && stored.amountPaisa > 0 ? 'in' : 'out',
    note: stored?.note ?? '',
    date: stored?.date ?? clock.today(),
  });
  const { control } = form;

  return (
    <CashFormFrame
      title={t('counter.shop.adjust')}
      deleteLabel={t('counter.shop.deleteAdjustment')}
      stored={stored}
      form={form}
      toDocument={(saved) => ({ ...saved, id, kind: 'cashAdjustment', source: 'manual' })}
    >
      <Panel>
        <FormChips
          control={control}
          name="way"
          label={t('counter.shop.way')}
          options={CASH_WAYS.map((value) => ({ value, label: t(`counter.shop.ways.${value}`) }))}
        />
        <AmountField control={control} name="amountPaisa" autoFocus={!stored} />
        <FormField
          control={control}
          name="note"
          label={t('counter.shop.reason')}
          hint={t('counter.shop.reasonHint')}
        />
        <FormDay control={control} name="date" label={t('kit.date')} />
      </Panel>
    </CashFormFrame>
  );
}
