import type { PartyDocument } from '@jorakhata/domain/documents/document';
import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/providers/contexts';
import { linkTo } from '@/services/ledger/statement-links';
import { Button } from '../ui/Button';
import { LinkSheet } from './LinkSheet';

export function ReceiptLinkButton({ dealing: document }: { dealing: PartyDocument }): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const [link, setLink] = useState<StatementLink>();
  const subject = { documentId: document.id, contactId: document.contactId };

  if (document.deleted) return null;
  return (
    <>
      <Button
        look="tinted"
        icon="share-social-outline"
        label={t('ledger.sharing.sendReceipt')}
        onPress={async () => setLink(await linkTo(shop, subject))}
      />
      {link && <LinkSheet link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}
