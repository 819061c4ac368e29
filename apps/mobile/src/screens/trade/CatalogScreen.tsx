import {
  EMPTY_ORDER_CART,
  type NeededStock,
  orderCartFrom,
  orderCartSchema,
  withQuantities,
} from '@jorakhata/domain/trade/cart';
import type { Catalog } from '@jorakhata/domain/trade/catalog';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Screen } from '@/components/layout/Screen';
import { CatalogPage } from '@/components/trade/CatalogPage';
import { Placeholder, Spinner } from '@/components/ui/Placeholder';
import { activeLinkOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useProposal } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useHistory } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { explainError, reportUnexpected } from '@/services/errors';
import { readLocal } from '@/services/local-values';
import { cachedCatalog, fetchCatalog } from '@/services/trade/catalogs';
import { orderCartKey, recentOrders } from '@/services/trade/orders';

type Props = StaticScreenProps<{
  contactId: string;
  wanted?: NeededStock[];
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
  const { catalog, failure, retry } = useCatalog(contactId);
  const source = useProposal(orderId ?? copyOfId);
  const stored = useHistory(
    useCallback(
      async (books) => ({
        recent: await recentOrders(books, contactId),
        cart: (await readLocal(shop, orderCartKey(contactId), orderCartSchema)) ?? EMPTY_ORDER_CART,
      }),
      [shop, contactId],
    ),
  );

  function screenWith(content: ReactNode): ReactNode {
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
    return screenWith(
      <Placeholder icon="link-outline" title={t('trade.catalog.unlinked')} action={action} />,
    );
  }
  if (!link.partnerHasCatalog || catalog?.items.length === 0) {
    const onPress = (): void => navigation.navigate('BillForm', { kind: 'purchase', contactId });
    return screenWith(
      <Placeholder
        icon="storefront-outline"
        title={t('trade.catalog.empty', { name })}
        body={t('trade.catalog.emptyBody')}
        action={{ label: t('trade.catalog.record'), onPress }}
      />,
    );
  }
  if (!catalog && failure) {
    return screenWith(
      <Placeholder
        icon="cloud-offline-outline"
        title={t('trade.catalog.failed')}
        body={explainError(t, failure)}
        action={{ label: t('kit.retry'), onPress: retry }}
      />,
    );
  }
  if (!catalog || !stored || source === undefined) return screenWith(<Spinner />);

  const copied = source ? orderCartFrom(source.proposal) : EMPTY_ORDER_CART;
  return (
    <CatalogPage
      {...{ contactId, name, catalog, wanted }}
      recent={stored.recent}
      startingCart={orderId ? copied : withQuantities(stored.cart, copied.quantities)}
      order={orderId ? source?.proposal : undefined}
    />
  );
}

interface CatalogState {
  catalog?: Catalog;
  /** Why there is no catalogue to show. */
  failure?: unknown;
  retry: () => void;
}

/** A supplier's catalogue: the cached copy at once, then a fresh one when the server answers. */
function useCatalog(contactId: string): CatalogState {
  const shop = useShop();
  const connection = useStore(shop.sync.status, (status) => status.connection);
  const isPublished = useBooks((state) => activeLinkOf(state, contactId)?.partnerHasCatalog);
  const [cached, setCached] = useState<Catalog | null>();
  const [fetched, setFetched] = useState<Catalog>();
  const [failure, setFailure] = useState<unknown>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    cachedCatalog(shop, contactId).then(
      (catalog) => setCached(catalog ?? null),
      (error) => {
        shop.device.crashes.report(error);
        setCached(null);
      },
    );
  }, [shop, contactId]);

  useEffect(() => {
    if (cached === undefined) return undefined;
    let isCurrent = true;
    const show = (catalog: Catalog): void => {
      if (isCurrent) setFetched(catalog);
    };
    fetchCatalog(shop, contactId, cached ?? undefined, show).catch((error: unknown) => {
      reportUnexpected(shop.device.crashes, error);
      if (isCurrent) setFailure(error);
    });
    return () => {
      isCurrent = false;
    };
  }, [shop, contactId, cached, connection, isPublished, tries]);

  return {
    catalog: fetched ?? cached ?? undefined,
    failure: cached === null ? failure : undefined,
    retry() {
      setFailure(undefined);
      setTries(tries + 1);
    },
  };
}
