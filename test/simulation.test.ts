import { expect, test } from 'vitest';
import { simulate } from '../dev/simulation/simulate';

test('linked books stay matched and no save is lost through a troubled few days, and a seed repeats', async () => {
  const outcomes = [];
  for await (const { fault, ...outcome } of simulate([1, 2, 1], 300)) {
    if (fault) throw new Error(`Seed ${outcome.seed} failed at 300 actions`, { cause: fault });
    outcomes.push(outcome);
  }
  const [first, second, repeated] = outcomes;
  expect(repeated).toEqual(first);
  expect(second.digest).not.toBe(first.digest);
  expect(Object.keys({ ...first.tally, ...second.tally })).toEqual(
    expect.arrayContaining(['restart', 'deliverLate', 'sale accepted', 'entry accepted']),
  );
}, 400_000);
