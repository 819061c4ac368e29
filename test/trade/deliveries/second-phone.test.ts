import { expect, test } from 'vitest';
import { Unreachable } from '@/services/api';
import { restoreReviewItem, reviewItems } from '@/services/sync/review';
import { rejectProposal } from '@/services/trade/answers';
import { perfectNetwork } from '../../../dev/stand-ins/node-phone';
import { openForm } from '../../counter/counter';
import { openMarket } from '../../support/market';
import { noNetwork, refusalCodes, stateOf } from '../../support/phones';
import { agree, proposalOn } from '../../support/proposals';
import { record } from '../bills';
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

test('a rejected delivery that is sent again is asked about, if another phone has sent it since', async () => {
  const { shop, supplier, id, sync, debts } = await promisedOrder(market.shop);
  const van = await market.phoneOf(supplier);
  const copyOfId = await deliver(supplier, id, [2, 0]);
  await sync();
  await rejectProposal(shop, await proposalOn(shop, copyOfId)).then(sync);
  await agree(van, shop, await deliver(van, id, [2, 0])).then(sync);

  const { till } = await openForm(supplier, { kind: 'sale', copyOfId });
  await till.checkOut((bill) => record(supplier, { ...bill, orderId: id })).then(sync);
  expect([refusalCodes(supplier), debts()]).toEqual([['alreadyDelivered'], [6800, 6800]]);
});
