import { ledgerOf } from '@/database/history';
import { addCustomer } from '../../test/support/phones';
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
}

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
