import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { useExportBooks } from '@/hooks/useExportBooks';
import { useAccount } from '@/providers/contexts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { ExportProgress } from './ExportProgress';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const exporting = useExportBooks();
  const [isSure, setSure] = useState(false);

  async function remove(): Promise<void> {
    await account.delete();
    toast.done(t('settings.deleted'));
  }

  return (
    <Sheet
      title={t('settings.deleteTitle')}
      onClose={onClose}
      footer={
        <Button look="away" label={t('settings.deleteYes')} disabled={!isSure} onPress={remove} />
      }
    >
      <Text ink="quiet">{t('settings.deleteBody')}</Text>
      <Button
        look="outline"
        icon="download-outline"
        label={t('settings.exportFirst')}
        onPress={exporting.start}
      />
      <Card>
        <Toggle
          role="checkbox"
          label={t('settings.deleteSure')}
          value={isSure}
          onChange={setSure}
        />
      </Card>
      <ExportProgress {...exporting} />
    </Sheet>
  );
}
