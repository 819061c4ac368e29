import { namesFormSchema } from '@jorakhata/domain/account/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { NameFields } from '@/components/settings/NameFields';
import { Button } from '@/components/ui/Button';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useFormExit } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { saveProfile } from '@/services/account/profile';

export function NamesScreen(): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const { name = '', businessName = '' } = useBooks(profileOf) ?? {};
  const { control, handleSubmit, formState } = useSchemaForm(namesFormSchema, {
    name,
    businessName,
  });
  const close = useFormExit(formState.isDirty);

  const save = handleSubmit(async (names) => {
    await saveProfile(khata, names);
    close();
  });

  return (
    <Screen title={t('settings.names')} footer={<Button label={t('kit.save')} onPress={save} />}>
      <Body>
        <NameFields control={control} />
      </Body>
    </Screen>
  );
}
