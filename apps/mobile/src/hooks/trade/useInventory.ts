import type { Inventory } from '@jorakhata/domain/trade/inspection';
import { useSlices } from '../useBooks';
import { useToday } from '../useToday';

/** What a partner's trade is checked against: the user's goods, their matches and their accounts. */
export function useInventory(): Inventory {
  const today = useToday();
  return useSlices(({ product, stock, mapping, contact, balances, openProposals, requests }) => ({
    product,
    stock,
    mapping,
    contact,
    balances,
    openProposals,
    requests,
    today,
  }));
}
