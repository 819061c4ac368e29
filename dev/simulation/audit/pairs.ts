import assert from 'node:assert/strict';
import type { Client } from 'pg';

/** What a document adds to a balance, from its raw columns. The product's own sums are not read. */
export const OWED = `case
  when deleted or link_state in ('waiting', 'ordered') then 0
  when kind in ('sale', 'purchaseReturn') then total_paisa - paid_paisa
  when kind in ('purchase', 'saleReturn') then paid_paisa - total_paisa
  when direction = 'gave' then amount_paisa
  when direction = 'got' then -amount_paisa
end`;

const UNMATCHED = `
  select * from (
    select links.id, status, is_start_agreed,
      sum(${OWED}) filter (where link_id = links.id) as agreed_gap,
      sum(${OWED}) as whole_gap
    from links join documents
      on (owner_id, contact_id) in ((inviter_id, inviter_contact_id), (invitee_id, invitee_contact_id))
    where inviter_id = any($1)
    group by links.id
  ) as pairs
  where agreed_gap <> 0 or (status = 'active' and is_start_agreed and whole_gap <> 0)`;

/** What each pair agreed cancels out, and once their start is agreed, so do their whole balances. */
export async function auditPairs(database: Client, userIds: readonly string[]): Promise<void> {
  const { rows } = await database.query({ name: 'unmatched', text: UNMATCHED, values: [userIds] });
  assert.deepEqual(rows, [], `Linked books differ: ${JSON.stringify(rows)}`);
}
