import type { Claim } from '@jorakhata/domain/account/claim';
import { codeRequestSchema } from '@jorakhata/domain/account/sign-in';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { ClaimStep } from '@/components/account/ClaimStep';
import { CodeStep } from '@/components/account/CodeStep';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Card, Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useSignInCall } from '@/hooks/account/useSignInCall';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount, useConfirm } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';

interface Step {
  phone?: string;
  isCodeSent?: boolean;
  claim?: Claim;
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const expiredPhone = useStore(account.state, (state) => state.expiredPhone);
  const [{ phone, isCodeSent, claim }, setStep] = useState<Step>({ phone: expiredPhone });
  const startAgain = (): void => setStep({ phone });

  if (claim)
    return (
      <ClaimStep
        Frame={WelcomePage}
        claim={claim}
        confirmStartEmpty={() =>
          confirm({
            title: t('account.access.claim.startEmptyTitle'),
            body: t('account.access.claim.startEmptyBody'),
            yes: t('account.access.claim.startEmptyYes'),
          })
        }
        onSession={(session) => account.signIn(session)}
        onBack={startAgain}
      />
    );
  if (phone && isCodeSent)
    return (
      <CodeStep
        Frame={WelcomePage}
        phone={phone}
        backLabel={t('account.welcome.changeNumber')}
        onCode={async (code) => {
          const opened = await account.verify(phone, code);
          if (opened) setStep({ phone, claim: opened });
        }}
        onBack={startAgain}
      />
    );
  return (
    <PhoneStep
      phone={phone}
      hasExpired={expiredPhone !== undefined}
      onSent={(sentTo) => setStep({ phone: sentTo, isCodeSent: true })}
    />
  );
}

const BENEFITS = [
  { key: 'dues', icon: 'book-outline' },
  { key: 'stock', icon: 'barcode-outline' },
  { key: 'matched', icon: 'checkmark-done-outline' },
] as const;

interface PhoneStepProps {
  phone?: string;
  hasExpired: boolean;
  onSent: (phone: string) => void;
}

function PhoneStep({ phone, hasExpired, onSent }: PhoneStepProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const format = useFormat();
  const needsNumber = useStore(account.state, (state) => state.needsNumber);
  const { call, isOffline, problem } = useSignInCall();
  const { control, handleSubmit } = useSchemaForm(codeRequestSchema, {
    phone: phone ? format.phone(phone) : '',
  });
  const send = handleSubmit(async (form) => {
    if (await call(() => account.requestCode(form.phone))) onSent(form.phone);
  });

  return (
    <WelcomePage footer={<Button label={t('account.welcome.sendCode')} onPress={send} />}>
      {needsNumber && <Notice text={t('account.access.lostAtSignIn')} />}
      {hasExpired && !needsNumber && (
        <Notice
          tone="primary"
          icon="information-circle-outline"
          text={t('account.welcome.expired')}
        />
      )}
      {isOffline && (
        <Notice icon="cloud-offline-outline" text={t('account.welcome.needsInternet')} />
      )}
      <Panel>
        <FormField
          control={control}
          name="phone"
          kind="phone"
          autoComplete="tel"
          label={t('account.welcome.phone')}
          hint={t('account.welcome.phoneHint')}
          placeholder={format.digits('01XXX-XXXXXX')}
        />
        {problem !== undefined && <Notice tone="away" text={problem} />}
      </Panel>
      <Card>
        {BENEFITS.map(({ key, icon }) => (
          <Row
            key={key}
            leading={<IconTile name={icon} />}
            title={t(`account.welcome.benefits.${key}.title`)}
            subtitle={t(`account.welcome.benefits.${key}.body`)}
          />
        ))}
      </Card>
    </WelcomePage>
  );
}
