import { type Cart, type CartLine, putLine } from '@jorakhata/domain/counter/cart';
import { movedBeyond } from '@jorakhata/domain/counter/stock-warning';
import type { Product } from '@jorakhata/domain/stock/product';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ask } from '@/hooks/counter/asked';
import { useOffers } from '@/hooks/counter/useOffers';
import type { Picking } from '@/hooks/counter/usePicking';
import type { Till } from '@/services/counter/till';
import { CardList } from '../layout/CardList';
import { Placeholder } from '../ui/Placeholder';
import { CartLineRow } from './CartLineRow';
import { CartTools } from './CartTools';
import { OfferRow } from './OfferRow';

interface CartListProps {
  till: Till;
  cart: Cart;
  notice: ReactNode;
  picking: Picking;
  ask: Ask;
}

/** The bill's lines, the last picked first so that it is in view, and under them what else sells most. */
export function CartList({ till, cart, notice, picking, ask }: CartListProps): ReactNode {
  const { t } = useTranslation();
  const { kind, items } = cart;
  const { lastKey } = picking;
  const offers = useOffers('');
  const saved = till.source.edited;
  const moved = useMemo(() => movedBeyond(items, saved?.items), [items, saved]);
  const put = useCallback((line: CartLine) => till.change((held) => putLine(held, line)), [till]);
  // A picked product leaves the offers as its line joins the bill, so the rows below stay in place.
  const sections = useMemo(
    () => [
      {
        items: [...items]
          .reverse()
          .sort((a, b) => Number(b.key === lastKey) - Number(a.key === lastKey)),
      },
      { title: t('counter.offers'), items: offers.filter(({ id }) => !moved.has(id)) },
    ],
    [items, lastKey, offers, moved, t],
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
            ask={ask}
          />
        ) : (
          <OfferRow
            kind={kind}
            product={item}
            showsPacks={kind === 'purchase'}
            onPick={picking.pick}
          />
        )
      }
      header={
        items.length === 0 ? (
          notice
        ) : (
          <>
            {notice}
            <CartTools till={till} cart={cart} ask={ask} />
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
