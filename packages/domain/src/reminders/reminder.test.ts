import { expect, test } from 'vitest';
import { reminderOf } from './reminder';

const karim = { id: 'karim', collectionDate: '2027-01-08' };

test('a reminder falls at 09:00 in Dhaka on its day', () => {
  expect(reminderOf(karim, 1)?.notifyAt).toBe(Date.parse('2027-01-08T03:00Z'));
});

test('there is none without a date, at a zero balance, or for someone the user owes', () => {
  expect(reminderOf({ id: 'karim' }, 100)).toBeUndefined();
  expect(reminderOf(karim, 0)).toBeUndefined();
  expect(reminderOf(karim, -1)).toBeUndefined();
});
