import type { Day } from '@jorakhata/domain/calendar';
import { OPENING_CASH_ID, openingCashFormSchema } from '@jorakhata/domain/counter/cashbox';
import type { CashAdjustment } from '@jorakhata/domain/documents/cash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { AmountField } from '../forms/AmountField';
import { Panel } from '../ui/Card';
import { FormDay } from '../ui/FormField';
import { CashFormFrame } from './CashFormFrame';

const OPENING = { id: OPENING_CASH_ID, kind: 'cashAdjustment', source: 'opening' } as const;

interface OpeningCashFormProps {
  stored?: CashAdjustment;
  /** The first day that has any trade. */
  firstDay?: Day;
}

export function OpeningCashForm({ stored, firstDay }: OpeningCashFormProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useShop();
  const form = useSchemaForm(openingCashFormSchema, {
    amountPaisa: useFormat().moneyAsTyped(stored?.amountPaisa),
    date: stored?.date ?? firstDay ?? clock.today(),
  });

  return (
    <CashFormFrame
      title={t('counter.shop.opening')}
      deleteLabel={t('counter.shop.deleteOpening')}
      stored={stored}
      form={form}
      toDocument={(saved) => ({ ...saved, ...OPENING })}
    >
      <Panel>
        <AmountField
          control={form.control}
          name="amountPaisa"
          autoFocus={!stored}

          hint={t('counter.shop.openingHint')}
        />
        <FormDay control={form.control} name="date" label={t('kit.date')} />
      </Panel>
    </CashFormFrame>
  );
}
