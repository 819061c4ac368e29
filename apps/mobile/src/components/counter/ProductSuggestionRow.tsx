import { type Measure, measuresOf, usualPrice } from '@jorakhata/domain/counter/line';
import type { Buyer } from '@jorakhata/domain/counter/pricing';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTranslation } from '@/providers/LanguageProvider';
import { ProductTile } from '../stock/ProductTile';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';

interface ProductSuggestionRowProps {
  kind: 'sale' | 'purchase';
  product: Product;
  buyer?: Buyer;
  /** Gives each pack a button of its own. */
  showsPacks: boolean;
  onPick: (product: Product, pack?: Pack) => void;
}

/** A product that one tap puts on the bill. */
export const ProductSuggestionRow = memo(function OfferRow({
  kind,
  product,
  buyer,
  showsPacks,
  onPick,
}: ProductSuggestionRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const indent = useIsNarrow() ? 'pl-3.5' : 'pl-[70px]';
  const level = useBooks((state) => levelOf(state, product.id));

  function priced(measure: Measure): string {
    const pricePaisa = usualPrice(kind, { product, level, buyer }, measure);
    return pricePaisa === undefined
      ? format.unit(measure.name)
      : format.rate(pricePaisa, measure.name);
  }
  const [basePrice] = measuresOf(product).map(priced);

  return (
    <View>
      <Row
        leading={<ProductTile product={product} />}
        title={product.name}
        subtitle={joinWithDots(
          basePrice,
          level.isTracked &&
            t('counter.inStock', { qty: format.quantity(level.stockQty, product.unit) }),
        )}
        trailing={<Icon name="add-circle-outline" ink="primary" size={26} />}
        onPress={() => onPick(product)}
      />
      {showsPacks && product.packs.length > 0 && (
        <View className={`flex-row flex-wrap gap-2 pb-2.5 pr-3.5 ${indent}`}>
          {product.packs.map((pack, index) => (
            <Button
              key={index}
              look="tinted"
              shape="compact"
              icon="add"
              label={priced(pack)}
              onPress={() => onPick(product, pack)}
            />
          ))}
        </View>
      )}
    </View>
  );
});
