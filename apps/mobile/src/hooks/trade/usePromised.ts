import { useMemo } from 'react';
import { type Promised, promisedInQueue } from '@/services/trade/inspection';
import { useBooks } from '../useBooks';
import { useShelves } from './useShelves';

export function usePromised(): Promised {
  const shelves = useShelves();
  const openProposals = useBooks((state) => state.openProposals);
  const requests = useBooks((state) => state.requests);
  return useMemo(
    () => promisedInQueue(shelves, { openProposals, requests }),
    [shelves, openProposals, requests],
  );
}
