import { simulate } from './simulate';

const [actionCount = 0, ...seeds] = process.argv.slice(2).map(Number);
process.send?.(await simulate(seeds, actionCount));
