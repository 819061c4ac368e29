import { z } from 'zod';
import { MAX_ITEMS } from '../documents/base';
import { partyDocumentSchema } from '../documents/document';
import { lineExpirySchema } from '../documents/expiry';
import {
  day,
  id,
  label,
  note,
  paisa,
  positivePaisa,
  positiveQuantity,
  quantity,
  signedPaisa,
} from '../fields/stored';
import { tradeLineSchema } from './terms';

/** The receiver's own product for one line of a trade. Only a seller's dates reach the author. */
const matchSchema = z.object({
  itemIndex: z.int().min(0).max(MAX_ITEMS),
  productId: id,
  /** The product's unit as the phone knew it, which another phone may have changed. */
  productUnit: label.optional(),
  factor: positiveQuantity,
  factorPer: positiveQuantity.optional(),
  ...lineExpirySchema.shape,
});

/** An answer names the revision that the user saw, so that it cannot apply to a newer one. */
export const answerSchema = z.object({ revision: z.int32().min(1), note: note.optional() });

export const acceptanceSchema = answerSchema.extend({
  /** The receiver's day, which an order is booked on. */
  date: day.optional(),
  matches: z.array(matchSchema).max(MAX_ITEMS).default([]),
  /** A seller's own number for the sale that this makes. */
  receiptNo: label.optional(),
  /** A private order of the receiver's that the trade delivers. */
  orderId: id.optional(),
});

export const promiseSchema = answerSchema.extend({ dueOn: day });

/** It names the day that the user saw, so that a late repeat cannot undo a newer change. */
export const reschedulingSchema = z.object({ from: day, dueOn: day });

/** Corrects which of one's own products an accepted trade moved. No amount changes. */
export const rematchSchema = acceptanceSchema.pick({ matches: true }).extend({
  /** The positions of lines that are none of one's products. */
  cleared: z.array(matchSchema.shape.itemIndex).max(MAX_ITEMS).default([]),
});

const lineEditSchema = z.object({
  itemIndex: z.int().min(0).max(MAX_ITEMS),
  qty: quantity,
  unitPricePaisa: paisa.optional(),
});

/** Holds if the author takes exactly the figures asked for. With `dueOn` it promises an order. */
const carriedAcceptanceSchema = acceptanceSchema
  .omit({ revision: true, note: true, date: true })
  .extend({ dueOn: day.optional() });

/** A revision can have several edit requests, so each says how many were withdrawn before it. */
export const requestNumberSchema = answerSchema.extend({
  withdrawnCount: z.int32().min(0).default(0),
});

/** Asks for other lines or another payment, or for another amount on an entry. A note alone also does. */
export const changeRequestSchema = requestNumberSchema.extend({
  items: z.array(lineEditSchema).max(MAX_ITEMS).default([]),
  /** Further lines of a trade. Each one's `itemKey` names goods of the request's sender. */
  added: z
    .array(tradeLineSchema.extend({ qty: positiveQuantity }))
    .max(MAX_ITEMS)
    .default([]),
  payment: z.object({ paidPaisa: paisa, mobilePaisa: paisa }).optional(),
  amountPaisa: positivePaisa.optional(),
  acceptance: carriedAcceptanceSchema.optional(),
});

/** Says that a record is of the same event as the survivor, whose amounts stand where they differ. */
export const mergeSchema = answerSchema.extend({
  survivorId: id,
  survivorRevision: z.int32().min(1),
  /** The survivor's amount as the user saw it, since a correction changes no revision. */
  amountPaisa: paisa.optional(),
  matches: acceptanceSchema.shape.matches,
  receiptNo: acceptanceSchema.shape.receiptNo,
});

export const separationSchema = z.object({ otherId: id });

export const startingBalanceSchema = z.object({
  id,
  /** As the caller's own ledger would show it. */
  balancePaisa: signedPaisa,
  date: day,
  note: note.optional(),
});

/** The author's own document. The server works out from it what the partner may see. */
export const proposalRequestSchema = z.object({
  document: partyDocumentSchema,
  /** The unit of the product on each line, as the phone knew it. */
  units: z.array(label.nullable()).optional(),
});
export const revisionSchema = answerSchema.extend({
  ...proposalRequestSchema.shape,
  /** The unsent revision that this was edited from. Another phone may have taken its number. */
  base: partyDocumentSchema.optional(),
});

export type LineMatch = z.infer<typeof matchSchema>;
export type ProposalAnswer = z.infer<typeof answerSchema>;
export type Acceptance = z.infer<typeof acceptanceSchema>;
export type CarriedAcceptance = z.infer<typeof carriedAcceptanceSchema>;
export type OrderPromise = z.infer<typeof promiseSchema>;
export type Rescheduling = z.infer<typeof reschedulingSchema>;
export type RequestNumber = z.infer<typeof requestNumberSchema>;
export type ProposalRequest = z.infer<typeof proposalRequestSchema>;
export type RevisionRequest = z.infer<typeof revisionSchema>;
export type RematchRequest = z.infer<typeof rematchSchema>;
export type ChangeRequest = z.infer<typeof changeRequestSchema>;
export type MergeRequest = z.infer<typeof mergeSchema>;
export type Separation = z.infer<typeof separationSchema>;
export type StartingBalance = z.infer<typeof startingBalanceSchema>;
