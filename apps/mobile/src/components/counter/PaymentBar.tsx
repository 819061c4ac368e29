import type { Cart } from '@jorakhata/domain/counter/cart';
import { settlementOf, tenderedByMode, withMode } from '@jorakhata/domain/counter/settlement';
import { PAYMENT_MODES, type PaymentMode } from '@jorakhata/domain/documents/payment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useFormat } from '@/hooks/useFormat';
import type { Till } from '@/services/counter/till';
import { TotalLine } from '../forms/TotalLine';
import { Chips } from '../ui/Chips';
import { Text } from '../ui/Text';
import { TextButton } from './TextButton';
import { paymentRemainderOf } from './wording';

interface PaymentBarProps {
  till: Till;
  cart: Cart;
  openSheet: OpenBillSheet;
  /** The Save button. On a narrow phone the paid amount moves down beside it. */
  children: ReactNode;
}

/** The total and how it is paid. By default a bill is paid in full in cash. */
export function PaymentBar({ till, cart, openSheet, children }: PaymentBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const settlement = settlementOf(cart);
  const remainder = paymentRemainderOf(t, cart.kind, settlement);
  const { cash, mobile } = tenderedByMode(settlement);
  const isSplit = cash > 0 && mobile > 0;
  const isCredit = cart.mode === 'credit';

  function payBy(mode: PaymentMode): void {
    till.change((current) => withMode(current, mode));
    if (mode === 'credit' && cart.contactId === undefined) openSheet({ about: 'debtor' });
  }

  return (
    <View className="-mt-1.5">
      <TotalLine
        label={t('counter.totalOf', { count: cart.items.length })}
        value={format.money(settlement.totalPaisa)}
      >
        {mobile > 0 && (isSplit || isCredit) && (
          <Text size="small" ink="quiet">
            {`${t('counter.money.by.mobile')} ${format.money(mobile)}`}
          </Text>
        )}
        {remainder && (
          <Text size="small" bold ink={remainder.tone}>
            {`${remainder.label} ${format.money(remainder.paisa)}`}
          </Text>
        )}
      </TotalLine>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Chips
          label={t('counter.mode')}
          options={PAYMENT_MODES.map((value) => ({ value, label: t(`ledger.mode.${value}`) }))}
          value={isSplit && !isCredit ? undefined : cart.mode}
          onChange={payBy}
        />
        <TextButton
          icon="create-outline"
          label={t('counter.paidOf', { amount: format.money(cash + mobile) })}
          onPress={() => openSheet({ about: 'tender' })}
        />
        <View className="grow basis-36">{children}</View>
      </View>
    </View>
  );
}
