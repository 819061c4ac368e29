import { whatWaits } from '@jorakhata/domain/ledger/what-waits';
import { expect, test } from 'vitest';
import { saveProfile } from '@/services/account/profile';
import { planCollectionAlerts } from '@/services/ledger/collection-alerts';
import { changeContact } from '@/services/ledger/contacts';
import { acceptProposal, rejectProposal } from '@/services/trade/answers';
import { unlink } from '@/services/trade/invitations';
import { localLinkFigures } from '@/services/trade/match-checks';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
import { publish, visit } from '../ledger/sharing';
import { openMarket } from '../support/market';
import { addCustomer, enter, refusalCodes, stateOf, syncAll, taka } from '../support/phones';
import { agree, documentOn, proposalOn, waiting } from '../support/proposals';
import { correct, record } from './bills';
import { MATCHED, partners, say, saySame, strangers } from './pair';

const market = openMarket();

test('what waits is named from the contact’s side, with the balance that it would leave', async () => {
  const { shop, supplier, shopId, linkId, purchase, sync } = await partners(market);
  const said = (phone, language) =>
    whatWaits(language, localLinkFigures(stateOf(phone), linkId), waiting(phone));
  await agree(shop, supplier, await record(shop, purchase()));
  expect(said(supplier, 'en')).toBeUndefined();

  await enter(supplier, shopId, 'got', 5000, { mode: 'cash' });
  await changeContact(supplier, shopId, { collectionDate: '2099-01-01' });
  await sync();
  expect(said(supplier, 'en')).toBe(
    'Waiting to be accepted, and not counted yet: you paid ৳5,000.00. If accepted, your due is ৳1,800.00.',
  );
  expect(said(shop, 'bn')).toMatch(/আপনি পেয়েছেন ৳৫,০০০.০০। রাজি হলে আপনি পাবেন ৳১,৮০০.০০।$/);
  expect(planCollectionAlerts(supplier).upcoming).toMatchObject([{ leftPaisa: taka(1800) }]);

  for (const amount of [300, 400, 500, 600]) await enter(supplier, shopId, 'got', amount);
  await sync();
  expect(said(supplier, 'en')).toMatch(/, and 2 more\. If accepted, nothing is due\.$/);
});

test('an ex-partner cannot read a name that was changed after the unlink', async () => {
  const { shop, supplier, linkId, sync } = await partners(market);
  await unlink(shop, linkId);
  await sync();
  await saveProfile(shop, { businessName: 'Notun Store' });
  await saveProfile(supplier, { businessName: 'Notun Traders' });
  await sync();
  const restored = async (phone) => (await market.call(phone, 'GET', '/sync/pull?since=0')).text;
  expect(await restored(shop)).not.toContain('Notun Traders');
  expect(await restored(supplier)).not.toContain('Notun Store');
});

test('a page that an ex-partner already has keeps the old name, and one sent later has the new', async () => {
  const { shop, supplier, shopId, linkId, sale, sync } = await partners(market);
  const documentId = await agree(supplier, shop, await record(supplier, sale()));
  const subjects = [{ contactId: shopId }, { contactId: shopId, documentId }];
  const karims = await publish(supplier, { contactId: await addCustomer(supplier) });
  const earlier = [await publish(supplier, subjects[0]), await publish(supplier, subjects[1])];
  await unlink(shop, linkId).then(sync);
  await saveProfile(supplier, { businessName: 'Notun Traders', address: 'Notun Bazar' });
  const later = await publish(supplier, subjects[0]);

  for (const address of earlier) {
    const { source, words } = await visit(address);
    expect(words).toMatch(/^Haji Traders .*৳6,800.00/);
    expect(source).not.toContain('Notun');
  }
  for (const address of [karims, later])
    expect((await visit(address)).words).toMatch(/^Notun Traders/);
});

test('a private bill that was written twice says so, and another phone’s edit cannot bring it back', async () => {
  const { shop, supplier, purchase, sale, link, sync, debts } = await strangers(market);
  const bought = await record(shop, purchase());
  await link();
  const second = await market.phoneOf(shop);
  const sold = await record(supplier, sale());
  await sync();
  await saySame(shop, sold).then(sync);
  await record(second, { ...(await documentOn(second, bought)), note: 'By van' });
  await syncAll(second, shop);
  expect(await documentOn(shop, bought)).toMatchObject({ deleted: true, mergedIntoId: sold });
  expect([debts(), refusalCodes(second)]).toEqual([[6800, 6800], ['linkedRecord']]);
});

test.for(['answers', 'corrects it'])(
  'neither badge says Matched until the owner of a private lookalike %s',
  async (ending) => {
    const { shop, supplier, supplierId, shopId, link, sync, badges } = await strangers(market);
    const gave = await enter(shop, supplierId, 'gave', 1000, { mode: 'cash' });
    await agree(shop, supplier, await proposeStartingBalance(shop, await link(), taka(1000)));
    const got = await agree(
      supplier,
      shop,
      await enter(supplier, shopId, 'got', 1000, { mode: 'cash' }),
    );
    expect(await badges()).toEqual(['maybeDoubled', 'maybeDoubled']);
    expect((await proposalOn(supplier, got)).duplicates).toBeUndefined();

    if (ending === 'answers') await say(shop, got, 'separate').then(sync);
    else await agree(shop, supplier, await correct(shop, gave, { amountPaisa: taka(100) }));
    expect(await badges()).toEqual(MATCHED);
  },
);

test.each([
  ['accepts it', acceptProposal, false],
  ['rejects it', rejectProposal, false],
  ['accepts it on another phone', acceptProposal, true],
])('a refused acceptance leaves review once the user %s', async (_, answer, isElsewhere) => {
  const { shop, supplier, supplierId, sync } = await partners(market);
  const id = await enter(shop, supplierId, 'gave', 500);
  await sync();
  await acceptProposal(supplier, await proposalOn(supplier, id));
  await enter(shop, supplierId, 'gave', 600, { id });
  await sync();
  expect(refusalCodes(supplier)).toEqual(['stale']);

  const phone = isElsewhere ? await market.phoneOf(supplier) : supplier;
  await answer(phone, await proposalOn(phone, id));
  await syncAll(phone, supplier);
  expect(refusalCodes(supplier)).toEqual([]);
});
