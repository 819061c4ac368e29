import { firstMissingDetail } from '@jorakhata/domain/counter/checkout';
import { isAgreed } from '@jorakhata/domain/documents/document';
import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { useStore } from 'zustand';
import type { Till } from '@/services/counter/till';
import { useSaveCorrection } from '../trade/useCorrections';
import { useSavePartyDocument } from '../trade/useSavePartyDocument';
import { useLeaveGuard } from '../useLeaveGuard';
import type { OpenBillSheet } from './bill-sheet';

/**
 * Saves the bill, or opens the sheet for a missing detail. The counter then stays for the next
 * customer, an edit goes back, and any other bill shows its receipt.
 */
export function useCheckOut(
  till: Till,
  openSheet: OpenBillSheet,
  onNextCustomer: () => void,
): () => Promise<void> {
  const navigation = useNavigation();
  const savePartyDocument = useSavePartyDocument();
  const saveCorrection = useSaveCorrection();
  const { edited, isCounter } = till.source;
  // A new bill's cart is stored on the phone, so only leaving an edit can lose work.
  const leave = useLeaveGuard(
    useStore(till.cart, (cart) => edited !== undefined && cart !== till.cart.getInitialState()),
  );

  return async () => {
    const missing = firstMissingDetail(till.cart.getState());
    if (missing) return openSheet(missing);
    const documentId = await till.checkOut(
      edited && isAgreed(edited) ? saveCorrection : savePartyDocument,
    );
    if (documentId === undefined) return;

    void notificationAsync();
    if (edited) return leave();
    const { saved } = till.latest.getState();
    const proposal = { proposalId: documentId };
    if (!isCounter) {
      return leave(
        saved ? StackActions.replace('Receipt', saved) : StackActions.replace('Proposal', proposal),
      );
    }
    onNextCustomer();
    if (!saved) navigation.navigate('Proposal', proposal);
  };
}
