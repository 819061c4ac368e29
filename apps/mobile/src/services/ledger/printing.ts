import { shiftDay } from '@jorakhata/domain/calendar';
import { isBill, isPartyDocument, type PartyDocument } from '@jorakhata/domain/documents/document';
import { postedChangeOf } from '@jorakhata/domain/effects/ledger-entry';
import { type Content, pageOf } from '@jorakhata/domain/ledger/pages/frame';
import type { Paper } from '@jorakhata/domain/ledger/pages/paper';
import { receiptContent } from '@jorakhata/domain/ledger/pages/receipt-page';
import type { Wording } from '@jorakhata/domain/ledger/pages/wording';
import {
  isBefore,
  mendingIn,
  type ReceiptDue,
  receiptDueOf,
  receiptOf,
} from '@jorakhata/domain/ledger/receipt';
import {
  type DayRange,
  type RangeStatement,
  type Standing,
  standingThen,
  statementLineOf,
} from '@jorakhata/domain/ledger/statement';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { formatPhone } from '@jorakhata/domain/text/phone';
import { correctedId } from '@jorakhata/domain/trade/corrections';
import type { Books } from '@/database/books';
import { correctionsOf, documentsById } from '@/database/history';
import { activeLinkOf, balanceOf, profileOf } from '@/database/selectors';
import { idAfterDay } from '@/database/tables';
import type { ShopSession } from '../shop-session';
import { linesLeftAfterBill } from '../trade/deliveries/orders';
import { localLinkFigures } from '../trade/match-checks';
import { allWaiting } from '../trade/waiting';

/** A phone lays the whole statement out in memory before it prints. */
export const MAX_STATEMENT_LINES = 2000;

/** The contents under the shop's letterhead. With no shop phone set, paper shows the user's own. */
export function printedPage(
  { books, phone }: ShopSession,
  wording: Wording,
  contents: readonly Content[],
  paper: Paper,
): string {
  const profile = profileOf(books.state.getState());
  const shopPhone = profile?.shopPhone ?? formatPhone(phone);
  return pageOf(wording, { name: '', ...profile, shopPhone }, contents, paper);
}

export async function memoOf(
  books: Books,
  document: PartyDocument,
  wording: Wording,
): Promise<Content> {
  const { id, contactId } = document;
  const corrections = await correctionsOf(books, id);
  const receipt = receiptOf(document, { original: document, corrections });
  return receiptContent(wording, receipt, {
    contactName: books.state.getState().contact.get(contactId ?? '')?.name,
    due: contactId ? await dueAt(books, contactId, document, corrections) : undefined,
    toCome: isBill(document) ? await linesLeftAfterBill(books, document) : [],
    isMemo: true,
  });
}

async function dueAt(
  books: Books,
  contactId: string,
  document: PartyDocument,
  corrections: readonly PartyDocument[],
): Promise<ReceiptDue | undefined> {
  const { date } = document;
  const { openingPaisa, ids } = await ledgerBetween(books, contactId, { from: date, to: date });
  const read = async (some: string[]): Promise<PartyDocument[]> =>
    (await documentsById(books, some)).flatMap((each) => (isPartyDocument(each) ? each : []));
  const isEarlier = (other: PartyDocument): boolean =>
    isBefore(other, document) && correctedId(other) !== document.id;
  let previousPaisa = openingPaisa + sumOf((await read(ids)).filter(isEarlier), postedChangeOf);

  const since = await books.read.range('ledger', { prefix: `${contactId}/`, from: date });
  for (const [key, { correctsId }] of since) {
    const [line, named] = correctsId ? await read([idAfterDay(key), correctsId]) : [];
    if (line && named && isEarlier(named) && !isEarlier(line)) previousPaisa += mendingIn(line);
  }
  return receiptDueOf(document, corrections, previousPaisa, await standingOf(books, contactId));
}

/** A contact's balance before and after some days, and the documents between, oldest first. */
export async function ledgerBetween(
  books: Books,
  contactId: string,
  { from, to }: DayRange,
): Promise<Pick<RangeStatement, 'openingPaisa' | 'balancePaisa'> & { ids: string[] }> {
  const presentPaisa = balanceOf(books.state.getState(), contactId);
  const since = await books.read.range('ledger', { prefix: `${contactId}/`, from });
  const dayAfter = shiftDay(to, 1);
  const within = since.filter(([key]) => key < dayAfter);
  const openingPaisa = presentPaisa - sumOf(since, ([, row]) => row.changePaisa);
  return {
    openingPaisa,
    balancePaisa: openingPaisa + sumOf(within, ([, row]) => row.changePaisa),
    ids: within.map(([key]) => idAfterDay(key)),
  };
}

export async function statementBetween(
  books: Books,
  contactId: string,
  range: DayRange,
): Promise<RangeStatement> {
  const { openingPaisa, ids } = await ledgerBetween(books, contactId, range);
  const lines: RangeStatement['lines'] = [];
  let balancePaisa = openingPaisa;
  for (const document of await documentsById(books, ids)) {
    if (!isPartyDocument(document)) continue;
    const undone =
      document.kind === 'reversal'
        ? await books.read.get('document', document.correctsId)
        : undefined;
    balancePaisa += postedChangeOf(document);
    lines.push(statementLineOf(document, balancePaisa, undone));
  }
  const now = await standingOf(books, contactId);
  const atEnd = standingThen(now, balancePaisa, ({ terms }) => terms.date <= range.to);
  return { ...range, ...atEnd, openingPaisa, lines };
}

async function standingOf(books: Books, contactId: string): Promise<Standing> {
  const state = books.state.getState();
  const link = activeLinkOf(state, contactId);
  return {
    balancePaisa: balanceOf(state, contactId),
    agreedPaisa: link ? localLinkFigures(state, link.id).agreedPaisa : 0,
    waiting: link ? (await allWaiting(books)).filter(({ linkId }) => linkId === link.id) : [],
  };
}
