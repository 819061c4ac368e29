import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useBiometricSupport } from '@/hooks/account/useBiometricSupport';
import { useLock } from '@/hooks/account/useLock';
import { toast } from '@/hooks/toast';
import { useAccount } from '@/providers/contexts';
import { Toggle } from '../ui/Toggle';

export function LockToggle(): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const support = useBiometricSupport();
  const isEnabled = useStore(useAccount().preferences, ({ lockEnabled }) => lockEnabled);
  const isReady = support === 'face' || support === 'fingerprint';

  async function change(isOn: boolean): Promise<void> {
    const wasSwitched = await lock.setEnabled(isOn, t('account.settings.unlockPrompt'));
    if (!wasSwitched) toast.problem(t('account.settings.lockUnchanged'));
  }

  return (
    <Toggle
      label={t(isReady ? `account.settings.${support}Lock` : 'account.settings.anyLock')}
      hint={t(
        !support || isReady || isEnabled
          ? 'account.settings.lockHint'
          : `account.settings.${support}`,
      )}
      value={isEnabled}
      // A lock that is on still opens by passcode, so it can always be switched off.
      disabled={!isReady && !isEnabled}
      onChange={change}
    />
  );
}
