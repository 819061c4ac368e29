import type { BookDocument } from '@jorakhata/domain/documents/document';
import { compareText } from '@jorakhata/domain/text/order';
import type { TFunction } from 'i18next';
import type { BooksState } from '@/database/state';
import type { en } from '@/language/en';
import { type Format, formatFor } from '@/language/format';
import { translatorFor } from '@/language/i18n';
import type { Khata } from '../khata';
import type { Cell, Worksheet } from './workbook';

type Texts = (typeof en)['importing'];
type Ledger = (typeof en)['ledger'];
/** The screens' word for each kind of thing, unless the workbook has its own. */
type Terms = Ledger['type'] &
  Ledger['kind'] &
  Ledger['mode'] &
  (typeof en)['stock']['reason'] &
  Texts['term'];

/** The whole of the books at one moment, with the words to write them in. */
export interface Snapshot {
  state: BooksState;
  /** In the ledger's order, without the deleted ones. */
  documents: BookDocument[];
  t: TFunction;
  format: Format;
  terms: Terms;
}

export type Column<Item> = [heading: keyof Texts['heading'], cellOf: (item: Item) => Cell];

const WHOLE = { returnObjects: true } as const;

export function takeSnapshot({ books, preferences }: Khata): Promise<Snapshot> {
  const { language } = preferences.getState();
  const t = translatorFor(language);
  // A transaction that writes nothing keeps a pull from landing between two reads.
  return books.transact(async ({ committed }, state) => ({
    state,
    documents: (await committed.range('document'))
      .flatMap(([, document]) => (document.deleted ? [] : [document]))
      .sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id)),
    t,
    format: formatFor(language),
    terms: {
      ...t('ledger.type', WHOLE),
      ...t('ledger.kind', WHOLE),
      ...t('ledger.mode', WHOLE),
      ...t('stock.reason', WHOLE),
      ...t('importing.term', WHOLE),
    },
  }));
}

export function sheetOf<Item>(
  { t }: Snapshot,
  name: keyof Texts['sheet'],
  items: readonly Item[],
  columns: readonly Column<Item>[],
): Worksheet {
  return {
    name: t(`importing.sheet.${name}`),
    headings: columns.map(([heading]) => t(`importing.heading.${heading}`)),
    rows: items.map((item) => columns.map(([, cellOf]) => cellOf(item))),
  };
}
