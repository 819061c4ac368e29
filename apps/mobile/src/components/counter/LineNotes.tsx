import type { CartLine } from '@jorakhata/domain/counter/cart';
import { costChangeOf } from '@jorakhata/domain/counter/cost-change';
import { netQtyByProduct, stockWarning } from '@jorakhata/domain/counter/stock-warning';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { useProductWithStock } from '@/hooks/counter/useProductWithStock';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { KeepPriceOffer } from './KeepPriceOffer';
import { LineExpiryNote } from './LineExpiryNote';
import { costChangeText } from './wording';

interface LineNotesProps {
  till: Till;
  line: CartLine;
  openSheet: OpenBillSheet;
  className: string;
}

/** What is worth knowing about a line: little stock is left, the goods' date, a new cost or price. */
export function LineNotes({ till, line, openSheet, className }: LineNotesProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { edited } = till.source;
  const stocked = useProductWithStock(line.productId);
  const movedQty = useStore(
    till.cart,
    ({ items }) => netQtyByProduct(items, edited?.items).get(line.productId ?? '') ?? 0,
  );
  const today = useToday();
  const day = useStore(till.cart, ({ date }) => date ?? today);
  if (!stocked || line.qty === 0) return null;

  const { product, level } = stocked;
  const warning = till.kind === 'sale' && stockWarning(stocked, movedQty, day);
  // An edit shows no cost change: the last cost may come from this bill or a later one.
  const change = till.kind === 'purchase' && !edited && costChangeOf(line, level);
  return (
    <>
      {warning && (
        <Text
          size="small"
          ink={warning.kind === 'short' ? 'away' : 'waiting'}
          className={className}
        >
          {t(`counter.warning.${warning.kind}`, {
            qty: format.quantity(Math.abs(warning.leftQty), product.unit),
          })}
        </Text>
      )}
      <LineExpiryNote
        kind={till.kind}
        line={line}
        stocked={stocked}
        movedQty={movedQty}
        day={day}
        className={className}
      />
      {till.kind === 'sale' && (
        <KeepPriceOffer till={till} line={line} product={product} className={className} />
      )}
      {change && (
        <View className={className}>
          <Notice
            tone={change.toPaisa > change.fromPaisa ? 'waiting' : 'toward'}
            icon={change.toPaisa > change.fromPaisa ? 'trending-up' : 'trending-down'}
            text={costChangeText(t, format, change, product.unit)}
            action={
              line.isRepriced
                ? undefined
                : {
                    label: t('counter.updatePrice'),
                    onPress: () => openSheet({ about: 'salePrice', line, product, change }),
                  }
            }
          />
        </View>
      )}
    </>
  );
}
