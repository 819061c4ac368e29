import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';

interface ProposalForms {
  revise?: () => void;
  copy: () => void;
}

/** Opens the form in which an author changes an open proposal, or writes a closed one again. */
export function useProposalForms({ id, contactId, terms }: Proposal): ProposalForms {
  const navigation = useNavigation();
  const correctAgain = (documentId: string): void =>
    navigation.navigate('AgreedRecord', { documentId });

  switch (terms.kind) {
    case 'order':
      return {
        revise: () => navigation.navigate('Catalog', { contactId, orderId: id }),
        copy: () => navigation.navigate('Catalog', { contactId, copyOfId: id }),
      };
    case 'sale':
    case 'purchase': {
      const { kind } = terms;
      return {
        revise: () => navigation.navigate('BillForm', { kind, documentId: id }),
        copy: () => navigation.navigate('BillForm', { kind, copyOfId: id }),
      };
    }
    case 'saleReturn':
    case 'purchaseReturn': {
      const openForm = (): void =>
        navigation.navigate('ReturnForm', { billId: terms.correctsId, documentId: id });
      return { revise: openForm, copy: openForm };
    }
    case 'entry': {
      const { direction, amountPaisa, correctsId } = terms;
      return {
        revise: () => navigation.navigate('EditEntry', { documentId: id }),
        copy: () =>
          correctsId
            ? correctAgain(correctsId)
            : navigation.navigate('NewEntry', { contactId, direction, amountPaisa }),
      };
    }
    case 'reversal':
      return { copy: () => correctAgain(terms.correctsId) };
    case 'startingBalance':
      return { copy: () => navigation.navigate('StartingBalance', { contactId }) };
  }
}
