import type { Pending } from '@/services/trade/waiting';
import { useSlices } from '../useBooks';

export function usePending(): Pending {
  return useSlices(({ openProposals, requests }) => ({ openProposals, requests }));
}
