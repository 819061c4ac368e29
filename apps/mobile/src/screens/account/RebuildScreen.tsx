import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressPanel } from '@/components/account/ProgressPanel';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { RebuildProgress } from '@/database/books';

interface RebuildScreenProps {
  progress: RebuildProgress;
  /** Given when the phone's storage refused a write, and the work has stopped. */
  onRetry?: () => void;
}

/** Shown while the books are upgraded to a new format, or repaired. */
export function RebuildScreen({ progress, onRetry }: RebuildScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <WelcomePage footer={onRetry && <Button label={t('kit.retry')} onPress={onRetry} />}>
      <ProgressPanel
        label={t(`account.welcome.rebuilding.${progress.reason}`)}
        fraction={progress.fraction}
      />
      {onRetry ? (
        <Notice text={t('account.welcome.rebuilding.noRoom')} />
      ) : (
        <Text ink="quiet">{t('account.welcome.rebuilding.hint')}</Text>
      )}
    </WelcomePage>
  );
}
