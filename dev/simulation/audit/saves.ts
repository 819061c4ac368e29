import assert from 'node:assert/strict';
import type { Client } from 'pg';
import { reviewItems } from '@/services/sync/review';
import { tagOf } from '../save-log';
import type { Trader } from '../town';

/**
 * A proposal that was turned down or merged rightly ends as a void. An unlink voids no payment or delivery.
 * A merge voids an accepted record by reversing it, and gives its note to the one that stays.
 */
const TAGGED = `
  select note as tag, deleted or reversed_by_id is not null and exists (
    select from proposal_events where proposal_id = documents.id and action = 'merge'
  ) as is_void, exists (
    select from proposal_events join proposals on proposals.id = proposal_id
    where proposal_id = documents.id and (
      action in ('reject', 'cancel', 'merge', 'outdate') or action = 'unlink' and proposals.kind in ('order', 'reversal')
    )
  ) as is_closed
  from documents where owner_id = $1
  union all select note, deleted, false from group_expenses
  union all select sku, false, false from products where owner_id = $1
  union all select name, false, false from contacts where owner_id = $1`;

interface Tagged {
  tag: string;
  is_void: boolean;
  is_closed: boolean;
}

/** Each save that was reported as done is in the books once, or is up for review. */
export async function auditSaves(
  database: Client,
  { userId, phones, saves }: Trader,
): Promise<void> {
  const { rows } = await database.query<Tagged>(TAGGED, [userId]);
  const inReview = phones
    .flatMap(({ state }) => reviewItems(state))
    .map(({ change }) => tagOf(change?.record));

  for (const [tag, { isVoid }] of saves.expected) {
    const tagged = rows.filter((row) => row.tag === tag);
    const copies = tagged.filter((row) => row.is_void === isVoid).length;
    const isAccountedFor = tagged.some((row) => row.is_closed) || inReview.includes(tag);
    assert.ok(copies <= 1, `Save ${tag} is in the books ${copies} times`);
    assert.ok(copies === 1 || isAccountedFor, `Save ${tag} was lost`);
  }
}
