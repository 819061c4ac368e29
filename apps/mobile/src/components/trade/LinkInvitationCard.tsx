import type { ContactType } from '@jorakhata/domain/ledger/contact';
import type { Link } from '@jorakhata/domain/trade/link';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  acceptAsNewContact,
  acceptInvitation,
  declineInvitation,
  knownInviter,
} from '@/services/trade/invitations';
import { partnerName } from '@/services/trade/wording';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { UnlinkedContactsSheet } from './UnlinkedContactsSheet';

/** A received link invitation: what linking shares, and which contact it will link. */
export function LinkInvitationCard({ link }: { link: Link }): ReactNode {
  const { id, partnerPhone: phone } = link;
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const [attempt] = useAttempt();
  const [isChoosing, setChoosing] = useState(false);
  const name = useBooks((state) => partnerName(state, link));
  const isQueued = useIsQueued(id);
  const known = useBooks((state) => knownInviter(state, link));

  async function linkAs(who: { id: string } | ContactType): Promise<void> {
    setChoosing(false);
    const contactId =
      typeof who === 'string'
        ? await acceptAsNewContact(shop, id, { name, phone, type: who })
        : await acceptInvitation(shop, id, who.id).then(() => who.id);
    navigation.navigate('ContactLedger', { contactId });
  }

  async function decline(): Promise<void> {
    const isSure = await confirm({
      title: t('trade.link.declineTitle'),
      body: t('trade.link.declineBody'),
      yes: t('trade.link.decline'),
      no: t('kit.back'),
      isDestructive: true,
    });
    if (isSure) await declineInvitation(shop, id);
  }

  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('trade.news.invited')}
        trailing={isQueued && <Pill tone="waiting" label={t('trade.status.answerQueued')} />}
      >
        <Text size="small" ink="quiet">
          {format.phone(phone ?? '')}
        </Text>
      </Row>
      {!isQueued && (
        <View className="gap-3 border-t border-line px-3.5 py-3">
          <Text size="small" ink="quiet">
            {t('trade.link.summary')}
          </Text>
          {known && (
            <Notice
              tone="primary"
              icon="person-outline"
              text={t('trade.link.as', { name: known.name })}
              action={{ label: t('kit.change'), onPress: () => setChoosing(true) }}
            />
          )}
          <View className="flex-row gap-3">
            <Button
              look="outline"
              className="flex-1"
              label={t('trade.link.decline')}
              onPress={decline}
            />
            <Button
              className="flex-1"
              label={t('trade.link.accept')}
              onPress={() => (known ? linkAs(known) : setChoosing(true))}
            />
          </View>
        </View>
      )}
      {isChoosing && (
        <UnlinkedContactsSheet
          title={t('trade.link.who')}
          newName={name}
          onPick={(contact) => attempt(() => linkAs(contact))}
          onNew={(type) => attempt(() => linkAs(type))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
