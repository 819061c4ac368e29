import type { Day } from '@jorakhata/domain/calendar';
import {
  adjustmentFormSchema,
  CASH_WAYS,
  OPENING_IDS,
  openingFormSchema,
} from '@jorakhata/domain/counter/cashbox';
import type { CashAdjustment } from '@jorakhata/domain/documents/cash';
import { MONEY_MODES, type MoneyMode } from '@jorakhata/domain/money/amount';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { openingTexts } from '@/components/counter/cash-wording';
import { CashFormFrame } from '@/components/counter/CashFormFrame';
import { MoneyModeChips } from '@/components/counter/MoneyModeChips';
import { TextButton } from '@/components/counter/TextButton';
import { AmountField } from '@/components/forms/AmountField';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Panel } from '@/components/ui/Card';
import { FormChips, FormDay, FormField } from '@/components/ui/FormField';
import { useHasMobileMoney } from '@/hooks/counter/useHasMobileMoney';
import { useFormat } from '@/hooks/useFormat';
import { useHistory, useStored } from '@/hooks/useHistory';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { firstTradingDayOf } from '@/services/counter/cashbox';
import type { Versioned } from '@/services/sync/queue-edits';

export function CashAdjustmentScreen({
  route,
}: StaticScreenProps<{ documentId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const documentId = route.params?.documentId;
  const document = useStored('document', documentId);
  const stored = document?.kind === 'cashAdjustment' ? document : undefined;
  const beginning = useHistory(firstTradingDayOf);
  const isLoading = document === undefined || beginning === undefined;

  const opened = MONEY_MODES.find((mode) => OPENING_IDS[mode] === documentId);
  if (opened && !isLoading) {
    return <OpeningForm mode={opened} stored={stored} firstDay={beginning.firstDay} />;
  }
  if (documentId === undefined || stored) return <AdjustmentForm stored={stored} />;
  return <MissingRecord title={t('counter.shop.cashbox')} isLoading={isLoading} />;
}

function AdjustmentForm({ stored }: { stored?: Versioned<CashAdjustment> }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useShop();
  const format = useFormat();
  const [id] = useState(() => stored?.id ?? clock.newId());
  const source = stored?.source ?? 'manual';
  const form = useSchemaForm(adjustmentFormSchema, {
    amountPaisa: format.moneyAsTyped(stored && Math.abs(stored.amountPaisa)),
    way: stored && stored.amountPaisa > 0 ? 'in' : 'out',
    mode: stored?.mode ?? 'cash',
    note: stored?.note ?? (source === 'count' ? t('counter.money.count.title') : ''),
    date: stored?.date ?? clock.today(),
  });
  const { control } = form;

  return (
    <CashFormFrame
      title={t('counter.shop.adjust')}
      deleteLabel={t('counter.shop.deleteAdjustment')}
      stored={stored}
      form={form}
      toDocument={(saved) => ({ ...saved, id, kind: 'cashAdjustment', source })}
    >
      <Panel>
        <MoneyModeChips control={control} name="mode" />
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
        <FormDay control={control} name="date" label={t('kit.date')} followsToday={!stored} />
      </Panel>
    </CashFormFrame>
  );
}

interface OpeningFormProps {
  mode: MoneyMode;
  stored?: Versioned<CashAdjustment>;
  /** The first day that has any trade. */
  firstDay?: Day;
}

function OpeningForm({ mode, stored, firstDay }: OpeningFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useShop();
  const hasMobileMoney = useHasMobileMoney();
  const { title, hint } = openingTexts(t, mode);
  const form = useSchemaForm(openingFormSchema, {
    amountPaisa: useFormat().moneyAsTyped(stored?.amountPaisa),
    date: stored?.date ?? firstDay ?? clock.today(),
  });
  const opening = {
    id: OPENING_IDS[mode],
    kind: 'cashAdjustment',
    source: 'opening',
    mode,
  } as const;

  return (
    <CashFormFrame
      title={title}
      deleteLabel={t('counter.shop.deleteOpening')}
      stored={stored}
      form={form}
      toDocument={(saved) => ({ ...saved, ...opening })}
    >
      <Panel>
        <AmountField control={form.control} name="amountPaisa" autoFocus={!stored} hint={hint} />
        <FormDay
          control={form.control}
          name="date"
          label={t('kit.date')}
          followsToday={!stored && !firstDay}
        />
      </Panel>
      {mode === 'cash' && !hasMobileMoney && (
        <TextButton
          icon="phone-portrait-outline"
          label={t('counter.money.alsoMobile')}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('CashAdjustment', { documentId: OPENING_IDS.mobile }),
            )
          }
        />
      )}
    </CashFormFrame>
  );
}
