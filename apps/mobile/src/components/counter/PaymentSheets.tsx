import type { Cart } from '@jorakhata/domain/counter/cart';
import { tenderFormSchema } from '@jorakhata/domain/counter/forms';
import {
  likelyTenders,
  paymentInFull,
  settlementOf,
  tenderedByMode,
  withFixedPayment,
  withTender,
} from '@jorakhata/domain/counter/settlement';
import { MONEY_MODES, type MoneyMode, type Paisa } from '@jorakhata/domain/money/amount';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { balanceOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useCloseGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { AmountField } from '../forms/AmountField';
import { balanceLabel } from '../ledger/wording';
import { ActionRow } from '../ui/ActionRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FormChips } from '../ui/FormField';
import { FigureRow } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextButton } from './TextButton';
import { paymentRemainderOf } from './wording';

interface PaymentSheetProps {
  cart: Cart;
  onDone: (cart: Cart) => void;
  onClose: () => void;
}

/** What is handed over now, and what that leaves: change, a due, or a payment of old dues. */
export function TenderSheet({
  cart,
  doneLabel,
  onDone,
  onClose,
}: PaymentSheetProps & { doneLabel: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const balancePaisa = useBooks((state) => balanceOf(state, cart.contactId ?? ''));
  const settlement = settlementOf(cart);
  const { totalPaisa } = settlement;
  const tendered = tenderedByMode(settlement);
  const [way, setWay] = useState<MoneyMode>(
    tendered.mobile > 0 && tendered.cash === 0 ? 'mobile' : 'cash',
  );
  const otherWay = way === 'cash' ? 'mobile' : 'cash';
  const [isSplit, setSplit] = useState(tendered[otherWay] > 0);
  const { control, getValues, setValue, handleSubmit, formState } = useSchemaForm(
    tenderFormSchema,
    {
      [way]: format.moneyAsTyped(tendered[way]),
      [otherWay]: format.moneyAsTyped(tendered[otherWay] || undefined),
      surplusUse: settlement.paidPaisa > totalPaisa ? 'dues' : cart.surplusUse,
    },
  );
  const close = useCloseGuard(formState.isDirty, onClose);
  const typed = tenderFormSchema.safeParse(useWatch({ control })).data;
  const outcome = typed && settlementOf(withTender({ ...cart, fixedPayment: undefined }, typed));
  const typedByMode = outcome && tenderedByMode(outcome);
  const remainder = outcome && paymentRemainderOf(t, cart.kind, outcome);
  const surplusPaisa = typed ? typed.tenderedPaisa - totalPaisa : 0;
  const neededPaisa = Math.max(totalPaisa - (typedByMode?.[otherWay] ?? 0), 0);
  const done = handleSubmit((tender) => onDone(withTender(cart, tender)));

  function fill(name: MoneyMode, paisa: Paisa): void {
    setValue(name, format.moneyAsTyped(paisa), { shouldValidate: true, shouldDirty: true });
  }

  function payBy(mode: MoneyMode): void {
    const text = getValues(way);
    setValue(way, '');
    setValue(mode, text);
    setWay(mode);
  }

  return (
    <Sheet
      title={t('counter.payment')}
      onClose={close}
      footer={<Button label={doneLabel} onPress={done} />}
    >
      {!isSplit && (
        <Chips
          label={t('counter.mode')}
          options={MONEY_MODES.map((value) => ({ value, label: t(`ledger.mode.${value}`) }))}
          value={way}
          onChange={payBy}
        />
      )}
      <AmountField
        key={way}
        control={control}
        name={way}
        autoFocus
        selectTextOnFocus
        label={t(
          isSplit || way === 'mobile' ? `counter.money.by.${way}` : `counter.${cart.kind}.tendered`,
        )}
      />
      <Chips
        scrolls
        label={t('counter.quick')}
        options={likelyTenders(neededPaisa).map((value) => ({
          value,
          label: value === neededPaisa ? t('counter.exact') : format.money(value),
        }))}
        value={typedByMode?.[way]}
        onChange={(paisa) => fill(way, paisa)}
      />
      {isSplit && (
        <AmountField
          control={control}
          name={otherWay}
          large={false}
          selectTextOnFocus
          label={t(`counter.money.by.${otherWay}`)}
        />
      )}
      {!isSplit && surplusPaisa < 0 && (
        <TextButton
          icon="add-circle-outline"
          label={t(`counter.money.restBy.${otherWay}`)}
          onPress={() => {
            setSplit(true);
            fill(otherWay, -surplusPaisa);
          }}
        />
      )}
      {surplusPaisa > 0 && (
        <FormChips
          control={control}
          name="surplusUse"
          label={t('counter.surplus', { amount: format.money(surplusPaisa) })}
          options={[
            {
              value: 'change',
              label: t(typed?.mobilePaisa ? 'counter.money.changeInCash' : 'counter.asChange'),
            },
            { value: 'dues', label: t('counter.againstDues') },
          ]}
        />
      )}
      <Card>
        <FigureRow label={t('counter.total')} value={format.money(totalPaisa)} />
        {remainder && (
          <FigureRow
            label={remainder.label}
            value={format.money(remainder.paisa)}
            ink={remainder.tone}
          />
        )}
        {balancePaisa !== 0 && (
          <FigureRow
            label={joinWithDots(t('counter.soFar'), balanceLabel(t, balancePaisa))}
            value={format.money(Math.abs(balancePaisa))}
            ink="quiet"
          />
        )}
      </Card>
    </Sheet>
  );
}

/** Asks whether the money of an edited bill changes with its total. */
export function EditedPaymentSheet({ cart, onDone, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const settlement = settlementOf(cart);
  const [total, paid] = [format.money(settlement.totalPaisa), format.money(settlement.paidPaisa)];
  const remainder = paymentRemainderOf(t, cart.kind, settlement);

  return (
    <Sheet title={t('counter.money.edited.title')} onClose={onClose}>
      <Text ink="quiet">
        {t('counter.money.edited.body', {
          total,
          paid,
          day: format.date(cart.date ?? today, 'd MMM'),
        })}
      </Text>
      <Card>
        <ActionRow
          icon="book-outline"
          label={t('counter.money.edited.same', { amount: paid })}
          hint={remainder && `${remainder.label} ${format.money(remainder.paisa)}`}
          onPress={() => onDone(withFixedPayment(cart, settlement))}
        />
        <ActionRow
          icon="cash-outline"
          label={t('counter.money.edited.whole', { amount: total })}
          hint={t('counter.money.edited.wholeHint')}
          onPress={() => onDone(withFixedPayment(cart, paymentInFull(settlement)))}
        />
      </Card>
      {settlement.paidPaisa > settlement.totalPaisa && (
        <Text size="small" ink="quiet">
          {t('counter.money.edited.useReturn')}
        </Text>
      )}
    </Sheet>
  );
}
