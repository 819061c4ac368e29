import { type ReactNode, useState } from 'react';
import { useTranslation } from '@/providers/LanguageProvider';
import { MessageSheet } from '../ledger/MessageSheet';
import { Button } from '../ui/Button';

/** Messages a partner by SMS or another app, since Jorakhata alerts them only while it is open. */
export function MessagePartnerButton({
  phone,
  text,
}: {
  phone: string | undefined;
  text: string;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        look="tinted"
        icon="chatbubble-outline"
        label={t('trade.tell')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MessageSheet
          title={t('trade.tell')}
          phone={phone}
          text={text}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
