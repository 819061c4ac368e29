import type { Day } from '@jorakhata/domain/calendar';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { NO_TOTALS, type Totals } from '@jorakhata/domain/documents/totals';
import { parseAmount } from '@jorakhata/domain/money/amount';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import type { Books } from '@/database/books';
import { documentsById } from '@/database/history';
import { idAfterDay } from '@/database/tables';
import { groupConsecutive } from '../group-consecutive';

/** A document that has a receipt. */
export type BillOrReturn = (Bill | GoodsReturn) & { unsent?: object };

export interface BillDays {
  days: { day: Day; totals: Totals; documents: BillOrReturn[] }[];
  /** Whether the limit cut the list short. */
  hasMore: boolean;
  /** Set when a search stopped at this day, with older ones unread. */
  searchedBackTo?: Day;
}

interface BillSearch {
  kind: Bill['kind'];
  query: string;
  limit: number;
  /** The most documents that a search reads, so that its time does not grow with the books. */
  depth: number;
}

const SEARCH_BATCH = 250;

/** The latest sales or purchases and their returns, by day. */
export async function listBillsByDay(
  books: Books,
  { kind, query, limit, depth }: BillSearch,
): Promise<BillDays> {
  const matches = billMatcher(books, query);
  const found: BillOrReturn[] = [];
  let before: string | undefined;
  let read = 0;

  do {
    // A common word fills the list from the first few, so a search starts small.
    const batch = query === '' ? limit : Math.min(2 * (limit + read), SEARCH_BATCH, depth - read);
    const range = { prefix: `${kind}s/`, before, reverse: true, limit: batch };
    const keys = (await books.read.range('daybook', range)).map(([key]) => key);
    const ids = keys.map(idAfterDay);
    for (const document of await documentsById(books, ids)) {
      if ((isBill(document) || isReturn(document)) && matches(document)) found.push(document);
    }
    read += keys.length;
    before = keys[batch - 1];
  } while (before !== undefined && found.length < limit && read < depth);

  const hasMore = before !== undefined && found.length >= limit;
  const searchedBackTo = hasMore ? undefined : before?.split('/')[0];
  return { days: await byDay(books, found), hasMore, searchedBackTo };
}

/** Matches the total, or words in the receipt number, party, goods, reference and note. */
function billMatcher(books: Books, query: string): (document: BillOrReturn) => boolean {
  if (query === '') return () => true;
  const contacts = books.state.getState().contact;
  const hasWords = wordMatcher(query);
  const totalPaisa = parseAmount(query);
  return (document) => {
    const words = [
      isBill(document) ? document.receiptNo : '',
      contacts.get(document.contactId ?? '')?.name,
      document.reference,
      document.note,
      ...document.items.map(({ name }) => name),
    ];
    return document.totalPaisa === totalPaisa || hasWords(matchKey(words.join(' ')));
  };
}

async function byDay(books: Books, documents: readonly BillOrReturn[]): Promise<BillDays['days']> {
  const days = groupConsecutive(documents, ({ date }) => date);
  const totals = await books.read.getMany(
    'totals',
    days.map(({ key }) => key),
  );
  return days.map(({ key, items }, at) => ({
    day: key,
    totals: totals[at] ?? NO_TOTALS,
    documents: items,
  }));
}
