import { freshNumber } from '../test/support/phones';
import { counterOf } from './support/counter';
import { type Handset, starting } from './support/handset';
import { giveNames, signIn } from './support/signing-in';
import { test } from './support/test';

async function stockSoap(app: Handset, fields: Record<string, string>) {
  await app.tab('Products');
  await app.tap('Product');
  for (const [label, value] of Object.entries({ Name: 'Soap', ...fields }))
    await app.fill(label, value);
  await app.tap('Save');
}

async function addContact(app: Handset, name: string, type: string, phone = '') {
  await app.tab('Home');
  await app.tap('Contact');
  await app.fill('Name', name);
  await app.fill('Phone (optional)', phone);
  await app.choose(type);
  await app.tap('Save');
}

async function showsBooks(app: Handset, { get, give, soap }: Record<string, string>) {
  await app.tab('Home');
  await app.seesFigure(`You will get ${get}`);
  await app.seesFigure(`You will give ${give}`);
  await app.sees(/^Matched/);
  await app.tab('Products');
  await app.sees(soap);
}

const SHOP_BOOKS = { get: '৳500.00', give: '৳1,000.00', soap: '24 pieces' };
const SUPPLIER_BOOKS = { get: '৳1,000.00', give: '৳0.00', soap: '80 pieces' };

test('two people sign in, link, and one’s purchase becomes the other’s sale', async ({ open }) => {
  const [shopNumber, supplierNumber] = [freshNumber(), freshNumber()];
  const [shop, supplier] = await Promise.all([open(), open()]);

  await test.step('both sign in with their own numbers', async () => {
    await signIn(shop, shopNumber);
    await giveNames(shop, 'Rahim', 'Rahim Store');
    await signIn(supplier, supplierNumber);
    await giveNames(supplier, 'Mokbul', 'Haji Traders');
  });

  await test.step('the shop keeps a ledger and sells a product', async () => {
    await addContact(shop, 'Karim', 'Customer');
    await shop.tap('Gave');
    await shop.fill('Amount', '500');
    await shop.tap('Save');
    await shop.seesFigure('You will get ৳500.00');
    await shop.back();

    await stockSoap(supplier, { 'Sale price': '50', Stock: '100' });
    await stockSoap(shop, { 'Sale price': '60', Stock: '5' });
    await shop.tab('Shop');
    await shop.tap('New sale');
    const counter = counterOf(shop);
    await counter.add('Soap');
    await counter.payCash();
    await counter.seesSaved();
    await shop.back();
  });

  await test.step('they link', async () => {
    await addContact(shop, 'Haji Traders', 'Supplier', supplierNumber);
    await shop.tap(shop.t('trade.link.title'));
    await shop.tap(shop.t('trade.link.invite'));
    await supplier.tab('Inbox');
    await supplier.tap(supplier.t('trade.link.accept'));
    await supplier.tap(starting(supplier.t('trade.link.new.customer')));
    await shop.sees(shop.t('trade.link.linked'));
  });

  await test.step('the shop records a purchase, and the supplier accepts it', async () => {
    await shop.page.goto('/bill/purchase');
    await shop.tap(shop.t('counter.purchase.party'));
    await shop.tap(/^Haji Traders/);
    await shop.tap(/^Soap/);
    await shop.fill(/^Quantity/, '20');
    await shop.fill(shop.t('counter.price', { unit: 'piece' }), '50');
    await shop.tap('Done');
    await counterOf(shop).payOnCredit();

    await supplier.back();
    await supplier.tap(/^Rahim Store.*৳1,000\.00/);
    await supplier.tap(supplier.t('trade.accept'));
    await supplier.sees(supplier.t('trade.status.accepted'));
  });

  await test.step('the books match after a reload, and on a fresh phone', async () => {
    for (const app of [shop, supplier]) await app.page.goto('/');
    await showsBooks(shop, SHOP_BOOKS);
    await showsBooks(supplier, SUPPLIER_BOOKS);

    const fresh = await open();
    await signIn(fresh, shopNumber);
    await showsBooks(fresh, SHOP_BOOKS);
  });
});
