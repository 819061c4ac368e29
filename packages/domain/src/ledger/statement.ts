import type { Day } from '../calendar';
import type { BookDocument, PartyDocument } from '../documents/document';
import type { Entry } from '../documents/entry';
import { postedChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import type { Proposal } from '../trade/proposal';

/** One entry of a statement. */
export interface StatementLine {
  kind: PartyDocument['kind'];
  source: Entry['source'] | null;
  date: Day;
  note: string | null;
  receiptNo: string | null;
  /** On a reversal, these are of the bill that it takes back. */
  totalPaisa: Paisa | null;
  paidPaisa: Paisa | null;
  /** The right amount, where a later line corrects this one. */
  correctedPaisa: Paisa | null;
  changePaisa: Paisa;
  balanceAfterPaisa: Paisa;
}

/** How a contact's account stands. A positive balance is what the contact owes. */
export interface Standing {
  balancePaisa: Paisa;
  /** The part of the balance that a linked contact has agreed to. */
  agreedPaisa: Paisa;
  /** What the balance leaves out, newest first. */
  waiting: readonly Proposal[];
}

/** How an account stood at an earlier balance. Of what waits now, it keeps what had happened by then. */
export function standingThen(
  now: Standing,
  balancePaisa: Paisa,
  hadHappened: (waiting: Proposal) => boolean,
): Standing {
  const agreedPaisa = now.agreedPaisa + balancePaisa - now.balancePaisa;
  return { balancePaisa, agreedPaisa, waiting: now.waiting.filter(hadHappened) };
}

/** One page of a contact's ledger, newest first. */
export interface Statement extends Standing {
  lines: StatementLine[];
  page: number;
  pageCount: number;
}

/** Both days are in it. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** A contact's ledger between two days, oldest first, and how it stood at their end. */
export interface RangeStatement extends Standing, DayRange {
  openingPaisa: Paisa;
  lines: StatementLine[];
}

/** `undone` is what a reversal takes back. */
export function statementLineOf(
  document: PartyDocument,
  balanceAfterPaisa: Paisa,
  undone?: BookDocument,
): StatementLine {
  const shown = undone ?? document;
  const wholePaisa = 'totalPaisa' in document ? document.totalPaisa : document.amountPaisa;
  return {
    kind: document.kind,
    source: document.kind === 'entry' ? document.source : null,
    date: document.date,
    note: document.note ?? null,
    receiptNo: 'receiptNo' in shown ? shown.receiptNo : null,
    totalPaisa: 'totalPaisa' in shown ? shown.totalPaisa : null,
    paidPaisa: 'paidPaisa' in shown ? shown.paidPaisa : null,
    correctedPaisa: document.postedPaisa === undefined ? null : wholePaisa,
    changePaisa: postedChangeOf(document),
    balanceAfterPaisa,
  };
}
