import type { StatementLink } from '@jorakhata/domain/statements/statement-link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { LinkSheet } from '@/components/sharing/LinkSheet';
import { SharedLinkRow } from '@/components/sharing/SharedLinkRow';
import { Placeholder } from '@/components/ui/Placeholder';
import { usePagedHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { sharedLinks } from '@/services/sharing/links';

export function SharedLinksScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { items, loadMore } = usePagedHistory(sharedLinks);
  const [opened, setOpened] = useState<StatementLink>();
  return (
    <Screen title={t('sharing.links')} subtitle={t('sharing.linksHint')}>
      <CardList
        sections={items && [{ items }]}
        keyOf={({ link }) => link.id}
        renderItem={(shared) => (
          <SharedLinkRow {...shared} today={today} onPress={() => setOpened(shared.link)} />
        )}
        empty={
          <Placeholder
            icon="link-outline"
            title={t('sharing.noLinks')}
            body={t('sharing.noLinksBody')}
          />
        }
        onEndReached={loadMore}
      />
      {opened && <LinkSheet link={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
