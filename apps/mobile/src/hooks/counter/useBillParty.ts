import { useStore } from 'zustand';
import type { Till } from '@/services/counter/till';
import { linkForSave } from '@/services/trade/proposal-call';
import { useContactName } from '../ledger/useContactName';
import { useBooks } from '../useBooks';

export function useBillParty(till: Till): { name?: string; goesToPartner: boolean } {
  const contactId = useStore(till.cart, (cart) => cart.contactId);
  const name = useContactName(contactId);
  const goesToPartner = useBooks(
    (state) => linkForSave(state, contactId, till.source.edited) !== undefined,
  );
  return { name, goesToPartner };
}
