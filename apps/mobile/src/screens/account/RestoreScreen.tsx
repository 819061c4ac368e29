import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAccount, useShop } from '@/providers/contexts';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { sync } = useShop();
  const { connection, needsUpdate, progress } = useStore(sync.status);
  const isPaused = connection === 'offline';
  return (
    <WelcomePage
      footer={
        isPaused && (
          <>
            <Button label={t('kit.retry')} onPress={() => sync.retryNow()} />
            <Button
              look="outline"
              label={t('account.welcome.otherNumber')}
              onPress={() => account.leave('keep')}
            />
          </>
        )
      }
    >
      <Panel>
        <Text bold>{t('account.welcome.restoring')}</Text>
        <ProgressBar label={t('account.welcome.restoring')} fraction={progress} />
        <Text size="small" ink="quiet">
          {t('account.welcome.restored', { percent: Math.floor(progress * 100) })}
        </Text>
      </Panel>
      {isPaused && (
        <Notice
          icon="cloud-offline-outline"
          text={t(needsUpdate ? 'problems.refusal.updateNeeded' : 'account.welcome.restorePaused')}
        />
      )}
    </WelcomePage>
  );
}
