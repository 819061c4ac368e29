import assert from 'node:assert/strict';
import type { Client } from 'pg';
import { reviewItems } from '@/services/review';
import { markOf } from '../save-log';
import type { Trader } from '../town';

const MARKED = `
  select note as mark, deleted as is_void, coalesce(status in ('rejected', 'cancelled'), false) as is_closed
  from documents left join proposals using (id) where owner_id = $1
  union all select sku, false, false from products where owner_id = $1
  union all select name, false, false from contacts where owner_id = $1`;

interface Marked {
  mark: string;
  is_void: boolean;
  is_closed: boolean;
}

/** Each save that was reported as done is in the books once, or is up for review. */
export async function auditSaves(
  database: Client,
  { userId, phones, saves }: Trader,
): Promise<void> {
  const { rows } = await database.query<Marked>(MARKED, [userId]);
  const inReview = phones
    .flatMap(({ state }) => reviewItems(state))
    .map(({ change }) => markOf(change?.record));

  for (const [mark, { isVoid }] of saves.expected) {
    // A proposal that was turned down or merged stays in its author's books as a void.
    const copies = rows.filter(
      (row) => row.mark === mark && (row.is_void === isVoid || row.is_closed),
    );
    assert.ok(copies.length <= 1, `Save ${mark} is in the books ${copies.length} times`);
    assert.ok(copies.length === 1 || inReview.includes(mark), `Save ${mark} was lost`);
  }
}
