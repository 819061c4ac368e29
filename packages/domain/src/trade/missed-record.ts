import { z } from 'zod';
import { amountLine } from '../counter/line';
import { MAX_ITEMS } from '../documents/base';
import { isBill, type PartyDocument } from '../documents/document';
import { NOTHING_PAID } from '../documents/payment';
import { balanceChangeOf, directionOf, paymentReceivedIn } from '../effects/ledger-entry';
import { id, paisa, signedPaisa } from '../fields/stored';
import { oppositeDirection } from '../ledger/direction';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { Language } from '../text/language';
import { acceptanceSchema } from './answers';
import type { CorrectedDocument } from './corrections';
import { termsOf } from './disclosure';
import { isPayment } from './earlier-entries';
import { itemKeyOf } from './mapping';
import { isFromBeforeLink, type MergeableDocument, type RecordPart } from './record-parts';
import {
  type BillTerms,
  type CorrectionTerms,
  isBillTerms,
  isReturnTerms,
  type ReturnTerms,
  type Terms,
  termsSchema,
  termsTotal,
  type TradeLine,
} from './terms';

/** A record from before the link that only the partner has. */
export const missedRecordSchema = z.object({
  id,
  terms: termsSchema,
  wasSent: z.boolean(),
  /** The user's own records that may be the same event, on another day or in another form. */
  lookalikeIds: z.array(id).max(MAX_ITEMS),
});

/** Adds a missed record to one's books. It repeats what the user saw, in case that has changed. */
export const takeInSchema = missedRecordSchema.pick({ lookalikeIds: true }).extend({
  totalPaisa: paisa,
  changePaisa: signedPaisa,
  /** The lookalikes that the user called the same event. What they hold is not added again. */
  sameIds: missedRecordSchema.shape.lookalikeIds.optional(),
  matches: acceptanceSchema.shape.matches,
  receiptNo: acceptanceSchema.shape.receiptNo,
});

export type MissedRecord = z.infer<typeof missedRecordSchema>;
export type TakeIn = z.infer<typeof takeInSchema>;

export function isAsSeen({ terms, lookalikeIds }: MissedRecord, seen: TakeIn): boolean {
  const { totalPaisa, changePaisa } = amountsOf(terms);
  return (
    totalPaisa === seen.totalPaisa &&
    changePaisa === seen.changePaisa &&
    lookalikeIds.every((each) => seen.lookalikeIds.includes(each))
  );
}

/** Signed as in the partner's books. */
export function amountsOf(terms: Terms): Pick<TakeIn, 'totalPaisa' | 'changePaisa'> {
  const changePaisa = terms.kind === 'startingBalance' ? 0 : balanceChangeOf(terms);
  return { totalPaisa: termsTotal(terms), changePaisa };
}

/** The user's bare entries whose place a sent bill or return takes, since it has the goods. */
export function entriesReplacedBy(
  { terms, wasSent }: MissedRecord,
  same: readonly MergeableDocument[],
): MergeableDocument[] {
  if (!wasSent || !('items' in terms) || same.some(({ kind }) => kind !== 'entry')) return [];
  const earlier = same.filter((entry) => isFromBeforeLink(entry) && !entry.correctedById);
  const waiting = same.filter(({ linkState }) => linkState === 'waiting');
  // A waiting entry that stands for the goods would keep them out, and may never be answered.
  const hidesGoods = waiting.some(({ mode }) => mode === 'none');
  return hidesGoods && earlier.length + waiting.length === same.length ? [...same] : earlier;
}

/** What a missed record adds to records of the same event: its goods, its money, both or neither. */
export function termsToAdd(
  record: MissedRecord,
  same: readonly MergeableDocument[],
): Terms | undefined {
  const { terms } = record;
  const replaced = entriesReplacedBy(record, same);
  const kept = same.filter((own) => !replaced.includes(own));
  if (kept.length === 0) return terms;
  if (!('items' in terms)) return undefined;

  const { date, occurredAt, totalPaisa, paidPaisa: amountPaisa, mode, mobilePaisa } = terms;
  // The payment goes this way in the partner's books, and the goods in the user's.
  const direction = oppositeDirection(directionOf(terms));
  const goods = kept.find((own) => own.kind !== 'entry' || own.direction === direction);
  if (!goods) return { ...terms, ...NOTHING_PAID };
  const hasMoney = kept.some((own) =>
    own.kind === 'entry' ? own !== goods || own.amountPaisa !== totalPaisa : own.paidPaisa > 0,
  );
  if (hasMoney || mode === 'credit' || amountPaisa === 0) return undefined;
  return { kind: 'entry', date, occurredAt, direction, amountPaisa, mode, mobilePaisa };
}

/** Whether a record of the user's has the partner's goods or its money, by their amounts. */
export function looksAlike(own: PartyDocument, partners: PartyDocument): boolean {
  const [mine, theirs] = [signedAmountsOf(own), signedAmountsOf(partners)];
  // One side may have written a payment without saying that money moved.
  const areEntries = own.kind === 'entry' && partners.kind === 'entry';
  return mine.some((a) =>
    theirs.some((b) => a.changePaisa === -b.changePaisa && (areEntries || a.part === b.part)),
  );
}

interface SignedAmount {
  part: RecordPart;
  changePaisa: Paisa;
}

/** What its money adds to the balance, and its goods, whole or as far as unpaid. Zeros are left out. */
export function signedAmountsOf(document: PartyDocument): SignedAmount[] {
  const [changePaisa, receivedPaisa] = [balanceChangeOf(document), paymentReceivedIn(document)];
  const amounts: SignedAmount[] =
    'items' in document
      ? [
          { part: 'goods', changePaisa: changePaisa + receivedPaisa },
          { part: 'goods', changePaisa },
          { part: 'money', changePaisa: -receivedPaisa },
        ]
      : [{ part: isPayment(document) ? 'money' : 'goods', changePaisa }];
  return amounts.filter((each) => each.changePaisa !== 0);
}

const UNNAMED_GOODS: Record<Language, string> = { en: 'Goods', bn: 'মাল' };
const NO_RECEIPT_NO = '–';

/**
 * What a partner is told of a record that they missed: its date and money as they now stand. Its
 * note, its reference and its goods are only those of `sent`, the terms that once went to them.
 */
export function missedTermsOf(
  document: PartyDocument,
  corrected: CorrectedDocument,
  sent: Terms | undefined,
  language: Language,
): Terms {
  const terms = {
    ...termsOf(document, new Map(), [], corrected),
    note: sent?.note,
    reference: sent?.reference,
  };
  const name = UNNAMED_GOODS[language];

  if (terms.kind === 'correction') {
    const [before, after] = [withoutGoods(terms.before, name), withoutGoods(terms.after, name)];
    return sent ?? { ...terms, before, after, hasOwnLines: true };
  }
  if (isReturnTerms(terms)) return withReturnedGoodsOf(terms, sent, name);
  if (!isBillTerms(terms) || !isBill(document)) return terms;
  if (!sent || !isBillTerms(sent)) return withoutGoods(terms, name);

  const sentLines = new Map(sent.items.map((line) => [line.itemKey ?? line.name, line]));
  const items = terms.items.map((line, index): TradeLine => {
    const item = document.items[index];
    const key = item?.productId
      ? itemKeyOf(item.productId, item.unit, item.factor, item.factorPer)
      : line.name;
    const known = sentLines.get(key);
    if (!known) return unnamedLine(name, line.totalPaisa);
    return { ...known, ...line, name: known.name, receiverKey: known.receiverKey };
  });
  return { ...terms, receiptNo: sent.receiptNo, items };
}

function unnamedLine(name: string, totalPaisa: Paisa): TradeLine {
  const { unit, qty, unitPricePaisa } = amountLine(name, totalPaisa);
  return { name, unit, qty, unitPricePaisa, totalPaisa };
}

function withoutGoods(version: CorrectionTerms['after'], name: string): CorrectionTerms['after'] {
  if (version.kind === 'entry') return { ...version, reference: undefined };
  const bare: Partial<BillTerms> = {
    reference: undefined,
    receiptNo: NO_RECEIPT_NO,
    items: [unnamedLine(name, version.totalPaisa)],
    discountPaisa: 0,
  };
  return { ...version, ...bare };
}

function withReturnedGoodsOf(
  terms: ReturnTerms,
  sent: Terms | undefined,
  name: string,
): ReturnTerms {
  const sentPlaces = sent && isReturnTerms(sent) ? sent.items.map((item) => item.itemIndex) : [];
  const items = terms.items.filter(({ itemIndex }) => sentPlaces.includes(itemIndex));
  if (items.length === terms.items.length) return terms;

  const totalPaisa = terms.totalPaisa - sumOf(items, (item) => item.totalPaisa);
  const { unit, qty } = amountLine(name, totalPaisa);
  const rest = { itemIndex: MAX_ITEMS, name, unit, qty, totalPaisa, reason: 'returned' } as const;
  return { ...terms, items: [...items, rest] };
}
