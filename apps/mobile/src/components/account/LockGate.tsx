import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler, Keyboard, Platform } from 'react-native';
import { useStore } from 'zustand';
import { LockContext } from '@/hooks/account/useLock';
import { useAccount, useDevice } from '@/providers/contexts';
import { Lock } from '@/services/account/lock';
import { LockOverlay } from './Veil';

/** At a locked launch nothing is mounted, so a link or a notification waits for the unlock too. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { biometrics, crashes, SwitcherGuard } = useDevice();
  const [lock] = useState(() => new Lock(account, biometrics));
  const { isLocked, wasOpened } = useStore(lock.state);
  const isEnabled = useStore(account.preferences, ({ lockEnabled }) => lockEnabled);

  useEffect(() => {
    const changes = AppState.addEventListener('change', (status) => lock.followApp(status));
    return () => changes.remove();
  }, [lock]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    lock
      .unlock(t('account.settings.unlockPrompt'))
      .catch((error: unknown) => crashes.report(error));
    if (Platform.OS !== 'android') return;

    // Back would otherwise close the screens that wait under the lock.
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => presses.remove();
  }, [isLocked, lock, t, crashes]);

  return (
    <LockContext value={lock}>
      {isEnabled && <SwitcherGuard />}
      <LockOverlay>{wasOpened && children}</LockOverlay>
    </LockContext>
  );
}
