import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useLock } from '@/hooks/account/useLock';
import { Mark } from '../layout/Mark';
import { Button } from '../ui/Button';
import { Gradient } from '../ui/Gradient';
import { Text } from '../ui/Text';

/** The app's mark, and while it is locked the way in. */
export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const lock = useLock();
  const { isLocked, isStuck } = useStore(lock.state);
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="absolute inset-0 bg-sky">
      <Gradient />
      <View className="flex-1 items-center justify-center">
        <Mark size={96} />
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
              onPress={() => lock.giveWayToSignIn()}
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
