import { namesFormSchema } from '@jorakhata/domain/account/profile';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { NameFields } from '@/components/settings/NameFields';
import { Button } from '@/components/ui/Button';
import { profileOf } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { saveProfile } from '@/services/account/profile';

export function NamesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const khata = useKhata();
  const { name = '', businessName = '' } = useBooks(profileOf) ?? {};
  const { control, handleSubmit, formState } = useSchemaForm(namesFormSchema, {
    name,
    businessName,
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (names) => {
    await saveProfile(khata, names);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen title={t('settings.names')} footer={<Button label={t('kit.save')} onPress={save} />}>
      <Body>
        <NameFields control={control} />
      </Body>
    </Screen>
  );
}
