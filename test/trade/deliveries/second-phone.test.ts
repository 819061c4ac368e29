import { expect, test } from 'vitest';
import { Unreachable } from '@/services/api';
import { restoreReviewItem, reviewItems } from '@/services/sync/review';
import { perfectNetwork } from '../../../dev/stand-ins/node-phone';
import { openMarket } from '../../support/market';
import { noNetwork, stateOf } from '../../support/phones';
import { agree } from '../../support/proposals';
import { deliver, promisedOrder } from './round';

const market = openMarket();

test('a second phone’s delivery is asked about only once that phone has seen the first', async () => {
  const { shop, supplier, id, debts } = await promisedOrder(market.shop);
  const van = await market.phoneOf(supplier);
  await agree(supplier, shop, await deliver(supplier, id, [2, 0]));
  const second = await deliver(van, id, [1, 0]);
  van.network = (call, send) =>
    (call.path.startsWith('/sync/pull') ? noNetwork : perfectNetwork)(call, send);
  await expect(van.sync.once()).rejects.toThrow(Unreachable);
  van.network = perfectNetwork;
  expect(reviewItems(stateOf(van))).toEqual([]);

  await van.sync.once();
  await restoreReviewItem(van, reviewItems(stateOf(van))[0]);
  await van.sync.once();
  await agree(supplier, shop, second);
  expect(debts()).toEqual([10_200, 10_200]);
});
