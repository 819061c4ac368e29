import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import { type ReactNode, useState } from 'react';
import { useContactList } from '@/hooks/ledger/useContactList';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { linkedContactIds } from '@/services/trade/invitations';
import { typeAndPhone } from '../ledger/wording';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Placeholder } from '../ui/Placeholder';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

const MOST_SHOWN = 20;
const NEW_TYPES = ['customer', 'supplier'] as const;

interface UnlinkedContactsSheetProps {
  title: string;
  /** What a new contact would be called, if that is known. */
  newName?: string;
  onPick: (contact: Contact) => void;
  onNew: (type: ContactType) => void;
  onClose: () => void;
}

export function UnlinkedContactsSheet({
  title,
  newName,
  onPick,
  onNew,
  onClose,
}: UnlinkedContactsSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const hasContacts = useBooks((state) => state.contact.size > 0);
  const linkedIds = linkedContactIds(useBooks((state) => state.link));
  const found = useContactList(query.trim(), 'all', 'recent')
    .filter(({ contact }) => !linkedIds.has(contact.id))
    .slice(0, MOST_SHOWN);

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {NEW_TYPES.map((type) => (
          <Row
            key={type}
            leading={<IconTile name="person-add-outline" />}
            title={t(`trade.link.new.${type}`)}
            subtitle={newName}
            onPress={() => onNew(type)}
          />
        ))}
      </Card>
      {hasContacts && (
        <SearchField label={t('ledger.search')} value={query} onChangeText={setQuery} />
      )}
      <Card>
        {found.map(({ contact }) => (
          <Row
            key={contact.id}
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={typeAndPhone(t, format, contact)}
            onPress={() => onPick(contact)}
          />
        ))}
      </Card>
      {hasContacts && found.length === 0 && (
        <Placeholder icon="search-outline" title={t('ledger.noMatch')} />
      )}
    </Sheet>
  );
}
