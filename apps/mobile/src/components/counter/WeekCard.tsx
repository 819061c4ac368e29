import { type Day, shiftDay } from '@jorakhata/domain/calendar';
import { profitOf } from '@jorakhata/domain/documents/totals';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { totalsOn } from '@/database/selectors';
import { useBooks, useSlices } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { toneOfBalance } from '@/theme/colours';
import { Panel } from '../ui/Card';
import { DayBarChart } from '../ui/DayBarChart';
import { Text } from '../ui/Text';

/** The chart shows today and this many earlier days. */
const RECENT_DAYS = 6;

export function WeekCard({ today }: { today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState(RECENT_DAYS);
  const dayAt = (index: number): Day => shiftDay(today, index - RECENT_DAYS);
  const days = Array.from({ length: RECENT_DAYS + 1 }, (_, index) => dayAt(index));
  const chosenDay = dayAt(chosen);
  const week = useSlices((state) => days.map((day) => totalsOn(state, day)));
  const totals = useBooks((state) => totalsOn(state, chosenDay));
  return (
    <Panel>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" bold>
          {t('counter.shop.week')}
        </Text>
        <Text bold>{format.money(sumOf(week, ({ salesPaisa }) => salesPaisa))}</Text>
      </View>
      <View className="-mx-1">
        <DayBarChart
          label={t('counter.shop.week')}
          chosen={chosen}
          onChoose={setChosen}
          bars={week.map(({ salesPaisa }, index) => {
            const label = index === RECENT_DAYS ? t('kit.today') : format.date(dayAt(index), 'EEE');
            return {
              value: salesPaisa,
              label,
              description: `${label} ${format.money(salesPaisa)}`,
            };
          })}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-line pt-2.5">
        <Text size="small" ink="quiet">
          {joinWithDots(
            format.day(chosenDay, today),
            t('counter.shop.daySales', { amount: format.money(totals.salesPaisa) }),
          )}
        </Text>
        <Text size="small" bold ink={toneOfBalance(profitOf(totals))}>
          {t('counter.shop.dayProfit', { amount: format.money(profitOf(totals)) })}
        </Text>
      </View>
    </Panel>
  );
}
