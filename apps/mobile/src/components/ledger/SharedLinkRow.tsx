import { type Day, dayOf } from '@jorakhata/domain/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import type { SharedLink } from '@/services/ledger/statement-links';
import { IconTile } from '../ui/Icon';
import { PendingPill } from '../ui/PendingPill';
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
    t(documentId ? 'ledger.sharing.receipt' : 'ledger.sharing.statement'),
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
          label={t(revoked ? 'ledger.sharing.revoked' : 'ledger.sharing.active')}
        />
      }
      onPress={revoked ? undefined : onPress}
    >
      {unsent && <PendingPill reason="notSynced" />}
    </Row>
  );
}
