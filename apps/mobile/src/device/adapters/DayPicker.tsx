import { dateOf, dayOf } from '@jorakhata/domain/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DayPickerProps } from '../device';

function InlineCalendar({ label, value, min, max, onDone }: DayPickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="inline"
      value={dateOf(value)}
      minimumDate={min ? dateOf(min) : undefined}
      maximumDate={max ? dateOf(max) : undefined}
      onValueChange={(_, date) => onDone(dayOf(date))}
    />
  );
}

/** The library's component would set the open dialog back to `value` whenever the form is drawn. */
function CalendarDialog({ value, min, max, onDone }: DayPickerProps): ReactNode {
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: dateOf(value),
      minimumDate: min ? dateOf(min) : undefined,
      maximumDate: max ? dateOf(max) : undefined,
      onValueChange: (_, date) => finish(dayOf(date)),
      onDismiss: () => finish(undefined),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, min, max]);
  return null;
}

export const DayPicker = Platform.OS === 'android' ? CalendarDialog : InlineCalendar;
