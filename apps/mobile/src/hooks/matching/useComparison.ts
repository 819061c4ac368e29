import type { Comparison } from '@jorakhata/domain/matching/earlier-entries';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useKhata } from '@/providers/contexts';
import { reportUnexpected } from '@/services/explain';
import { compareEarlierEntries } from '@/services/matching/starting-balance';
import { useBooks } from '../useBooks';

/** Both books from before the link, fetched again when the user's own changes or the network returns. */
export function useComparison(linkId: string): Comparison | 'loading' | 'unavailable' {
  const khata = useKhata();
  const connection = useStore(khata.sync.status, (status) => status.connection);
  const cursor = useBooks((state) => state.position.cursor);
  const [comparison, setComparison] = useState<Comparison>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    let isCurrent = true;
    compareEarlierEntries(khata, linkId).then(
      (fetched) => isCurrent && setComparison(fetched),
      (error: unknown) => {
        reportUnexpected(khata.device.crashes, error);
        setFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [khata, linkId, connection, cursor]);

  return comparison ?? (hasFailed ? 'unavailable' : 'loading');
}
