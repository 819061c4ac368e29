import type { Day } from '@jorakhata/domain/calendar';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { TFunction } from 'i18next';
import type { Reader } from '@/database/reader';
import type { BooksState } from '@/database/state';
import type { en } from '@/language/en';
import { type Format, formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import type { ShopSession } from '../../shop-session';
import { documentsOn, findDays } from './history-by-day';
import { type Batches, type Cell, mapBatches, type Worksheet } from './worksheet';

type Texts = (typeof en)['stock']['import'];
type Ledger = (typeof en)['ledger'];
/** The screens' word for each kind of thing, unless the workbook has its own. */
type Terms = Ledger['type'] &
  Ledger['kind'] &
  Ledger['mode'] &
  (typeof en)['stock']['reason'] &
  Texts['term'];
type Days = AsyncIterable<{ day: Day; documents: BookDocument[] }>;

/** The whole of the books at one moment, with the words to write them in. */
export interface Snapshot {
  state: BooksState;
  read: Reader;
  /** One more reading of history, oldest first. A day also has what moved stock on it. */
  days: () => Days;
  t: TFunction;
  format: Format;
  terms: Terms;
}

/** Hears how far the work is, from 0 to 1, and can stop it by failing. */
export type OnProgress = (fraction: number) => void | Promise<void>;

export type Column<Item> = [heading: keyof Texts['heading'], cellOf: (item: Item) => Cell];

const WHOLE = { returnObjects: true } as const;

/** Saves and pulls wait until the work ends, so that all of its readings agree. */
export function withSnapshot(
  { books, preferences }: ShopSession,
  onProgress: OnProgress,
  work: (snapshot: Snapshot) => Promise<void>,
): Promise<void> {
  const { language } = preferences.getState();
  const t = translatorFor(language);
  const format = formatFor(language);
  const terms = {
    ...t('ledger.type', WHOLE),
    ...t('ledger.kind', WHOLE),
    ...t('ledger.mode', WHOLE),
    ...t('stock.reason', WHOLE),
    ...t('stock.import.term', WHOLE),
  };

  return books.transact(async ({ committed: read }, state) => {
    const storedDays = await findDays(read, () => onProgress(0));
    const dayCount = { asked: 0, read: 0 };

    async function* readDays(): Days {
      for (const stored of storedDays) {
        yield { day: stored.day, documents: await documentsOn(read, stored) };
        await onProgress(++dayCount.read / dayCount.asked);
      }
    }

    function days(): Days {
      dayCount.asked += storedDays.length;
      return readDays();
    }

    await work({ state, read, days, t, format, terms });
  });
}

/** What each day's documents give, in the ledger's order. */
export function byDate<Item>(
  books: Snapshot,
  itemsOf: (documents: BookDocument[]) => Item[] | Promise<Item[]>,
): Batches<Item> {
  return mapBatches(books.days(), ({ day, documents }) =>
    itemsOf(documents.filter(({ date }) => date === day)),
  );
}

export function sheetOf<Item>(
  { t }: Snapshot,
  name: keyof Texts['sheet'],
  items: Batches<Item>,
  columns: readonly Column<Item>[],
): Worksheet {
  return {
    name: t(`stock.import.sheet.${name}`),
    headings: columns.map(([heading]) => t(`stock.import.heading.${heading}`)),
    rows: mapBatches(items, (some) =>
      some.map((item) => columns.map(([, cellOf]) => cellOf(item))),
    ),
  };
}
