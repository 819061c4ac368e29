import { shiftDay } from '@jorakhata/domain/calendar';
import type { CorrectedDocument } from '@jorakhata/domain/trade/corrections';
import { DUPLICATE_WINDOW_DAYS } from '@jorakhata/domain/trade/duplicates';
import type { Terms } from '@jorakhata/domain/trade/terms';
import { findTwinBill } from '@jorakhata/domain/trade/twin-bill';
import type { Books } from '@/database/books';
import { correctionsOf, documentsById } from '@/database/history';
import type { DaybookList } from '@/database/indexes/days';
import { idAfterDay } from '@/database/tables';

/** The user's own bill that a partner's return from a private bill would take its goods off. */
export function readTwinBill(
  books: Books,
  terms: Terms,
  contactId: string,
): Promise<CorrectedDocument | undefined> {
  return findTwinBill(terms, contactId, {
    async billsNear(day, kind) {
      const list: DaybookList = kind === 'sale' ? `to ${contactId}` : 'purchases';
      const rows = await books.read.range('daybook', {
        prefix: `${list}/`,
        from: shiftDay(day, -DUPLICATE_WINDOW_DAYS),
        before: shiftDay(day, DUPLICATE_WINDOW_DAYS + 1),
      });
      return documentsById(
        books,
        rows.map(([key]) => idAfterDay(key)),
      );
    },
    withCorrections: async (original) => ({
      original,
      corrections: await correctionsOf(books, original.id),
    }),
  });
}
