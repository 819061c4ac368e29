import {
  cartFrom,
  EMPTY_CART,
  orderCartSchema,
  type Wanted,
  withQuantities,
} from '@jorakhata/domain/trade/cart';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { CatalogPage } from '@/components/trade/CatalogPage';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { activeLinkOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useCatalog } from '@/hooks/trade/useCatalog';
import { useProposal } from '@/hooks/trade/useProposal';
import { useBooks } from '@/hooks/useBooks';
import { useHistory } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { explain } from '@/services/explain';
import { readLocal } from '@/services/local-values';
import { cartKey, recentOrders } from '@/services/trade/orders';

type Props = StaticScreenProps<{
  contactId: string;
  wanted?: Wanted[];
  /** An open order to change. */
  orderId?: string;
  /** A closed order whose lines go into the cart. */
  copyOfId?: string;
}>;

export function CatalogScreen({ route }: Props): ReactNode {
  const { contactId, wanted, orderId, copyOfId } = route.params;
  const { t } = useTranslation();
  const shop = useShop();
  const navigation = useNavigation();
  const name = useContactName(contactId) ?? '';
  const link = useBooks((state) => activeLinkOf(state, contactId));
  const areProductsLoaded = useBooks((state) => state.areProductsLoaded);
  const { catalog, failure, retry } = useCatalog(contactId);
  const source = useProposal(orderId ?? copyOfId);
  const kept = useHistory(
    useCallback(
      async (books) => ({
        recent: await recentOrders(books, contactId),
        cart: (await readLocal(shop, cartKey(contactId), orderCartSchema)) ?? EMPTY_CART,
      }),
      [shop, contactId],
    ),
  );

  function instead(content: ReactNode): ReactNode {
    return (
      <Screen title={name} subtitle={t('trade.catalog.title')}>
        {content}
      </Screen>
    );
  }

  if (!link) {
    const action = {
      label: t('trade.link.title'),
      onPress: () => navigation.navigate('LinkContact', { contactId }),
    };
    return instead(
      <Placeholder icon="link-outline" title={t('trade.catalog.unlinked')} action={action} />,
    );
  }
  if (!link.partnerHasCatalog || catalog?.items.length === 0) {
    const onPress = (): void => navigation.navigate('BillForm', { kind: 'purchase', contactId });
    return instead(
      <Placeholder
        icon="storefront-outline"
        title={t('trade.catalog.empty', { name })}
        body={t('trade.catalog.emptyBody')}
        action={{ label: t('trade.catalog.record'), onPress }}
      />,
    );
  }
  if (!catalog && failure) {
    return instead(
      <Placeholder
        icon="cloud-offline-outline"
        title={t('trade.catalog.failed')}
        body={explain(t, failure)}
        action={{ label: t('kit.retry'), onPress: retry }}
      />,
    );
  }
  if (!catalog || !kept || source === undefined || !areProductsLoaded) return instead(<Spinner />);

  const copied = source ? cartFrom(source.proposal) : EMPTY_CART;
  return (
    <CatalogPage
      {...{ contactId, name, catalog, wanted }}
      recent={kept.recent}
      startingCart={orderId ? copied : withQuantities(kept.cart, copied.quantities)}
      order={orderId ? source?.proposal : undefined}
    />
  );
}
