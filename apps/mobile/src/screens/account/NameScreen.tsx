import { namesFormSchema } from '@jorakhata/domain/account/profile';
import type { ReactNode } from 'react';
import { NameFields } from '@/components/account/NameFields';
import { WelcomePage } from '@/components/account/WelcomePage';
import { Button } from '@/components/ui/Button';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { saveProfile } from '@/services/account/profile';

export function NameScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const shop = useShop();
  const { control, handleSubmit } = useSchemaForm(namesFormSchema, {
    name: '',
    businessName: '',
    address: '',
    shopPhone: '',
  });
  return (
    <WelcomePage
      footer={
        <Button
          label={t('account.welcome.start')}
          onPress={handleSubmit((names) => saveProfile(shop, names))}
        />
      }
    >
      <NameFields control={control} />
      <Button
        look="plain"
        label={t('account.welcome.otherNumber')}
        onPress={() => account.leave('keep')}
      />
    </WelcomePage>
  );
}
