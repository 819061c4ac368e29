import { codeRequestSchema } from '@jorakhata/domain/account/sign-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInCall } from '@/hooks/account/useSignInCall';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount } from '@/providers/contexts';
import { Button } from '../ui/Button';
import { Card, Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { IconTile } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { WelcomePage } from './WelcomePage';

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

export function PhoneStep({ phone, hasExpired, onSent }: PhoneStepProps): ReactNode {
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
