import type { Link } from '@jorakhata/domain/trade/link';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useBooks } from '@/hooks/useBooks';
import { partnerName } from '@/services/trade/wording';
import { Avatar } from '../ui/Avatar';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

export function SentInvitationRow({ link }: { link: Link }): ReactNode {
  const { id, contactId = '' } = link;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useBooks((state) => partnerName(state, link));
  const isQueued = useIsQueued(id);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('trade.link.invited')}
      trailing={isQueued && <Pill tone="waiting" label={t('trade.status.queued')} />}
      onPress={() => navigation.navigate('LinkContact', { contactId })}
    />
  );
}
