import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useOwnNumber } from '@/hooks/account/useOwnNumber';
import { useBooks } from '@/hooks/useBooks';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../ui/Notice';

/** Tells of a new phone that waits for approval, and of a number that has gone to other books. */
export function AccountNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phone = useOwnNumber();
  const claimEndsAt = useBooks((state) => state.position.account?.claimEndsAt);
  return (
    <>
      {claimEndsAt ? <WaitingPhoneNotice key={claimEndsAt} endsAt={claimEndsAt} /> : null}
      {phone === null && (
        <Notice
          tone="away"
          text={t('account.access.lost')}
          action={{
            label: t('account.access.addNumber'),
            onPress: () => navigation.navigate('ChangeNumber'),
          }}
        />
      )}
    </>
  );
}

function WaitingPhoneNotice({ endsAt }: { endsAt: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useShop();
  const [hasEnded, setEnded] = useState(() => endsAt <= clock.now());
  useEffect(() => {
    const timer = setTimeout(() => setEnded(true), Math.max(0, endsAt - clock.now()));
    return () => clearTimeout(timer);
  }, [clock, endsAt]);

  if (hasEnded) return null;
  return (
    <Notice
      icon="phone-portrait-outline"
      text={t('account.access.approve.notice')}
      action={{ label: t('sync.open'), onPress: () => navigation.navigate('ApprovePhone') }}
    />
  );
}
