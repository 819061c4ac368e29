import { z } from 'zod';
import { MAX_ITEMS } from '../documents/base';
import { memoLineSchema } from '../documents/bill';
import { correctionSchema } from '../documents/correction';
import { lineExpirySchema } from '../documents/expiry';
import { returnItemSchema } from '../documents/goods-return';
import { paymentFields } from '../documents/payment';
import { directionOf } from '../effects/ledger-entry';
import {
  day,
  id,
  instant,
  label,
  name,
  note,
  paisa,
  positiveQuantity,
  quantity,
  signedPaisa,
} from '../fields/stored';
import { DIRECTIONS, ENTRY_MODES } from '../ledger/direction';
import type { Paisa } from '../money/amount';

const event = z.object({
  date: day,
  occurredAt: instant,
  note: note.optional(),
  reference: label.optional(),
});

/** What lets the receiver find their own product for a line. */
const goodsFields = {
  /** Names the goods: the supplier's on an order, and otherwise the author's. */
  itemKey: name.optional(),
  /** The receiver's own item, where the author has mapped their goods to it. */
  receiverKey: name.optional(),
  /** What one `unit` holds, and the base unit's barcode, for matching the receiver's own product. */
  baseUnit: label.optional(),
  factor: positiveQuantity.optional(),
  factorPer: positiveQuantity.optional(),
  barcode: label.optional(),
};

export const tradeLineSchema = memoLineSchema.extend({
  /** In an edit request, 0 asks for the line to be dropped. */
  qty: quantity,
  ...goodsFields,
  ...lineExpirySchema.omit({ shelfLifeDays: true }).shape,
});

const billTermsSchema = event.extend({
  kind: z.enum(['order', 'purchase', 'sale']),
  receiptNo: label,
  items: z.array(tradeLineSchema).max(MAX_ITEMS),
  discountPaisa: paisa,
  totalPaisa: paisa,
  ...paymentFields,
  /** The order that this delivers. */
  orderId: id.optional(),
});

const entryTermsSchema = event.extend({
  kind: z.literal('entry'),
  direction: z.enum(DIRECTIONS),
  amountPaisa: paisa,
  mode: z.enum(ENTRY_MODES),
  mobilePaisa: paymentFields.mobilePaisa,
  correctsId: id.optional(),
  paysForId: id.optional(),
});

/** The author's side of the bill that a return corrects: each line's net total, and what is left. */
const billedSchema = z.object({
  items: z
    .array(
      z.object({
        qty: z.int(),
        totalPaisa: paisa,
        /** Given where the line's quantity may have been rounded. */
        ratio: z.object({ factor: positiveQuantity, factorPer: positiveQuantity }).optional(),
      }),
    )
    .max(MAX_ITEMS),
  hasOwnLines: z.boolean().optional(),
});

const returnTermsSchema = event.extend({
  kind: z.enum(['saleReturn', 'purchaseReturn']),
  /** Absent on a return without a bill, whose lines name their goods instead. */
  correctsId: id.optional(),
  items: z.array(returnItemSchema.omit({ productId: true }).extend(goodsFields)).max(MAX_ITEMS),
  /** Filled in by the server. */
  billed: billedSchema.optional(),
  /** In place of `billed` for a bill from before the link, so that the receiver can find their own. */
  privateBill: z.object({ date: day, occurredAt: instant, totalPaisa: paisa }).optional(),
  totalPaisa: paisa,
  ...paymentFields,
});

const reversalTermsSchema = event.extend({
  kind: z.literal('reversal'),
  correctsId: id,
  direction: z.enum(DIRECTIONS),
  amountPaisa: paisa,
  /** The total of the goods that it takes back. The amount is only their unpaid part. */
  goodsPaisa: paisa.optional(),
});

const versionTermsSchema = z.discriminatedUnion('kind', [billTermsSchema, entryTermsSchema]);

/** The direction and amount are those of the difference that accepting posts. */
const correctionTermsSchema = event.extend({
  kind: z.literal('correction'),
  correctsId: id,
  /** The correction that made the version being corrected, unless that is the first. */
  followsId: id.optional(),
  direction: z.enum(DIRECTIONS),
  amountPaisa: paisa,
  before: versionTermsSchema,
  after: versionTermsSchema,
  countedIds: correctionSchema.shape.countedIds,
  hasOwnLines: z.boolean().optional(),
});

const startingBalanceTermsSchema = event.extend({
  kind: z.literal('startingBalance'),
  balancePaisa: signedPaisa,
});

/** All that both sides of a proposal see. Kinds, directions and signs are the author's. */
export const termsSchema = z.discriminatedUnion('kind', [
  billTermsSchema,
  entryTermsSchema,
  returnTermsSchema,
  reversalTermsSchema,
  correctionTermsSchema,
  startingBalanceTermsSchema,
]);

export type Terms = z.infer<typeof termsSchema>;
export type TradeLine = z.infer<typeof tradeLineSchema>;
export type BillTerms = z.infer<typeof billTermsSchema>;
export type EntryTerms = z.infer<typeof entryTermsSchema>;
export type ReturnTerms = z.infer<typeof returnTermsSchema>;
export type ReversalTerms = z.infer<typeof reversalTermsSchema>;
export type CorrectionTerms = z.infer<typeof correctionTermsSchema>;
export type StartingBalanceTerms = z.infer<typeof startingBalanceTermsSchema>;

export function isBillTerms(terms: Terms): terms is BillTerms {
  return terms.kind === 'order' || terms.kind === 'purchase' || terms.kind === 'sale';
}

export function isReturnTerms(terms: Terms): terms is ReturnTerms {
  return terms.kind === 'saleReturn' || terms.kind === 'purchaseReturn';
}

/** The lines that their receiver matches to products. A return with a bill follows that bill's matches. */
export function matchableLines(
  terms: Terms,
): readonly (TradeLine | ReturnTerms['items'][number])[] {
  return isBillTerms(terms) || (isReturnTerms(terms) && !terms.correctsId) ? terms.items : [];
}

/** What a proposal says happened: for a correction, the right version. */
export function rightTermsOf(terms: Terms): Terms {
  return terms.kind === 'correction' ? terms.after : terms;
}

/** The amount that is shown for a proposal. */
export function termsTotal(terms: Terms): Paisa {
  if (terms.kind === 'startingBalance') return Math.abs(terms.balancePaisa);
  if (terms.kind === 'correction') return termsTotal(terms.after);
  if (terms.kind === 'reversal') return terms.goodsPaisa ?? terms.amountPaisa;
  return 'totalPaisa' in terms ? terms.totalPaisa : terms.amountPaisa;
}

/** Whether the goods or the money went from the author to the receiver. */
export function authorGives(terms: Terms): boolean {
  return terms.kind !== 'startingBalance' && directionOf(terms) === 'gave';
}
