import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { useShareWorkbook } from '@/hooks/useShareWorkbook';
import { useAccount } from '@/providers/contexts';
import { exportBooks } from '@/services/export/exports';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const shareBooks = useShareWorkbook(exportBooks);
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
        onPress={shareBooks}
      />
      <Card>
        <Toggle
          role="checkbox"
          label={t('settings.deleteSure')}
          value={isSure}
          onChange={setSure}
        />
      </Card>
    </Sheet>
  );
}
