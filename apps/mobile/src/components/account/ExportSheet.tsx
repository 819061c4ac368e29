import { type Day, firstDayOf, monthOf, shiftDay } from '@jorakhata/domain/calendar';
import type { DayRange } from '@jorakhata/domain/ledger/statement';
import { type ReactNode, useState } from 'react';
import { useExportBooks } from '@/hooks/account/useExportBooks';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { DayRangeFields } from '../ui/DayField';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const PERIODS = ['all', 'thisMonth', 'lastMonth', 'chosen'] as const;
type Period = (typeof PERIODS)[number];

const monthUpTo = (to: Day): DayRange => ({ from: firstDayOf(monthOf(to)), to });

/** Asks which days to export, and then shows the progress. Closing it does not stop the export. */
export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { percent, start, stop } = useExportBooks();
  const thisMonth = monthUpTo(useToday());
  const [period, setPeriod] = useState<Period>('all');
  const [chosen, setChosen] = useState(thisMonth);
  const lastMonth = monthUpTo(shiftDay(thisMonth.from, -1));
  const range = { all: undefined, thisMonth, lastMonth, chosen }[period];

  if (percent !== undefined) {
    return (
      <Sheet
        title={t('account.settings.exporting')}
        onClose={onClose}
        footer={
          <>
            <Button key="leave" label={t('account.settings.keepWorking')} onPress={onClose} />
            <Button look="outline" label={t('account.settings.stopExport')} onPress={stop} />
          </>
        }
      >
        <Text ink="quiet">{t('account.settings.exportingHint')}</Text>
        <ProgressBar label={t('account.settings.exporting')} fraction={percent / 100} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('account.settings.export')}
      onClose={onClose}
      footer={
        <Button
          key="start"
          icon="download-outline"
          label={t('account.settings.startExport')}
          onPress={() => start(range).then(onClose)}
        />
      }
    >
      <Chips
        label={t('account.settings.exportDays')}
        options={PERIODS.map((value) => ({ value, label: t(`account.settings.period.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'chosen' && (
        <Panel>
          <DayRangeFields value={chosen} onChange={setChosen} />
        </Panel>
      )}
      <Text ink="quiet">
        {t(range ? 'account.settings.exportRangeHint' : 'account.settings.exportHint')}
      </Text>
    </Sheet>
  );
}
