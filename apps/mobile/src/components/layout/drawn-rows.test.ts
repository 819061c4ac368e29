import { expect, test } from 'vitest';
import { rowsToFill, slotsFor } from './drawn-rows';

const SAMPLE = { first: 0, end: 3, heightsAbove: [], spaceAbove: 0, usualHeight: 60 };
const layout = { count: 100, drawnHeights: [30, 50, 50], top: -100, bottom: 400 };

test('a list draws as many rows as its first few say will fill the screen', () => {
  expect(rowsToFill(SAMPLE, layout)).toMatchObject({ first: 0, end: 9, usualHeight: 50 });
});

test('rows that fill the screen stay as they are', () => {
  expect(rowsToFill(SAMPLE, { ...layout, bottom: 70 })).toBe(SAMPLE);
});

test('rows that scroll away leave the room that they took, and skipped ones the usual room', () => {
  const drawn = rowsToFill(SAMPLE, { ...layout, top: 240, bottom: 340 });
  expect(drawn).toMatchObject({ first: 5, end: 8, spaceAbove: 230 });
  expect(drawn.heightsAbove).toEqual([30, 50, 50, 50, 50]);

  const back = rowsToFill(drawn, { count: 100, drawnHeights: [90, 90, 90], top: 40, bottom: 140 });
  expect(back).toMatchObject({ first: 1, end: 4, spaceAbove: 30, heightsAbove: [30] });
});

test('a list that gets shorter while it is scrolled draws its last row', () => {
  const scrolled = { ...layout, top: 2000, bottom: 2500 };
  const drawn = rowsToFill(SAMPLE, scrolled);
  const shorter = rowsToFill(drawn, { ...scrolled, count: 20, drawnHeights: [] });
  expect(shorter).toMatchObject({ first: 19, end: 20 });
});

test.each([
  ['scrolling down', 'bcd', [2, 3, 4]],
  ['scrolling up', 'zab', [4, 1, 2]],
  ['a search', 'xbz', [1, 2, 3]],
  ['a filter', 'wxyz', [1, 2, 3, 4]],
  ['a row that leaves', 'acd', [1, 3, 4]],
  ['a new order', 'cab', [3, 1, 2]],
])('rows keep their views, and take only those left in their place, on %s', (_, keys, slots) => {
  const before = slotsFor([...'abc'], new Map());
  expect([...slotsFor([...keys], before).values()]).toEqual(slots);
});
