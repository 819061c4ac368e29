import { needsMyAnswer } from '@jorakhata/domain/trade/proposal';
import { useBooks } from '../useBooks';

export function useInboxCount(): number {
  return useBooks((state) => [...state.openProposals.values()].filter(needsMyAnswer).length);
}
