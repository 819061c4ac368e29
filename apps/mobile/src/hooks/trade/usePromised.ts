import { useMemo } from 'react';
import { type Promised, promisedInQueue } from '@/services/trade/inspection';
import { usePending } from './usePending';
import { useShelves } from './useShelves';

export function usePromised(): Promised {
  const shelves = useShelves();
  const pending = usePending();
  return useMemo(() => promisedInQueue(shelves, pending), [shelves, pending]);
}
