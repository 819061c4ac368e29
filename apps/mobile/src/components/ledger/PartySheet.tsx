import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import { type ReactNode, useState } from 'react';
import { type ListedContact, useContactList } from '@/hooks/ledger/useContactList';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { type IconName, IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { NewPartySheet } from './NewPartySheet';
import { balanceColumn, typeAndPhone } from './wording';

const MOST_LISTED = 20;

interface PartySheetProps {
  /** The type of a contact made here. Contacts of this type are listed first. */
  type: ContactType;
  title?: string;
  onPick: (contact: Contact) => void;
  /** When given, the sheet offers to continue without a contact. */
  onClear?: () => void;
  /** How that choice reads, where it is not a cash bill. */
  nobody?: { title: string; subtitle: string; icon: IconName };
  /** Also called just before `onPick` and `onClear`. */
  onClose: () => void;
}

/** Picks a contact, or makes one. */
export function PartySheet({
  type,
  title,
  nobody,
  onPick,
  onClear,
  onClose,
}: PartySheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const typed = query.trim();
  const rankOf = ({ contact, isBySound }: ListedContact): number =>
    isBySound ? 2 : Number(contact.type !== type);
  const listed = [...useContactList(typed, 'all', 'recent')]
    .sort((a, b) => rankOf(a) - rankOf(b))
    .slice(0, MOST_LISTED);

  function pick(contact: Contact | undefined): void {
    onClose();
    if (contact) onPick(contact);
    else onClear?.();
  }

  return (
    <Sheet
      title={title ?? t(type === 'supplier' ? 'counter.purchase.party' : 'counter.sale.party')}
      onClose={onClose}
      footer={
        <Button
          look="tinted"
          icon="person-add-outline"
          label={typed ? t('counter.newParty', { name: typed }) : t('ledger.contact.new')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <SearchField label={t('ledger.search')} value={query} onChangeText={setQuery} />
      <Card>
        {onClear && !typed && (
          <Row
            leading={<IconTile name={nobody?.icon ?? 'cash-outline'} />}
            title={nobody?.title ?? t('counter.nobody')}
            subtitle={nobody?.subtitle ?? t('counter.nobodyHint')}
            onPress={() => pick(undefined)}
          />
        )}
        {listed.map(({ contact, balancePaisa }) => (
          <Row
            key={contact.id}
            leading={<Avatar name={contact.name} />}
            title={contact.name}
            subtitle={typeAndPhone(t, format, contact)}
            {...balanceColumn(t, format, balancePaisa)}
            onPress={() => pick(contact)}
          />
        ))}
      </Card>
      {isAdding && (
        <NewPartySheet type={type} typed={typed} onSaved={pick} onClose={() => setAdding(false)} />
      )}
    </Sheet>
  );
}
