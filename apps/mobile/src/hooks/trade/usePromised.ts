import type { Promised } from '@jorakhata/domain/trade/inspection';
import { useMemo } from 'react';
import { promisedInQueue } from '@/services/trade/waiting';
import { usePending } from './usePending';
import { useShelves } from './useShelves';

export function usePromised(): Promised {
  const shelves = useShelves();
  const pending = usePending();
  return useMemo(() => promisedInQueue(shelves, pending), [shelves, pending]);
}
