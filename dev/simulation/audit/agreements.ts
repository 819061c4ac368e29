import assert from 'node:assert/strict';
import type { Client } from 'pg';
import { OWED } from './owed';

/** A proposal's terms under the names of a document's columns. */
const AS_PROPOSED = `
  select false as deleted, 'accepted' as link_state, replace(terms->>'kind', 'order', 'purchase') as kind,
    (terms->'totalPaisa')::bigint as total_paisa, (terms->'paidPaisa')::bigint as paid_paisa,
    (terms->'amountPaisa')::bigint as amount_paisa, terms->>'direction' as direction, null::bigint as posted_paisa`;

/** Each fault, with the query that finds it. Sums alone would hide two faults that cancel out. */
const FAULTS = {
  'An accepted proposal is not in a book as it was proposed': `
    select id from proposals, lateral (values (author_id, 1), (receiver_id, -1)) as side(user_id, sign)
    where status = 'accepted' and kind <> 'startingBalance' and user_id is not null
      and sign * (select ${OWED} from (${AS_PROPOSED}) as proposed) is distinct from (
        select ${OWED} from documents
        where (owner_id, documents.id) = (user_id, proposals.id) and link_state = 'accepted' and not deleted
      )`,
  'The two copies of a record differ in day, payment or reversal': `
    select id from documents where link_state = 'accepted' group by id, corrected_by_id
    having count(distinct (date, coalesce(paid_paisa, 0), reversed_by_id)) > 1`,
  'The two copies of a record that only one side wrote differ in the way of paying': `
    select id from documents join proposals using (id)
    where link_state = 'accepted' and not coalesce(duplicates @> '[{"state": "merged"}]', false)
    group by id, corrected_by_id having count(distinct replace(mode, 'credit', 'none')) > 1`,
  'A document’s state differs from its proposal’s': `
    select id from documents left join proposals using (id)
    where not deleted and case link_state
      when 'accepted' then status is distinct from 'accepted'
      else coalesce(link_state in ('waiting', 'ordered'), false) <> coalesce(status in ('sent', 'changeRequested'), false)
    end`,
  'A partner’s goods were bought and matched to no product': `
    select id from documents join document_items as item on (item.owner_id, parent_id) = (documents.owner_id, id)
    where kind = 'purchase' and link_state = 'accepted' and partner_item is not null and product_id is null`,
  'Two phones sent the same goods of an order, each unaware of the other': `
    with sent as (
      select documents.*, item.name from documents
      join document_items as item on (item.owner_id, parent_id) = (documents.owner_id, id)
      where known_delivery_ids is not null and not deleted and reversed_by_id is null
    )
    select first.id from sent as first join sent as second using (owner_id, order_id, name)
    where first.id < second.id
      and first.id <> all(second.known_delivery_ids) and second.id <> all(first.known_delivery_ids)`,
  'Agreed returns come to more than their bill': `
    select bill.id from documents as bill join documents as back
      on (back.owner_id, back.contact_id, back.corrects_id) = (bill.owner_id, bill.contact_id, bill.id)
    where back.kind like '%Return' and back.link_state = 'accepted' and back.reversed_by_id is null
    group by bill.owner_id, bill.id having sum(back.total_paisa) > bill.total_paisa`,
};

export async function auditAgreements(database: Client): Promise<void> {
  for (const [fault, query] of Object.entries(FAULTS)) {
    const { rows } = await database.query<{ id: string }>(query);
    assert.ok(rows.length === 0, `${fault}: ${rows.map(({ id }) => id).join(', ')}`);
  }
}
