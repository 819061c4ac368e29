import type { Day } from '../calendar';
import { awaitsPartner } from '../documents/base';
import type { PartyDocument } from '../documents/document';
import { balanceChangeOf } from '../effects/ledger-entry';
import type { Paisa } from '../money/amount';
import type { Quantity } from '../money/quantity';

export interface ReceiptLine {
  name: string;
  unit: string;
  qty: Quantity;
  freeQty?: Quantity;
  unitPricePaisa?: Paisa;
  totalPaisa: Paisa;
}

/** All that the holder of a link is shown of a dealing. Costs and product ids are not part of it. */
export interface Receipt {
  kind: PartyDocument['kind'];
  date: Day;
  receiptNo?: string;
  reference?: string;
  note?: string;
  standing?: 'waiting' | 'reversed';
  goods?: { lines: ReceiptLine[]; discountPaisa: Paisa; totalPaisa: Paisa; paidPaisa: Paisa };
  /** What it adds to the contact's due. */
  changePaisa: Paisa;
}

export function receiptOf(dealing: PartyDocument): Receipt {
  const { kind, date, reference, note } = dealing;
  return {
    kind,
    date,
    reference,
    note,
    receiptNo: 'receiptNo' in dealing ? dealing.receiptNo : undefined,
    standing: standingOf(dealing),
    goods: goodsOf(dealing),
    changePaisa: balanceChangeOf(dealing),
  };
}

function standingOf(dealing: PartyDocument): Receipt['standing'] {
  if (dealing.reversedById) return 'reversed';
  return awaitsPartner(dealing) ? 'waiting' : undefined;
}

function goodsOf(dealing: PartyDocument): Receipt['goods'] {
  if (!('items' in dealing)) return undefined;
  const { items, totalPaisa, paidPaisa } = dealing;
  const discountPaisa = 'discountPaisa' in dealing ? dealing.discountPaisa : 0;
  return { lines: items.map(lineOf), discountPaisa, totalPaisa, paidPaisa };
}

function lineOf({
  name,
  unit,
  qty,
  freeQty,
  unitPricePaisa,
  totalPaisa,
}: ReceiptLine): ReceiptLine {
  return { name, unit, qty, freeQty, unitPricePaisa, totalPaisa };
}
