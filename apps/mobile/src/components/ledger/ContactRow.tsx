import type { Day } from '@jorakhata/domain/calendar';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { activeLinkOf } from '@/database/selectors';
import type { ListedContact } from '@/hooks/ledger/useContactList';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { MatchBadge } from '../trade/MatchBadge';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Row';
import { CollectionPill } from './CollectionPill';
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
  const link = useBooks((state) => activeLinkOf(state, contact.id));
  const isToCollect = contact.collectionDate !== undefined && isCollectable(balancePaisa);
  const hasPill = link !== undefined || isToCollect;
  const about = dotted(
    contact.archived ? t('ledger.filter.archived') : t(`ledger.type.${contact.type}`),
    lastEntryDate && format.day(lastEntryDate, today),
  );
  return (
    <Row
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      subtitle={hasPill && !contact.archived ? undefined : about}
      {...balanceColumn(t, format, balancePaisa)}
      onPress={onPress}
    >
      {link && <MatchBadge link={link} />}
      {isToCollect && <CollectionPill contact={contact} today={today} />}
    </Row>
  );
}
