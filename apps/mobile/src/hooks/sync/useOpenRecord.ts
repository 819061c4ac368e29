import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import { useNavigation } from '@react-navigation/native';
import { useOpenDocument } from '../useOpenDocument';

/** Opens the screen that one of the user's own records is read or changed on. */
export function useOpenRecord(): (change: OwnChange) => void {
  const navigation = useNavigation();
  const openDocument = useOpenDocument();
  return ({ type, record }) => {
    switch (type) {
      case 'document':
        return openDocument(record);
      case 'product':
        return navigation.navigate('Product', { productId: record.id });
      case 'contact':
        return navigation.navigate('ContactLedger', { contactId: record.id });
      case 'mapping':
        return navigation.navigate('ContactLedger', { contactId: record.contactId });
      case 'profile':
        return navigation.navigate('Settings');
    }
  };
}
