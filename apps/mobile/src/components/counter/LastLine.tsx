import type { CartLine } from '@jorakhata/domain/counter/cart';
import { isAmountOnly, withQty } from '@jorakhata/domain/counter/line';
import { ONE } from '@jorakhata/domain/money/quantity';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { qtyTimesPriceText } from './wording';

interface LastLineProps {
  till: Till;
  line: CartLine;
  openSheet: OpenBillSheet;
}

/** The line last added, to take one off or to open. */
export function LastLine({ till, line, openSheet }: LastLineProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const total = format.money(line.totalPaisa);
  const isTakenOff = line.qty === 0;

  function describe(): string {
    if (isTakenOff) return t('counter.takenOff');
    if (line.needsPrice) return t('counter.needsPrice');
    return isAmountOnly(line) ? t('counter.what') : qtyTimesPriceText(format, line);
  }
  const description = describe();

  return (
    <View className="-ml-2.5 flex-1 flex-row items-center">
      <IconButton
        repeats
        icon="remove-circle-outline"
        label={t('kit.less', { name: line.name })}
        disabled={isTakenOff}
        onPress={() => till.put(withQty(line, Math.max(line.qty - ONE, 0)))}
      />
      <Tappable
        role="button"
        aria-label={joinWithDots(line.name, total, description)}
        disabled={isTakenOff}
        onPress={() => openSheet({ about: 'line', line })}
        className="min-h-11 flex-1 justify-center active:opacity-60"
      >
        <View className="flex-row items-center gap-1.5">
          <Text size="small" bold numberOfLines={1} className="shrink">
            {line.name}
          </Text>
          <Text size="small" bold>
            {total}
          </Text>
        </View>
        <Text size="caption" ink="quiet" numberOfLines={1}>
          {description}
        </Text>
      </Tappable>
    </View>
  );
}

interface LinesToggleProps {
  till: Till;
  isListing: boolean;
  onPress: () => void;
}

/** Switches between the grid and the bill's lines, and shows the bill's date or discount, if any. */
export function LinesToggle({ till, isListing, onPress }: LinesToggleProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useStore(till.cart, ({ items }) => items.length);
  const unusual = useStore(till.cart, ({ discountPaisa, date }) =>
    joinWithDots(
      date && format.date(date, 'd MMM'),
      discountPaisa > 0 && t('counter.discountOf', { amount: format.money(discountPaisa) }),
    ),
  );
  if (count === 0 && !isListing) return null;
  return (
    <Tappable
      role="button"
      aria-expanded={isListing}
      onPress={onPress}
      className="ml-auto min-h-11 max-w-[45%] flex-row items-center gap-1 pl-2 active:opacity-60"
    >
      <View className="shrink">
        <Text size="small" bold ink="primary" numberOfLines={1} className="text-right">
          {isListing ? t('counter.addGoods') : t('counter.seeLines', { count })}
        </Text>
        {!isListing && unusual !== '' && (
          <Text size="caption" ink="waiting" numberOfLines={1} className="text-right">
            {unusual}
          </Text>
        )}
      </View>
      <Icon name={isListing ? 'chevron-down' : 'chevron-up'} ink="primary" size={16} />
    </Tappable>
  );
}
