import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { Dice } from '../acting/dice';

/** The ids that the server draws break ties and order lists, so a seed repeats only if they do. */
export async function withSeededIds<Result>(
  seed: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const { randomUUID } = crypto;
  const dice = new Dice(`ids ${seed}`);
  drawWith(() => dice.uuid());
  return work().finally(() => drawWith(randomUUID));
}

function drawWith(randomUUID: () => string): void {
  Object.assign(crypto, { randomUUID });
  syncBuiltinESMExports();
}
