import type { DayRange } from '@jorakhata/domain/ledger/statement';
import type { FileToWrite } from '@/device/device';
import { formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import type { ShopSession } from '../../shop-session';
import { cashSheet, expenseSheet } from './cash-sheets';
import { groupExpenseSheet, groupSheet } from './group-sheets';
import { contactSheet, ledgerSheet, ownPriceSheets } from './ledger-sheets';
import { orderSheet } from './order-sheet';
import { productSheet } from './product-sheet';
import { type OnProgress, type Snapshot, withSnapshot } from './snapshot';
import { stockSheet } from './stock-sheet';
import { tradeSheets } from './trade-sheets';
import { writeWorkbook } from './workbook';
import { WORKBOOK_TYPE } from './workbook-xml';
import type { Worksheet } from './worksheet';

/** A workbook that imports again unchanged. With no products it is a sheet to fill in. */
export function exportProducts({ books, clock, preferences }: ShopSession): FileToWrite {
  return {
    name: `jorakhata-products-${clock.today()}.xlsx`,
    mimeType: WORKBOOK_TYPE,
    async write(append) {
      await books.loadProducts();
      const { language } = preferences.getState();
      const sheet = productSheet(
        books.state.getState(),
        translatorFor(language),
        formatFor(language),
      );
      await writeWorkbook([sheet], append);
    },
  };
}

/** One workbook of the books. With a range, its running balances start from how things stood then. */
export function exportBooks(
  shop: ShopSession,
  onProgress: OnProgress,
  range?: DayRange,
): FileToWrite {
  const days = range ? `${range.from}-to-${range.to}` : shop.clock.today();
  return {
    name: `jorakhata-books-${days}.xlsx`,
    mimeType: WORKBOOK_TYPE,
    write: (append) =>
      withSnapshot(shop, onProgress, (books) => writeWorkbook(sheetsOf(books), append), range),
  };
}

function sheetsOf(books: Snapshot): Worksheet[] {
  return [
    contactSheet(books),
    ledgerSheet(books),
    ...tradeSheets(books),
    expenseSheet(books),
    cashSheet(books),
    productSheet(books.state, books.t, books.format),
    ...ownPriceSheets(books),
    stockSheet(books),
    groupSheet(books),
    groupExpenseSheet(books),
    orderSheet(books),
  ];
}
