import { costOf } from '@jorakhata/domain/stock/level';
import { sourceOf } from '@jorakhata/domain/stock/move';
import { contactCell } from './document-cells';
import { foldedDays } from './folded-days';
import { sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, mapBatches, quantityCell, type Worksheet } from './worksheet';

export function stockSheet(books: Snapshot): Worksheet {
  const { state, terms, format } = books;
  const moves = mapBatches(foldedDays(books, books.days()), ({ documents, steps }) => {
    const byId = new Map(documents.map((document) => [document.id, document]));
    return steps.flatMap(({ move, before, after }) => {
      const { productId, change } = move;
      const document = byId.get(sourceOf(move).documentId);
      if (!document) return [];
      const cause = document.kind === 'writeOff' ? document.reason : change.kind;
      return { move, before, after, product: state.product.get(productId), document, cause };
    });
  });

  return sheetOf(books, 'moves', moves, [
    ['date', ({ document }) => dayCell(document.date)],
    ['product', ({ product }) => product?.name],
    ['type', ({ cause }) => terms[cause]],
    ['contact', ({ document }) => contactCell(books, document)],
    ['change', ({ before, after }) => quantityCell(after.stockQty - before.stockQty)],
    ['stockAfter', ({ after }) => (after.isTracked ? quantityCell(after.stockQty) : undefined)],
    ['unit', ({ product }) => product && format.unit(product.unit)],
    ['averageCost', ({ after }) => amountCell(costOf(after))],
    ['gainOrLoss', ({ move }) => amountCell(move.gainPaisa)],
    [
      'expiry',
      ({ move: { change } }) =>
        'expiresOn' in change && change.expiresOn ? dayCell(change.expiresOn) : undefined,
    ],
    ['note', ({ document }) => document.note],
  ]);
}
