import type { Claim } from '@jorakhata/domain/account/claim';
import type { Session } from '@jorakhata/domain/account/session';
import { type ReactNode, useState } from 'react';
import { ClaimStep } from '@/components/account/ClaimStep';
import { CodeStep, type FrameProps } from '@/components/account/CodeStep';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useOwnNumber } from '@/hooks/account/useOwnNumber';
import { useAccount, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { signOut } from '@/services/account/sign-out';

/** For an owner who started empty books, and now remembers the name on the old ones. */
export function EarlierBooksScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const shop = useShop();
  const phone = useOwnNumber() ?? shop.phone;
  const [step, setStep] = useState<'start' | 'code' | Claim | undefined>('start');
  const startAgain = (): void => setStep('start');

  async function sendCode(): Promise<void> {
    await shop.sync.once();
    await account.requestCode(phone);
    setStep('code');
  }

  async function open(session: Session): Promise<void> {
    await signOut(account, 'keep');
    await account.signIn(session);
  }

  if (typeof step === 'object')
    return <ClaimStep Frame={Frame} claim={step} onSession={open} onBack={startAgain} />;
  if (step === 'code')
    return (
      <CodeStep
        Frame={Frame}
        phone={phone}
        backLabel={t('kit.cancel')}
        onCode={async (code) => setStep(await account.verify(phone, code, true))}
        onBack={startAgain}
      />
    );
  return (
    <Frame footer={<Button label={t('account.welcome.sendCode')} onPress={sendCode} />}>
      <Panel>
        <Text>{t('account.access.earlier.body')}</Text>
        <Text ink="quiet">{t('account.access.earlier.present')}</Text>
      </Panel>
    </Frame>
  );
}

function Frame({ children, footer }: FrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.access.earlier.title')} footer={footer}>
      <Body>{children}</Body>
    </Screen>
  );
}
