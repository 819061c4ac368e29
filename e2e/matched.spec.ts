import { addContact } from '@/services/ledger/contacts';
import { unlink } from '@/services/trade/invitations';
import { loss, stockOf } from '../test/counter/counter';
import { cash, enter, link, syncAll, taka } from '../test/support/phones';
import { agree, waiting } from '../test/support/proposals';
import { openWeek } from '../test/trade/week';
import { type Handset, starting } from './support/handset';
import { expect, LOOKS, newShop, test } from './support/test';

const matched = ({ t }: Handset) => starting(t('trade.matching.matched', { when: '.+:..' }));

const seesBalance = (app: Handset, label: 'youWillGet' | 'youWillGive', amount: number) =>
  app.seesFigure(`${app.t(`ledger.${label}`)} ${app.money(amount)}`);

const openWaiting = (app: Handset) => app.tap(new RegExp(app.t('trade.matching.waitingForYou')));

async function send(app: Handset, direction: 'gave' | 'got', amount: string) {
  await app.tap(app.t(`ledger.${direction}`));
  await app.fill(app.t('kit.amount'), amount);
  await app.tap(app.t('ledger.entry.send'));
}

for (const look of LOOKS) {
  test(`a starting balance, a double payment and damaged goods leave both books matched (${look.language})`, async ({
    open,
  }) => {
    const [rahim, haji] = [await newShop(), await newShop('Haji Traders')];
    const week = await openWeek(rahim, haji);
    const [shop, supplier] = await Promise.all([
      open(rahim, look),
      open(haji, { ...look, path: `/contact/${week.shopId}` }),
    ]);
    const { t, format, money } = shop;

    async function bothAgreeOn(debt: number) {
      await seesBalance(shop, 'youWillGive', debt);
      await seesBalance(supplier, 'youWillGet', debt);
      for (const app of [shop, supplier]) await app.sees(matched(app));
    }

    await test.step('the starting balance', async () => {
      await shop.sees(t('trade.matching.notAgreed'));
      await shop.tap(/^Haji Traders/);
      await seesBalance(shop, 'youWillGive', 17_500);
      await shop.sees(t('trade.matching.part.notAgreed'));
      await shop.shot('ledger-not-agreed');
      await shop.tap(starting(t('trade.matching.start.banner')));
      await shop.sees(t('trade.matching.start.onlyTheirs'));
      await shop.sees(money(1200));
      await shop.shot('starting-balance');
      await shop.fill(t('kit.amount'), format.digits(18_000));
      await shop.tap(t('trade.matching.start.send'));

      await openWaiting(supplier);
      await supplier.sees(t('trade.matching.start.onlyMine'));
      await supplier.shot('starting-balance-offered');
      await supplier.tap(t('trade.accept'));
      await supplier.back();
      await bothAgreeOn(18_000);
    });

    await agree(rahim, haji, await week.order());
    await bothAgreeOn(36_680);

    await test.step('one payment that both record', async () => {
      await supplier.setOffline(true);
      await send(supplier, 'got', '5000');
      await supplier.sees(t('trade.matching.ifAcceptedGet', { amount: money(31_680) }));
      await expect(supplier.find('button', t('kit.notSynced'))).toBeVisible();
      await supplier.shot('ledger-not-synced');
      await send(shop, 'gave', '5000');
      await shop.sees(t('trade.matching.waitingFor', { name: 'Haji Traders' }));
      await shop.shot('ledger-waiting');
      await supplier.setOffline(false);

      await supplier.sees(t('trade.concern.duplicate'));
      await supplier.shot('ledger-twice');
      await openWaiting(supplier);
      await supplier.sees(t('trade.matching.duplicate.title'));
      await supplier.shot('duplicate-at-accept');
      await supplier.tap(t('trade.matching.duplicate.same'));
      await supplier.back();
      await bothAgreeOn(31_680);
    });

    await test.step('two damaged bottles', async () => {
      await shop.tap(starting(t('ledger.kind.purchase')));
      await shop.sees(t('trade.matching.acceptedBy', { name: 'Haji Traders' }));
      await shop.tap(t('trade.matching.correct.title'));
      await shop.shot('correct-this');
      await shop.tap(starting(t('trade.matching.correct.goods')));
      await shop
        .find('button', t('kit.more', { name: 'Soybean oil 1 L' }))
        .click({ clickCount: 2 });
      await shop.choose(t('counter.reason.damaged'));
      await shop.tap(t('ledger.entry.send'));

      await openWaiting(supplier);
      await supplier.tap(t('trade.accept'));
      await supplier.back();
      await shop.sees(t('trade.matching.corrects'));
      await shop.shot('correction-agreed');
      await shop.back();
      await shop.text(t('trade.matching.corrections')).scrollIntoViewIfNeeded();
      await shop.shot('bill-corrected');
      await shop.back();
      await bothAgreeOn(31_340);
    });

    await shop.shot('ledger-matched');
    await shop.tap(matched(shop));
    await shop.seesFigure(starting(`${t('trade.matching.theirBook')} ${money(31_340)}`));
    await shop.shot('match-proof');
    await shop.tap(t('kit.close'));
    await shop.back();
    await shop.sees(t('ledger.todaysProfit'));
    await shop.sees(matched(shop));
    await shop.shot('home-matched');

    await syncAll(rahim, haji);
    expect([cash(rahim), stockOf(rahim, week.mine.oil)]).toEqual([5000, 22]);
    expect([cash(haji), stockOf(haji, week.theirs.oil), loss(haji)]).toEqual([25_000, 216, 320]);
  });
}

for (const look of LOOKS) {
  test(`a payment is found to be the same at entry, corrected, and taken back (${look.language})`, async ({
    open,
  }) => {
    const [rahim, haji] = [await newShop(), await newShop('Haji Traders')];
    const { supplierId, shopId } = await link(rahim, haji);
    await enter(haji, shopId, 'got', 5000, { mode: 'mobile', reference: '8N7A6D5Q' });
    await haji.sync.once();
    const shop = await open(rahim, { ...look, path: `/contact/${supplierId}` });
    const { t } = shop;

    async function supplierAccepts() {
      await shop.sees(t('trade.matching.waitingFor', { name: 'Haji Traders' }));
      await haji.sync.once();
      await agree(rahim, haji, waiting(haji)[0].id);
    }

    await send(shop, 'gave', '5000');
    await shop.sees(t('trade.matching.duplicate.title'));
    await shop.shot('duplicate-at-entry');
    await shop.tap(t('kit.close'));
    await shop.tap(t('ledger.entry.send'));
    await shop.tap(t('trade.matching.duplicate.same'));
    await shop.sees(matched(shop));
    await seesBalance(shop, 'youWillGet', 5000);

    await shop.tap(/8N7A6D5Q/);
    await shop.sees(t('trade.matching.recordedBy', { name: 'Haji Traders' }));
    await shop.shot('agreed-record');
    await shop.tap(t('trade.matching.correct.title'));
    await shop.tap(starting(t('trade.matching.correct.rewrite')));
    await shop.tap(t('ledger.entry.send'));
    await shop.sees(t('trade.matching.correct.unchanged'));
    await shop.fill(t('kit.amount'), '500');
    await shop.shot('correct-entry');
    await shop.tap(t('ledger.entry.send'));
    await supplierAccepts();

    await shop.tap(starting(`${t('ledger.kind.correction')}.*${shop.money(4500)}`));
    await shop.sees(t('trade.matching.corrects'));
    await shop.shot('entry-correction');
    await shop.back();
    await shop.tap(t('trade.matching.correct.title'));
    await shop.tap(starting(t('trade.matching.correct.reverse')));
    await shop.fill(t('trade.matching.correct.why'), 'The SMS says 5,000');
    await shop.shot('reversal');
    await shop.tap(t('trade.matching.correct.send'));
    await supplierAccepts();
    await shop.sees(t('trade.matching.reversed'));
    await shop.shot('reversed-record');

    await shop.back();
    await shop.seesFigure(`${t('ledger.settled')} ${shop.money(0)}`);
    await shop.sees(matched(shop));
    await shop.shot('ledger-reversed');
  });
}

test('"separate" keeps both payments, and after unlinking an agreed entry is still read-only', async ({
  open,
}) => {
  const [rahim, haji] = [await newShop(), await newShop('Haji Traders')];
  const name = 'Messrs Haji Mohammad Abdur Rahman and Sons';
  const old = { amountPaisa: taka(12_345_678.9) };
  const supplierId = await addContact(
    rahim,
    { name, phone: haji.phone, type: 'supplier' },
    { ...old, direction: 'got' },
  );
  const shopId = await addContact(
    haji,
    { name: 'Rahim', type: 'customer' },
    { ...old, direction: 'gave' },
  );
  const { linkId } = await link(rahim, haji, { supplierId, shopId });
  await enter(rahim, supplierId, 'gave', 10_000_000, { mode: 'cash' });
  await enter(haji, shopId, 'got', 10_000_000, { mode: 'cash' });
  await syncAll(rahim, haji);
  const shop = await open(rahim, { width: 320, path: `/contact/${supplierId}` });
  const { t } = shop;

  await shop.sees(t('trade.concern.duplicate'));
  await shop.shot('ledger-crores');
  await openWaiting(shop);
  await shop.sees(t('trade.matching.duplicate.title'));
  await shop.shot('duplicate-crores');
  await shop.tap(t('trade.matching.duplicate.separate'));
  await shop.tap(t('trade.accept'));
  await shop.back();
  await seesBalance(shop, 'youWillGive', 2_345_678.9);

  await unlink(haji, linkId);
  await haji.sync.once();
  await seesBalance(shop, 'youWillGet', 7_654_321.1);
  await expect(shop.find('button', t('trade.link.title'))).toBeVisible();
  await shop.shot('ledger-unlinked');
  await shop.tap(starting(t('ledger.opening')));
  await shop.sees(t('trade.matching.frozen'));
  await shop.sees(t('trade.matching.unlinked'));
  await shop.shot('record-unlinked');
});
