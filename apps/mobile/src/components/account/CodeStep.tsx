import { CODE_LENGTH } from '@jorakhata/domain/account/sign-in';
import { toLatinDigits } from '@jorakhata/domain/text/language';
import { type ComponentType, type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { useSignInCall } from '@/hooks/account/useSignInCall';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { useBackButton } from '@/hooks/useBackButton';
import { useFormat } from '@/hooks/useFormat';
import { useAccount } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Spinner } from '../ui/Placeholder';
import { Text } from '../ui/Text';

/** What a step is shown in: the welcome page, or a screen of Settings. */
export interface FrameProps {
  children: ReactNode;
  footer?: ReactNode;
}

interface CodeStepProps {
  Frame: ComponentType<FrameProps>;
  phone: string;
  backLabel: string;
  onCode: (code: string) => Promise<void>;
  onBack: () => void;
}

/** Takes the code that was sent to a number. */
export function CodeStep({ Frame, phone, backLabel, onCode, onBack }: CodeStepProps): ReactNode {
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
      if (!(await call(() => onCode(digits)))) setCode('');
    });
  }

  async function resend(): Promise<void> {
    if (await call(() => account.requestCode(phone))) toast.done(t('account.welcome.resent'));
  }

  return (
    <Frame
      footer={
        <View className="flex-row gap-3">
          <Button look="outline" className="flex-1" label={backLabel} onPress={onBack} />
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
    </Frame>
  );
}
