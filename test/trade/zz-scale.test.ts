import { appendFileSync } from 'node:fs';
import { loadavg } from 'node:os';
import { gzipSync } from 'node:zlib';
import { test, expect } from 'vitest';
import { act } from '@/services/action';
import { acceptSeveral, matchesFor } from '@/services/trade/answers';
import { cachedCatalog, fetchCatalog } from '@/services/trade/catalogs';
import { awaitingMe } from '@/services/trade/inbox';
import { checkLines } from '@/services/trade/inspection';
import { ownGoodsOf } from '@/services/trade/mappings';
import { publishCatalog, publishProducts } from '@/services/trade/publishing';
import { storefrontOf } from '@/services/trade/storefront';
import { openMarket } from '../support/market';
import { link, stateOf, restart, refusalCodes } from '../support/phones';
import { order } from './bazar';
const market = openMarket();
const say = (s) => appendFileSync('/tmp/trade-scale.log', s + '\n');
const time = async (n, f) => {
  const t = performance.now(),
    c = process.cpuUsage();
  const r = await f();
  const u = process.cpuUsage(c);
  say(
    `${n}: ${Math.round(performance.now() - t)} ms wall, ${Math.round((u.user + u.system) / 1000)} cpu, load ${loadavg()[0]}`,
  );
  return r;
};
const fill = (p, from, n) =>
  act(p, async (a) => {
    for (let i = from; i < n; i++)
      await a.save('product', {
        id: p.clock.newId(),
        name: `Product ${i} চাল`,
        unit: 'piece',
        salePricePaisa: 1000 + i,
        barcodes: [String(8941100000000 + i)],
        packs: [{ name: 'carton', factor: 12000, pricePaisa: 11000 + i, barcodes: [] }],
        published: n < 1000,
        archived: false,
      });
  });
test('scale', async () => {
  const supplier = await market.shop('Haji');
  await fill(supplier, 0, 60);
  await publishCatalog(supplier, true);
  const goods = [...stateOf(supplier).product.values()];
  let last;
  for (let i = 0; i < 120; i++) {
    const shop = await market.shop('S' + i);
    last = { shop, ...(await link(shop, supplier)) };
    await order(
      shop,
      last.supplierId,
      goods.slice(i % 50, (i % 50) + 10).map((g) => [g, 'carton', 2]),
    );
    await shop.sync.once();
  }
  await supplier.sync.once();
  const s = stateOf(supplier);
  await time('inspect 120', () =>
    awaitingMe(s).map((p) => checkLines(s, p.terms, matchesFor(s, p))),
  );
  await time('queue 120', () => acceptSeveral(supplier, awaitingMe(s)));
  await time('post 120', () => supplier.sync.once());
  expect([stateOf(supplier).openProposals.size, refusalCodes(supplier)]).toEqual([0, []]);
  const { shop, supplierId } = last;
  const stops = [shop, supplier].map((p) => p.sync.start());
  const lat = [];
  for (let i = 0; i < 15; i++) {
    await new Promise((r) => setTimeout(r, 200));
    const t = performance.now();
    const heard = new Promise((r) => {
      const off = supplier.books.state.subscribe((x) => x.openProposals.size > i && (off(), r(0)));
    });
    await order(shop, supplierId, [[goods[i], 'carton', 1]]);
    await heard;
    lat.push(Math.round(performance.now() - t));
  }
  say('news ' + lat.sort((a, b) => a - b));
  for (const stop of stops) await stop();
  await fill(supplier, 60, 5000);
  await fill(shop, 0, 2000);
  await time('publish 5000', () =>
    publishProducts(supplier, [...stateOf(supplier).product.keys()], true),
  );
  await supplier.sync.once();
  const c = await time('fetch 5000', () => fetchCatalog(shop, supplierId));
  say('gz ' + gzipSync(JSON.stringify(c)).length + ' n ' + c.items.length);
  await time('refetch', () => fetchCatalog(shop, supplierId, c));
  const again = await restart(shop);
  await time('cached', () => cachedCatalog(again, supplierId));
  const f = await time('storefront', () =>
    storefrontOf(c.items, ownGoodsOf(stateOf(again), supplierId), []),
  );
  await time('search', () => f.search('499 চাল'));
}, 400000);
