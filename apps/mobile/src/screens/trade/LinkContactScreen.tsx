import type { Contact } from '@jorakhata/domain/ledger/contact';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { Link } from '@jorakhata/domain/trade/link';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { AnsweredInvitationCard } from '@/components/trade/AnsweredInvitationCard';
import { MessagePartnerButton } from '@/components/trade/MessagePartnerButton';
import { QueuedNotice, RejectedRequestNotices } from '@/components/trade/RequestNotices';
import { ActionRow } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ownName } from '@/database/selectors';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useConfirm, useDevice, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  acceptInvitation,
  declineInvitation,
  invite,
  isMineToAnswer,
  linkOrInvitation,
  unlink,
  withdrawInvitation,
} from '@/services/trade/invitations';

export function LinkContactScreen({ route }: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const contact = useBooks((state) => state.contact.get(contactId));
  const link = useBooks((state) => linkOrInvitation(state, contactId));
  if (!contact) return <MissingRecord title={t('trade.link.title')} />;

  const { name } = contact;
  const phone = format.phone(contact.phone ?? '');
  const isActive = link?.status === 'active';
  return (
    <Screen
      title={t(isActive ? 'trade.link.linked' : 'trade.link.title')}
      subtitle={joinWithDots(name, !link && phone)}
      footer={<LinkButtons contact={contact} link={link} />}
    >
      <Body>
        {!isActive && <RejectedRequestNotices />}
        {link && <QueuedNotice subjectId={link.id} />}
        {isActive && <LinkedMenu contactId={contactId} link={link} />}
        {!isActive && <InvitationState name={name} link={link} />}
        <WhatIsShared />
      </Body>
    </Screen>
  );
}

/** How far linking with a contact has got. */
function InvitationState({ name, link }: { name: string; link?: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (link && !isMineToAnswer(link)) {
    const phone = format.phone(link.partnerPhone ?? '');
    return (
      <Placeholder
        icon="time-outline"
        title={t('trade.link.waiting', { name })}
        body={link.isAnswered ? t('trade.link.confirming') : t('trade.link.waitingBody', { phone })}
      />
    );
  }
  if (link?.isAnswered) {
    return (
      <Card>
        <AnsweredInvitationCard link={link} />
      </Card>
    );
  }
  return (
    <Placeholder
      icon="link-outline"
      title={t(link ? 'trade.news.invited' : 'trade.link.pitch')}
      body={t('trade.link.pitchBody')}
    />
  );
}

/** Invites, accepts, withdraws or unlinks. `link` is the active link or an open invitation. */
function LinkButtons({ contact, link }: { contact: Contact; link?: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const { downloadUrl } = useDevice();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const name = useBooks(ownName);
  const isQueued = useIsQueued(link?.id);

  async function end(linkId: string): Promise<void> {
    const isSure = await confirm({
      title: t('trade.link.unlinkTitle', { name: contact.name }),
      body: t('trade.link.unlinkBody'),
      yes: t('trade.link.unlink'),
      isDestructive: true,
    });
    if (isSure) await unlink(shop, linkId);
  }

  if (!link && !contact.phone) {
    const edit = (): void => navigation.navigate('ContactForm', { contactId: contact.id });
    return <Button icon="call-outline" label={t('trade.link.addPhone')} onPress={edit} />;
  }
  if (!link) {
    return (
      <Button
        icon="paper-plane-outline"
        label={t('trade.link.invite')}
        onPress={() => invite(shop, contact.id)}
      />
    );
  }
  if (link.status === 'active') {
    return (
      <Button
        look="danger"
        icon="unlink-outline"
        label={t('trade.link.unlink')}
        onPress={() => end(link.id)}
      />
    );
  }
  if (link.isAnswered) {
    const decline = (): Promise<void> => declineInvitation(shop, link.id);
    return (
      link.role === 'invitee' && (
        <Button look="danger" label={t('trade.link.decline')} onPress={decline} />
      )
    );
  }
  if (link.role === 'invitee') {
    const accept = (): Promise<void> => acceptInvitation(shop, link.id, contact.id);
    return (
      <Button
        icon="link-outline"
        label={t('trade.link.accept')}
        disabled={isQueued}
        onPress={accept}
      />
    );
  }
  const text = t('trade.link.tellText', {
    name,
    url: downloadUrl,
    phone: format.phone(link.partnerPhone ?? ''),
  });
  return (
    <>
      <Button
        look="danger"
        label={t('trade.link.withdraw')}
        onPress={() => withdrawInvitation(shop, link.id)}
      />
      <MessagePartnerButton phone={link.partnerPhone} text={text} />
    </>
  );
}

function LinkedMenu({ contactId, link }: { contactId: string; link: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  return (
    <Card>
      <Row
        leading={<IconTile name="link-outline" tone="toward" />}
        title={t('trade.link.active', { name: link.partnerName })}
        subtitle={format.phone(link.partnerPhone ?? '')}
      />
      {link.partnerHasCatalog && (
        <ActionRow
          icon="list-outline"
          label={t('trade.catalog.title')}
          hint={t('trade.link.orderHint')}
          onPress={() => navigation.navigate('Catalog', { contactId })}
        />
      )}
      <ActionRow
        icon="git-compare-outline"
        label={t('trade.match.list')}
        hint={t('trade.match.listHint')}
        onPress={() => navigation.navigate('Mappings', { contactId })}
      />
      <ActionRow
        icon="storefront-outline"
        label={t('trade.publish.yours')}
        hint={t('trade.link.publishHint')}
        onPress={() => navigation.navigate('PublishCatalog')}
      />
    </Card>
  );
}

const SIDES = [
  { side: 'shared', name: 'eye-outline', tone: 'primary' },
  { side: 'private', name: 'lock-closed-outline', tone: 'toward' },
] as const;

function WhatIsShared(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {SIDES.map(({ side, ...tile }) => (
        <View key={side} className="flex-row gap-3 px-3.5 py-3">
          <IconTile {...tile} />
          <View className="flex-1 gap-0.5">
            <Text bold>{t(`trade.link.${side}`)}</Text>
            <Text size="small" ink="quiet">
              {t(`trade.link.${side}Body`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
