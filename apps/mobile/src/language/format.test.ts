import { expect, test } from 'vitest';
import { formatFor } from './format';
import { translatorFor } from './i18n';

test('a Bangla Thursday has no space before its comma', () => {
  expect(formatFor('bn').date('2027-01-07', 'EEEE, d')).toBe('বৃহস্পতিবার, ৭');
});

test('a count has commas, and a year or a row number has none', () => {
  const t = translatorFor('en');
  expect(t('stock.import.start', { count: 20_000 })).toBe('Import 20,000 products');
  expect([0, 100, 120_000].map(formatFor('bn').count)).toEqual(['০', '১০০', '১,২০,০০০']);
  expect(t('stock.import.row', { row: 12_345 })).toBe('Row 12345');
  expect(formatFor('bn').date('2027-01-07', 'y')).toBe('২০২৭');
});

test.each([
  ['00:05', 'রাত ১২:০৫', '12:05 am'],
  ['05:00', 'ভোর ৫:০০', '5:00 am'],
  ['09:00', 'সকাল ৯:০০', '9:00 am'],
  ['13:35', 'দুপুর ১:৩৫', '1:35 pm'],
  ['16:10', 'বিকাল ৪:১০', '4:10 pm'],
  ['18:30', 'সন্ধ্যা ৬:৩০', '6:30 pm'],
  ['21:45', 'রাত ৯:৪৫', '9:45 pm'],
])('%s is written as people say it', (time, ...said) => {
  const instant = Date.parse(`2027-01-07T${time}`);
  const written = [formatFor('bn').time(instant), formatFor('en').time(instant)];
  expect(written).toEqual(said.map((text) => text.replace(' ', '\u00a0')));
});
