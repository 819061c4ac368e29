import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { scale } from '@jorakhata/domain/money/arithmetic';
import { ONE } from '@jorakhata/domain/money/quantity';
import { scaleRatio } from '@jorakhata/domain/stock/unit-ratio';
import { type MatchTarget, targetIn } from '@jorakhata/domain/trade/mapping';
import { isUneditedProductOf } from '@jorakhata/domain/trade/matches';
import { isPlainMatch } from '@jorakhata/domain/trade/plain-match';
import {
  isBillTerms,
  isReturnTerms,
  type Terms,
  type TradeLine,
} from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { rematch } from '@/services/trade/answers';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { LongCard } from '../ui/LongCard';
import { Notice } from '../ui/Notice';
import { FigureRow } from '../ui/Row';
import type { MatchedLine } from './MatchPreview';
import { MatchTargetButton } from './MatchTargetButton';

/** Shows which own product each line of an accepted trade was matched to, and lets it be changed. */
export function MatchedLines({ own, terms }: { own: Bill | GoodsReturn; terms: Terms }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const products = useBooks((state) => state.product);
  const [isAsked, setAsked] = useState(false);
  const lines = isBill(own) ? billLines(own, terms) : returnLines(own, terms);
  if (lines.length === 0 || own.reversedById) return null;

  const isAllPlain = lines.every(({ goods, target }) => {
    const product = products.get(target?.productId ?? '');
    const needsPrice = own.kind === 'purchase' && product && isUneditedProductOf(product, goods);
    return isPlainMatch(goods, product, target) && !needsPrice;
  });
  if (isAllPlain && !isAsked)
    return <Button look="plain" label={t('trade.showMatches')} onPress={() => setAsked(true)} />;

  return (
    <Section title={t('trade.inStock')}>
      <LongCard
        items={lines}
        renderItem={({ goods, itemIndex, target }) => (
          <View key={itemIndex}>
            <FigureRow label={goods.name} value={format.quantity(goods.qty, goods.unit)} />
            <MatchTargetButton
              goods={goods}
              contactId={own.contactId ?? ''}
              target={target}
              makesProduct={false}
              onMatch={(chosen) =>
                chosen
                  ? rematch(shop, own, [{ ...chosen, itemIndex }])
                  : rematch(shop, own, [], [itemIndex])
              }
            />
            {own.kind === 'purchase' && (
              <PriceReminder productId={target?.productId} line={goods} />
            )}
          </View>
        )}
      />
    </Section>
  );
}

interface PostedLine {
  itemIndex: number;
  target: MatchTarget | undefined;
  goods: TradeLine & MatchedLine;
}

function billLines(bill: Bill, terms: Terms): PostedLine[] {
  if (!isBillTerms(terms)) return [];
  const partnerLines = new Map(terms.items.map((line) => [line.itemKey, line]));
  return bill.items.flatMap((item, itemIndex) => {
    const goods = item.partnerItem && partnerLines.get(item.partnerItem);
    const { qty, freeQty, freePerUnit } = item;
    const posted = { qty, freeQty, freePerUnit, postedAs: bill.kind };
    return goods ? { itemIndex, target: targetIn(item), goods: { ...goods, ...posted } } : [];
  });
}

/** Only a partner's return without a bill has matches. It keeps no ratio, so its quantities give one. */
function returnLines(own: GoodsReturn, terms: Terms): PostedLine[] {
  if (!isReturnTerms(terms) || own.correctsId || own.recordedBy !== 'partner') return [];
  return own.items.flatMap(({ name, productId, qty, reason }, itemIndex): PostedLine[] => {
    const line = terms.items[itemIndex];
    if (line?.name !== name) return [];
    const ratio = scaleRatio({ factor: ONE }, { factor: qty }, { factor: line.qty });
    const comesInAs = reason === 'damaged' ? undefined : 'purchase';
    const postedAs = own.kind === 'purchaseReturn' ? 'sale' : comesInAs;
    const unitPricePaisa = scale(line.totalPaisa, ONE, line.qty);
    const target = targetIn({ productId, ...ratio });
    return [{ itemIndex, target, goods: { ...line, unitPricePaisa, postedAs } }];
  });
}

/** A product created by a trade sells at cost, so remind its owner to set a price. */
function PriceReminder({ productId, line }: { productId?: string; line: TradeLine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const product = useBooks((state) => state.product.get(productId ?? ''));
  if (!product || !isUneditedProductOf(product, line)) return null;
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
