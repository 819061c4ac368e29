import type { Link } from '@jorakhata/domain/trade/link';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { LinkButtons } from '@/components/trade/linking/LinkButtons';
import { WhatIsShared } from '@/components/trade/linking/WhatIsShared';
import { QueuedNotice } from '@/components/trade/QueuedNotice';
import { Setbacks } from '@/components/trade/Setbacks';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { activeLinkOf } from '@/database/selectors';
import type { BooksState } from '@/database/state';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { openInvitations } from '@/services/trade/invitations';

export function LinkContactScreen({ route }: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const contact = useBooks((state) => state.contact.get(contactId));
  const link = useBooks((state) => linkOrInvitation(state, contactId));
  if (!contact) return <Missing title={t('trade.link.title')} />;

  const { name } = contact;
  const phone = format.phone(link?.partnerPhone ?? '');
  const isActive = link?.status === 'active';
  const isWaiting = !isActive && link?.role === 'inviter';
  return (
    <Screen
      title={t(isActive ? 'trade.link.linked' : 'trade.link.title')}
      subtitle={name}
      footer={<LinkButtons contact={contact} link={link} />}
    >
      <Body>
        {!isActive && <Setbacks />}
        {link && <QueuedNotice subjectId={link.id} />}
        {isActive && <LinkedMenu contactId={contactId} link={link} />}
        {isWaiting && (
          <Placeholder
            icon="time-outline"
            title={t('trade.link.waiting', { name })}
            body={t('trade.link.waitingBody', { phone })}
          />
        )}
        {!isActive && !isWaiting && (
          <Placeholder
            icon="link-outline"
            title={t(link ? 'trade.news.invited' : 'trade.link.pitch')}
            body={t('trade.link.pitchBody')}
          />
        )}
        <WhatIsShared />
      </Body>
    </Screen>
  );
}

function LinkedMenu({ contactId, link }: { contactId: string; link: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const chevron = <Icon name="chevron-forward" />;
  return (
    <Card>
      <Row
        leading={<IconTile name="link-outline" tone="toward" />}
        title={t('trade.link.active', { name: link.partnerName })}
        subtitle={format.phone(link.partnerPhone ?? '')}
      />
      {link.partnerHasCatalog && (
        <Row
          leading={<IconTile name="list-outline" />}
          title={t('trade.catalog.title')}
          subtitle={t('trade.link.orderHint')}
          trailing={chevron}
          onPress={() => navigation.navigate('Catalog', { contactId })}
        />
      )}
      <Row
        leading={<IconTile name="git-compare-outline" />}
        title={t('trade.match.list')}
        subtitle={t('trade.match.listHint')}
        trailing={chevron}
        onPress={() => navigation.navigate('Mappings', { contactId })}
      />
      <Row
        leading={<IconTile name="storefront-outline" />}
        title={t('trade.publish.title')}
        subtitle={t('trade.link.publishHint')}
        trailing={chevron}
        onPress={() => navigation.navigate('PublishCatalog')}
      />
    </Card>
  );
}

function linkOrInvitation(state: BooksState, contactId: string): Link | undefined {
  const phone = state.contact.get(contactId)?.phone;
  return (
    activeLinkOf(state, contactId) ??
    openInvitations(state, 'inviter').find((link) => link.contactId === contactId) ??
    openInvitations(state, 'invitee').find((link) => phone && link.partnerPhone === phone)
  );
}
