import { namesFormSchema } from '@jorakhata/domain/account/profile';
import type { ReactNode } from 'react';
import { NameFields } from '@/components/account/NameFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useOpened } from '@/hooks/useOpened';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { saveProfile } from '@/services/account/profile';

export function NamesScreen(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const opened = useOpened(useBooks(profileOf));
  const { name = '', businessName = '', address = '', shopPhone = '' } = opened ?? {};
  const form = useSchemaForm(namesFormSchema, { name, businessName, address, shopPhone });

  return (
    <FormScreen
      title={t('account.settings.names')}
      form={form}
      onSave={(names) => saveProfile(shop, names, opened)}
    >
      <NameFields control={form.control} />
      <Panel>
        <FormField
          control={form.control}
          name="address"
          label={t('account.settings.address')}
          hint={t('account.settings.addressHint')}
        />
        <FormField
          control={form.control}
          name="shopPhone"
          inputMode="tel"
          label={t('account.settings.shopPhone')}
          hint={t('account.settings.shopPhoneHint')}
        />
      </Panel>
    </FormScreen>
  );
}
