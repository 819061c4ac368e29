import { settlementOf, tenderedByMode, withMode } from '@jorakhata/domain/counter/settlement';
import { PAYMENT_MODES, type PaymentMode } from '@jorakhata/domain/documents/payment';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useBillParty } from '@/hooks/counter/useBillParty';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { TotalLine } from '../forms/TotalLine';
import { Button } from '../ui/Button';
import { Chips } from '../ui/Chips';
import { Text } from '../ui/Text';
import { TextButton } from './TextButton';
import { paymentRemainderOf } from './wording';

interface PaymentBarProps {
  till: Till;
  openSheet: OpenBillSheet;
  onSave: () => void;
}

/** The total of an edited or copied bill, and its payment, which stays unless it is changed here. */
export function PaymentBar({ till, openSheet, onSave }: PaymentBarProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const cart = useStore(till.cart);
  const { goesToPartner } = useBillParty(till);
  const settlement = settlementOf(cart);
  const remainder = paymentRemainderOf(t, cart.kind, settlement);
  const { cash, mobile } = tenderedByMode(settlement);
  const isSplit = cash > 0 && mobile > 0;
  const isCredit = cart.mode === 'credit';

  function payBy(mode: PaymentMode): void {
    till.change((current) => withMode(current, mode));
    if (mode === 'credit' && cart.contactId === undefined) openSheet({ about: 'party' });
  }

  return (
    <View>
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
        <Button
          className="grow basis-36"
          label={t(goesToPartner ? 'ledger.entry.send' : `counter.${cart.kind}.save`)}
          disabled={cart.items.length === 0}
          onPress={onSave}
        />
      </View>
    </View>
  );
}
