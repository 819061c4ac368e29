import type { Day } from '@jorakhata/domain/calendar';
import {
  adjustmentFormSchema,
  CASH_WAYS,
  OPENING_CASH_ID,
  openingCashFormSchema,
} from '@jorakhata/domain/counter/cashbox';
import type { CashAdjustment } from '@jorakhata/domain/documents/cash';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CashFormFrame } from '@/components/counter/CashFormFrame';
import { AmountField } from '@/components/forms/AmountField';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Panel } from '@/components/ui/Card';
import { FormChips, FormDay, FormField } from '@/components/ui/FormField';
import { useFormat } from '@/hooks/useFormat';
import { useHistory, useStored } from '@/hooks/useHistory';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { firstTradingDayOf } from '@/services/counter/cashbox';

export function CashAdjustmentScreen({
  route,
}: StaticScreenProps<{ documentId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const documentId = route.params?.documentId;
  const document = useStored('document', documentId);
  const stored = document?.kind === 'cashAdjustment' ? document : undefined;
  const beginning = useHistory(firstTradingDayOf);
  const isLoading = document === undefined || beginning === undefined;

  if (documentId === OPENING_CASH_ID && !isLoading) {
    return <OpeningCashForm stored={stored} firstDay={beginning.firstDay} />;
  }
  if (documentId === undefined || stored) return <AdjustmentForm stored={stored} />;
  return <MissingRecord title={t('counter.shop.cashbox')} isLoading={isLoading} />;
}

function AdjustmentForm({ stored }: { stored?: CashAdjustment }): ReactNode {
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

const OPENING = { id: OPENING_CASH_ID, kind: 'cashAdjustment', source: 'opening' } as const;

interface OpeningCashFormProps {
  stored?: CashAdjustment;
  /** The first day that has any trade. */
  firstDay?: Day;
}

function OpeningCashForm({ stored, firstDay }: OpeningCashFormProps): ReactNode {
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
