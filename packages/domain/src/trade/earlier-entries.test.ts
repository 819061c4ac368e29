import { expect, test } from 'vitest';
import { compareLedgers } from './earlier-entries';

const on = (changePaisa: number, ...days: number[]) =>
  days.map((day) => ({ date: `2026-12-${day}`, changePaisa }));

test('each entry pairs once, and with its own day before a nearby one', () => {
  expect(compareLedgers(on(500, 10, 11), on(-500, 11))).toEqual({
    mine: { balancePaisa: 1000, withoutTwin: on(500, 10) },
    theirs: { balancePaisa: 500, withoutTwin: [] },
  });
});

test('a run of entries that one side wrote late pairs off whole', () => {
  const { mine, theirs } = compareLedgers(on(500, 16, 14, 18), on(-500, 10, 17, 19, 21, 29));
  expect([mine.withoutTwin, theirs.withoutTwin]).toEqual([[], on(500, 10, 29)]);
});

test('a Gave does not pair with the partner’s Gave', () => {
  const { mine, theirs } = compareLedgers(on(500, 10), on(500, 10));
  expect([mine.withoutTwin, theirs.withoutTwin]).toEqual([on(500, 10), on(-500, 10)]);
});

test('entries under a link with someone else are compared, and do not give that link away', () => {
  const linked = on(500, 10).map((entry) => ({ ...entry, linkId: 'another' }));
  expect(compareLedgers([], linked).theirs.withoutTwin).toStrictEqual(on(-500, 10));
});
