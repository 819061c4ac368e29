import type { ReactNode } from 'react';
import { useTranslation } from '@/providers/LanguageProvider';
import { Panel } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function ProgressPanel({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel>
      <Text bold>{label}</Text>
      <ProgressBar label={label} fraction={fraction} />
      <Text size="small" ink="quiet">
        {t('account.welcome.restored', { percent: Math.floor(fraction * 100) })}
      </Text>
    </Panel>
  );
}
