import { inboxCount } from '@/services/trade/inbox';
import { useBooks } from '../useBooks';

export function useInboxCount(): number {
  return useBooks(inboxCount);
}
