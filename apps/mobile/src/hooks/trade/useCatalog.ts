import type { Catalog } from '@jorakhata/domain/trade/catalog';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { activeLinkOf } from '@/database/selectors';
import { useShop } from '@/providers/contexts';
import { reportUnexpected } from '@/services/explain';
import { cachedCatalog, fetchCatalog } from '@/services/trade/catalogs';
import { useBooks } from '../useBooks';

interface Fetching {
  catalog?: Catalog;
  /** Why there is no catalogue to show. */
  failure?: unknown;
  retry: () => void;
}

/** A supplier's catalogue: the kept copy at once, and the supplier's own whenever it can be had. */
export function useCatalog(contactId: string): Fetching {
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
    fetchCatalog(shop, contactId, cached ?? undefined).then(
      (catalog) => isCurrent && setFetched(catalog),
      (error) => {
        reportUnexpected(shop.device.crashes, error);
        if (isCurrent) setFailure(error);
      },
    );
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
