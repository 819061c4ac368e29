import { CODE_LENGTH, codeRequestSchema } from '@jorakhata/domain/account/sign-in';
import { toLatinDigits } from '@jorakhata/domain/text/language';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { useStore } from 'zustand';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { Card, Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Placeholder';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount, useDevice } from '@/providers/contexts';
import { checkHealth, createApi, Unreachable } from '@/services/api';
import { explainError, reportUnexpected } from '@/services/errors';

export function SignInScreen(): ReactNode {
  const expiredPhone = useStore(useAccount().state, (state) => state.expiredPhone);
  const [{ phone, isCodeSent }, setStep] = useState({ phone: expiredPhone, isCodeSent: false });

  if (phone && isCodeSent)
    return <CodeStep phone={phone} onBack={() => setStep({ phone, isCodeSent: false })} />;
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
  const { call, isOffline, problem } = useSignInCall();
  const { control, handleSubmit } = useSchemaForm(codeRequestSchema, {
    phone: phone ? format.phone(phone) : '',
  });
  const send = handleSubmit(async (form) => {
    if (await call(() => account.requestCode(form.phone))) onSent(form.phone);
  });

  return (
    <WelcomePage footer={<Button label={t('account.welcome.sendCode')} onPress={send} />}>
      {hasExpired && (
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

function CodeStep({ phone, onBack }: { phone: string; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const format = useFormat();
  const { call, isOffline, problem } = useSignInCall();
  const [attempt, isChecking] = useAttempt();
  const [code, setCode] = useState('');
  useBackButton(onBack);

  function changeCode(text: string): void {
    const digits = toLatinDigits(text).replace(/\D/g, '');
    setCode(digits);
    if (digits.length < CODE_LENGTH) return;
    attempt(async () => {
      if (!(await call(() => account.verify(phone, digits)))) setCode('');
    });
  }

  async function resend(): Promise<void> {
    if (await call(() => account.requestCode(phone))) toast.done(t('account.welcome.resent'));
  }

  return (
    <WelcomePage
      footer={
        <View className="flex-row gap-3">
          <Button
            look="outline"
            className="flex-1"
            label={t('account.welcome.changeNumber')}
            onPress={onBack}
          />
          <Button
            look="tinted"
            className="flex-1"
            label={t('account.welcome.resend')}
            onPress={resend}
          />
        </View>
      }
    >
      {isOffline && (
        <Notice icon="cloud-offline-outline" text={t('account.welcome.needsInternet')} />
      )}
      <Panel>
        <Text>{t('account.welcome.codeSent', { phone: format.phone(phone) })}</Text>
        <CodeField
          autoFocus
          aria-label={t('account.welcome.code')}
          value={code}
          onChangeText={changeCode}
          cellCount={CODE_LENGTH}
          // The real field is kept faintly opaque for iOS to touch, which axe takes for faint text.
          textInputStyle={Platform.select({ web: { opacity: 0 } })}
          inputMode="numeric"
          textContentType="oneTimeCode"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          rootStyle={{ gap: 8 }}
          renderCell={({ index, symbol, isFocused }) => (
            <View
              key={index}
              aria-hidden
              className={`h-14 flex-1 items-center justify-center rounded-xl ${isFocused ? 'border-2 border-primary' : 'border border-outline'}`}
            >
              <Text size="title" bold>
                {format.digits(symbol)}
              </Text>
            </View>
          )}
        />
        {problem !== undefined && <Notice tone="away" text={problem} />}
      </Panel>
      {isChecking && <Spinner />}
    </WelcomePage>
  );
}

interface SignInCall {
  isOffline: boolean;
  /** Why the server said no. */
  problem?: string;
  /** Resolves to whether the call went through. */
  call: (work: () => Promise<void>) => Promise<boolean>;
}

/** Runs sign-in requests. Their errors stay on the screen instead of showing as a toast. */
function useSignInCall(): SignInCall {
  const { t } = useTranslation();
  const { apiUrl, connectivity, crashes } = useDevice();
  const [isOffline, setOffline] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    const probe = (): void =>
      void checkHealth(createApi(apiUrl)).then(
        () => setOffline(false),
        () => setOffline(true),
      );
    probe();
    return connectivity.onChange(probe);
  }, [apiUrl, connectivity]);

  async function call(work: () => Promise<void>): Promise<boolean> {
    setFailure(undefined);
    try {
      await work();
      setOffline(false);
      return true;
    } catch (error) {
      reportUnexpected(crashes, error);
      setOffline(error instanceof Unreachable);
      if (!(error instanceof Unreachable)) setFailure(error);
      return false;
    }
  }

  return { isOffline, problem: failure === undefined ? undefined : explainError(t, failure), call };
}
