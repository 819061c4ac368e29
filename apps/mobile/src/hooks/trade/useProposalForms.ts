import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { useNavigation } from '@react-navigation/native';
import { useOpenReturnForm } from '../counter/useOpenReturnForm';
import { useBooks } from '../useBooks';
import { useStored } from '../useHistory';
import { useOpenDocument } from '../useOpenDocument';
import { useOpenCorrection } from './useCorrections';

interface ProposalForms {
  revise?: () => void;
  copy: () => void;
}

/** Opens the form in which an author changes an open proposal, or writes a closed one again. */
export function useProposalForms({ id, contactId, terms }: Proposal): ProposalForms {
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  const openCorrection = useOpenCorrection();
  const openReturnForm = useOpenReturnForm();
  const openOrders = useBooks((state) => state.openOrders);
  const original = useStored('document', 'correctsId' in terms ? terms.correctsId : undefined);
  const openOriginal = (): void => {
    if (original) openDocument(original);
  };

  switch (terms.kind) {
    case 'order':
      return {
        revise: () => navigation.navigate('Catalog', { contactId, orderId: id }),
        copy: () => navigation.navigate('Catalog', { contactId, copyOfId: id }),
      };
    case 'sale':
    case 'purchase': {
      const { kind, orderId = '' } = terms;
      return {
        revise: () => navigation.navigate('BillForm', { kind, documentId: id }),
        copy: () =>
          openOrders.has(orderId)
            ? navigation.navigate('Delivery', { orderId })
            : navigation.navigate('BillForm', { kind, copyOfId: id }),
      };
    }
    case 'saleReturn':
    case 'purchaseReturn': {
      const openForm = (): void => openReturnForm({ ...terms, id });
      return { revise: openForm, copy: openForm };
    }
    case 'entry': {
      const { direction, correctsId } = terms;
      const copy = (): void =>
        navigation.navigate('NewEntry', { contactId, direction, copyOfId: id });
      return {
        revise: () => navigation.navigate('EditEntry', { documentId: id }),
        copy: correctsId ? openOriginal : copy,
      };
    }
    case 'correction': {
      const openForm = (): void =>
        openCorrection({ id: terms.correctsId, kind: terms.after.kind }, id);
      return { revise: openForm, copy: openForm };
    }
    case 'reversal':
      return { copy: openOriginal };
    case 'startingBalance':
      return { copy: () => navigation.navigate('StartingBalance', { contactId }) };
  }
}
