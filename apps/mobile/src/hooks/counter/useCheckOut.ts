import { gapIn } from '@jorakhata/domain/counter/checkout';
import { settlementOf } from '@jorakhata/domain/counter/settlement';
import { StackActions } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { useStore } from 'zustand';
import type { Till } from '@/services/counter/till';
import { useSaveDealing } from '../trade/useSaveDealing';
import { useLeaveGuard } from '../useLeaveGuard';
import type { Ask } from './asked';

/** Saves the bill and shows its receipt, or else asks for what it still lacks. */
export function useCheckOut(till: Till, ask: Ask, scan: boolean): () => Promise<void> {
  const saveDealing = useSaveDealing();
  const { edited } = till.source;
  // A new bill waits on the phone, so only an edit has anything to lose.
  const leave = useLeaveGuard(
    useStore(till.cart, (cart) => edited !== undefined && cart !== till.cart.getInitialState()),
  );

  return async () => {
    const gap = gapIn(till.cart.getState());
    if (gap) return ask(gap);
    const documentId = await till.checkOut(saveDealing);
    if (documentId === undefined) return;

    void notificationAsync();
    if (edited) return leave();
    const cart = till.cart.getState();
    leave(
      documentId === cart.identity?.id
        ? StackActions.replace('Receipt', { documentId, settled: settlementOf(cart), scan })
        : StackActions.replace('Proposal', { proposalId: documentId }),
    );
  };
}
