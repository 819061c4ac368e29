import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { profileOf } from '@/database/selectors';
import { useExportBooks } from '@/hooks/account/useExportBooks';
import { useBooks } from '@/hooks/useBooks';
import { useShop } from '@/providers/contexts';
import { publishCatalog } from '@/services/trade/publishing';
import { ActionRow } from '../ui/ActionRow';
import { Card, Section } from '../ui/Card';
import { Toggle } from '../ui/Toggle';
import { ExportProgress } from './ExportProgress';

export function BooksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const exporting = useExportBooks();
  const isPublished = useBooks((state) => profileOf(state)?.catalogPublished === true);

  async function publish(isOn: boolean): Promise<void> {
    await publishCatalog(shop, isOn);
    if (isOn) navigation.navigate('PublishCatalog');
  }

  return (
    <Section title={t('account.settings.books')}>
      <Card>
        <Toggle
          label={t('trade.publish.title')}
          hint={t('account.settings.publishHint')}
          value={isPublished}
          onChange={publish}
        />
        {isPublished && (
          <ActionRow
            icon="list-outline"
            label={t('account.settings.chooseProducts')}
            onPress={() => navigation.navigate('PublishCatalog')}
          />
        )}
        <ActionRow
          icon="link-outline"
          label={t('ledger.sharing.links')}
          hint={t('ledger.sharing.linksHint')}
          onPress={() => navigation.navigate('SharedLinks')}
        />
        <ActionRow
          icon="download-outline"
          label={t('account.settings.export')}
          hint={t('account.settings.exportHint')}
          onPress={exporting.start}
        />
      </Card>
      <ExportProgress {...exporting} />
    </Section>
  );
}
