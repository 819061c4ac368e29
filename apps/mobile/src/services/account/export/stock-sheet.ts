import { dayOf } from '@jorakhata/domain/calendar';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import { applyChange, costOf, NO_STOCK, type StockLevel } from '@jorakhata/domain/stock/level';
import { compareText } from '@jorakhata/domain/text/order';
import { contactCell } from './document-cells';
import { sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, mapBatches, quantityCell, type Worksheet } from './worksheet';

export function stockSheet(books: Snapshot): Worksheet {
  const { state, terms, format } = books;
  const levels = new Map<string, StockLevel>();
  const moves = mapBatches(books.days(), ({ day, documents }) =>
    documents
      .flatMap((document) => effectsOf(document).stockMoves.map((move) => ({ ...move, document })))
      .filter(({ occurredAt }) => dayOf(occurredAt) === day)
      .sort((a, b) => a.occurredAt - b.occurredAt || compareText(a.id, b.id))
      .map(({ productId, change, document }) => {
        const before = levels.get(productId) ?? NO_STOCK;
        const after = applyChange(before, change);
        levels.set(productId, after);
        const cause = document.kind === 'writeOff' ? document.reason : change.kind;
        return { product: state.product.get(productId), document, cause, before, after };
      }),
  );

  return sheetOf(books, 'moves', moves, [
    ['date', ({ document }) => dayCell(document.date)],
    ['product', ({ product }) => product?.name],
    ['type', ({ cause }) => terms[cause]],
    ['contact', ({ document }) => contactCell(books, document)],
    ['change', ({ before, after }) => quantityCell(after.stockQty - before.stockQty)],
    ['stockAfter', ({ after }) => quantityCell(after.stockQty)],
    ['unit', ({ product }) => product && format.unit(product.unit)],
    ['averageCost', ({ after }) => amountCell(costOf(after))],
    ['note', ({ document }) => document.note],
  ]);
}
