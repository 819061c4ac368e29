import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useBooks } from '@/hooks/useBooks';
import { useTranslation } from '@/providers/LanguageProvider';
import { buyerIn, usualPackOf } from '@/services/counter/buyers';
import type { Till } from '@/services/counter/till';
import { RecycledList } from '../layout/RecycledList';
import { Placeholder } from '../ui/Placeholder';
import { MAX_FONT_SCALE } from '../ui/Text';
import { GoodsTile } from './GoodsTile';

interface GoodsGridProps {
  till: Till;
  goods: readonly Product[];
  /** The grid goes back to its top when this changes. */
  filter: string;
  onPick: (product: Product) => void;
}

const COLUMNS = [0, 1, 2];
const PADDING = { paddingHorizontal: 16 };
/** A row's height is that of its pictures and gaps, and of three lines of text. */
const [PICTURE_HEIGHT, TEXT_HEIGHT] = [64, 58];

/** Goods as tiles of one size. No tap on the bill draws the grid again, or moves a tile. */
export function GoodsGrid({ till, goods, filter, onPick }: GoodsGridProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const height = PICTURE_HEIGHT + Math.ceil(TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE));
  const contactId = useStore(till.cart, (cart) => cart.contactId);
  const buyer = useBooks((state) => buyerIn(state, contactId));
  const usualGoods = useStore(till.usualGoods);

  if (goods.length === 0) {
    return (
      <Placeholder
        icon="cart-outline"
        title={t('counter.noProductsTitle')}
        body={t('counter.noProductsBody')}
      />
    );
  }
  return (
    <RecycledList
      count={Math.ceil(goods.length / COLUMNS.length)}
      rewindsOn={filter}
      renderRow={(row) => (
        <View key={row} className="flex-row gap-2 pb-2" style={{ height }}>
          {COLUMNS.map((column) => {
            const product = goods[row * COLUMNS.length + column];
            return product ? (
              <GoodsTile
                key={column}
                till={till}
                product={product}
                buyer={buyer}
                pack={usualPackOf(usualGoods, product)}
                onPick={onPick}
              />
            ) : (
              <View key={column} className="flex-1 px-2" />
            );
          })}
        </View>
      )}
      contentContainerStyle={PADDING}
    />
  );
}
