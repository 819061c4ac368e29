import { expect, test } from 'vitest';
import { SCAN_TICK_MS, ScanDebouncer } from './scan-debouncer';

const TEA = '5030159003930';
const MISREAD = '7034759003930';
const OIL = '8941100500392';

/** Plays frames to the scanner and gives the codes that counted. A frame with no code is empty. */
function counted(frames: (string | undefined)[], frameMs = 1000 / 30) {
  const scans = new ScanDebouncer();
  let ticks = 0;
  return frames.filter((code, index) => {
    for (; (ticks + 1) * SCAN_TICK_MS <= index * frameMs; ticks++) scans.tick();
    return code !== undefined && scans.read(code);
  });
}

const frames = (count: number, code?: string) => Array<string | undefined>(count).fill(code);

test('90 reads in 3 s count once, and again after 2 s out of view', () => {
  expect(counted(frames(90, TEA))).toEqual([TEA]);
  expect(counted([...frames(90, TEA), ...frames(60), ...frames(9, TEA)])).toEqual([TEA, TEA]);
});

test('a one-frame misread does not count, though its check digit is right', () => {
  expect(counted([MISREAD, TEA, TEA, TEA])).toEqual([TEA]);
});

test('a misread that recurs among good reads does not count', () => {
  expect(counted([MISREAD, ...frames(8, TEA), MISREAD, ...frames(8, TEA)])).toEqual([TEA]);
});

test('a second of blur is not a second item', () => {
  expect(counted([...frames(9, TEA), ...frames(30), ...frames(9, TEA)])).toEqual([TEA]);
});

test('a slow camera counts a still code once', () => {
  expect(counted(frames(20, TEA), 900)).toEqual([TEA]);
});

test('the next item counts at once, and two in view count once each', () => {
  expect(counted([TEA, TEA, OIL, OIL])).toEqual([TEA, OIL]);
  expect(counted(frames(60).flatMap(() => [TEA, OIL]))).toEqual([TEA, OIL]);
});

test('a camera that spells a number both ways counts it once', () => {
  expect(counted(frames(4).flatMap(() => ['035017009029', '0035017009029']))).toHaveLength(1);
});
