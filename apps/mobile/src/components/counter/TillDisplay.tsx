import type { CartLine } from '@jorakhata/domain/counter/cart';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useProductWithStock } from '@/hooks/counter/useProductWithStock';
import { useTranslation } from '@/providers/LanguageProvider';
import type { SavedBill, Till } from '@/services/counter/till';
import { Text } from '../ui/Text';
import { LastLine, LinesToggle } from './LastLine';
import { LineNotes } from './LineNotes';
import { PortionChips, TypedPortion } from './Portions';
import { SavedSale } from './SavedSale';

interface TillDisplayProps {
  till: Till;
  openSheet: OpenBillSheet;
  isListing: boolean;
  onListing: (isListing: boolean) => void;
  isTypingQty: boolean;
  onTypingQty: (isTyping: boolean) => void;
  onScan: (code: string) => void;
}

/**
 * Two rows over the pay buttons: the last line and its quantities, or the sale just made. They keep
 * their room when empty, so that a first tap puts no button where a tile was.
 */
export function TillDisplay({
  till,
  openSheet,
  isListing,
  onListing,
  isTypingQty,
  onTypingQty,
  onScan,
}: TillDisplayProps): ReactNode {
  const last = useLastLine(till);
  const saved = useStore(till.latest, (latest) => latest.saved);
  const isIdle = !last && (!isListing || saved !== undefined);
  // Between customers the last line's views wait out of sight, so that a first tap mounts none.
  const [line, setLine] = useState(last);
  if (!isIdle && line !== last) setLine(last);
  const contactId = useStore(till.cart, (cart) => cart.contactId);
  const stocked = useProductWithStock(line?.productId, contactId);
  const startTyping = (): void => onTypingQty(true);
  const toggleListing = (): void => onListing(!isListing);

  // An earlier bill's payment bar is tall, and its lines need the room.
  const isCompact = isListing && till.hasEarlierPayment;
  const portion = !isCompact && line && stocked && { till, line, stocked };
  return (
    <View className={isCompact ? '' : 'min-h-[88px]'}>
      {isIdle && <IdleDisplay saved={saved} openSheet={openSheet} />}
      <View className={isIdle ? 'hidden' : ''}>
        {line && !isListing && (
          <LineNotes till={till} line={line} openSheet={openSheet} className="pt-1.5" />
        )}
        <View className="flex-row">
          {line && <LastLine till={till} line={line} openSheet={openSheet} />}
          <LinesToggle till={till} isListing={isListing} onPress={toggleListing} />
        </View>
        {portion &&
          (isTypingQty ? (
            <TypedPortion
              key={line.key}
              {...portion}
              onScan={onScan}
              onDone={() => onTypingQty(false)}
            />
          ) : (
            <PortionChips {...portion} onType={startTyping} />
          ))}
      </View>
    </View>
  );
}

function IdleDisplay({
  saved,
  openSheet,
}: {
  saved?: SavedBill;
  openSheet: OpenBillSheet;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center">
      {saved ? (
        <SavedSale saved={saved} openSheet={openSheet} />
      ) : (
        <Text ink="quiet" className="text-center">
          {t('counter.startHint')}
        </Text>
      )}
    </View>
  );
}

/** The line last added or changed. Once taken off it stays, with no quantity, until the next. */
function useLastLine(till: Till): CartLine | undefined {
  const latest = useStore(till.latest, ({ line }) => line);
  return useStore(till.cart, ({ items }) =>
    latest ? (items.find(({ key }) => key === latest.key) ?? latest) : items.at(-1),
  );
}
