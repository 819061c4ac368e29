import { newProduct } from '../test/counter/counter';
import { addCustomer } from '../test/support/phones';
import { LOOKS, newShop, test } from './support/test';

for (const look of LOOKS) {
  test(`a contact is found in the other script, and a double is warned of (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    await addCustomer(shop, 'Karim');
    await addCustomer(shop, 'Salma');
    await shop.sync.once();
    const app = await open(shop, look);
    const { t } = app;
    await app.sees('Salma');
    await app.page.getByLabel(t('ledger.search'), { exact: true }).fill('করিম');
    await app.misses('Salma');
    await app.sees('Karim');

    await app.tap(t('ledger.contact.add'));
    await app.fill(t('ledger.contact.name'), 'করিম ভাই');
    await app.sees(t('ledger.contact.sameName', { name: 'Karim' }));
    await app.shot('double-contact');
  });

  test(`a product is found in the other script, and a double is warned of (${look.language})`, async ({
    open,
  }) => {
    const shop = await newShop();
    const oil = 'তীর সরিষার তেল ৫০০ মিলি';
    await newProduct(shop, oil, { price: 160 });
    await newProduct(shop, 'মোটা চাল', { price: 55 });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/products' });
    const { t } = app;
    await app.sees(oil);
    await app.page.getByLabel(t('stock.search'), { exact: true }).fill('chal');
    await app.misses(oil);
    await app.sees('মোটা চাল');

    await app.tap(t('stock.add'));
    const warning = t('stock.form.sameName', { name: oil });
    await app.fill(t('stock.form.name'), 'Teer Mustard Oil 500 ml');
    await app.sees(warning);
    await app.shot('double-product');
    await app.fill(t('stock.form.name'), 'Teer Mustard Oil 1 L');
    await app.misses(warning);
  });
}
