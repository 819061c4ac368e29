import type { Day } from '@jorakhata/domain/calendar';
import type { BookDocument } from '@jorakhata/domain/documents/document';
import type { DayRange } from '@jorakhata/domain/ledger/statement';
import { withDistinctNames } from '@jorakhata/domain/text/namesakes';
import type { TFunction } from 'i18next';
import type { TableReader } from '@/database/reader';
import type { BooksState } from '@/database/state';
import { DamagedStore } from '@/database/storage/damage';
import type { en } from '@/language/en';
import { type Format, formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import type { ShopSession } from '../../shop-session';
import { documentsOn, findDays } from './history-by-day';
import { type Batches, type Cell, mapBatches, type Worksheet } from './worksheet';

type Texts = (typeof en)['stock']['import'];
type Ledger = (typeof en)['ledger'];
/** Translated names of kinds, modes and reasons. The workbook's own terms override the screens'. */
type Terms = Ledger['type'] &
  Ledger['kind'] &
  Ledger['mode'] &
  (typeof en)['stock']['reason'] &
  Texts['term'];
export type Days = AsyncIterable<{ day: Day; documents: BookDocument[] }>;

/** A consistent view of the books, with the translations that the export needs. */
export interface Snapshot {
  state: BooksState;
  read: TableReader;
  /** The days to export, if not all. */
  range?: DayRange;
  /** Reads their documents by day, oldest first. A day includes those that moved stock on it. */
  days: () => Days;
  t: TFunction;
  format: Format;
  terms: Terms;
}

/** Receives progress from 0 to 1. Throwing from it cancels the export. */
export type OnProgress = (fraction: number) => void | Promise<void>;

export type Column<Item> = [heading: keyof Texts['heading'], cellOf: (item: Item) => Cell];

const WHOLE = { returnObjects: true } as const;

export function withSnapshot(
  { books, preferences }: ShopSession,
  onProgress: OnProgress,
  work: (snapshot: Snapshot) => Promise<void>,
  range?: DayRange,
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

  return books.withSnapshot(async (read, state) => {
    if (state.isDamaged) throw new DamagedStore('An export would lack the lost records');
    const allDays = await findDays(read, () => onProgress(0));
    const storedDays = allDays.filter(({ day }) => isWithin(range, day));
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

    // A spreadsheet filters and sums by name, so no two contacts may share one.
    const contact = new Map(
      withDistinctNames(state.contact.values()).map((each) => [each.id, each]),
    );
    await work({ state: { ...state, contact }, read, range, days, t, format, terms });
    // A stop that came after the last day must not hand the file over either.
    await onProgress(1);
  });
}

export function isWithin(range: DayRange | undefined, day: Day): boolean {
  return !range || (day >= range.from && day <= range.to);
}

/** Maps the documents dated each day to items, in the ledger's order. */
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
