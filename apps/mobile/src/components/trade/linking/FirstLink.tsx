import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/Icon';
import { Placeholder } from '../../ui/Placeholder';
import { Row } from '../../ui/Row';
import { UnlinkedContactsSheet } from './UnlinkedContactsSheet';

/** The inbox of a user who is linked with nobody. */
export function FirstLink(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Placeholder
        icon="link-outline"
        title={t('trade.inbox.noLinks')}
        body={t('trade.inbox.noLinksBody')}
        action={{ label: t('trade.inbox.chooseContact'), onPress: () => setChoosing(true) }}
      />
      {isChoosing && (
        <UnlinkedContactsSheet
          title={t('trade.inbox.chooseContact')}
          onClose={() => setChoosing(false)}
          onPick={({ id }) => {
            setChoosing(false);
            navigation.navigate('LinkContact', { contactId: id });
          }}
        >
          <Row
            leading={<IconTile name="person-add-outline" />}
            title={t('ledger.contact.new')}
            onPress={() => {
              setChoosing(false);
              navigation.navigate('ContactForm', {});
            }}
          />
        </UnlinkedContactsSheet>
      )}
    </>
  );
}
