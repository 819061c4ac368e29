import type { Dealing } from '@jorakhata/domain/documents/document';
import type { StatementLink } from '@jorakhata/domain/statements/statement-link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKhata } from '@/providers/contexts';
import { linkTo } from '@/services/sharing/links';
import { Button } from '../ui/Button';
import { LinkSheet } from './LinkSheet';

export function ReceiptLinkButton({ dealing }: { dealing: Dealing }): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const [link, setLink] = useState<StatementLink>();
  const subject = { documentId: dealing.id, contactId: dealing.contactId };

  if (dealing.deleted) return null;
  return (
    <>
      <Button
        look="tinted"
        icon="share-social-outline"
        label={t('sharing.sendReceipt')}
        onPress={async () => setLink(await linkTo(khata, subject))}
      />
      {link && <LinkSheet link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}
