import { expect, test } from 'vitest';
import { describeApi } from '../../dev/server/openapi';
import { openMarket } from '../support/market';

const market = openMarket();

test('docs/openapi.json describes the routes as they are', async () => {
  const described = JSON.stringify(describeApi(market.server.app), null, 1);
  await expect(`${described}\n`).toMatchFileSnapshot('../../docs/openapi.json');
});
