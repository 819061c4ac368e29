import type { Instant } from '@jorakhata/domain/calendar';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import { useCallback } from 'react';
import { countedSince } from '@/services/counter/later-counts';
import { useHistory } from '../useHistory';

/** The names of the goods whose stock was counted after a time. Without a time there are none. */
export function useCountedSince(items: readonly BillItem[], since: Instant | undefined): string[] {
  const names = useHistory(
    useCallback(
      async (books) => (since === undefined ? [] : countedSince(books, items, since)),
      [items, since],
    ),
  );
  return names ?? [];
}
