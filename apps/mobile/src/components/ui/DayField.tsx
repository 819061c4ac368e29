import type { Day } from '@jorakhata/domain/calendar';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useDevice } from '@/providers/contexts';
import { fieldFrame, Labelled } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface DayFieldProps {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  /** Today is in each. With `any`, the day is spelt out, as today may not be known. */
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
