import { dateOf, type Day, dayOf, HOUR_MS, shiftDay } from '@jorakhata/domain/calendar';
import { type ReactNode, useState } from 'react';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsDateUnknown } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { tellTime } from '@/services/sync/check-clock';
import { Logo } from '../layout/Logo';
import { Masthead } from '../layout/Masthead';
import { Overlay } from '../layout/Overlay';
import { Body, Page } from '../layout/Page';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { DayField } from '../ui/DayField';
import { Labelled } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const PARTS_OF_DAY = ['morning', 'afternoon', 'evening'] as const;
/** A rough hour is enough: the books' date then changes at night, while the shop is shut. */
const HOURS = { morning: 8, afternoon: 13, evening: 18 };
const LONGEST_OFFERED_DAYS = 365;

/** Covers the app while neither the phone nor the server can say what day it is. */
export function DateQuestion(): ReactNode {
  const isOffline = useStore(useShop().sync.status, ({ connection }) => connection === 'offline');
  if (!useIsDateUnknown() || !isOffline) return null;
  return (
    <Overlay>
      <DateForm />
    </Overlay>
  );
}

function DateForm(): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const phoneDay = dayOf(shop.device.now());
  const [day, setDay] = useState(() => likelierDay(shop.clock.today(), phoneDay));
  const [part, setPart] = useState<keyof typeof HOURS>('morning');
  useBackButton(() => BackHandler.exitApp());

  function answer(): Promise<void> {
    const [phoneTime, booksTime] = [shop.device.now(), shop.clock.now()];
    if (day === dayOf(phoneTime)) return tellTime(shop, phoneTime);
    const time = dateOf(day).getTime() + HOURS[part] * HOUR_MS;
    return tellTime(shop, day === dayOf(booksTime) ? Math.max(time, booksTime) : time);
  }

  return (
    <Page
      masthead={<Masthead leading={<Logo size={40} />} title={t('sync.clock.title')} />}
      footer={<Button label={t('sync.clock.confirm')} onPress={answer} />}
    >
      <Body>
        <Notice icon="calendar-outline" text={t('sync.clock.why')} />
        <Panel>
          <DayField range="any" label={t('sync.clock.day')} value={day} onChange={setDay} />
          {day !== phoneDay && (
            <Labelled label={t('sync.clock.part')}>
              <Chips
                label={t('sync.clock.part')}
                options={PARTS_OF_DAY.map((value) => ({ value, label: t(`sync.clock.${value}`) }))}
                value={part}
                onChange={setPart}
              />
            </Labelled>
          )}
        </Panel>
        <Text size="small" ink="quiet">
          {t('sync.clock.advice')}
        </Text>
      </Body>
    </Page>
  );
}

/** The phone's day if a long absence explains it, or else the last day that the books knew. */
function likelierDay(lastDay: Day, phoneDay: Day): Day {
  return phoneDay > lastDay && phoneDay < shiftDay(lastDay, LONGEST_OFFERED_DAYS)
    ? phoneDay
    : lastDay;
}
