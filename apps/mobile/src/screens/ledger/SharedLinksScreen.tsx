import { type Day, dayOf } from '@jorakhata/domain/calendar';
import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { StatementLinkSheet } from '@/components/ledger/StatementLinkSheet';
import { NotSyncedPill } from '@/components/sync/NotSyncedPill';
import { IconTile } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Placeholder } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { type SharedLink, sharedLinks } from '@/services/ledger/statement-links';

export function SharedLinksScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { items, loadMore } = usePagedHistory(sharedLinks);
  const [opened, setOpened] = useState<StatementLink>();
  return (
    <Screen title={t('ledger.sharing.links')} subtitle={t('ledger.sharing.linksHint')}>
      <CardList
        sections={items && [{ items }]}
        keyOf={({ link }) => link.id}
        renderItem={(shared) => (
          <SharedLinkRow {...shared} today={today} onPress={() => setOpened(shared.link)} />
        )}
        empty={
          <Placeholder
            icon="link-outline"
            title={t('ledger.sharing.noLinks')}
            body={t('ledger.sharing.noLinksBody')}
          />
        }
        onEndReached={loadMore}
      />
      {opened && <StatementLinkSheet link={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}

interface SharedLinkRowProps extends SharedLink {
  today: Day;
  onPress: () => void;
}

function SharedLinkRow({ link, receipt, today, onPress }: SharedLinkRowProps): ReactNode {
  const { contactId = '', documentId, createdAt, revoked, unsent } = link;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useContactName(contactId);
  const closing = unsent ? 'revoking' : 'revoked';
  const what = joinWithDots(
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
      subtitle={joinWithDots(name && what, format.day(dayOf(createdAt), today))}
      trailing={
        <Pill
          tone={revoked ? 'quiet' : 'toward'}
          label={t(`ledger.sharing.${revoked ? closing : 'active'}`)}
        />
      }
      onPress={revoked ? undefined : onPress}
    >
      {unsent && <NotSyncedPill />}
    </Row>
  );
}
