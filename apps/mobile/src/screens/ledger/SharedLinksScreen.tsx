import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { LinkSheet } from '@/components/ledger/LinkSheet';
import { SharedLinkRow } from '@/components/ledger/SharedLinkRow';
import { Placeholder } from '@/components/ui/Placeholder';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { sharedLinks } from '@/services/ledger/statement-links';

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
      {opened && <LinkSheet link={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
