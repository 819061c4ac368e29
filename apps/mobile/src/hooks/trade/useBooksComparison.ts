import type { LedgerComparison } from '@jorakhata/domain/trade/earlier-entries';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShop } from '@/providers/contexts';
import { reportUnexpected } from '@/services/errors';
import { compareEarlierEntries } from '@/services/trade/starting-balance';
import { useBooks } from '../useBooks';

/** Both books from before the link, fetched again when the user's own changes or the network returns. */
export function useBooksComparison(linkId: string): LedgerComparison | 'loading' | 'unavailable' {
  const shop = useShop();
  const connection = useStore(shop.sync.status, (status) => status.connection);
  const cursor = useBooks((state) => state.position.cursor);
  const [comparison, setComparison] = useState<LedgerComparison>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    compareEarlierEntries(shop, linkId).then(
      (fetched) => isCurrent && setComparison(fetched),
      (error: unknown) => {
        reportUnexpected(shop.device.crashes, error);
        setFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [shop, linkId, connection, cursor]);

  return comparison ?? (hasFailed ? 'unavailable' : 'loading');
}
