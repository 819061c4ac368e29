import { formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import type { Khata } from '../khata';
import { cashSheet, expenseSheet } from './cash-sheets';
import { groupExpenseSheet, groupSheet } from './group-sheets';
import { contactSheet, ledgerSheet } from './ledger-sheets';
import { productSheet } from './product-sheet';
import { takeSnapshot } from './snapshot';
import { stockSheet } from './stock-sheet';
import { tradeSheets } from './trade-sheets';
import { writeWorkbook } from './workbook';

export interface ExportedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A workbook that imports again unchanged. With no products it is a sheet to fill in. */
export async function exportProducts({ books, clock, preferences }: Khata): Promise<ExportedFile> {
  await books.loadShelf();
  const { language } = preferences.getState();
  const sheet = productSheet(books.state.getState(), translatorFor(language), formatFor(language));
  return { name: `jorakhata-products-${clock.today()}.xlsx`, bytes: await writeWorkbook([sheet]) };
}

/** One workbook of all the books, from what this phone holds. */
export async function exportBooks(khata: Khata): Promise<ExportedFile> {
  const books = await takeSnapshot(khata);
  const bytes = await writeWorkbook([
    contactSheet(books),
    ledgerSheet(books),
    ...tradeSheets(books),
    expenseSheet(books),
    cashSheet(books),
    productSheet(books.state, books.t, books.format),
    stockSheet(books),
    groupSheet(books),
    await groupExpenseSheet(khata, books),
  ]);
  return { name: `jorakhata-books-${khata.clock.today()}.xlsx`, bytes };
}
