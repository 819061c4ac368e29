import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useExportBooks } from '@/hooks/useExportBooks';
import { useKhata } from '@/providers/contexts';
import { publishCatalog } from '@/services/trade/publishing';
import { ActionRow } from '../lists/ActionRow';
import { Card, Section } from '../ui/Card';
import { Toggle } from '../ui/Toggle';
import { ExportProgress } from './ExportProgress';

export function BooksSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const khata = useKhata();
  const exporting = useExportBooks();
  const isPublished = useBooks((state) => profileOf(state)?.catalogPublished === true);

  async function publish(isOn: boolean): Promise<void> {
    await publishCatalog(khata, isOn);
    if (isOn) navigation.navigate('PublishCatalog');
  }

  return (
    <Section title={t('settings.books')}>
      <Card>
        <Toggle
          label={t('trade.publish.title')}
          hint={t('settings.publishHint')}
          value={isPublished}
          onChange={publish}
        />
        {isPublished && (
          <ActionRow
            icon="list-outline"
            label={t('settings.chooseProducts')}
            onPress={() => navigation.navigate('PublishCatalog')}
          />
        )}
        <ActionRow
          icon="link-outline"
          label={t('sharing.links')}
          hint={t('sharing.linksHint')}
          onPress={() => navigation.navigate('SharedLinks')}
        />
        <ActionRow
          icon="download-outline"
          label={t('settings.export')}
          hint={t('settings.exportHint')}
          onPress={exporting.start}
        />
      </Card>
      <ExportProgress {...exporting} />
    </Section>
  );
}
