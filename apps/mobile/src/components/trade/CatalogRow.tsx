import { stockStatusOf } from '@jorakhata/domain/stock/status';
import type { CatalogItem } from '@jorakhata/domain/trade/catalog';
import { ownProductId, type Storefront } from '@jorakhata/domain/trade/storefront';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { levelOf } from '@/database/selectors';
import type { CartControl } from '@/hooks/trade/useCart';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { ProductTile } from '../stock/ProductTile';
import { Icon } from '../ui/Icon';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { PriceChange } from './PriceChange';
import { offerText } from './wording';

interface CatalogRowProps extends Pick<CartControl, 'cart' | 'setQuantities'> {
  item: CatalogItem;
  storefront: Storefront;
  onOpen: () => void;
}

/** A product in each unit that the cart holds, or else in the one bought before, or its largest. */
export function CatalogRow({
  item,
  storefront,
  cart,
  setQuantities,
  onOpen,
}: CatalogRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasTile = !useIsNarrow();
  const largestFirst = [...item.offers].sort((a, b) => b.factor - a.factor);
  const picked = largestFirst.filter(({ itemKey }) => cart.quantities[itemKey]);
  const bought = largestFirst.filter(({ itemKey }) => storefront.lastPrices.has(itemKey));
  const shown = picked.length > 0 ? picked : [...bought, ...largestFirst].slice(0, 1);

  return shown.map((offer, index) => (
    <View key={index} className="flex-row items-center gap-1 px-3">
      <Pressable
        role="button"
        onPress={onOpen}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 active:opacity-60"
      >
        {hasTile && <ProductTile product={item} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1">
            <Text bold numberOfLines={2} className="shrink">
              {item.name}
            </Text>
            {item.offers.length > 1 && <Icon name="chevron-down" size={14} />}
          </View>
          <Text size="small" ink="quiet">
            {offerText(t, format, offer)}
          </Text>
          <PriceChange
            pricePaisa={offer.pricePaisa}
            lastPaisa={storefront.lastPrices.get(offer.itemKey)}
          />
          {index === 0 && <OwnStock productId={ownProductId(storefront, item)} />}
        </View>
      </Pressable>
      <Stepper
        name={shown.length > 1 ? `${item.name} (${format.unit(offer.unit)})` : item.name}
        qty={cart.quantities[offer.itemKey] ?? 0}
        onChange={(qty) => setQuantities({ [offer.itemKey]: qty })}
      />
    </View>
  ));
}

const STOCK_INKS = {
  uncounted: 'quiet',
  enough: 'quiet',
  low: 'waiting',
  out: 'away',
  negative: 'away',
} as const;

function OwnStock({ productId = '' }: { productId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const product = useBooks((state) => state.product.get(productId));
  const level = useBooks((state) => levelOf(state, productId));
  const status = stockStatusOf(product ?? {}, level);

  let text: string = t('trade.catalog.have', {
    qty: format.quantity(level.stockQty, product?.unit),
  });
  if (level.stockQty <= 0) text = t('trade.catalog.haveNone');
  if (status === 'uncounted') text = t(product ? 'trade.catalog.uncounted' : 'trade.catalog.new');
  return (
    <Text size="small" ink={STOCK_INKS[status]}>
      {text}
    </Text>
  );
}
