import { simulate } from './simulate';

const [actionCount = 0, ...seeds] = process.argv.slice(2).map(Number);
for await (const { seed, tally, fault } of simulate(seeds, actionCount)) {
  process.send?.(tally);
  if (fault === undefined) continue;
  const again = `--seed ${seed} --runs 1 --actions ${actionCount}`;
  console.error(`Seed ${seed} failed. Repeat it with ${again}\n`, fault);
  process.exitCode = 1;
}
