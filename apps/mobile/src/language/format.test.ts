import { expect, test } from 'vitest';
import { formatFor } from './format';

test('a Bangla Thursday has no space before its comma', () => {
  expect(formatFor('bn').date('2027-01-07', 'EEEE, d')).toBe('বৃহস্পতিবার, ৭');
});
