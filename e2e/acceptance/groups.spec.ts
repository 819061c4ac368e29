import { saveProfile } from '@/services/account/profile';
import { createGroup } from '@/services/groups/groups';
import { revokeMemberAccess } from '@/services/groups/members';
import { groupOn, messOf, settle, spend } from '../../test/groups/mess';
import { syncAll } from '../../test/support/phones';
import type { Handset } from '../support/handset';
import { BANGLA, expect, LOOKS, newShop, test } from '../support/test';

const transfers = (app: Handset) =>
  app.find('button', new RegExp(`→.*${app.t('groups.recordSettlement')}`));

for (const look of LOOKS) {
  test(`check 9: A pays ৳300 for three, so B and C each owe A ৳100 (${look.language})`, async ({
    open,
  }) => {
    const [a, b, c] =
      look.language === 'en' ? ['Anis', 'Babul', 'Chandan'] : ['আনিস', 'বাবুল', 'চন্দন কুমার চক্রবর্তী'];
    const user = await newShop();
    await saveProfile(user, { name: a });
    await user.sync.once();
    const app = await open(user, { ...look, path: '/groups' });
    const { t, format } = app;
    const owesHundred = (name) => new RegExp(`^${name} → ${a}.*${format.money(10_000)}$`);
    await app.sees(t('groups.emptyTitle'));
    await app.shot('groups-empty');

    await app.tap(t('groups.new'));
    await app.fill(t('groups.name'), 'Green Road mess');
    await app.fill(t('groups.memberNumber', { number: 2 }), b);
    await app.fill(t('groups.memberNumber', { number: 3 }), a);
    await app.tap(t('kit.save'));
    await app.sees(t('groups.nameTaken'));
    await app.fill(t('groups.memberNumber', { number: 3 }), c);
    await app.shot('group-new');
    await app.tap(t('kit.save'));

    await app.tap(t('groups.addExpense'));
    await app.fill(t('kit.amount'), format.digits(300));
    await app.shot('group-expense');
    await app.tap(t('kit.save'));
    await expect(transfers(app)).toHaveText([owesHundred(b), owesHundred(c)]);
    await app.shot('group');

    await transfers(app).first().click();
    await app.sees(t('groups.receiver'));
    await app.shot('group-settlement');
    await app.tap(t('kit.save'));
    await expect(transfers(app)).toHaveText([owesHundred(c)]);
    await app.choose(t('groups.expenses'));
    await app.sees(t('groups.settlement'));
    await app.shot('group-expenses');

    await app.choose(t('groups.balances'));
    await app.tap(t('groups.addMember'));
    await app.fill(t('groups.invitePhone'), user.phone);
    await app.sees(t('groups.phoneTaken', { name: a }));
    await app.fill(t('ledger.contact.name'), b);
    await app.sees(t('groups.nameTaken'));
    await app.shot('group-member');
  });
}

test('an invited member joins, splits a bill by amount offline, and the founder edits and deletes it', async ({
  open,
}) => {
  const [founder, friend] = [await newShop(), await newShop()];
  const groupId = await createGroup(founder, 'Family', ['Babul', 'Chandan']);
  await founder.sync.once();
  const a = await open(founder, { path: `/group/${groupId}` });
  await a.tap(/^Babul/);
  await a.fill('Invite by phone (optional)', friend.phone);
  await a.tap('Save');
  await a.sees('Invited');

  const b = await open(friend, { ...BANGLA, path: '/groups' });
  const { t } = b;
  await b.sees('Family');
  await b.shot('group-invitation');
  const declined = b.page.waitForResponse(/\/decline$/);
  await b.tap(t('groups.decline'));
  await declined;
  await a.tap(/^Babul/);
  await a.tap('Invite again');
  await a.shot('group-invite-again');
  await a.back();
  await b.tap(t('groups.join'));
  await b.tap(/^Family/);
  await b.setOffline(true);
  await b.tap(t('groups.addExpense'));
  await b.fill(t('kit.amount'), '100');
  await b.fill(t('groups.whatFor'), 'Tea');
  await b.choose(t('groups.custom'));
  for (const name of ['Owner', 'Babul', 'Chandan']) await b.fill(name, '33.33');
  await b.tap(t('kit.save'));
  await b.sees(t('groups.leftToAssign', { amount: '৳০.০১' }));
  await b.shot('group-custom-split');
  await b.fill('Owner', '33.34');
  await b.tap(t('kit.save'));
  await b.seesFigure('পাবো ৳৬৬.৬৭');
  await b.setOffline(false);
  await b.back();
  await b.shot('groups');

  await a.seesFigure('You will give ৳33.34');
  await a.choose('Expenses');
  await a.tap(/^Tea/);
  await a.choose('Equally');
  await a.find('checkbox', /^Chandan/).click();
  await a.tap('Save');
  await b.sees('৳৫০.০০');
  await a.tap(/^Tea/);
  await a.tap('Delete');
  await a.sees('Delete this for everyone?');
  await a.tap('Delete');
  await a.sees('No expenses yet');
  await b.sees(t('ledger.settled'));
});

test('a member restores an edit that lost, renames the group and leaves it', async ({ open }) => {
  const { a, b, groupId } = await messOf({ shop: newShop });
  const { id } = await spend(a, groupId, 300);
  await syncAll(a, b);
  await spend(a, groupId, 99_999_999, id);
  await a.sync.once();
  await spend(b, groupId, 360, id);
  await b.sync.once();

  const app = await open(a, { path: `/group/${groupId}`, width: 320 });
  await app.tap(/Two phones changed one expense/);
  await app.tap(/Not counted/);
  await app.shot('group-lost-copy');
  await app.tap(/^Use this copy instead/);
  await app.seesFigure('You will get ৳6,66,66,666.00');
  await app.choose('Balances');
  await app.shot('group-crores');

  await app.tap('More actions');
  await app.tap('Rename group');
  await app.fill('Group name', 'Old mess');
  await app.tap('Save');
  await app.tap('More actions');
  await app.tap('Leave group');
  await app.sees('Leave this group?');
  await app.tap('Leave group');
  await expect(async () => {
    await b.sync.once();
    const { group, members } = groupOn(b, groupId);
    expect([group.name, members[0].status]).toEqual(['Old mess', 'named']);
  }).toPass();
});

for (const look of LOOKS) {
  test(`a settlement that two members recorded is asked about (${look.language})`, async ({
    open,
  }) => {
    const { a, b, groupId, ids } = await messOf({ shop: newShop });
    await spend(a, groupId, 300);
    for (const phone of [a, b]) await settle(phone, groupId, ids[1], ids[0], 100);
    for (const half of [50, 50]) await settle(b, groupId, ids[2], ids[0], half);
    await syncAll(a, b);

    const app = await open(a, { ...look, path: '/groups' });
    const { t } = app;
    await app.tap(/Green Road mess/);
    await app.tap(new RegExp(t('sync.open')));
    await app.shot('group-double');
    await app.tap(new RegExp(t('trade.matching.duplicate.separate')));
    await app.tap(new RegExp(`Babul.*${t('sync.open')}`));
    await app.tap(new RegExp(t('trade.matching.duplicate.same')));
    await app.sees(t('groups.allSettled'));
  });
}

test('a member who is shut out while offline is told why their expense was refused', async ({
  open,
}) => {
  const { a, b, groupId } = await messOf({ shop: newShop });
  const app = await open(b, { path: `/group/${groupId}` });
  await app.tap('Add expense');
  await app.setOffline(true);
  await app.fill('Amount', '1250');
  await app.tap('Save');
  await revokeMemberAccess(a, groupOn(a, groupId).members[1]);
  await a.sync.once();

  await app.setOffline(false);
  await app.sees('You are not in this group');
  await app.back();
  await app.tap(/Review$/);
  await app.sees(/^You are no longer in this group/);
  await app.sees('৳1,250.00');
  await app.shot('group-refused');
});
