import { isPartyDocument } from '@jorakhata/domain/documents/document';
import { effectsOf } from '@jorakhata/domain/effects/effects';
import { ledgerEntryOf } from '@jorakhata/domain/effects/ledger-entry';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { formatPhone } from '@jorakhata/domain/text/phone';
import { balanceOf } from '@/database/selectors';
import { buyerIn, ownPricesOf } from '../../counter/buyers';
import { contactCell, positiveCell, statusCell } from './document-cells';
import { byDate, sheetOf, type Snapshot } from './snapshot';
import { amountCell, dayCell, type Worksheet } from './worksheet';

export function contactSheet(books: Snapshot): Worksheet {
  const { state, terms, t } = books;
  const contacts = [...state.contact.values()];
  return sheetOf(
    books,
    'contacts',
    [contacts],
    [
      ['name', ({ name }) => name],
      ['phone', ({ phone }) => phone && formatPhone(phone)],
      ['type', ({ type }) => terms[type]],
      ['willGet', ({ id }) => positiveCell(balanceOf(state, id))],
      ['willGive', ({ id }) => positiveCell(-balanceOf(state, id))],
      ['collectionDate', ({ collectionDate }) => dayCell(collectionDate)],
      ['archived', ({ archived }) => (archived ? t('stock.import.yes') : undefined)],
      ['priceList', ({ id }) => t(`ledger.buyer.${buyerIn(state, id)?.priceList ?? 'retail'}`)],
      ['creditLimit', ({ creditLimitPaisa }) => amountCell(creditLimitPaisa)],
    ],
  );
}

/** There is no sheet until some buyer has a price of their own. */
export function ownPriceSheets(books: Snapshot): Worksheet[] {
  const { state, format } = books;
  const prices = [...state.contact.values()].flatMap((contact) =>
    ownPricesOf(contact, state.product).map((price) => ({ ...price, contact })),
  );
  const sheet = sheetOf(
    books,
    'ownPrices',
    [prices],
    [
      ['contact', ({ contact }) => contact.name],
      ['product', ({ product }) => product.name],
      ['unit', ({ measure }) => format.unit(measure.name)],
      ['rate', ({ pricePaisa }) => amountCell(pricePaisa)],
    ],
  );
  return prices.length > 0 ? [sheet] : [];
}

/** Entries that await a partner's answer are listed too, but do not change the balance. */
export function ledgerSheet(books: Snapshot): Worksheet {
  const { terms } = books;
  const balances = new Map<string, number>();
  const lines = byDate(books, async (day) => {
    const found = [];
    for (const document of day.filter(isPartyDocument)) {
      const entry = ledgerEntryOf(document);
      if (!entry) continue;
      const { contactId, changePaisa } = entry;
      const beforePaisa = balances.get(contactId) ?? (await openingBalance(books, contactId));
      const balancePaisa = beforePaisa + (effectsOf(document).entry?.changePaisa ?? 0);
      balances.set(contactId, balancePaisa);
      found.push({ document, changePaisa, balancePaisa });
    }
    return found;
  });

  return sheetOf(books, 'ledger', lines, [
    ['date', ({ document }) => dayCell(document.date)],
    ['contact', ({ document }) => contactCell(books, document)],
    ['type', ({ document }) => terms[document.kind]],
    ['gave', ({ changePaisa }) => positiveCell(changePaisa)],
    ['got', ({ changePaisa }) => positiveCell(-changePaisa)],
    ['balance', ({ balancePaisa }) => amountCell(balancePaisa)],
    ['status', ({ document }) => statusCell(books, document)],
    ['reference', ({ document }) => document.reference],
    ['note', ({ document }) => document.note],
  ]);
}

async function openingBalance({ read, state, range }: Snapshot, contactId: string): Promise<Paisa> {
  if (!range) return 0;
  const since = await read.range('ledger', { prefix: `${contactId}/`, from: range.from });
  return balanceOf(state, contactId) - sumOf(since, ([, row]) => row.changePaisa);
}
