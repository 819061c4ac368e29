import { namesFormSchema } from '@jorakhata/domain/account/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/forms/FormScreen';
import { NameFields } from '@/components/settings/NameFields';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { saveProfile } from '@/services/account/profile';

export function NamesScreen(): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const { name = '', businessName = '' } = useBooks(profileOf) ?? {};
  const form = useSchemaForm(namesFormSchema, { name, businessName });

  return (
    <FormScreen
      title={t('settings.names')}
      form={form}
      onSave={(names) => saveProfile(khata, names)}
    >
      <NameFields control={form.control} />
    </FormScreen>
  );
}
