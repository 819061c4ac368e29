import { shiftDay } from '@jorakhata/domain/calendar';
import type { CorrectedDocument } from '@jorakhata/domain/trade/corrections';
import { DUPLICATE_WINDOW_DAYS } from '@jorakhata/domain/trade/duplicates';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { findTwin } from '@jorakhata/domain/trade/twins';
import type { Books } from '@/database/books';
import { correctionsOf, documentsById } from '@/database/history';
import type { DaybookList } from '@/database/indexes/days';
import { idAfterDay } from '@/database/tables';

/** The user's own record that a partner's return or correction of a private one would go onto. */
export function readTwin(
  books: Books,
  terms: Terms,
  contactId: string,
): Promise<CorrectedDocument | undefined> {
  return findTwin(terms, contactId, {
    async recordsNear(day, kind) {
      const from = shiftDay(day, -DUPLICATE_WINDOW_DAYS);
      const before = shiftDay(day, DUPLICATE_WINDOW_DAYS + 1);
      // A bill that was paid in full has no row in the ledger.
      const list: DaybookList = kind === 'sale' ? `to ${contactId}` : 'purchases';
      const rows = await (kind === 'entry'
        ? books.read.range('ledger', { prefix: `${contactId}/`, from, before })
        : books.read.range('daybook', { prefix: `${list}/`, from, before }));
      return documentsById(
        books,
        rows.map(([key]) => idAfterDay(key)),
      );
    },
    withCorrections: async (id) => ({
      original: await books.read.get('document', id),
      corrections: await correctionsOf(books, id),
    }),
  });
}
