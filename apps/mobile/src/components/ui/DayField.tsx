import type { Day } from '@jorakhata/domain/calendar';
import type { DayRange } from '@jorakhata/domain/ledger/statement';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { fieldFrame, Labelled } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DayFieldProps {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  /** Every range includes today. `any` shows the full date, since today's may be unknown. */
  range?: 'past' | 'future' | 'any';
  earliest?: Day;
}

export function DayField({
  label,
  value,
  onChange,
  range = 'past',
  earliest,
}: DayFieldProps): ReactNode {
  const { DayPicker } = useDevice();
  const [isPicking, setPicking] = useState(false);
  const today = useToday();
  const format = useFormat();
  const shown = range === 'any' ? format.date(value, 'EEEE, d MMM y') : format.day(value, today);
  return (
    <Labelled label={label}>
      <Tappable
        role="button"
        aria-label={`${label}: ${shown}`}
        aria-expanded={isPicking}
        onPress={() => setPicking(!isPicking)}
        className={fieldFrame({ className: 'active:opacity-60' })}
      >
        <Text className="flex-1">{shown}</Text>
        <Icon name="calendar-outline" ink="primary" />
      </Tappable>
      {isPicking && (
        <DayPicker
          label={label}
          value={value}
          min={range === 'future' ? today : earliest}
          max={range === 'past' ? today : undefined}
          onDone={(day) => {
            setPicking(false);
            if (day) onChange(day);
          }}
        />
      )}
    </Labelled>
  );
}

interface DayRangeFieldsProps {
  value: DayRange;
  onChange: (range: DayRange) => void;
}

/** A day that is picked beyond the range's other end takes that end with it. */
export function DayRangeFields({ value: { from, to }, onChange }: DayRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DayField
        label={t('ledger.sharing.print.from')}
        value={from}
        onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
      />
      <DayField
        label={t('ledger.sharing.print.to')}
        value={to}
        onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
      />
    </>
  );
}
