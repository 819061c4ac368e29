import { expect, newShop, test } from './support/test';

test('a number that a search did not find becomes the new contact’s phone', async ({ open }) => {
  const app = await open(await newShop());
  await app.fill('Search name or phone', '01712345678');
  await app.tap('New contact');
  await expect(app.find('textbox', 'Phone (optional)')).toHaveValue('01712345678');
  await expect(app.find('textbox', 'Name')).toHaveValue('');
});
