import { shiftDay } from '@jorakhata/domain/calendar';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { notifyTimeOn } from '@jorakhata/domain/ledger/reminder';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { changeContact } from '@/services/ledger/contacts';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { DayField } from '../ui/DayField';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const USUAL_WAITS = [
  [1, 'kit.tomorrow'],
  [7, 'ledger.sharing.inAWeek'],
  [30, 'ledger.sharing.inAMonth'],
] as const;

interface CollectionSheetProps {
  contact: Contact;
  onClose: () => void;
}

export function CollectionSheet({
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
