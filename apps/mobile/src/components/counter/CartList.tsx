import { type Instant, lastInstantOf } from '@jorakhata/domain/calendar';
import { type Cart, type CartLine, emptyCart, putLine } from '@jorakhata/domain/counter/cart';
import { costChangeOf } from '@jorakhata/domain/counter/cost-change';
import { isAmountOnly, withQty } from '@jorakhata/domain/counter/line';
import { netQtyByProduct, stockWarning } from '@jorakhata/domain/counter/stock-warning';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { Product } from '@jorakhata/domain/stock/product';
import { memo, type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OpenBillSheet } from '@/hooks/counter/bill-sheet';
import { type ProductPicker, useProductSuggestions } from '@/hooks/counter/useProductPicker';
import { useProductWithStock } from '@/hooks/counter/useProductWithStock';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { joinWithDots } from '@/language/join-with-dots';
import { useConfirm } from '@/providers/contexts';
import type { Till } from '@/services/counter/till';
import { countedSince } from '@/services/stock/stock-history';
import { CardList } from '../layout/CardList';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Placeholder } from '../ui/Placeholder';
import { Text } from '../ui/Text';
import { ProductSuggestionRow } from './ProductSuggestionRow';
import { StepperRow } from './StepperRow';
import { TextButton } from './TextButton';
import { costChangeText, freeUnitsText, qtyTimesPriceText } from './wording';

interface CartListProps {
  till: Till;
  cart: Cart;
  notice: ReactNode;
  picker: ProductPicker;
  openSheet: OpenBillSheet;
}

/** The bill's lines, last picked first so that it is in view, followed by the best sellers. */
export function CartList({ till, cart, notice, picker, openSheet }: CartListProps): ReactNode {
  const { t } = useTranslation();
  const { kind, items } = cart;
  const { lastKey } = picker;
  const suggestions = useProductSuggestions('');
  const saved = till.source.edited;
  const moved = useMemo(() => netQtyByProduct(items, saved?.items), [items, saved]);
  const put = useCallback(
    (line: CartLine) => till.change((current) => putLine(current, line)),
    [till],
  );
  // A picked product leaves the suggestions as its line joins the bill, so the rows below stay in place.
  const sections = useMemo(
    () => [
      {
        items: [...items]
          .reverse()
          .sort((a, b) => Number(b.key === lastKey) - Number(a.key === lastKey)),
      },
      { title: t('counter.offers'), items: suggestions.filter(({ id }) => !moved.has(id)) },
    ],
    [items, lastKey, suggestions, moved, t],
  );

  return (
    <CardList<CartLine | Product>
      sections={sections}
      keyOf={(item) => ('key' in item ? String(item.key) : item.id)}
      renderItem={(item) =>
        'key' in item ? (
          <CartLineRow
            kind={kind}
            line={item}
            movedQty={moved.get(item.productId ?? '') ?? 0}
            isEdit={saved !== undefined}
            onChange={put}
            openSheet={openSheet}
          />
        ) : (
          <ProductSuggestionRow
            kind={kind}
            product={item}
            showsPacks={kind === 'purchase'}
            onPick={picker.pick}
          />
        )
      }
      header={
        items.length === 0 ? (
          notice
        ) : (
          <>
            {notice}
            <CartTools till={till} cart={cart} openSheet={openSheet} />
          </>
        )
      }
      empty={
        <Placeholder
          icon="cart-outline"
          title={t('counter.noProductsTitle')}
          body={t('counter.noProductsBody')}
        />
      }
    />
  );
}

interface CartLineRowProps {
  kind: Cart['kind'];
  line: CartLine;
  /** The base units of this product that the whole bill will move. */
  movedQty: Quantity;
  /** An edit shows no cost change: the last cost may come from this bill or a later one. */
  isEdit: boolean;
  onChange: (line: CartLine) => void;
  openSheet: OpenBillSheet;
}

const CartLineRow = memo(function CartLineRow({
  kind,
  line,
  movedQty,
  isEdit,
  onChange,
  openSheet,
}: CartLineRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stocked = useProductWithStock(line.productId);
  const warning = kind === 'sale' && stocked && stockWarning(stocked, movedQty);
  const change = kind === 'purchase' && !isEdit && stocked && costChangeOf(line, stocked.level);
  const total = format.money(line.totalPaisa);
  const free = freeUnitsText(t, format, line);

  return (
    <View>
      <StepperRow
        name={line.name}
        qty={line.qty}
        onStep={(qty) => onChange(withQty(line, qty))}
        onPress={() => openSheet({ about: 'line', line })}
      >
        {line.needsPrice ? (
          <Text size="small" ink="waiting">
            {t('counter.needsPrice')}
          </Text>
        ) : (
          <View className="flex-row flex-wrap gap-x-1">
            {!isAmountOnly(line) && (
              <Text size="small" ink="quiet" className="shrink">
                {qtyTimesPriceText(format, line)}
              </Text>
            )}
            <Text size="small" bold>
              {isAmountOnly(line) ? total : `= ${total}`}
            </Text>
          </View>
        )}
        {free !== undefined && (
          <Text size="small" ink="quiet">
            {free}
          </Text>
        )}
      </StepperRow>
      {warning && (
        <Text
          size="small"
          ink={warning.kind === 'short' ? 'away' : 'waiting'}
          className="-mt-2 px-3.5 pb-2"
        >
          {t(`counter.warning.${warning.kind}`, {
            qty: format.quantity(Math.abs(warning.leftQty), stocked.product.unit),
          })}
        </Text>
      )}
      {change && (
        <View className="px-2.5 pb-2.5">
          <Notice
            tone={change.toPaisa > change.fromPaisa ? 'waiting' : 'toward'}
            icon={change.toPaisa > change.fromPaisa ? 'trending-up' : 'trending-down'}
            text={costChangeText(t, format, change, stocked.product.unit)}
            action={
              line.isRepriced
                ? undefined
                : {
                    label: t('counter.updatePrice'),
                    onPress: () =>
                      openSheet({ about: 'salePrice', line, product: stocked.product, change }),
                  }
            }
          />
        </View>
      )}
    </View>
  );
});

/** Buttons for the discount, date and note, with notices for a back-dated bill. */
function CartTools({
  till,
  cart,
  openSheet,
}: {
  till: Till;
  cart: Cart;
  openSheet: OpenBillSheet;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const today = useToday();
  const { edited } = till.source;
  const { date = today, discountPaisa } = cart;
  const backDatedTo = date < today ? lastInstantOf(date) : undefined;
  const counted = useCountedSince(
    cart.items,
    edited?.date === date ? edited.occurredAt : backDatedTo,
  );
  const remarks = joinWithDots(cart.reference, cart.note);

  async function clear(): Promise<void> {
    const question = {
      title: t('counter.clearTitle'),
      yes: t('counter.clear'),
      isDestructive: true,
    };
    if (await confirm(question)) till.change(({ kind }) => emptyCart(kind));
  }

  return (
    <>
      {date < today && (
        <Notice
          tone="primary"
          icon="calendar-outline"
          text={t('counter.backDated', { day: format.date(date, 'd MMM y') })}
        />
      )}
      {counted.length > 0 && (
        <Notice text={t('counter.counted', { count: counted.length, name: counted[0] })} />
      )}
      {remarks !== '' && (
        <Text size="small" ink="quiet" numberOfLines={2}>
          {remarks}
        </Text>
      )}
      <View className="-my-2 flex-row items-center gap-x-4">
        <TextButton
          icon="pricetag-outline"
          label={
            discountPaisa > 0
              ? t('counter.discountOf', { amount: format.money(discountPaisa) })
              : t('counter.discount')
          }
          onPress={() => openSheet({ about: 'discount' })}
        />
        <TextButton
          icon="calendar-outline"
          label={t('counter.details')}
          onPress={() => openSheet({ about: 'details' })}
        />
        {!edited && (
          <View className="-mr-2 ml-auto">
            <IconButton icon="trash-outline" label={t('counter.clear')} onPress={clear} />
          </View>
        )}
      </View>
    </>
  );
}

/** Names of the bill's products that were counted after `since`. Empty without `since`. */
function useCountedSince(items: readonly BillItem[], since: Instant | undefined): string[] {
  const names = useHistory(
    useCallback(
      async (books) => (since === undefined ? [] : countedSince(books, items, since)),
      [items, since],
    ),
  );
  return names ?? [];
}
