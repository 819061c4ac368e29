import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExportBooks } from '@/hooks/account/useExportBooks';
import { toast } from '@/hooks/toast';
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
    toast.done(t('account.settings.deleted'));
  }

  return (
    <Sheet
      title={t('account.settings.deleteTitle')}
      onClose={onClose}
      footer={
        <Button
          look="away"
          label={t('account.settings.deleteYes')}
          disabled={!isSure}
          onPress={remove}
        />
      }
    >
      <Text ink="quiet">{t('account.settings.deleteBody')}</Text>
      <Button
        look="outline"
        icon="download-outline"
        label={t('account.settings.exportFirst')}
        onPress={exporting.start}
      />
      <Card>
        <Toggle
          role="checkbox"
          label={t('account.settings.deleteSure')}
          value={isSure}
          onChange={setSure}
        />
      </Card>
      <ExportProgress {...exporting} />
    </Sheet>
  );
}
