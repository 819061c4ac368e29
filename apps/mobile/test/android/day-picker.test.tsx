import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DayPicker } from '@/device/adapters/DayPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

test('drawing the form again leaves the open calendar alone', () => {
  const { open, dismiss } = DateTimePickerAndroid;
  const onDone = jest.fn();
  render(<DayPicker label="Date" value="2027-03-10" onDone={() => {}} />);
  screen.rerender(<DayPicker label="Date" value="2027-03-10" onDone={onDone} />);
  expect(open).toHaveBeenCalledTimes(1);

  open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 8));
  expect(onDone).toHaveBeenCalledWith('2027-03-08');
  screen.unmount();
  expect(dismiss).toHaveBeenCalledTimes(1);
});
