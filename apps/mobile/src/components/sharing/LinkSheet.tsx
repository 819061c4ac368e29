import { linkAddress, type StatementLink } from '@jorakhata/domain/statements/statement-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { balanceOf, ownName } from '@/database/selectors';
import { toast } from '@/hooks/toast';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useIsQueued } from '@/hooks/useIsQueued';
import { dotted } from '@/language/dotted';
import { useConfirm, useKhata } from '@/providers/contexts';
import { letLinkOut, publishLink, revokeLinks } from '@/services/sharing/links';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { MessageSheet } from './MessageSheet';

interface LinkSheetProps {
  link: StatementLink;
  /** Words a statement's link as a reminder of the due. */
  isReminder?: boolean;
  onClose: () => void;
}

/** Sends or revokes a link to a statement or a receipt. */
export function LinkSheet({ link, isReminder, onClose }: LinkSheetProps): ReactNode {
  const { contactId = '', documentId, token } = link;
  const { t } = useTranslation();
  const khata = useKhata();
  const confirm = useConfirm();
  const shop = useBooks(ownName);
  const contact = useBooks((state) => state.contact.get(contactId));
  const amount = useFormat().money(useBooks((state) => balanceOf(state, contactId)));
  const isOffline = useStore(khata.sync.status, ({ connection }) => connection === 'offline');
  const isQueued = useIsQueued(link.id);
  const isNew = !('version' in link);
  const page = documentId ? 'receipt' : 'statement';
  const message = isReminder ? 'reminder' : page;

  async function revoke(): Promise<void> {
    onClose();
    const isSure = await confirm({
      title: t('sharing.revokeTitle'),
      body: t('sharing.revokeBody'),
      yes: t('sharing.revokeYes'),
      isDestructive: true,
    });
    if (!isSure) return;
    await revokeLinks(khata, link);
    toast.done(t(isOffline ? 'sharing.revokedLater' : 'sharing.revokedNow'));
  }

  return (
    <MessageSheet
      title={dotted(t(`sharing.${message}`), contact?.name)}
      phone={contact?.phone}
      text={t(`sharing.${message}Text`, {
        shop,
        amount,
        link: linkAddress(khata.device.apiUrl, token),
      })}
      beforeSending={() => publishLink(khata, link).then(() => letLinkOut(khata))}
      onClose={onClose}
    >
      {isOffline && (isNew || isQueued) && (
        <Notice icon="cloud-offline-outline" text={t('sharing.opensLater')} />
      )}
      <Text size="small" ink="quiet">
        {t(`sharing.${page}Scope`)}
      </Text>
      {!isReminder && !isNew && (
        <Button
          look="danger"
          shape="compact"
          icon="unlink-outline"
          className="self-start"
          label={t('sharing.revoke')}
          onPress={revoke}
        />
      )}
    </MessageSheet>
  );
}
