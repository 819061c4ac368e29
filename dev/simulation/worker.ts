import { z } from 'zod';
import { MODES } from './modes';
import { simulate, type Tally } from './simulate';

/** What a worker sends back after each seed. */
export interface Report {
  seed: number;
  tally: Tally;
  hasPassed: boolean;
}

const number = z.coerce.number();
const [mode, length, ...seeds] = z
  .tuple([z.enum(MODES), number], number)
  .parse(process.argv.slice(2));

for await (const { seed, tally, fault } of simulate(mode, seeds, length)) {
  const hasPassed = fault === undefined;
  process.send?.({ seed, tally, hasPassed } satisfies Report);
  if (hasPassed) continue;
  const again = `--mode ${mode} --seed ${seed} --runs 1 --actions ${length}`;
  console.error(`Seed ${seed} failed. Repeat it with ${again}\n`, fault);
}
