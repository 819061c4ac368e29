import { z } from 'zod';
import { MODES } from './modes';
import { simulate } from './simulate';

const number = z.coerce.number();
const [mode, length, ...seeds] = z
  .tuple([z.enum(MODES), number], number)
  .parse(process.argv.slice(2));

for await (const { seed, tally, fault } of simulate(mode, seeds, length)) {
  process.send?.(tally);
  if (fault === undefined) continue;
  const again = `--mode ${mode} --seed ${seed} --runs 1 --actions ${length}`;
  console.error(`Seed ${seed} failed. Repeat it with ${again}\n`, fault);
  process.exitCode = 1;
}
