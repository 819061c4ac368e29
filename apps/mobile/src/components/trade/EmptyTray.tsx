import type { Contact, ContactType } from '@jorakhata/domain/ledger/contact';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrayName } from '@/hooks/trade/useTrays';
import { useBooks } from '@/hooks/useBooks';
import { linkedContactIds } from '@/services/trade/invitations';
import { NewPartySheet } from '../ledger/NewPartySheet';
import { Placeholder } from '../ui/Placeholder';
import { UnlinkedContactsSheet } from './UnlinkedContactsSheet';

/** Leads to linking with a shop, whether the first or one more. */
export function EmptyTray({ tray }: { tray: TrayName }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const [addedType, setAddedType] = useState<ContactType>();
  const isLinked = useBooks(({ link }) => linkedContactIds(link).size > 0);

  function linkWith({ id }: Contact): void {
    setChoosing(false);
    setAddedType(undefined);
    navigation.navigate('LinkContact', { contactId: id });
  }

  return (
    <>
      <Placeholder
        icon={isLinked ? 'file-tray-outline' : 'link-outline'}
        title={t(isLinked ? `trade.inbox.empty.${tray}` : 'trade.inbox.noLinks')}
        body={t(isLinked ? 'trade.inbox.emptyBody' : 'trade.inbox.noLinksBody')}
        action={{
          label: t(isLinked ? 'trade.inbox.linkAnother' : 'trade.inbox.chooseContact'),
          onPress: () => setChoosing(true),
        }}
      />
      {isChoosing && (
        <UnlinkedContactsSheet
          title={t('trade.inbox.chooseContact')}
          onPick={linkWith}
          onNew={setAddedType}
          onClose={() => setChoosing(false)}
        />
      )}
      {addedType && (
        <NewPartySheet
          type={addedType}
          needsPhone
          onSaved={linkWith}
          onClose={() => setAddedType(undefined)}
        />
      )}
    </>
  );
}
