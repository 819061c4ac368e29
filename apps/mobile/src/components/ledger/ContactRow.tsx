import type { Day } from '@jorakhata/domain/calendar/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedContact } from '@/hooks/ledger/useContactList';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { MatchBadge } from '../matching/MatchBadge';
import { CollectionPill } from '../reminders/CollectionPill';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { balanceColumn } from './wording';

interface ContactRowProps {
  listed: ListedContact;
  today: Day;
  onPress: () => void;
}

export function ContactRow({
  listed: { contact, balancePaisa, lastEntryDate },
  today,
  onPress,
}: ContactRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={dotted(
        contact.archived ? t('ledger.filter.archived') : t(`ledger.type.${contact.type}`),
        lastEntryDate && format.day(lastEntryDate, today),
      )}
      {...balanceColumn(t, format, balancePaisa)}
      onPress={onPress}
    >
      <MatchBadge contactId={contact.id} />
      <CollectionPill contact={contact} today={today} />
    </Row>
  );
}
