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
