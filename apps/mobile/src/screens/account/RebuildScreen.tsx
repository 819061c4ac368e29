import type { ReactNode } from 'react';
import { ProgressPanel } from '@/components/account/ProgressPanel';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { RebuildProgress } from '@/database/books';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useTranslation } from '@/providers/LanguageProvider';

/** Shown while the books are upgraded to a new format, or repaired. */
export function RebuildScreen({ progress }: { progress: RebuildProgress }): ReactNode {
  const { t } = useTranslation();
  useKeepAwake();
  return (
    <WelcomePage>
      <ProgressPanel
        label={t(`account.welcome.rebuilding.${progress.reason}`)}
        fraction={progress.fraction}
      />
      <Text ink="quiet">{t('account.welcome.rebuilding.hint')}</Text>
    </WelcomePage>
  );
}

/** Shown when that work has stopped, because the phone's storage refused a write. */
export function NoRoomScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <WelcomePage footer={<Button label={t('kit.retry')} onPress={onRetry} />}>
      <Notice text={t('account.welcome.rebuilding.noRoom')} />
    </WelcomePage>
  );
}
