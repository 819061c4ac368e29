import type { CartLine } from '@jorakhata/domain/counter/cart';
import { measuresOf } from '@jorakhata/domain/counter/line';
import { priceFor } from '@jorakhata/domain/counter/pricing';
import type { Product } from '@jorakhata/domain/stock/product';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { buyerIn, setOwnPrice } from '@/services/counter/buyers';
import type { Till } from '@/services/counter/till';
import { Notice } from '../ui/Notice';

interface KeepPriceOfferProps {
  till: Till;
  line: CartLine;
  product: Product;
  className: string;
}

/** Offers to keep a price that was changed on this bill as the buyer's own. */
export function KeepPriceOffer({ till, line, product, className }: KeepPriceOfferProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const [attempt] = useAttempt();
  const contactId = useStore(till.cart, (cart) => cart.contactId);
  const buyer = useBooks((state) => buyerIn(state, contactId));
  const name = useContactName(contactId);
  const { key, unit, unitPricePaisa } = line;
  const measure = measuresOf(product).find((each) => each.name === unit);
  const startPaisa =
    line.usualPaisa ??
    till.cart.getInitialState().items.find((each) => each.key === key)?.unitPricePaisa;
  if (!contactId || !buyer || !measure || !unitPricePaisa || unitPricePaisa === startPaisa)
    return null;

  const wording = { name, price: format.rate(unitPricePaisa, unit) };
  // A price that is their list's anyway is not pinned, so that it goes on following the list.
  const isListed = unitPricePaisa === priceFor({ priceList: buyer.priceList }, product.id, measure);
  const keep = (): Promise<void> =>
    setOwnPrice(shop, contactId, { product, measure }, isListed ? undefined : unitPricePaisa);
  return (
    <View className={className}>
      {unitPricePaisa === priceFor(buyer, product.id, measure) ? (
        <Notice tone="toward" icon="checkmark" text={t('ledger.buyer.kept', wording)} />
      ) : (
        <Notice
          tone="primary"
          icon="pricetag-outline"
          text={t('ledger.buyer.keepOffer', wording)}
          action={{ label: t('ledger.buyer.keep'), onPress: () => attempt(keep) }}
        />
      )}
    </View>
  );
}
