import { awaitsPartner, type LinkState } from '@jorakhata/domain/documents/base';
import type { DocumentKind } from '@jorakhata/domain/documents/document';
import { StackActions, useNavigation } from '@react-navigation/native';

interface Openable {
  id: string;
  kind: DocumentKind;
  linkState?: LinkState;
}

/** Opens the screen that a document of any kind is read or changed on. */
export function useOpenDocument(): (document: Openable) => void {
  const navigation = useNavigation();
  // Push these screens: they link to others of the same name, which `navigate` would replace.
  const stack = (name: 'AgreedRecord' | 'EditEntry' | 'Receipt', documentId: string): void =>
    navigation.dispatch(StackActions.push(name, { documentId }));

  return ({ id: documentId, kind, linkState }) => {
    if (awaitsPartner({ linkState })) {
      return navigation.navigate('Proposal', { proposalId: documentId });
    }
    switch (kind) {
      case 'entry':
      case 'reversal':
        return stack(linkState ? 'AgreedRecord' : 'EditEntry', documentId);
      case 'correction':
        return stack('AgreedRecord', documentId);
      case 'sale':
      case 'purchase':
      case 'saleReturn':
      case 'purchaseReturn':
        return stack('Receipt', documentId);
      case 'saleOrder':
      case 'purchaseOrder':
        return navigation.navigate('Order', { orderId: documentId });
      case 'expense':
        return navigation.navigate('ExpenseForm', { documentId });
      case 'transfer':
        return navigation.navigate('Transfer', { documentId });
      case 'cashAdjustment':
        return navigation.navigate('CashAdjustment', { documentId });
      case 'count':
      case 'writeOff':
        return navigation.navigate('StockRecord', { documentId });
    }
  };
}
