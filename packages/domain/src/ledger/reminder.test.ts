import { expect, test } from 'vitest';
import { nextNotifyDay, notifyTimeOn, reminderOf } from './reminder';

const karim = { id: 'karim', collectionDate: '2027-01-08' };

test('a reminder falls at 09:00 in Dhaka on its day', () => {
  expect(notifyTimeOn(reminderOf(karim, 1).dueDate)).toBe(Date.parse('2027-01-08T03:00Z'));
});

test('a reminder for today can be scheduled only until 09:00', () => {
  expect(nextNotifyDay(Date.parse('2027-01-08T08:59+06:00'))).toBe('2027-01-08');
  expect(nextNotifyDay(Date.parse('2027-01-08T09:00+06:00'))).toBe('2027-01-09');
});

test('there is no reminder without a date, at a zero balance, or for someone the user owes', () => {
  expect(reminderOf({ id: 'karim' }, 100)).toBeUndefined();
  expect(reminderOf(karim, 0)).toBeUndefined();
  expect(reminderOf(karim, -1)).toBeUndefined();
});
