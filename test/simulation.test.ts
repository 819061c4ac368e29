import { expect, test } from 'vitest';
import { simulate } from '../dev/simulation/simulate';

test('linked books stay matched, and no save is lost, through a troubled few days', async () => {
  const tally = await simulate([1, 2], 400);
  for (const event of ['restart', 'deliverLate', 'sale accepted', 'entry accepted']) {
    expect(tally[event], event).toBeGreaterThan(0);
  }
}, 400_000);
