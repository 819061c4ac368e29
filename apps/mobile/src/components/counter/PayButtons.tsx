import type { Cart } from '@jorakhata/domain/counter/cart';
import { withMode, withTender } from '@jorakhata/domain/counter/settlement';
import { billTotal } from '@jorakhata/domain/documents/bill';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { Button } from '../ui/Button';

interface PayButtonsProps {
  till: Till;
  openSheet: OpenBillSheet;
  onSave: () => void;
}

/** A new bill is saved by saying how it is paid. */
export function PayButtons({ till, openSheet, onSave }: PayButtonsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const totalPaisa = useStore(till.cart, billTotal);
  const isEmpty = useStore(till.cart, ({ items }) => items.length === 0);
  // An amount left from an unfinished save. It is shown, as Credit would keep it as a part payment.
  const tenderedPaisa = useStore(till.cart, (cart) => cart.tenderedPaisa);

  function pay(settle: (cart: Cart) => Cart): void {
    till.change(settle);
    onSave();
  }

  return (
    <View className="flex-row gap-2 pt-1">
      <Button
        look="outline"
        label={t('ledger.mode.credit')}
        disabled={isEmpty}
        onPress={() => pay(onCredit)}
      />
      <Button
        look="outline"
        className="shrink"
        label={
          tenderedPaisa === undefined
            ? t('counter.payOtherwise')
            : t('counter.paidOf', { amount: format.money(tenderedPaisa) })
        }
        disabled={isEmpty}
        onPress={() => openSheet({ about: 'tender' })}
      />
      <Button
        className="shrink grow"
        label={t('counter.payCash', { amount: format.money(totalPaisa) })}
        disabled={isEmpty}
        onPress={() => pay(allInCash)}
      />
    </View>
  );
}

function onCredit(cart: Cart): Cart {
  return withMode(cart, 'credit');
}

function allInCash(cart: Cart): Cart {
  return withTender(cart, { tenderedPaisa: billTotal(cart), surplusUse: 'change' });
}
