import { expect, newShop, shopWithKarim, test } from './support/test';

test('a number that a search did not find becomes the new contact’s phone', async ({ open }) => {
  const app = await open(await newShop());
  await app.fill('Search name or phone', '01712345678');
  await app.tap('New contact');
  await expect(app.find('textbox', 'Phone (optional)')).toHaveValue('01712345678');
  await expect(app.find('textbox', 'Name')).toHaveValue('');
});

test('a paper khata is copied name after name, and a supplier is owed unless told otherwise', async ({
  open,
}) => {
  const app = await open(await newShop(), { path: '/contact-form' });
  async function copy(name: string, due: string, ...choices: string[]) {
    await app.fill('Name', name);
    await app.fill('Opening balance (optional)', due);
    for (const choice of choices) await app.choose(choice);
    await app.tap('Save and add another');
    await expect(app.find('textbox', 'Name')).toHaveValue('');
  }

  await copy('Karim', '900');
  await copy('Haji Traders', '17000', 'Supplier');
  await copy('Molla Rice', '500');
  await copy('Salma', '40', 'Customer');
  await copy('Jamal', '3', 'You will give', 'Personal');
  await app.back();
  await app.seesFigure('You will get ৳940.00');
  await app.seesFigure('You will give ৳17,503.00');
});

test('a search finds a customer while the list shows only suppliers', async ({ open }) => {
  const { shop } = await shopWithKarim();
  const app = await open(shop);
  await app.choose('Suppliers');
  await app.sees('Nobody found');
  await app.fill('Search name or phone', 'kar');
  await app.sees('Karim');
});
