import { namesFormSchema } from '@jorakhata/domain/account/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameFields } from '@/components/settings/NameFields';
import { Button } from '@/components/ui/Button';
import { WelcomePage } from '@/components/welcome/WelcomePage';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount, useKhata } from '@/providers/contexts';
import { saveProfile } from '@/services/account/profile';

export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const khata = useKhata();
  const { control, handleSubmit } = useSchemaForm(namesFormSchema, { name: '', businessName: '' });
  return (
    <WelcomePage
      footer={
        <Button
          label={t('welcome.start')}
          onPress={handleSubmit((names) => saveProfile(khata, names))}
        />
      }
    >
      <NameFields control={control} />
      <Button look="plain" label={t('welcome.otherNumber')} onPress={() => account.leave('keep')} />
    </WelcomePage>
  );
}
