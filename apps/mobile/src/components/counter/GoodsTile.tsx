import type { CartLine } from '@jorakhata/domain/counter/cart';
import { type Line, productLine } from '@jorakhata/domain/counter/line';
import type { Buyer } from '@jorakhata/domain/counter/pricing';
import { baseQtyOf } from '@jorakhata/domain/documents/bill';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import type { Pack, Product } from '@jorakhata/domain/stock/product';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { levelOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import type { Format } from '@/language/format';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Till } from '@/services/counter/till';
import { Thumbnail } from '../forms/Thumbnail';
import { ICON_TONES, productIcon } from '../stock/ProductTile';
import { IconTile } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { TAKA, Text } from '../ui/Text';

interface GoodsTileProps {
  till: Till;
  product: Product;
  buyer: Buyer | undefined;
  /** The pack that this buyer last took it in. */
  pack: Pack | undefined;
  onPick: (product: Product) => void;
}

const styles = StyleSheet.create({ name: { marginTop: 2 }, price: { marginTop: 'auto' } });

/** A product that one tap puts on the bill, with how much of it is there already. */
export const GoodsTile = memo(function GoodsTile({
  till,
  product,
  buyer,
  pack,
  onPick,
}: GoodsTileProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const level = useBooks((state) => levelOf(state, product.id));
  const onBill = useStore(till.cart, ({ items }) => quantityOnBill(format, items, product));
  const price = priceText(format, productLine(till.kind, { product, level, buyer }, pack), product);
  const mark = onBill ?? (level.isTracked && level.stockQty <= 0 && t('counter.soldOut'));

  return (
    <Tappable
      repeats
      role="button"
      aria-label={joinWithDots(product.name, price, mark)}
      onPress={() => onPick(product)}
      // The search field keeps the focus, which a browser would move here and back.
      onPointerDown={(event) => event.preventDefault()}
      className={`flex-1 rounded-2xl border-2 bg-card px-1.5 pb-1 pt-1.5 active:opacity-60 ${onBill ? 'border-primary' : 'border-card'}`}
    >
      <Thumbnail photoId={product.photoId} size={40} fallback={<KindIcon product={product} />} />
      <Text size="small" bold numberOfLines={2} style={styles.name}>
        {product.name}
      </Text>
      <Text size="caption" ink="quiet" numberOfLines={1} style={styles.price}>
        {price}
      </Text>
      {mark && (
        <Text
          size="caption"
          bold
          ink={onBill ? 'bright' : 'away'}
          numberOfLines={1}
          className={`absolute right-1 top-1 max-w-[92%] overflow-hidden rounded-lg px-1.5 ${onBill ? 'bg-sky' : 'bg-away-tint'}`}
        >
          {mark}
        </Text>
      )}
    </Tappable>
  );
});

function priceText(
  format: Format,
  { unit, unitPricePaisa, needsPrice }: Line,
  product: Product,
): string {
  if (needsPrice) return format.unit(unit);
  if (unit === product.unit) return format.money(unitPricePaisa);
  return `${TAKA}${format.moneyAsTyped(unitPricePaisa)}/${format.unit(unit)}`;
}

function KindIcon({ product }: { product: Product }): ReactNode {
  const name = productIcon(product);
  return <IconTile isSmall name={name} tone={ICON_TONES[name]} />;
}

/** In the unit that the product's lines share, or else in its base unit. */
function quantityOnBill(
  format: Format,
  items: readonly CartLine[],
  product: Product,
): string | undefined {
  const lines = items.filter(({ productId }) => productId === product.id);
  const unit = lines[0]?.unit;
  if (unit === undefined) return undefined;
  const isOneUnit = lines.every((line) => line.unit === unit);
  const qty = sumOf(lines, (line) => (isOneUnit ? line.qty : baseQtyOf(line)));
  return format.quantity(qty, isOneUnit ? unit : product.unit);
}
