import { Client } from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openInvitations } from '@/services/trade/invitations';
import { openMarket } from '../support/market';
import { freshNumber, inviteNumber, stateOf } from '../support/phones';

const market = openMarket();

test('an invitation that is being sent during a first sign-in still arrives', async () => {
  const [shop, phone] = [await market.shop(), freshNumber()];
  await inviteNumber(shop, phone);

  const admin = new Client(market.database.url);
  await admin.connect();
  onTestFinished(() => admin.end());
  const blocked = `select from pg_locks join pg_database on oid = database
    where datname = current_database() and not granted`;
  const untilBlocked = (count) =>
    expect.poll(async () => (await admin.query(blocked)).rowCount).toBe(count);

  // The invitation has found no account, and is held up just before it is stored.
  await admin.query('begin; lock links in share mode');
  const inviting = shop.sync.once();
  await untilBlocked(1);
  const signingIn = market.phoneOf({ phone });
  await untilBlocked(2);
  await admin.query('commit');

  await inviting;
  expect(openInvitations(stateOf(await signingIn), 'invitee')).toHaveLength(1);
});
