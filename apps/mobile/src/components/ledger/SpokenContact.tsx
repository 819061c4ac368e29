import { type Contact, CONTACT_TYPES } from '@jorakhata/domain/ledger/contact';
import type { SpokenEntry } from '@jorakhata/domain/ledger/voice/spoken-entry';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useShop } from '@/providers/contexts';
import { addContact } from '@/services/ledger/contacts';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Menu } from '../ui/Menu';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { PartySheet } from './PartySheet';
import { typeAndPhone } from './wording';

const MOST_CANDIDATES = 8;
const TYPE_ICONS = {
  customer: 'person-outline',
  supplier: 'storefront-outline',
  personal: 'people-outline',
} as const;

interface SpokenContactProps {
  entry: SpokenEntry<Contact>;
  onPick: (contactId: string) => void;
}

/** The contact that a sentence names, or the ways to settle on one. */
export function SpokenContact({
  entry: { contact, candidates, newName },
  onPick,
}: SpokenContactProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const listed = contact ? [contact] : candidates.slice(0, MOST_CANDIDATES);

  return (
    <>
      {newName !== undefined && <Notice text={t('ledger.voice.unknownName', { name: newName })} />}
      {!contact && newName === undefined && (
        <Notice
          icon="help-circle-outline"
          text={t(listed.length > 0 ? 'ledger.voice.whichOne' : 'ledger.voice.noName')}
        />
      )}
      {listed.length > 0 && (
        <Card>
          {listed.map((each) => (
            <Row
              key={each.id}
              leading={<Avatar name={each.name} />}
              title={each.name}
              subtitle={typeAndPhone(t, format, each)}
              value={t(contact ? 'ledger.voice.change' : 'ledger.voice.choose')}
              valueInk="primary"
              onPress={() => (contact ? setChoosing(true) : onPick(each.id))}
            />
          ))}
        </Card>
      )}
      {newName !== undefined && (
        <Menu
          title={t('ledger.voice.createAs', { name: newName })}
          opener={(open) => (
            <Button
              look="tinted"
              shape="compact"
              icon="person-add-outline"
              label={t('ledger.voice.createContact')}
              onPress={open}
            />
          )}
          choices={CONTACT_TYPES.map((type) => ({
            icon: TYPE_ICONS[type],
            label: t(`ledger.type.${type}`),
            onPress: () => addContact(shop, { name: newName, type }).then(onPick),
          }))}
        />
      )}
      {!contact && (
        <Button
          look="outline"
          shape="compact"
          label={t(listed.length > 0 ? 'ledger.voice.someoneElse' : 'ledger.voice.chooseContact')}
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <PartySheet
          type="customer"
          title={t('ledger.voice.chooseContact')}
          onPick={({ id }) => onPick(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
