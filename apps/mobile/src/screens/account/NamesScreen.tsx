import { namesFormSchema } from '@jorakhata/domain/account/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NameFields } from '@/components/account/NameFields';
import { FormScreen } from '@/components/forms/FormScreen';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useOpened } from '@/hooks/useOpened';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { saveProfile } from '@/services/account/profile';

export function NamesScreen(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const opened = useOpened(useBooks(profileOf));
  const { name = '', businessName = '' } = opened ?? {};
  const form = useSchemaForm(namesFormSchema, { name, businessName });

  return (
    <FormScreen
      title={t('account.settings.names')}
      form={form}
      onSave={(names) => saveProfile(shop, names, opened)}
    >
      <NameFields control={form.control} />
    </FormScreen>
  );
}
