import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useMemo } from 'react';
import { awaitingMe } from '@/services/trade/inbox';
import { usePending } from './usePending';

export function useAwaitingMe(): Proposal[] {
  const pending = usePending();
  return useMemo(() => awaitingMe(pending), [pending]);
}
