import { shiftDay } from '@jorakhata/domain/calendar';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { isCollectable, notifyTimeOn } from '@jorakhata/domain/ledger/reminder';
import type { StatementLink } from '@jorakhata/domain/ledger/statement-link';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { balanceOf } from '@/database/selectors';
import { toast } from '@/hooks/toast';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { changeContact } from '@/services/ledger/contacts';
import { statementLinkFor } from '@/services/ledger/statement-links';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { DayField } from '../ui/DayField';
import { Icon, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { CollectionPill } from './CollectionPill';
import { PrintStatementSheet } from './PrintStatementSheet';
import { StatementLinkSheet } from './StatementLinkSheet';

interface ContactActionsProps {
  contact: Contact;
  /** An extra action, shown first. With four actions in the row, all use short captions. */
  first?: ContactActionProps;
}

export function ContactActions({ contact, first }: ContactActionsProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const today = useToday();
  const balancePaisa = useBooks((state) => balanceOf(state, contact.id));
  const mayCollect = balancePaisa >= 0;
  const [isChoosingDate, setChoosingDate] = useState(false);
  const [isPrinting, setPrinting] = useState(false);
  const [shared, setShared] = useState<{ link: StatementLink; isReminder: boolean }>();

  async function share({ isReminder }: { isReminder: boolean }): Promise<void> {
    setShared({ link: await statementLinkFor(shop, { contactId: contact.id }), isReminder });
  }

  function print(): void {
    setShared(undefined);
    setPrinting(true);
  }

  function ifOwed(collect: () => unknown): unknown {
    if (isCollectable(balancePaisa)) return collect();
    return toast.done(t('ledger.sharing.nothingDue', { name: contact.name }));
  }

  function labelsOf(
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
              {...labelsOf('setDate')}
              onPress={() => ifOwed(() => setChoosingDate(true))}
            />
            <ContactAction
              icon="chatbubble-outline"
              {...labelsOf('remind')}
              onPress={() => ifOwed(() => share({ isReminder: true }))}
            />
          </>
        )}
        <ContactAction
          icon="share-social-outline"
          {...labelsOf('shareStatement')}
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
      {shared && (
        <StatementLinkSheet {...shared} onPrint={print} onClose={() => setShared(undefined)} />
      )}
      {isPrinting && <PrintStatementSheet contact={contact} onClose={() => setPrinting(false)} />}
    </View>
  );
}

interface ContactActionProps {
  icon: IconName;
  label: string;
  /** Shown in place of the label, which a screen reader still says. */
  caption?: string;
  onPress: () => unknown;
}

/** One of the actions in the row above a contact's ledger. */
function ContactAction({ icon, label, caption = label, onPress }: ContactActionProps): ReactNode {
  const [attempt] = useAttempt();
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => attempt(onPress)}
      className="min-h-14 min-w-11 shrink grow items-center gap-1 px-1 py-2.5 active:bg-line"
    >
      <Icon name={icon} ink="primary" size={22} />
      <Text size="caption" ink="quiet" className="text-center">
        {caption}
      </Text>
    </Tappable>
  );
}

const USUAL_WAITS = [
  [1, 'kit.tomorrow'],
  [7, 'ledger.sharing.inAWeek'],
  [30, 'ledger.sharing.inAMonth'],
] as const;

interface CollectionSheetProps {
  contact: Contact;
  onClose: () => void;
}

function CollectionSheet({
  contact: { id, collectionDate },
  onClose,
}: CollectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const today = useToday();
  const [day, setDay] = useState(
    collectionDate && collectionDate >= today ? collectionDate : shiftDay(today, 1),
  );
  const willNotify = notifyTimeOn(day) > shop.device.now();
  const [wasRefused, setRefused] = useState(false);

  async function save(): Promise<void> {
    await changeContact(shop, id, { collectionDate: day });
    if (willNotify && !(await shop.device.notifier.requestPermission())) setRefused(true);
    else onClose();
  }

  async function remove(): Promise<void> {
    await changeContact(shop, id, { collectionDate: undefined });
    onClose();
  }

  if (wasRefused) {
    return (
      <Sheet
        title={t('ledger.sharing.setDate')}
        onClose={onClose}
        footer={<Button label={t('kit.done')} onPress={onClose} />}
      >
        <Notice icon="notifications-off-outline" text={t('ledger.sharing.notificationsOff')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('ledger.sharing.setDate')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('kit.save')} onPress={save} />
          {collectionDate !== undefined && (
            <Button look="danger" label={t('ledger.sharing.removeDate')} onPress={remove} />
          )}
        </>
      }
    >
      <Panel>
        <Chips
          label={t('ledger.sharing.when')}
          options={USUAL_WAITS.map(([days, key]) => ({
            value: shiftDay(today, days),
            label: t(key),
          }))}
          value={day}
          onChange={setDay}
        />
        <DayField label={t('kit.date')} range="future" value={day} onChange={setDay} />
        <Text size="small" ink="quiet">
          {t(willNotify ? 'ledger.sharing.dateHint' : 'ledger.sharing.dateHintPast')}
        </Text>
      </Panel>
    </Sheet>
  );
}
