import { RECORD_TYPES } from '@jorakhata/domain/sync/records';
import assert from 'node:assert/strict';
import { checkMatches } from '@/services/matching/checks';
import type { Trader } from '../town';

/** A user's phones hold the same records, with nothing unsent and no link in need of repair. */
export async function auditPhones({ phones }: Trader): Promise<void> {
  for (const type of RECORD_TYPES) {
    const [first = [], second] = await Promise.all(
      phones.map(({ khata }) => khata.books.read.range(type)),
    );
    assert.deepEqual(first, second);
    assert.deepEqual(
      first.filter(([, held]) => held.unsent),
      [],
    );
  }
  for (const phone of phones) {
    phone.hasGoodSignal = true;
    const active = [...phone.state.link.values()].filter(({ status }) => status === 'active');
    assert.deepEqual(
      await checkMatches(phone.khata),
      new Map(active.map(({ id }) => [id, 'confirmed'])),
    );
  }
}
