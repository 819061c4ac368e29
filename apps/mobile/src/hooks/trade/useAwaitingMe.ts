import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useMemo } from 'react';
import { awaitingMe } from '@/services/trade/inbox';
import { useBooks } from '../useBooks';

export function useAwaitingMe(): Proposal[] {
  const openProposals = useBooks((state) => state.openProposals);
  const requests = useBooks((state) => state.requests);
  return useMemo(() => awaitingMe({ openProposals, requests }), [openProposals, requests]);
}
