import { useShop } from '@/providers/contexts';
import { ownNumber } from '@/services/account/own-number';
import { useBooks } from '../useBooks';

/** Null once the account's number has gone to other books. */
export function useOwnNumber(): string | null {
  const shop = useShop();
  return useBooks((state) => ownNumber(shop, state));
}
