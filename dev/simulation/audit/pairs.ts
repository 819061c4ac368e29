import assert from 'node:assert/strict';
import type { Client } from 'pg';
import type { TroubledPhone } from '../troubled-phone';
import { OWED } from './owed';

/** Each side of each link. An ended one counts until a user goes, or a later link takes a ledger over. */
const SIDES = `
  with pairs as (select *, array[inviter_contact_id, invitee_contact_id] as contacts from links where status in ('active', 'ended'))
  select pairs.id as link_id, side.user_id, side.contact, agreed, whole,
    sum(agreed) over pair as agreed_gap,
    case when status = 'active' and is_start_agreed then sum(whole) over pair else 0 end as whole_gap
  from pairs,
    unnest(array[inviter_id, invitee_id], contacts) as side(user_id, contact),
    lateral (
      select coalesce(sum(${OWED}) filter (where link_id = pairs.id), 0)::float8 as agreed,
        coalesce(sum(${OWED}), 0)::float8 as whole
      from documents where owner_id = side.user_id and contact_id = side.contact
    ) as sums
  where status = 'active' or (inviter_id, invitee_id) is not null and not exists (
    select from pairs as later where later.id <> pairs.id and later.updated_at >= pairs.updated_at and later.contacts && pairs.contacts
  )
  window pair as (partition by pairs.id)`;

interface Side {
  link_id: string;
  user_id: string;
  contact: string;
  agreed: number;
  whole: number;
  agreed_gap: number;
  whole_gap: number;
}

/**
 * What each pair agreed cancels out, and once their start is agreed, so do their whole balances.
 * A phone that has just synced shows its side of those figures.
 */
export async function auditPairs(
  database: Client,
  when: string,
  synced: readonly TroubledPhone[],
): Promise<void> {
  const { rows } = await database.query<Side>({ name: 'sides', text: SIDES });
  for (const side of rows) {
    const gap = side.agreed_gap || side.whole_gap;
    assert.ok(gap === 0, `The books of link ${side.link_id} differ by ${gap} paisa ${when}`);

    for (const { state } of synced.filter(({ shop }) => shop.userId === side.user_id)) {
      const shown = state.balances.get(side.contact);
      assert.deepEqual(
        { whole: shown?.balancePaisa ?? 0, agreed: shown?.agreedPaisa?.[side.link_id] ?? 0 },
        { whole: side.whole, agreed: side.agreed },
        `A synced phone shows a wrong balance ${when}`,
      );
    }
  }
}
