import { codeRequestSchema, type NumberProof } from '@jorakhata/domain/account/sign-in';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { CodeStep, type FrameProps } from '@/components/account/CodeStep';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { useOwnNumber } from '@/hooks/account/useOwnNumber';
import { toast } from '@/hooks/toast';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAccount, useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeNumber } from '@/services/account/own-number';
import { isRefusal } from '@/services/sync/refusals';

export function ChangeNumberScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const shop = useShop();
  const confirm = useConfirm();
  const format = useFormat();
  const ownPhone = useOwnNumber();
  const isClaimed = useBooks((state) => Boolean(state.position.account?.claimEndsAt));
  const [sentTo, setSentTo] = useState<string>();
  const { control, handleSubmit } = useSchemaForm(codeRequestSchema, { phone: '' });

  const sendCode = handleSubmit(async ({ phone }) => {
    if (phone === ownPhone) throw new Refusal('ownPhone', 'That is your own number');
    await account.requestCode(phone);
    setSentTo(phone);
  });

  async function change(proof: NumberProof): Promise<void> {
    const isInUse = await changeNumber(shop, proof).then(
      () => false,
      (error: unknown) => {
        if (!isRefusal(error, 'numberInUse')) throw error;
        return true;
      },
    );
    if (isInUse) {
      const takesOver = await confirm({
        title: t('problems.refusal.numberInUse'),
        body: t('account.access.change.inUseBody'),
        yes: t('account.access.change.inUseYes'),
        isDestructive: true,
      });
      if (!takesOver) return setSentTo(undefined);
      await changeNumber(shop, { ...proof, takesOver });
    }
    toast.done(t('account.access.change.done', { phone: format.phone(proof.phone) }));
    navigation.goBack();
  }

  if (sentTo)
    return (
      <CodeStep
        Frame={Frame}
        phone={sentTo}
        backLabel={t('account.welcome.changeNumber')}
        onCode={(code) => change({ phone: sentTo, code })}
        onBack={() => setSentTo(undefined)}
      />
    );
  return (
    <Frame footer={<Button label={t('account.welcome.sendCode')} onPress={sendCode} />}>
      <Panel>
        <Text>{t('account.access.change.body')}</Text>
        {ownPhone !== null && !isClaimed && (
          <Text ink="quiet">{t('account.access.change.wayBack')}</Text>
        )}
        <FormField
          control={control}
          name="phone"
          kind="phone"
          autoComplete="tel"
          label={t('account.access.change.phone')}
          hint={t('account.welcome.phoneHint')}
          placeholder={format.digits('01XXX-XXXXXX')}
        />
      </Panel>
    </Frame>
  );
}

function Frame({ children, footer }: FrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.access.change.title')} footer={footer}>
      <Body>{children}</Body>
    </Screen>
  );
}
