import { linkedPair } from '../../test/trade/bazar';
import { newShop, test } from '../support/test';

test('check 7: an order of ৳1,000 is in neither ledger until accepted, and then in both', async ({
  open,
}) => {
  const { shop, supplier } = await linkedPair(newShop);
  const [buyer, seller] = await Promise.all([open(shop), open(supplier)]);
  await buyer.tap(/^Haji Traders/);
  await buyer.tap('Catalogue');
  await buyer.tap('More Toast biscuit');
  await buyer.tap('Review order');
  await buyer.tap('Send order');
  await buyer.sees('Waiting for them');
  await buyer.back();

  await buyer.seesFigure('Settled ৳0.00');
  await seller.find('tab', 'Inbox 1').waitFor();
  await seller.seesFigure('You will get ৳0.00');

  await seller.tab('Inbox');
  await seller.tap(/^Rahim Store/);
  await seller.tap('Accept');
  await seller.sees('Accepted');
  await seller.back();
  await seller.tab('Home');
  await seller.tap(/^Rahim Store/);
  await seller.seesFigure('You will get ৳1,000.00');
  await buyer.seesFigure('You will give ৳1,000.00');
});
