import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { checkPostgres } from '../server/postgres';
import { type Mode, MODES, USUAL_LENGTHS } from './modes';
import type { Tally } from './simulate';
import type { Report } from './worker';

const PROGRESS_EVERY = 20;

const whole = z.coerce.number().int().min(1);
const text = { type: 'string' } as const;
const options = { mode: { ...text, multiple: true }, seed: text, runs: text, actions: text };
const {
  mode: modes,
  seed,
  runs,
  actions,
} = z
  .object({
    mode: z.array(z.enum(MODES)).default(['truth', 'pairs', 'faults']),
    seed: z.coerce.number().int().default(1),
    runs: whole.default(10),
    actions: whole.optional(),
  })
  .parse(parseArgs({ options }).values);

await checkPostgres();
for (const mode of modes) await runSeeds(mode, actions ?? USUAL_LENGTHS[mode]);

/** Each core takes its share of the seeds, with a server and a database of its own. */
async function runSeeds(mode: Mode, length: number): Promise<void> {
  const seeds = Array.from({ length: runs }, (_, index) => seed + index);
  const total: Tally = {};
  const passed = new Set<number>();
  const workerCount = Math.min(runs, availableParallelism(), 4);
  const workers = Array.from({ length: workerCount }, (_, worker) => {
    const own = seeds.filter((_, index) => index % workerCount === worker);
    return fork(new URL('worker.ts', import.meta.url), [mode, length, ...own].map(String), {
      env: { ...process.env, TZ: 'Asia/Dhaka' },
    }).on('message', (report: Report) => {
      for (const [event, count] of Object.entries(report.tally))
        total[event] = (total[event] ?? 0) + count;
      if (!report.hasPassed) return;
      passed.add(report.seed);
      if (passed.size % PROGRESS_EVERY === 0) console.log(`${mode}: ${passed.size} passed so far.`);
    });
  });
  await Promise.all(workers.map((worker) => once(worker, 'exit')));

  // A seed that its worker did not live to finish has failed too.
  const failed = seeds.filter((each) => !passed.has(each));
  console.table(Object.fromEntries(Object.entries(total).sort()));
  console.log(
    `${mode}: ${passed.size} of ${runs} runs of ${length} actions passed, from seed ${seed}.`,
  );
  if (failed.length > 0) console.log(`Failed seeds: ${failed.join(', ')}.`);
  if (failed.length > 0 || workers.some(({ exitCode }) => exitCode !== 0)) process.exitCode = 1;
}
