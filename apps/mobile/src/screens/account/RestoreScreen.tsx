import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ProgressPanel } from '@/components/account/ProgressPanel';
import { WelcomePage } from '@/components/account/WelcomePage';
import { DamageNotice } from '@/components/sync/DamageNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useAccount, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { sync } = useShop();
  const { connection, needsUpdate, progress } = useStore(sync.status);
  const isPaused = connection === 'offline';
  useKeepAwake(!isPaused);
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
      <DamageNotice />
      <ProgressPanel label={t('account.welcome.restoring')} fraction={progress} />
      {isPaused && (
        <Notice
          icon="cloud-offline-outline"
          text={t(needsUpdate ? 'problems.refusal.updateNeeded' : 'account.welcome.restorePaused')}
        />
      )}
    </WelcomePage>
  );
}
