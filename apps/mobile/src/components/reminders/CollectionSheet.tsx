import { shiftDay } from '@jorakhata/domain/calendar/day';
import type { Contact } from '@jorakhata/domain/ledger/contact';
import { notifyTimeOn } from '@jorakhata/domain/reminders/reminder';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/useToday';
import { useKhata } from '@/providers/contexts';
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
  [7, 'sharing.inAWeek'],
  [30, 'sharing.inAMonth'],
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
  const khata = useKhata();
  const today = useToday();
  const [day, setDay] = useState(
    collectionDate && collectionDate >= today ? collectionDate : shiftDay(today, 1),
  );
  const willNotify = notifyTimeOn(day) > khata.device.now();
  const [wasRefused, setRefused] = useState(false);

  async function save(): Promise<void> {
    await changeContact(khata, id, { collectionDate: day });
    if (willNotify && !(await khata.device.notifier.requestPermission())) setRefused(true);
    else onClose();
  }

  async function remove(): Promise<void> {
    await changeContact(khata, id, { collectionDate: undefined });
    onClose();
  }

  if (wasRefused) {
    return (
      <Sheet
        title={t('sharing.setDate')}
        onClose={onClose}
        footer={<Button label={t('kit.done')} onPress={onClose} />}
      >
        <Notice icon="notifications-off-outline" text={t('sharing.notificationsOff')} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('sharing.setDate')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('kit.save')} onPress={save} />
          {collectionDate !== undefined && (
            <Button look="danger" label={t('sharing.removeDate')} onPress={remove} />
          )}
        </>
      }
    >
      <Panel>
        <Chips
          label={t('sharing.when')}
          options={USUAL_WAITS.map(([days, key]) => ({
            value: shiftDay(today, days),
            label: t(key),
          }))}
          value={day}
          onChange={setDay}
        />
        <DayField label={t('kit.date')} range="future" value={day} onChange={setDay} />
        <Text size="small" ink="quiet">
          {t(willNotify ? 'sharing.dateHint' : 'sharing.dateHintPast')}
        </Text>
      </Panel>
    </Sheet>
  );
}
