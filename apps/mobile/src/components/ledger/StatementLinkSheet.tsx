import { lessReturned, returnedIn } from '@jorakhata/domain/ledger/receipt';
import { linkAddress, type StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { whatWaits } from '@jorakhata/domain/ledger/what-waits';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { balanceOf, ownName } from '@/database/selectors';
import { useReturns } from '@/hooks/counter/useReturns';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { toast } from '@/hooks/toast';
import { useWaitingProposals } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useConfirm, useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import {
  isRevokedOnServer,
  publishLink,
  revokeLinks,
  waitForLinkSync,
} from '@/services/ledger/statement-links';
import { localLinkFigures } from '@/services/trade/match-checks';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { MessageSheet } from './MessageSheet';

interface StatementLinkSheetProps {
  link: StatementLink;
  /** Whether the message is a payment reminder instead of a plain statement link. */
  isReminder?: boolean;
  /** Offers the page on paper instead. */
  onPrint?: () => void;
  onClose: () => void;
}

/** Sends or revokes a link to a statement or a receipt. */
export function StatementLinkSheet({
  link,
  isReminder,
  onPrint,
  onClose,
}: StatementLinkSheetProps): ReactNode {
  const { contactId = '', documentId, token } = link;
  const { t } = useTranslation();
  const shop = useShop();
  const confirm = useConfirm();
  const shopName = useBooks(ownName);
  const contact = useBooks((state) => state.contact.get(contactId));
  const document = useStored('document', documentId);
  const balancePaisa = useBooks((state) => balanceOf(state, contactId));
  const returned = returnedIn(useReturns(documentId ?? '') ?? []);
  const amount = useFormat().money(
    document && 'totalPaisa' in document
      ? lessReturned(document, returned).totalPaisa
      : balancePaisa,
  );
  const isOffline = useStore(shop.sync.status, ({ connection }) => connection === 'offline');
  const isQueued = useIsQueued(link.id);
  const isNew = !('version' in link);
  const page = documentId ? 'receipt' : 'statement';
  const message = isReminder ? 'reminder' : page;
  const waits = useWhatWaits(contactId);
  const text = t(`ledger.sharing.${message}Text`, {
    shop: shopName,
    amount,
    link: linkAddress(shop.device.apiUrl, token),
  });

  async function revoke(): Promise<void> {
    onClose();
    const isSure = await confirm({
      title: t('ledger.sharing.revokeTitle'),
      body: t('ledger.sharing.revokeBody'),
      yes: t('ledger.sharing.revokeYes'),
      isDestructive: true,
    });
    if (!isSure) return;
    await revokeLinks(shop, link);
    await waitForLinkSync(shop);
    const isRevoked = await isRevokedOnServer(shop.books, link);
    toast.done(t(isRevoked ? 'ledger.sharing.revokedNow' : 'ledger.sharing.revokedLater'));
  }

  if (documentId && document === undefined) return null;
  return (
    <MessageSheet
      title={joinWithDots(t(`ledger.sharing.${message}`), contact?.name)}
      phone={contact?.phone}
      text={waits && isReminder ? `${text}\n${waits}` : text}
      beforeSending={() => publishLink(shop, link).then(() => waitForLinkSync(shop))}
      onClose={onClose}
    >
      {isOffline && (isNew || isQueued) && (
        <Notice icon="cloud-offline-outline" text={t('ledger.sharing.opensLater')} />
      )}
      <Text size="small" ink="quiet">
        {t(`ledger.sharing.${link.showsDue ? 'receiptDue' : page}Scope`)}
      </Text>
      {!isReminder && onPrint && (
        <Button
          look="tinted"
          icon="print-outline"
          label={t('ledger.sharing.print.statement')}
          onPress={onPrint}
        />
      )}
      {!isReminder && !isNew && (
        <Button
          look="danger"
          shape="compact"
          icon="unlink-outline"
          className="self-start"
          label={t('ledger.sharing.revoke')}
          onPress={revoke}
        />
      )}
    </MessageSheet>
  );
}

/** The sentence that tells a contact what their balance leaves out, if anything waits. */
function useWhatWaits(contactId: string): string | undefined {
  const { language } = useFormat();
  const waiting = useWaitingProposals(contactId) ?? [];
  return useBooks(
    (state) =>
      waiting[0] && whatWaits(language, localLinkFigures(state, waiting[0].linkId), waiting),
  );
}
