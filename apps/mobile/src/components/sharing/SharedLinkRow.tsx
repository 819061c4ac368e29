import { type Day, dayOf } from '@jorakhata/domain/calendar/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import type { SharedLink } from '@/services/sharing/links';
import { PendingPill } from '../lists/PendingPill';
import { IconTile } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';

interface SharedLinkRowProps extends SharedLink {
  today: Day;
  onPress: () => void;
}

export function SharedLinkRow({ link, receipt, today, onPress }: SharedLinkRowProps): ReactNode {
  const { contactId = '', documentId, createdAt, revoked, unsent } = link;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useContactName(contactId);
  const what = dotted(
    t(documentId ? 'sharing.receipt' : 'sharing.statement'),
    receipt && 'totalPaisa' in receipt && format.money(receipt.totalPaisa),
  );
  return (
    <Row
      leading={
        <IconTile
          name={documentId ? 'receipt-outline' : 'reader-outline'}
          tone={revoked ? 'quiet' : 'primary'}
        />
      }
      title={name ?? what}
      subtitle={dotted(name && what, format.day(dayOf(createdAt), today))}
      trailing={
        <Pill
          tone={revoked ? 'quiet' : 'toward'}
          label={t(revoked ? 'sharing.revoked' : 'sharing.active')}
        />
      }
      onPress={revoked ? undefined : onPress}
    >
      {unsent && <PendingPill reason="notSynced" />}
    </Row>
  );
}
