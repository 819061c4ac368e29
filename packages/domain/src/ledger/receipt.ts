import type { Day } from '../calendar';
import { awaitsPartner, isUndone } from '../documents/base';
import { isPartyDocument, isReturn, type PartyDocument } from '../documents/document';
import { type Payment, paymentOf } from '../documents/payment';
import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';
import { compareText } from '../text/order';
import { type CorrectedDocument, NO_ORIGINAL } from '../trade/corrections';

export interface ReceiptLine {
  name: string;
  unit: string;
  qty: Quantity;
  freeQty?: Quantity;
  freeUnit?: string;
  unitPricePaisa?: Paisa;
  totalPaisa: Paisa;
}

/** What a public receipt page shows of a party document. It leaves out costs and product ids. */
export interface Receipt {
  kind: PartyDocument['kind'];
  date: Day;
  receiptNo?: string;
  reference?: string;
  note?: string;
  status?: 'waiting' | 'reversed';
  goods?: Payment & { lines: ReceiptLine[]; discountPaisa: Paisa; totalPaisa: Paisa };
  /** What the document adds to the contact's due. */
  changePaisa: Paisa;
  isCorrected: boolean;
  /** The goods that went back from a bill, oldest first. */
  returns: Receipt[];
}

/** A bill is shown with its returns, and a reversal with the goods that it takes back. */
export function receiptOf(
  document: PartyDocument,
  { original, corrections }: CorrectedDocument = NO_ORIGINAL,
): Receipt {
  const { id, kind, date, reference, note } = document;
  const undone =
    kind === 'reversal' && original && isPartyDocument(original) ? original : undefined;
  const returns = corrections
    .filter(isReturn)
    .filter((each) => each.correctsId === id && !isUndone(each));
  return {
    kind,
    date,
    reference,
    note,
    receiptNo: 'receiptNo' in document ? document.receiptNo : undefined,
    status: statusOf(document),
    goods: goodsOf(undone ?? document),
    changePaisa: balanceChangeOf(document),
    isCorrected: document.correctedById !== undefined,
    returns: returns.sort((a, b) => compareText(a.id, b.id)).map((each) => receiptOf(each)),
  };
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
