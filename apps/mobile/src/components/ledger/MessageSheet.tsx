import { type ReactNode, useEffect, useState } from 'react';
import { toast } from '@/hooks/toast';
import { useFormat } from '@/hooks/useFormat';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface MessageSheetProps {
  title: string;
  phone: string | undefined;
  text: string;
  beforeSending?: () => Promise<void>;
  onClose: () => void;
  /** Notes under the preview. */
  children?: ReactNode;
}

/** Shows a message and hands it to another app, where the user sends it. */
export function MessageSheet({
  title,
  phone,
  text,
  beforeSending,
  onClose,
  children,
}: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { messenger, sharer } = useDevice();
  const format = useFormat();
  const hasWhatsApp = useHasWhatsApp();

  async function send(handOver: () => Promise<void>): Promise<void> {
    await beforeSending?.();
    await handOver().then(onClose, () => toast.problem(t('ledger.sharing.appFailed')));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="chatbubble-outline"
            label={t('ledger.sharing.bySms')}
            onPress={() => send(() => messenger.composeSms(phone, text))}
          />
          {hasWhatsApp && (
            <Button
              look="toward"
              icon="logo-whatsapp"
              label={t('ledger.sharing.byWhatsApp')}
              onPress={() => send(() => messenger.composeWhatsApp(phone, text))}
            />
          )}
          <Button
            look="outline"
            icon="share-social-outline"
            label={t('ledger.sharing.byOtherApp')}
            onPress={() => send(() => sharer.shareText(text))}
          />
        </>
      }
    >
      <Panel>
        <Text size="small" ink="quiet">
          {phone
            ? t('ledger.sharing.to', { phone: format.phone(phone) })
            : t('ledger.sharing.toNobody')}
        </Text>
        <Text selectable={!beforeSending}>{text}</Text>
      </Panel>
      {children}
    </Sheet>
  );
}

function useHasWhatsApp(): boolean {
  const { messenger } = useDevice();
  const [hasWhatsApp, setHasWhatsApp] = useState(false);
  useEffect(() => void messenger.hasWhatsApp().then(setHasWhatsApp), [messenger]);
  return hasWhatsApp;
}
