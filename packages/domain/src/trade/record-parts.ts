import { isUndone } from '../documents/base';
import type { Bill } from '../documents/bill';
import { type BookDocument, isBill, isReturn } from '../documents/document';
import type { Entry } from '../documents/entry';
import type { GoodsReturn } from '../documents/goods-return';
import {
  isPaidBothWays,
  NOTHING_PAID,
  paidByMode,
  paymentFrom,
  paymentIn,
} from '../documents/payment';
import { directionOf } from '../effects/ledger-entry';
import { oppositeDirection } from '../ledger/direction';
import { MONEY_MODES, type MoneyMode, type Paisa } from '../money/amount';

/**
 * A record says that goods moved, that money moved, or both. Either part may be written twice, and
 * so may the cash or the mobile part of a split payment.
 */
export const RECORD_PARTS = ['goods', 'money', ...MONEY_MODES] as const;
export type RecordPart = (typeof RECORD_PARTS)[number];

/** The kinds of document that both partners may record for one event. */
export type MergeableDocument = Bill | Entry | GoodsReturn;

export function isMergeable(document: BookDocument | undefined): document is MergeableDocument {
  if (!document || isUndone(document)) return false;
  if (document.kind === 'entry') return document.source !== 'link';
  return isBill(document) || isReturn(document);
}

/** Whether it was written before the link, so that only its author's books hold it. */
export function isFromBeforeLink({ linkState }: MergeableDocument): boolean {
  return linkState === undefined || linkState === 'frozen';
}

export function amountOf(document: MergeableDocument): Paisa {
  return document.kind === 'entry' ? document.amountPaisa : document.totalPaisa;
}

const hasMoney = (document: MergeableDocument): boolean => paymentIn(document).paidPaisa > 0;

/**
 * The parts that two records in one side's books would both hold, if they were of one event. The
 * first is the one that they are compared by. An entry with no money moved stands for goods.
 */
export function commonParts(a: MergeableDocument, b: MergeableDocument): RecordPart[] {
  if (a.kind !== 'entry') {
    if (b.kind === 'entry') return partsInEntry(b, a);
    if (a.kind !== b.kind) return [];
    return hasMoney(a) && hasMoney(b) ? ['goods', 'money'] : ['goods'];
  }
  if (b.kind !== 'entry') return partsInEntry(a, b);
  if (a.direction !== b.direction || a.correctsId !== b.correctsId) return [];
  return hasMoney(a) || hasMoney(b) ? ['money'] : ['goods'];
}

function partsInEntry(entry: Entry, goods: Bill | GoodsReturn): RecordPart[] {
  if (entry.correctsId !== undefined) return [];
  const { totalPaisa, paidPaisa } = goods;
  const goesWithGoods = entry.direction === directionOf(goods);
  if (!hasMoney(entry)) {
    const isForGoods = [totalPaisa, totalPaisa - paidPaisa].includes(entry.amountPaisa);
    return goesWithGoods && isForGoods ? ['goods'] : [];
  }
  if (goesWithGoods) return [];
  if (entry.amountPaisa === paidPaisa) return ['money'];
  const mode = splitPartIn(entry, goods);
  return mode ? [mode] : [];
}

/** Which part of a bill's or return's split payment an entry is, if it is one. */
export function splitPartIn(
  entry: MergeableDocument,
  goods: MergeableDocument,
): MoneyMode | undefined {
  if (entry.kind !== 'entry' || goods.kind === 'entry' || !isPaidBothWays(goods)) return undefined;
  const { mode, amountPaisa } = entry;
  return mode !== 'none' && paidByMode(goods)[mode] === amountPaisa ? mode : undefined;
}

/** Whether two records give different amounts for a part that both hold, so that one is wrong. */
export function haveRivalFigures(a: MergeableDocument, b: MergeableDocument): boolean {
  if (a.kind !== b.kind) return false;
  if (amountOf(a) !== amountOf(b)) return true;
  return hasMoney(a) && hasMoney(b) && paymentIn(a).paidPaisa !== paymentIn(b).paidPaisa;
}

export interface SplitRecord {
  /** What the other record says too. */
  doubled: MergeableDocument;
  /** What only this one says: its goods without the doubled payment, or its payment as an entry. */
  rest?: MergeableDocument;
}

export function splitRecord(document: MergeableDocument, other: MergeableDocument): SplitRecord {
  if (document.kind === 'entry' || !hasMoney(document)) return { doubled: document };
  const doubledMode = splitPartIn(other, document);
  if (doubledMode) {
    const { cash, mobile } = paidByMode(document);
    const [inCash, byMobile] = [paymentFrom(cash, 0), paymentFrom(mobile, mobile)];
    const [doubled, rest] = doubledMode === 'cash' ? [inCash, byMobile] : [byMobile, inCash];
    return { doubled: paymentAsEntry({ ...document, ...doubled }), rest: { ...document, ...rest } };
  }

  const goods = { ...document, ...NOTHING_PAID };
  const money = paymentAsEntry(document);
  if (other.kind === 'entry' && hasMoney(other)) return { doubled: money, rest: goods };
  // An entry for the unpaid part has allowed for the payment.
  const coversMoney =
    other.kind === 'entry' ? other.amountPaisa !== document.totalPaisa : hasMoney(other);
  return coversMoney ? { doubled: document } : { doubled: goods, rest: money };
}

function paymentAsEntry(goods: Bill | GoodsReturn): Entry {
  const { id, contactId = '', date, occurredAt, updatedAt, reference, linkId, linkState } = goods;
  return {
    ...{ id, contactId, date, occurredAt, updatedAt, reference, linkId, linkState },
    kind: 'entry',
    source: 'manual',
    direction: oppositeDirection(directionOf(goods)),
    amountPaisa: goods.paidPaisa,
    mode: goods.mode === 'mobile' ? 'mobile' : 'cash',
    mobilePaisa: goods.mobilePaisa,
    deleted: false,
  };
}
