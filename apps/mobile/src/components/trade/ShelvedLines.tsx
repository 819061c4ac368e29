import type { Bill } from '@jorakhata/domain/documents/bill';
import { isAsMade } from '@jorakhata/domain/trade/shelving';
import type { BillTerms, TradeLine } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { rematch } from '@/services/trade/answers';
import { Section } from '../ui/Card';
import { LongCard } from '../ui/LongCard';
import { Notice } from '../ui/Notice';
import { FigureRow } from '../ui/Row';
import { ShelfLink } from './ShelfLink';

/** Where the partner's goods of an accepted trade went in the user's stock, to be put right. */
export function ShelvedLines({ bill, terms }: { bill: Bill; terms: BillTerms }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const told = new Map(terms.items.map((line) => [line.itemKey, line]));
  const lines = bill.items.flatMap((item, itemIndex) => {
    const goods = item.partnerItem && told.get(item.partnerItem);
    return goods
      ? { ...item, itemIndex, goods: { ...goods, qty: item.qty, freeQty: item.freeQty } }
      : [];
  });
  if (lines.length === 0 || bill.reversedById) return null;

  return (
    <Section title={t('trade.onShelf')}>
      <LongCard
        items={lines}
        renderItem={({ goods, itemIndex, productId, factor }) => (
          <View key={itemIndex}>
            <FigureRow label={goods.name} value={format.quantity(goods.qty, goods.unit)} />
            <ShelfLink
              goods={goods}
              shelf={productId ? { productId, factor } : undefined}
              makesProduct={false}
              onMatch={(shelf) => rematch(shop, bill, [{ ...shelf, itemIndex }])}
            />
            {bill.kind === 'purchase' && <PriceReminder productId={productId} line={goods} />}
          </View>
        )}
      />
    </Section>
  );
}

/** A product that a trade made sells at cost until its owner prices it. */
function PriceReminder({ productId, line }: { productId?: string; line: TradeLine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const product = useBooks((state) => state.product.get(productId ?? ''));
  if (!product || !isAsMade(product, line)) return null;
  const onPress = (): void => navigation.navigate('ProductForm', { productId });
  return (
    <View className="px-3.5 pb-3">
      <Notice
        icon="pricetag-outline"
        text={t('trade.line.atCost')}
        action={{ label: t('trade.line.setPrice'), onPress }}
      />
    </View>
  );
}
