import type { Day } from '../calendar';
import { awaitsPartner, isInEffect, isUndone } from '../documents/base';
import { isBill, isPartyDocument, isReturn, type PartyDocument } from '../documents/document';
import type { GoodsReturn } from '../documents/goods-return';
import { type Payment, paymentOf } from '../documents/payment';
import { balanceChangeOf, postedChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { Quantity } from '../money/quantity';
import { compareText } from '../text/order';
import { type CorrectedDocument, NO_ORIGINAL } from '../trade/corrections';
import { type Standing, standingThen } from './statement';

export interface ReceiptLine {
  name: string;
  unit: string;
  qty: Quantity;
  freeQty?: Quantity;
  freeUnit?: string;
  unitPricePaisa?: Paisa;
  totalPaisa: Paisa;
}

/** What a memo or a public page shows of a party document. It leaves out costs and the note. */
export interface Receipt {
  kind: PartyDocument['kind'];
  date: Day;
  receiptNo?: string;
  reference?: string;
  status?: 'waiting' | 'reversed';
  goods?: Payment & { lines: ReceiptLine[]; discountPaisa: Paisa; totalPaisa: Paisa };
  /** What the document adds to the contact's due. */
  changePaisa: Paisa;
  isCorrected: boolean;
  /** The goods that went back from a bill, oldest first. */
  returns: Receipt[];
  returned?: Returned;
}

/** What a bill's returns come to, and how much of that was refunded. */
export type Returned = Pick<GoodsReturn, 'totalPaisa' | 'paidPaisa'>;

/** Undefined if nothing has gone back. A return that still waits for a partner does not count. */
export function returnedIn(returns: readonly GoodsReturn[]): Returned | undefined {
  const counted = returns.filter(isInEffect);
  if (counted.length === 0) return undefined;
  return {
    totalPaisa: sumOf(counted, (each) => each.totalPaisa),
    paidPaisa: sumOf(counted, (each) => each.paidPaisa),
  };
}

/** A bill's total and payment, less its returns and refunds. */
export function lessReturned(bill: Returned, returned: Returned | undefined): Returned {
  if (!returned) return bill;
  return {
    totalPaisa: bill.totalPaisa - returned.totalPaisa,
    paidPaisa: bill.paidPaisa - returned.paidPaisa,
  };
}

/** A bill is shown with its returns, and a reversal with the goods that it takes back. */
export function receiptOf(
  document: PartyDocument,
  { original, corrections }: CorrectedDocument = NO_ORIGINAL,
): Receipt {
  const { id, kind, date, reference } = document;
  const undone =
    kind === 'reversal' && original && isPartyDocument(original) ? original : undefined;
  const returns = corrections
    .filter(isReturn)
    .filter((each) => each.correctsId === id && !isUndone(each));
  return {
    kind,
    date,
    reference,
    receiptNo: 'receiptNo' in document ? document.receiptNo : undefined,
    status: statusOf(document),
    goods: goodsOf(undone ?? document),
    changePaisa: balanceChangeOf(document),
    isCorrected: document.correctedById !== undefined,
    returns: returns.sort((a, b) => compareText(a.id, b.id)).map((each) => receiptOf(each)),
    returned: returnedIn(returns),
  };
}

/** A contact's account just before a bill or a return, and with it and its returns counted. */
export interface ReceiptDue extends Standing {
  previousPaisa: Paisa;
}

type Moment = Pick<PartyDocument, 'date' | 'occurredAt' | 'id'>;

/** Within a day it goes by event time, because an order takes its id before it is accepted. */
export function isBefore(a: Moment, b: Moment): boolean {
  return (
    (compareText(a.date, b.date) || a.occurredAt - b.occurredAt || compareText(a.id, b.id)) < 0
  );
}

/** How much of a ledger line puts the record that it names right. A return's goods are a new event. */
export function mendingIn(line: PartyDocument): Paisa {
  return postedChangeOf(line) - (isReturn(line) ? balanceChangeOf(line) : 0);
}

/**
 * The due as of a document's own time, so that later events leave a reprint alone. `previousPaisa`
 * is the sum of the other ledger lines that are before it, and of what has mended those since.
 */
export function receiptDueOf(
  document: PartyDocument,
  corrections: readonly PartyDocument[],
  previousPaisa: Paisa,
  now: Standing,
): ReceiptDue | undefined {
  const hasGoods = isBill(document) || isReturn(document);
  if (!hasGoods || isUndone(document) || document.linkState === 'ordered') return undefined;
  const counted = [document, ...corrections.filter(isReturn).filter(isInEffect)];
  const then = standingThen(
    now,
    previousPaisa + sumOf(counted, balanceChangeOf),
    ({ id, terms }) => {
      const correctsIt = 'correctsId' in terms && terms.correctsId === document.id;
      return correctsIt || (id !== document.id && isBefore({ ...terms, id }, document));
    },
  );
  return { ...then, previousPaisa };
}

function statusOf(document: PartyDocument): Receipt['status'] {
  if (document.reversedById) return 'reversed';
  return awaitsPartner(document) ? 'waiting' : undefined;
}

function goodsOf(document: PartyDocument): Receipt['goods'] {
  if (!('items' in document)) return undefined;
  const { items, totalPaisa } = document;
  const discountPaisa = 'discountPaisa' in document ? document.discountPaisa : 0;
  return { lines: items.map(lineOf), discountPaisa, totalPaisa, ...paymentOf(document) };
}

function lineOf({
  name,
  unit,
  qty,
  freeQty,
  freeUnit,
  unitPricePaisa,
  totalPaisa,
}: ReceiptLine): ReceiptLine {
  return { name, unit, qty, freeQty, freeUnit, unitPricePaisa, totalPaisa };
}
