import type { Contact } from '@jorakhata/domain/ledger/contact';
import { isCollectable } from '@jorakhata/domain/ledger/reminder';
import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { balanceOf } from '@/database/selectors';
import { toast } from '@/hooks/toast';
import { useBooks } from '@/hooks/useBooks';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { linkTo } from '@/services/ledger/statement-links';
import { CollectionPill } from './CollectionPill';
import { CollectionSheet } from './CollectionSheet';
import { ContactAction, type ContactActionProps } from './ContactAction';
import { LinkSheet } from './LinkSheet';

interface ContactActionsProps {
  contact: Contact;
  /** One more action, which leads the row. In a row of four, all go by shorter names. */
  first?: ContactActionProps;
}

export function ContactActions({ contact, first }: ContactActionsProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const today = useToday();
  const balancePaisa = useBooks((state) => balanceOf(state, contact.id));
  const mayCollect = balancePaisa >= 0;
  const [isChoosingDate, setChoosingDate] = useState(false);
  const [shared, setShared] = useState<{ link: StatementLink; isReminder: boolean }>();

  async function share({ isReminder }: { isReminder: boolean }): Promise<void> {
    setShared({ link: await linkTo(shop, { contactId: contact.id }), isReminder });
  }

  function ifOwed(collect: () => unknown): unknown {
    if (isCollectable(balancePaisa)) return collect();
    return toast.done(t('ledger.sharing.nothingDue', { name: contact.name }));
  }

  function named(
    action: 'setDate' | 'remind' | 'shareStatement',
  ): Pick<ContactActionProps, 'label' | 'caption'> {
    const label = t(`ledger.sharing.${action}`);
    return first && mayCollect ? { label, caption: t(`ledger.brief.${action}`) } : { label };
  }

  return (
    <View className="overflow-hidden rounded-2xl bg-card">
      <View className="flex-row">
        {first && <ContactAction {...first} caption={mayCollect ? first.caption : undefined} />}
        {mayCollect && (
          <>
            <ContactAction
              icon="calendar-outline"
              {...named('setDate')}
              onPress={() => ifOwed(() => setChoosingDate(true))}
            />
            <ContactAction
              icon="chatbubble-outline"
              {...named('remind')}
              onPress={() => ifOwed(() => share({ isReminder: true }))}
            />
          </>
        )}
        <ContactAction
          icon="share-social-outline"
          {...named('shareStatement')}
          onPress={() => share({ isReminder: false })}
        />
      </View>
      {contact.collectionDate !== undefined && (
        <View className="items-center px-3 pb-2.5">
          <CollectionPill contact={contact} today={today} />
        </View>
      )}
      {isChoosingDate && (
        <CollectionSheet contact={contact} onClose={() => setChoosingDate(false)} />
      )}
      {shared && <LinkSheet {...shared} onClose={() => setShared(undefined)} />}
    </View>
  );
}
