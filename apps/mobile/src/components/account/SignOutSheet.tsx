import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useAccount } from '@/providers/contexts';
import { onlyOnPhoneCount, signOut } from '@/services/account/sign-out';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const count = useBooks(onlyOnPhoneCount);
  const hasUnsent = count > 0;
  return (
    <Sheet
      title={t('account.settings.signOutTitle')}
      onClose={onClose}
      footer={
        <>
          {hasUnsent && (
            <Button
              label={t('account.settings.keepAndSignOut')}
              onPress={() => signOut(account, 'keep')}
            />
          )}
          <Button
            look={hasUnsent ? 'danger' : 'primary'}
            label={t(hasUnsent ? 'account.settings.discardAndSignOut' : 'account.settings.signOut')}
            onPress={() => signOut(account, 'erase')}
          />
        </>
      }
    >
      {hasUnsent && (
        <Notice icon="cloud-offline-outline" text={t('account.settings.unsent', { count })} />
      )}
      <Text ink="quiet">
        {t(hasUnsent ? 'account.settings.unsentBody' : 'account.settings.signOutBody')}
      </Text>
    </Sheet>
  );
}
