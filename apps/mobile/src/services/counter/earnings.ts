import type { Day } from '@jorakhata/domain/calendar';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import { addToTotals, NO_TOTALS, type Totals } from '@jorakhata/domain/documents/totals';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { earningsOf } from '@jorakhata/domain/stock/earnings';
import type { Books } from '@/database/books';
import { valuedMovesOf } from '@/database/history';
import { idAfterDay } from '@/database/tables';

/** All that one document adds to its day, with what its moves earned. */
export async function totalsOfDocument(books: Books, document: BookDocument): Promise<Totals> {
  const totals = { ...NO_TOTALS, ...effectsOf(document).totals };
  for (const move of await valuedMovesOf(books, document)) addToTotals(totals, earningsOf(move));
  return totals;
}

/** What one document gained, or lost. A stock-take can have a line of each. */
export interface GainLine {
  key: string;
  date: Day;
  document: BookDocument;
  /** Below zero for a loss. */
  gainPaisa: Paisa;
}

/** Newest first. */
export async function gainsAndLossesOf(books: Books, limit: number): Promise<GainLine[]> {
  const rows = await books.read.range('gains', { reverse: true, limit });
  const documents = await books.read.getMany(
    'document',
    rows.map(([key]) => idAfterDay(key)),
  );
  return rows.flatMap(([key, sides], index) => {
    const document = documents[index];
    return sides.flatMap((gainPaisa, side) =>
      document && gainPaisa
        ? { key: `${key}/${side}`, date: document.date, document, gainPaisa }
        : [],
    );
  });
}
