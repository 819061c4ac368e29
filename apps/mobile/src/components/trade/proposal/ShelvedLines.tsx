import type { Bill } from '@jorakhata/domain/documents/bill';
import type { BillTerms } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useKhata } from '@/providers/contexts';
import { rematch } from '@/services/trade/answers';
import { Card, Section } from '../../ui/Card';
import { FigureRow } from '../../ui/Row';
import { ShelfLink } from '../mapping/ShelfLink';

/** Where the partner's goods of an accepted trade went in the user's stock, to be put right. */
export function ShelvedLines({ bill, terms }: { bill: Bill; terms: BillTerms }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const khata = useKhata();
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
      <Card>
        {lines.map(({ goods, itemIndex, productId, factor }) => (
          <View key={itemIndex}>
            <FigureRow label={goods.name} value={format.quantity(goods.qty, goods.unit)} />
            <ShelfLink
              goods={goods}
              shelf={productId ? { productId, factor } : undefined}
              makesProduct={false}
              onMatch={(shelf) => rematch(khata, bill, [{ ...shelf, itemIndex }])}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
