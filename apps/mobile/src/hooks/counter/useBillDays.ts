import { useCallback, useDeferredValue, useState } from 'react';
import { type BillDays, billDays } from '@/services/counter/bill-days';
import { useHistory } from '../useHistory';

const PAGE_SIZE = 60;
const SEARCH_DEPTH = 1000;

interface PagedBills {
  found: BillDays | undefined;
  loadMore: () => void;
  searchOlder: () => void;
}

export function useBillDays(kind: 'sale' | 'purchase', typed: string): PagedBills {
  const query = useDeferredValue(typed);
  const start = { query, limit: PAGE_SIZE, depth: SEARCH_DEPTH };
  const [reach, setReach] = useState(start);
  const { limit, depth } = reach.query === query ? reach : start;
  const found = useHistory(
    useCallback(
      (books) => billDays(books, { kind, query, limit, depth }),
      [kind, query, limit, depth],
    ),
  );
  return {
    found,
    loadMore: () => found?.hasMore && setReach({ query, limit: limit * 2, depth }),
    searchOlder: () => setReach({ query, limit, depth: depth * 5 }),
  };
}
