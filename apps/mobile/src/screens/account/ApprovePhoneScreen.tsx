import { approvalSchema } from '@jorakhata/domain/account/claim';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { toast } from '@/hooks/toast';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { approveNewPhone } from '@/services/account/claims';

export function ApprovePhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop();
  const { control, handleSubmit } = useSchemaForm(approvalSchema, { pin: '' });
  const approve = handleSubmit(async ({ pin }) => {
    await approveNewPhone(shop, pin);
    toast.done(t('account.access.approve.done'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('account.access.approve.title')}
      footer={<Button label={t('account.access.approve.yes')} onPress={approve} />}
    >
      <Body>
        <Panel>
          <Text>{t('account.access.approve.body')}</Text>
          <FormField
            control={control}
            name="pin"
            kind="digits"
            label={t('account.access.approve.pin')}
            hint={t('account.access.approve.pinHint')}
          />
        </Panel>
        <Panel>
          <Text bold>{t('account.access.approve.notMe')}</Text>
          <Text ink="quiet">{t('account.access.approve.notMeBody')}</Text>
          <Button
            look="outline"
            label={t('account.access.change.title')}
            onPress={() => navigation.dispatch(StackActions.replace('ChangeNumber'))}
          />
        </Panel>
      </Body>
    </Screen>
  );
}
