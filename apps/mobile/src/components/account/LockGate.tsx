import { type ReactNode, useEffect, useState } from 'react';
import { AppState, BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LockContext, useLock } from '@/hooks/account/useLock';
import { useAccount, useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Lock } from '@/services/account/lock';
import { Covered } from '../layout/Covered';
import { Logo } from '../layout/Logo';
import { Button } from '../ui/Button';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';

/** At a locked launch nothing is mounted, so a link or a notification waits for the unlock too. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { biometrics, crashes, SwitcherGuard } = useDevice();
  const [lock] = useState(() => new Lock(account, biometrics));
  const { isLocked, wasOpened } = useStore(lock.state);
  const isEnabled = useStore(account.preferences, ({ lockEnabled }) => lockEnabled);

  useEffect(() => {
    const changes = AppState.addEventListener('change', (status) => lock.onAppStateChange(status));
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

function LockOverlay({ children }: { children: ReactNode }): ReactNode {
  const isHidden = useStore(useLock().state, ({ isLocked, isCovered }) => isLocked || isCovered);
  return <Covered by={isHidden && <LockScreen />}>{children}</Covered>;
}

/** Shows the logo, and the unlock buttons while the app is locked. */
function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const { isLocked, isStuck } = useStore(lock.state);
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-sky">
      <Gradient />
      <View className="flex-1 items-center justify-center">
        <Logo size={96} />
      </View>
      {isLocked && (
        <View
          className="gap-2 rounded-t-3xl bg-card px-4 pt-6"
          style={{ paddingBottom: bottom + 16 }}
        >
          <Text role="heading" size="title" bold className="text-center">
            {t('account.settings.locked')}
          </Text>
          <Text ink="quiet" className="mb-3 text-center">
            {t(isStuck ? 'account.settings.noScreenLock' : 'account.settings.lockedBody')}
          </Text>
          {isStuck && (
            <Button
              label={t('account.settings.signInByCode')}
              onPress={() => lock.signOutAndDisable()}
            />
          )}
          <Button
            look={isStuck ? 'outline' : 'primary'}
            icon="lock-open-outline"
            label={t('account.settings.unlock')}
            onPress={() => lock.unlock(t('account.settings.unlockPrompt'))}
          />
        </View>
      )}
    </View>
  );
}
