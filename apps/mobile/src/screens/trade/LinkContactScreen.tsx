import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { LinkButtons } from '@/components/trade/LinkButtons';
import { LinkedMenu } from '@/components/trade/LinkedMenu';
import { QueuedNotice } from '@/components/trade/QueuedNotice';
import { Setbacks } from '@/components/trade/Setbacks';
import { WhatIsShared } from '@/components/trade/WhatIsShared';
import { Placeholder } from '@/components/ui/Placeholder';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { linkOrInvitation } from '@/services/trade/invitations';

export function LinkContactScreen({ route }: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const contact = useBooks((state) => state.contact.get(contactId));
  const link = useBooks((state) => linkOrInvitation(state, contactId));
  if (!contact) return <Missing title={t('trade.link.title')} />;

  const { name } = contact;
  const phone = format.phone(link?.partnerPhone ?? contact.phone ?? '');
  const isActive = link?.status === 'active';
  const isWaiting = !isActive && link?.role === 'inviter';
  return (
    <Screen
      title={t(isActive ? 'trade.link.linked' : 'trade.link.title')}
      subtitle={dotted(name, !link && phone)}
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
