import { dateOf, dayOf } from '@jorakhata/domain/calendar/day';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DayPickerProps } from '../device';

export function DayPicker({ label, value, min, max, onDone }: DayPickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={dateOf(value)}
      minimumDate={min ? dateOf(min) : undefined}
      maximumDate={max ? dateOf(max) : undefined}
      onValueChange={(_, date) => onDone(dayOf(date))}
      onDismiss={() => onDone(undefined)}
    />
  );
}
