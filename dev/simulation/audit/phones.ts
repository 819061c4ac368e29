import { RECORD_TYPES } from '@jorakhata/domain/sync/records';
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { checkMatches } from '@/services/trade/match-checks';
import type { Trader } from '../town';

/** A user's phones hold the same records, with nothing unsent and no link in need of repair. */
export async function auditPhones({ phones }: Trader): Promise<void> {
  for (const type of RECORD_TYPES) {
    const first = new Map(await phones[0].shop.books.read.range(type));
    for (const { shop } of phones.slice(1)) {
      const other = new Map(await shop.books.read.range(type));
      for (const [id, { unsent }] of new Map([...first, ...other])) {
        assert.ok(!unsent, `A phone never settled ${type} ${id}`);
        assert.ok(
          isDeepStrictEqual(first.get(id), other.get(id)),
          `A user’s phones differ on ${type} ${id}`,
        );
      }
    }
  }
  for (const phone of phones) {
    const active = [...phone.state.link.values()].filter(({ status }) => status === 'active');
    assert.deepEqual(
      await checkMatches(phone.shop),
      new Map(active.map(({ id }) => [id, 'confirmed'])),
      'The match check did not confirm a phone’s copy',
    );
  }
}
