import { expect, test } from 'vitest';
import { Unreachable } from '@/services/api';
import { acceptSeveral, cancelProposal } from '@/services/trade/answers';
import { awaitingMe } from '@/services/trade/inbox';
import { openMarket } from '../support/market';
import { due, enter, refusalCodes, stateOf, syncAll } from '../support/phones';
import { linkedPair } from './bazar';

const market = openMarket();

test('acceptances go a hundred to a request, each with its own result, and a lost reply posts none twice', async () => {
  const { shop, supplier, supplierId, shopId } = await linkedPair(market.shop);
  const ids = [];
  for (let amount = 1; amount <= 110; amount++)
    ids.push(await enter(shop, supplierId, 'got', amount));
  await syncAll(shop, supplier);
  await acceptSeveral(supplier, awaitingMe(stateOf(supplier)));
  await cancelProposal(shop, { id: ids[49] });
  await shop.sync.once();

  const sizes = [];
  supplier.network = async (call, deliver) => {
    const reply = await deliver(call);
    if (call.path.endsWith('/accept') && sizes.push(call.body.acceptances.length) === 2)
      throw new Unreachable('The reply was lost');
    return reply;
  };
  await expect(supplier.sync.once()).rejects.toThrow(Unreachable);
  await syncAll(supplier, shop);

  expect(sizes.slice(0, 2)).toEqual([100, 10]);
  expect(refusalCodes(supplier)).toEqual(['stale']);
  expect([due(supplier, shopId), due(shop, supplierId)]).toEqual([6055, -6055]);
});
