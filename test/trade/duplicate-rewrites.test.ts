import { expect, test } from 'vitest';
import { reverseDocument } from '@/services/trade/corrections';
import { saveAskingIfDuplicate } from '@/services/trade/duplicates';
import { openMarket } from '../support/market';
import { cash, enter } from '../support/phones';
import { agree } from '../support/proposals';
import { partners } from './pair';

const market = openMarket();

test('a payment is asked about again when the bill it was merged with is reversed and rewritten', async () => {
  const { shop, supplier, supplierId, sale, debts } = await partners(market);
  const paid = await enter(shop, supplierId, 'gave', 2000, { mode: 'cash' });
  await agree(shop, supplier, paid);
  async function sellWithThatPayment() {
    const bill = sale(2000);
    await saveAskingIfDuplicate(supplier, bill, () => Promise.resolve('same'));
    return agree(supplier, shop, bill.id);
  }

  await agree(supplier, shop, await reverseDocument(supplier, await sellWithThatPayment()));
  await sellWithThatPayment();
  expect([debts(), cash(shop), cash(supplier)]).toEqual([[4800, 4800], -2000, 2000]);
});
