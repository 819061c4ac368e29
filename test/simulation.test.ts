import { expect, test } from 'vitest';
import { simulate } from '../dev/simulation/simulate';

async function passing(mode, seeds, length) {
  const outcomes = [];
  for await (const { fault, ...outcome } of simulate(mode, seeds, length)) {
    if (fault)
      throw new Error(`Failed: --mode ${mode} --seed ${outcome.seed} --actions ${length}`, {
        cause: fault,
      });
    outcomes.push(outcome);
  }
  return outcomes;
}

const eventsIn = (outcomes) => outcomes.flatMap(({ tally }) => Object.keys(tally));

test('books that were written in a hurry and put right equal the truth, and a seed repeats', async () => {
  const [first, ...others] = await passing('truth', [1, 2, 3, 4, 1], 120);
  expect(others.at(-1)).toEqual(first);
  expect(eventsIn(others)).toEqual(
    expect.arrayContaining(['return', 'stockTake', 'written late', 'mistyped and edited']),
  );
});

test('two linked books equal the truth, whoever wrote what, and a seed repeats', async () => {
  const [first, ...others] = await passing('pairs', [1, 2, 3, 4, 1], 40);
  expect(others.at(-1)).toEqual(first);
  expect(eventsIn(others)).toEqual(
    expect.arrayContaining([
      'dealings written by both',
      'questions about separate things',
      'deliveries caught as sent by two phones',
      'edit requests taken',
      'missed records',
    ]),
  );
}, 400_000);

test('they do when a return is written again after a count, or must wait for an earlier one', async () => {
  expect(eventsIn(await passing('pairs', [366, 378], 40))).toContain(
    'returns that waited for an earlier one',
  );
}, 400_000);

test('linked books stay matched and no save is lost through a troubled few days, and a seed repeats', async () => {
  const [first, second, repeated] = await passing('faults', [1, 2, 1], 300);
  expect(repeated).toEqual(first);
  expect(second.digest).not.toBe(first.digest);
  expect(eventsIn([first, second])).toEqual(
    expect.arrayContaining([
      'restart',
      'deliverLate',
      'loseValue',
      'deliverPart',
      'sale accepted',
      'entry accepted',
    ]),
  );
}, 400_000);

test('the same holds while each phone runs its own sync loop and watchers', async () => {
  expect(eventsIn(await passing('live', [1], 200))).toContain('sell');
}, 400_000);
