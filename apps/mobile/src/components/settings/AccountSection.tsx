import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/hooks/toast';
import { useConfirm, useKhata } from '@/providers/contexts';
import { signOutOthers } from '@/services/account/sign-out';
import { ActionRow } from '../lists/ActionRow';
import { Card, Section } from '../ui/Card';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const confirm = useConfirm();
  const [sheet, setSheet] = useState<'signOut' | 'delete'>();

  async function endOtherSessions(): Promise<void> {
    const isSure = await confirm({
      title: t('settings.signOutOthersTitle'),
      body: t('settings.signOutOthersBody'),
      yes: t('settings.signOut'),
    });
    if (!isSure) return;
    await signOutOthers(khata);
    toast.done(t('settings.signedOutOthers'));
  }

  return (
    <Section title={t('settings.account')}>
      <Card>
        <ActionRow
          icon="log-out-outline"
          label={t('settings.signOut')}
          onPress={() => setSheet('signOut')}
        />
        <ActionRow
          icon="phone-portrait-outline"
          label={t('settings.signOutOthers')}
          hint={t('settings.signOutOthersHint')}
          onPress={endOtherSessions}
        />
        <ActionRow
          icon="trash-outline"
          tone="away"
          label={t('settings.delete')}
          onPress={() => setSheet('delete')}
        />
      </Card>
      {sheet === 'signOut' && <SignOutSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
