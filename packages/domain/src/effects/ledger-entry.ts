import type { PartyDocument } from '../documents/document';
import { type DirectedAmount, type Direction, signedAmount } from '../ledger/direction';
import type { Paisa } from '../money/amount';

/** A line in a contact's ledger. It has its document's id, date and note. */
export interface LedgerEntry {
  contactId: string;
  /** Positive for Gave and negative for Got. */
  changePaisa: Paisa;
}

/** The fields that decide a sign. Party documents and proposals' terms both have them. */
type Amounts =
  | ({ kind: 'entry' | 'reversal' | 'correction' } & DirectedAmount)
  | { kind: keyof typeof GOODS_DIRECTION; totalPaisa: Paisa; paidPaisa: Paisa };

/** Goods that leave the shop are a Gave, and goods that come in are a Got. */
const GOODS_DIRECTION = {
  sale: 'gave',
  purchaseReturn: 'gave',
  order: 'got',
  purchase: 'got',
  saleReturn: 'got',
} as const;

export function directionOf(document: Amounts): Direction {
  return hasGoods(document) ? GOODS_DIRECTION[document.kind] : document.direction;
}

/** What a document adds to its contact's balance once it is in effect. */
export function balanceChangeOf(document: Amounts): Paisa {
  if (!hasGoods(document)) return signedAmount(document);
  const amountPaisa = document.totalPaisa - document.paidPaisa;
  return signedAmount({ direction: directionOf(document), amountPaisa });
}

/** A document's own line in the ledger, which no later correction alters. */
export function postedChangeOf(document: PartyDocument): Paisa {
  return document.postedPaisa ?? balanceChangeOf(document);
}

/** The payment that came in (positive) or went out. Goods are paid for in the other direction. */
export function paymentReceivedIn(document: Amounts): Paisa {
  if (!hasGoods(document)) return 0 - signedAmount(document);
  return signedAmount({ direction: directionOf(document), amountPaisa: document.paidPaisa });
}

function hasGoods(document: Amounts): document is Exclude<Amounts, DirectedAmount> {
  return document.kind in GOODS_DIRECTION;
}

export function ledgerEntryOf(document: PartyDocument): LedgerEntry | undefined {
  const { contactId } = document;
  const changePaisa = postedChangeOf(document);
  // Partners see every trade that they agreed on, also one that left nothing owing.
  const isListed = changePaisa !== 0 || document.linkState === 'accepted';
  return contactId && isListed ? { contactId, changePaisa } : undefined;
}
