import { previewDocuments, previewEffects } from '@jorakhata/domain/trade/preview';
import { expect, test } from 'vitest';
import { reverseDocument } from '@/services/trade/corrections';
import { readProposalWithDocuments } from '@/services/trade/inbox';
import { unlink } from '@/services/trade/invitations';
import { fetchMissedRecord, takeInMissedRecord } from '@/services/trade/missed-records';
import { newProduct, profit, stockOf } from '../counter/counter';
import { openMarket } from '../support/market';
import { type Phone, stateOf } from '../support/phones';
import { agree, documentOn } from '../support/proposals';
import { billOf, record, sendBack } from './bills';
import { MATCHED, saySame, strangers } from './pair';

const market = openMarket();

/** Each side wrote two sacks for ৳6,800 before they linked. The supplier earns ৳150 on a sack. */
async function bothWroteIt(paid = 0) {
  const pair = await strangers(market);
  const { shop, supplier, kilos, sacks } = pair;
  const bought = await record(shop, pair.purchase(paid));
  const sold = await record(supplier, pair.sale(paid));
  await pair.sync();
  const linkId = await pair.link();
  const figures = () => [
    pair.debts(),
    stockOf(shop, kilos),
    stockOf(supplier, sacks),
    profit(supplier),
  ];
  return { ...pair, bought, sold, linkId, figures };
}

async function stockShown(phone: Phone, id: string) {
  const { proposal, corrected } = await readProposalWithDocuments(phone.books, id);
  const products = stateOf(phone).product;
  const previewed = previewDocuments(proposal.terms, { matches: [], corrected, products });
  return [...previewEffects(previewed).stock.values()].map((qty) => qty / 1000);
}

test.for([0, 6800])(
  'a return from a bill that both wrote before linking moves both stocks (৳%i paid)',
  async (paid) => {
    const { shop, supplier, bought, sold, sync, figures, badges } = await bothWroteIt(paid);
    const back = await sendBack(shop, bought, 0, 25);
    await sync();
    expect(await stockShown(supplier, back)).toEqual([0.5]);
    await agree(shop, supplier, back);
    expect(figures()).toEqual([[5100 - paid, 5100 - paid], 95, 28.5, 225]);

    const short = await sendBack(supplier, sold, 0, 1, 'short');
    await sync();
    expect(await stockShown(shop, short)).toEqual([-50]);
    await agree(supplier, shop, short);
    expect(await documentOn(shop, short)).toMatchObject({ correctsId: bought });
    expect(figures()).toEqual([[1700 - paid, 1700 - paid], 45, 29.5, 75]);

    await agree(supplier, shop, await reverseDocument(supplier, back));
    expect(figures()).toEqual([[3400 - paid, 3400 - paid], 70, 29, 150]);
    expect(await badges()).toEqual(MATCHED);
  },
);

test('such a return moves both stocks when it waited at an unlink and is taken in', async () => {
  const { shop, supplier, bought, linkId, link, sync, figures } = await bothWroteIt();
  const back = await sendBack(shop, bought, 0, 25);
  await sync();
  await unlink(shop, linkId);
  await sync();
  const next = await link();
  await takeInMissedRecord(supplier, next, await fetchMissedRecord(supplier, next, back));
  await sync();
  expect(figures()).toEqual([[5100, 5100], 95, 28.5, 225]);
});

test('the two books still cancel out when such a return is repriced by a merge', async () => {
  const { shop, supplier, shopId, sacks, bought, sync, debts } = await bothWroteIt();
  await agree(shop, supplier, await sendBack(shop, bought, 0, 50));
  const again = await record(supplier, billOf(supplier, 'sale', shopId, [[sacks, 2, 3300]]));
  await sync();
  await saySame(shop, again);
  await sync();
  const [owed, due] = debts();
  expect(owed).toBe(due);
});

test('goods are found by name on a bill of several lines, and never on a bill of another total', async () => {
  const { shop, supplier, shopId, supplierId, kilos, sacks, sync, link } = await strangers(market);
  const salt = (phone: Phone) => newProduct(phone, 'Salt', { unit: 'kg', stock: 50, price: 40 });
  const [mine, theirs] = [await salt(shop), await salt(supplier)];
  const bought = await record(
    shop,
    billOf(shop, 'purchase', supplierId, [
      [kilos, 2, 3400, 50],
      [mine, 10, 36],
    ]),
  );
  await record(
    supplier,
    billOf(supplier, 'sale', shopId, [
      [theirs, 10, 36],
      [sacks, 2, 3400],
    ]),
  );
  const alone = await record(shop, billOf(shop, 'purchase', supplierId, [[mine, 5, 36]]));
  await sync();
  await link();

  await agree(shop, supplier, await sendBack(shop, bought, 1, 3));
  await agree(shop, supplier, await sendBack(shop, alone, 0, 1));
  expect([stockOf(supplier, theirs), stockOf(supplier, sacks)]).toEqual([43, 28]);
});
