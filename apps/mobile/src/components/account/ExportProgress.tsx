import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exporting } from '@/hooks/account/useExportBooks';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ExportProgress({ percent, stop }: Exporting): ReactNode {
  const { t } = useTranslation();
  if (percent === undefined) return null;
  return (
    <Sheet
      title={t('account.settings.exporting')}
      onClose={stop}
      footer={<Button look="outline" label={t('account.settings.stopExport')} onPress={stop} />}
    >
      <Text ink="quiet">{t('account.settings.exportingHint')}</Text>
      <ProgressBar label={t('account.settings.exporting')} fraction={percent / 100} />
    </Sheet>
  );
}
