import { type Instant, lastInstantOf } from '@jorakhata/domain/calendar';
import type { Cart, CartLine } from '@jorakhata/domain/counter/cart';
import { isAmountOnly, withQty } from '@jorakhata/domain/counter/line';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { isAgreed } from '@jorakhata/domain/documents/document';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { memo, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useBillParty } from '@/hooks/counter/useBillParty';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useConfirm } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { countedSince } from '@/services/stock/stock-history';
import { CardList } from '../layout/CardList';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { LineNotes } from './LineNotes';
import { StepperRow } from './StepperRow';
import { TextButton } from './TextButton';
import { freeUnitsText, qtyTimesPriceText } from './wording';

interface CartListProps {
  till: Till;
  openSheet: OpenBillSheet;
  onCleared: () => void;
}

/** The bill's lines, newest first. One that is taken off keeps its row, so that no other slides up. */
export function CartList({ till, openSheet, onCleared }: CartListProps): ReactNode {
  const { t } = useTranslation();
  const cart = useStore(till.cart);
  const { name, goesToPartner } = useBillParty(till);
  const [takenOff, setTakenOff] = useState<CartLine[]>([]);
  const rows = new Map([...takenOff, ...cart.items].map((line) => [line.key, line]));
  const { edited } = till.source;

  const put = useCallback(
    (line: CartLine) => {
      till.put(line);
      if (line.qty === 0) setTakenOff((earlier) => [...earlier, line]);
    },
    [till],
  );

  return (
    <CardList
      sections={[{ items: [...rows.values()].sort((a, b) => b.key - a.key) }]}
      keyOf={({ key }) => String(key)}
      renderItem={(line) => (
        <CartLineRow till={till} line={line} onChange={put} openSheet={openSheet} />
      )}
      header={
        <>
          {goesToPartner && (
            <Notice
              tone="primary"
              icon="link-outline"
              text={t(
                edited && isAgreed(edited) ? 'trade.matching.correct.linked' : 'counter.linked',
                { name },
              )}
            />
          )}
          <CartTools till={till} cart={cart} openSheet={openSheet} onCleared={onCleared} />
        </>
      }
    />
  );
}

interface CartLineRowProps {
  till: Till;
  line: CartLine;
  onChange: (line: CartLine) => void;
  openSheet: OpenBillSheet;
}

const CartLineRow = memo(function CartLineRow({
  till,
  line,
  onChange,
  openSheet,
}: CartLineRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const total = format.money(line.totalPaisa);
  const free = freeUnitsText(t, format, line);
  const isOnBill = line.qty > 0;

  return (
    <View>
      <StepperRow
        name={line.name}
        qty={line.qty}
        onStep={(qty) => onChange(withQty(line, qty))}
        onPress={() => isOnBill && openSheet({ about: 'line', line })}
      >
        {line.needsPrice || !isOnBill ? (
          <Text size="small" ink="waiting">
            {t(isOnBill ? 'counter.needsPrice' : 'counter.takenOff')}
          </Text>
        ) : (
          <View className="flex-row flex-wrap gap-x-1">
            {!isAmountOnly(line) && (
              <Text size="small" ink="quiet" className="shrink">
                {qtyTimesPriceText(format, line)}
              </Text>
            )}
            <Text size="small" bold>
              {isAmountOnly(line) ? total : `= ${total}`}
            </Text>
          </View>
        )}
        {isOnBill && free !== undefined && (
          <Text size="small" ink="quiet">
            {free}
          </Text>
        )}
      </StepperRow>
      <LineNotes till={till} line={line} openSheet={openSheet} className="-mt-1 px-3.5 pb-2" />
    </View>
  );
});

/** Buttons for the discount, date and note, with notices for a back-dated bill. */
function CartTools({
  till,
  cart,
  openSheet,
  onCleared,
}: CartListProps & { cart: Cart }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const today = useToday();
  const { edited, copied } = till.source;
  const original = edited ?? copied;
  const { date = today, timedAt, discountPaisa } = cart;
  const backDatedTo = date < today ? lastInstantOf(date) : undefined;
  const counted = useCountedSince(
    cart.items,
    timedAt ?? (original?.date === date ? original.occurredAt : backDatedTo),
  );
  const remarks = joinWithDots(cart.reference, cart.note);

  async function clear(): Promise<void> {
    const question = {
      title: t('counter.clearTitle'),
      yes: t('counter.clear'),
      isDestructive: true,
    };
    if (!(await confirm(question))) return;
    till.clear();
    onCleared();
  }

  return (
    <>
      {(date < today || timedAt !== undefined) && (
        <Notice
          tone="primary"
          icon="calendar-outline"
          text={t('counter.backDated', {
            day: joinWithDots(
              format.date(date, 'd MMM y'),
              timedAt !== undefined && format.time(timedAt),
            ),
          })}
        />
      )}
      {counted.length > 0 && (
        <Notice text={t('counter.counted', { count: counted.length, name: counted[0] })} />
      )}
      {remarks !== '' && (
        <Text size="small" ink="quiet" numberOfLines={2}>
          {remarks}
        </Text>
      )}
      <View className="-my-2 flex-row items-center gap-x-4">
        <TextButton
          icon="pricetag-outline"
          label={
            discountPaisa > 0
              ? t('counter.discountOf', { amount: format.money(discountPaisa) })
              : t('counter.discount')
          }
          onPress={() => openSheet({ about: 'discount' })}
        />
        <TextButton
          icon="calendar-outline"
          label={t('counter.details')}
          onPress={() => openSheet({ about: 'details' })}
        />
        {!edited && (
          <View className="-mr-2 ml-auto">
            <IconButton icon="trash-outline" label={t('counter.clear')} onPress={clear} />
          </View>
        )}
      </View>
    </>
  );
}

/** Names of the bill's products that were counted after `since`. Empty without `since`. */
function useCountedSince(items: readonly BillItem[], since: Instant | undefined): string[] {
  return useHistory(
    useCallback(
      async (books) => (since === undefined ? [] : countedSince(books, items, since)),
      [items, since],
    ),
    [],
  );
}
