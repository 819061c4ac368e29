import type { Contact } from '@jorakhata/domain/ledger/contact';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/providers/contexts';
import { changeContact } from '@/services/ledger/contacts';
import { Menu } from '../ui/Menu';

export function ContactMenu({
  contact,
  isLinked,
}: {
  contact: Contact;
  isLinked: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const { id: contactId, name, archived } = contact;

  return (
    <Menu
      title={name}
      choices={[
        {
          icon: 'create-outline',
          label: t('ledger.contact.edit'),
          onPress: () => navigation.navigate('ContactForm', { contactId }),
        },
        {
          icon: 'link-outline',
          label: t(isLinked ? 'trade.matching.manageLink' : 'trade.link.title'),
          hint: isLinked ? undefined : t('trade.matching.linkHint'),
          onPress: () => navigation.navigate('LinkContact', { contactId }),
        },
        {
          icon: 'archive-outline',
          label: t(archived ? 'ledger.contact.restore' : 'ledger.contact.archive'),
          hint: archived ? undefined : t('ledger.contact.archiveHint'),
          onPress: () => changeContact(shop, contactId, { archived: !archived }),
        },
      ]}
    />
  );
}
