import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Link } from '@jorakhata/domain/trade/link';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ownName } from '@/database/selectors';
import { useIsQueued } from '@/hooks/sync/useIsQueued';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useConfirm, useShop } from '@/providers/contexts';
import { acceptInvitation, invite, unlink, withdrawInvitation } from '@/services/trade/invitations';
import { Button } from '../ui/Button';
import { TellButton } from './TellButton';

/** The next step with a contact: `link` is their active link, or an open invitation either way. */
export function LinkButtons({ contact, link }: { contact: Contact; link?: Link }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const name = useBooks(ownName);
  const isQueued = useIsQueued(link?.id);

  async function end(linkId: string): Promise<void> {
    const isSure = await confirm({
      title: t('trade.link.unlinkTitle', { name: contact.name }),
      body: t('trade.link.unlinkBody'),
      yes: t('trade.link.unlink'),
      isDestructive: true,
    });
    if (isSure) await unlink(shop, linkId);
  }

  if (!link && !contact.phone) {
    const edit = (): void => navigation.navigate('ContactForm', { contactId: contact.id });
    return <Button icon="call-outline" label={t('trade.link.addPhone')} onPress={edit} />;
  }
  if (!link) {
    return (
      <Button
        icon="paper-plane-outline"
        label={t('trade.link.invite')}
        onPress={() => invite(shop, contact.id)}
      />
    );
  }
  if (link.status === 'active') {
    return (
      <Button
        look="danger"
        icon="unlink-outline"
        label={t('trade.link.unlink')}
        onPress={() => end(link.id)}
      />
    );
  }
  if (link.role === 'invitee') {
    const accept = (): Promise<void> => acceptInvitation(shop, link.id, contact.id);
    return (
      <Button
        icon="link-outline"
        label={t('trade.link.accept')}
        disabled={isQueued}
        onPress={accept}
      />
    );
  }
  const text = t('trade.link.tellText', { name, phone: format.phone(link.partnerPhone ?? '') });
  return (
    <>
      <Button
        look="danger"
        label={t('trade.link.withdraw')}
        onPress={() => withdrawInvitation(shop, link.id)}
      />
      <TellButton phone={link.partnerPhone} text={text} />
    </>
  );
}
