import type { LedgerComparison } from '@jorakhata/domain/trade/earlier-entries';
import { useCallback } from 'react';
import { compareEarlierEntries } from '@/services/trade/starting-balance';
import { type Fetched, useFetched } from './useFetched';

/** Both books from before the link. */
export function useBooksComparison(linkId: string): Fetched<LedgerComparison> {
  return useFetched(useCallback((shop) => compareEarlierEntries(shop, linkId), [linkId]));
}
