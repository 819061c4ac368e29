import { shiftDay } from '@jorakhata/domain/calendar';
import { ledgerOf } from '@/database/history';
import { changeContact } from '@/services/ledger/contacts';
import { addCustomer, due, enter, link } from '../../test/support/phones';
import { agree, waiting } from '../../test/support/proposals';
import type { Handset } from '../support/handset';
import { BANGLA, expect, expectSynced, LOOKS, newShop, test } from '../support/test';

async function shopWith(...names: string[]) {
  const shop = await newShop();
  const ids = await Promise.all(names.map((name) => addCustomer(shop, name)));
  await shop.sync.once();
  return { shop, ids };
}

async function say(app: Handset, spoken: string) {
  await app.find('button', app.t('ledger.voice.hold')).hover();
  await app.setSwitches({ spoken });
  await app.page.mouse.down();
  await app.sees(app.t('ledger.voice.listening'));
  await expect(app.find('textbox', app.t('ledger.voice.sentence'))).toHaveValue(spoken);
  await app.page.mouse.up();
}

for (const look of LOOKS) {
  test(`check 4: "gave Karim 250 taka" is previewed, and confirming saves it (${look.language})`, async ({
    open,
  }) => {
    const { shop, ids } = await shopWith('Karim');
    const app = await open(shop, look);
    const { t, format } = app;
    await app.tap(t('ledger.byVoice'));
    await app.sees(t('ledger.voice.tipTitle'));
    await app.shot('voice');

    await say(app, look.language === 'en' ? 'gave Karim 250 taka' : 'করিমকে আড়াইশো টাকা দিলাম');
    await app.sees('Karim');
    await expect(app.find('radio', t('ledger.gave'))).toBeChecked();
    await app.sees(format.money(25_000));
    await app.shot('voice-preview');

    await app.tap(t('ledger.voice.confirm'));
    await app.seesFigure(`${t('ledger.youWillGet')} ${format.money(25_000)}`);
    await expectSynced(shop, () => ledgerOf(shop.books, ids[0])).toMatchObject([
      { changePaisa: 25_000, source: 'voice' },
    ]);
  });

  test(`an archived contact, bKash and yesterday are heard, and the entry can be moved (${look.language})`, async ({
    open,
  }) => {
    const { shop, ids } = await shopWith('Jalil', 'Salma');
    await changeContact(shop, ids[0], { archived: true });
    await shop.sync.once();
    const app = await open(shop, { ...look, path: '/voice' });
    const { t, format } = app;
    const today = shop.clock.today();
    const saved = [{ changePaisa: -100_000, mode: 'mobile', date: shiftDay(today, -1) }];

    await say(
      app,
      look.language === 'en'
        ? 'got 1000 from Jalil by bKash yesterday'
        : 'গতকাল জলিল বিকাশে ১০০০ টাকা দিল',
    );
    await expect(app.find('radio', t('ledger.mode.mobile'))).toBeChecked();
    await app.sees(format.day(saved[0].date, today));
    await app.shot('voice-mode-and-day');
    await app.tap(t('ledger.voice.confirm'));
    await expectSynced(shop, () => ledgerOf(shop.books, ids[0])).toMatchObject(saved);

    await app
      .find('button', /./)
      .filter({ hasText: app.money(1000) })
      .first()
      .click();
    await app.tap(t('ledger.entry.move.title'));
    await app.tap(/^Salma/);
    await app.sees(t('ledger.entry.move.edit', { from: 'Jalil' }));
    await app.shot('move-entry');
    await app.tap(t('ledger.entry.move.yes'));
    await app.sees(t('ledger.entry.move.done', { to: 'Salma' }));
    await app.misses(t('ledger.entry.move.title'));
    await expectSynced(shop, () => ledgerOf(shop.books, ids[1])).toMatchObject(saved);
    expect(await ledgerOf(shop.books, ids[0])).toEqual([]);
  });
}

test('nothing can be confirmed until each doubt is answered', async ({ open }) => {
  const app = await open((await shopWith('Sumon', 'Sumon 2', 'Nasir')).shop, { path: '/voice' });
  await say(app, 'gave Bashir 400 taka');
  await app.sees('Nasir');
  await app.sees('Create contact');
  await app.misses('Confirm');

  await say(app, 'gave Sumon 2 thousand taka by bKash on Friday');
  await app.sees('Whom do you mean?');
  await app.tap(/^Sumon(?! 2)/);
  await app.sees('৳2,000.00');
  await app.misses('Confirm');
  await app.shot('voice-which-day');
  await app.tap(/Which day was it/);
  await app.tap('Edit');
  await expect(app.find('textbox', 'Amount')).toHaveValue('2000');
  await expect(app.find('radio', 'Mobile')).toBeChecked();
});

test('an entry that a partner accepted is moved by asking them to reverse it', async ({ open }) => {
  const [{ shop, ids }, supplier] = await Promise.all([shopWith('Salma'), newShop()]);
  const { supplierId } = await link(shop, supplier);
  const id = await agree(shop, supplier, await enter(shop, supplierId, 'gave', 500));
  const app = await open(shop, { path: `/agreed/${id}` });
  await app.tap('Move to another contact');
  await app.tap(/^Salma/);
  await app.sees(/is asked to reverse it/);
  await app.shot('move-accepted-entry');
  await app.tap('Move');
  await expectSynced(shop, () => due(shop, ids[0])).toBe(500);
  await expectSynced(supplier, () => waiting(supplier)).toMatchObject([
    { terms: { kind: 'reversal', correctsId: id } },
  ]);
});

test('close names ask, an unknown one is created, and a missing amount is typed', async ({
  open,
}) => {
  const app = await open((await shopWith('Karim Mia', 'Abdul Karim')).shop, { path: '/voice' });
  await say(app, 'Karim gave me 200');
  await app.sees('Whom do you mean?');
  await app.misses('Confirm');
  await app.shot('voice-close-names');
  await app.tap(/^Abdul Karim/);
  await app.tap('Edit');
  await expect(app.find('textbox', 'Amount')).toHaveValue('200');
  await app.tap('Save');
  await app.seesFigure('You will give ৳200.00');

  await app.tap('Entry by voice');
  await say(app, 'gave Salma some money');
  await app.misses('Confirm');
  await app.shot('voice-unknown-name');
  await app.tap('Create contact');
  await app.tap('Personal');
  await app.tap('Type the amount');
  await app.tap('Save');
  await app.sees('Fill this in.');
  await app.fill('Amount', '75');
  await app.tap('Save');
  await app.seesFigure('You will get ৳75.00');
  await app.sees('Salma');
});

test('a refused microphone is explained, and the typed form is offered', async ({ open }) => {
  const app = await open((await shopWith('Karim')).shop, { ...BANGLA, path: '/voice' });
  await app.sees(app.t('ledger.voice.tipTitle'));
  await app.setSwitches({ denied: ['microphone'] });
  await app.tap(app.t('ledger.voice.hold'));
  await app.sees(app.t('ledger.voice.denied'));
  await app.shot('voice-denied');
  await app.tap(app.t('ledger.voice.typeEntry'));
  await app.tap(/^Karim/);
  await app.sees(app.t('kit.amount'));
});
