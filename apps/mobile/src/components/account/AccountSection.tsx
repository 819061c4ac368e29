import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { useConfirm, useShop } from '@/providers/contexts';
import { signOutOthers } from '@/services/account/sign-out';
import { ActionRow } from '../ui/ActionRow';
import { Card, Section } from '../ui/Card';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const confirm = useConfirm();
  const [sheet, setSheet] = useState<'signOut' | 'delete'>();

  async function endOtherSessions(): Promise<void> {
    const isSure = await confirm({
      title: t('account.settings.signOutOthersTitle'),
      body: t('account.settings.signOutOthersBody'),
      yes: t('account.settings.signOut'),
    });
    if (!isSure) return;
    await signOutOthers(shop);
    toast.done(t('account.settings.signedOutOthers'));
  }

  return (
    <Section title={t('account.settings.account')}>
      <Card>
        <ActionRow
          icon="log-out-outline"
          label={t('account.settings.signOut')}
          onPress={() => setSheet('signOut')}
        />
        <ActionRow
          icon="phone-portrait-outline"
          label={t('account.settings.signOutOthers')}
          hint={t('account.settings.signOutOthersHint')}
          onPress={endOtherSessions}
        />
        <ActionRow
          icon="trash-outline"
          tone="away"
          label={t('account.settings.delete')}
          onPress={() => setSheet('delete')}
        />
      </Card>
      {sheet === 'signOut' && <SignOutSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
