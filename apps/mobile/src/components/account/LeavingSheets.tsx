import { type ReactNode, useState } from 'react';
import { useExportBooks } from '@/hooks/account/useExportBooks';
import { toast } from '@/hooks/toast';
import { useBooks } from '@/hooks/useBooks';
import { useHistory } from '@/hooks/useHistory';
import { useAccount } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { onlyOnPhoneCount, signOut } from '@/services/account/sign-out';
import { Unreachable } from '@/services/api';
import { unfinishedDrafts } from '@/services/drafts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { ExportSheet } from './ExportSheet';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const count = useBooks(onlyOnPhoneCount);
  const drafts = useHistory(unfinishedDrafts);
  if (!drafts) return null;

  const hasUnsent = count + drafts.length > 0;
  return (
    <Sheet
      title={t('account.settings.signOutTitle')}
      onClose={onClose}
      footer={
        <>
          {hasUnsent && (
            <Button
              label={t('account.settings.keepAndSignOut')}
              onPress={() => signOut(account, 'keep')}
            />
          )}
          <Button
            look={hasUnsent ? 'danger' : 'primary'}
            label={t(hasUnsent ? 'account.settings.discardAndSignOut' : 'account.settings.signOut')}
            onPress={() => signOut(account, 'erase')}
          />
        </>
      }
    >
      {drafts.map((kind) => (
        <Notice key={kind} text={t(`account.settings.drafts.${kind}`)} />
      ))}
      {count > 0 && (
        <Notice icon="cloud-offline-outline" text={t('account.settings.unsent', { count })} />
      )}
      <Text ink="quiet">
        {t(hasUnsent ? 'account.settings.unsentBody' : 'account.settings.signOutBody')}
      </Text>
    </Sheet>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isExporting = useExportBooks().percent !== undefined;
  const [isExportOpen, setExportOpen] = useState(false);
  const [isSure, setSure] = useState(false);

  function remove(): Promise<void> {
    return account.delete().then(
      () => toast.done(t('account.settings.deleted')),
      (error: unknown) => {
        if (!(error instanceof Unreachable)) throw error;
        toast.problem(t('account.settings.deleteUnanswered'));
      },
    );
  }

  return (
    <Sheet
      title={t('account.settings.deleteTitle')}
      onClose={onClose}
      footer={
        <Button
          look="away"
          label={t('account.settings.deleteYes')}
          disabled={!isSure || isExporting}
          onPress={remove}
        />
      }
    >
      <Text ink="quiet">{t('account.settings.deleteBody')}</Text>
      <Button
        look="outline"
        icon="download-outline"
        label={t('account.settings.exportFirst')}
        onPress={() => setExportOpen(true)}
      />
      <Card>
        <Toggle
          role="checkbox"
          label={t('account.settings.deleteSure')}
          value={isSure}
          onChange={setSure}
        />
      </Card>
      {isExportOpen && <ExportSheet onClose={() => setExportOpen(false)} />}
    </Sheet>
  );
}
