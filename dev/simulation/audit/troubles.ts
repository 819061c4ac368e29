import { dayOf, type Instant, shiftDay } from '@jorakhata/domain/calendar';
import assert from 'node:assert/strict';
import { reviewItems } from '@/services/sync/review';
import type { Surroundings } from '../surroundings';
import type { TroubledPhone } from '../troubled-phone';

/** Documents are back-dated by up to two days, from a clock that may be some hours behind. */
const MOST_DAYS_BACK = 3;

const MISDATED = `select id from documents where date not between $1 and $2`;

/** Only bills with no contact, since a linked trade names no unit and counts in the present one. */
const IN_ANOTHER_UNIT = `
  select documents.id from documents
  join document_items as item on (item.owner_id, parent_id) = (documents.owner_id, documents.id)
  join products on (products.owner_id, products.id) = (item.owner_id, product_id)
  where not deleted and contact_id is null and factor = 1000 and item.unit <> products.unit`;

/** No wrong clock, change of unit or passing outage has left a mark on the books. */
export async function auditTroubles(
  { database, clock }: Surroundings,
  start: Instant,
  phones: readonly TroubledPhone[],
): Promise<void> {
  async function expectNone(fault: string, query: string, values: string[] = []): Promise<void> {
    const { rows } = await database.query<{ id: string }>(query, values);
    assert.ok(rows.length === 0, `${fault}: ${rows.map(({ id }) => id).join(', ')}`);
  }
  const days = [shiftDay(dayOf(start), -MOST_DAYS_BACK), shiftDay(dayOf(clock.now), 1)];
  await expectNone('A document has a wrong clock’s date', MISDATED, days);
  await expectNone('A quantity is read in another unit than it was sold in', IN_ANOTHER_UNIT);

  const givenUp = phones.flatMap(({ network }) => [...network.undelivered]);
  assert.deepEqual(givenUp, [], 'A queued call never reached the server');
  for (const { cause, key } of phones.flatMap(({ state }) => reviewItems(state))) {
    const wouldPass = cause === 'tooManyRequests' || cause === 'updateNeeded';
    assert.ok(!wouldPass, `Item ${key} went to review as ${cause}, and not back to the outbox`);
  }
}
