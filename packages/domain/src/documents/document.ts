import { z } from 'zod';
import { type Bill, billSchema } from './bill';
import { cashAdjustmentSchema, expenseSchema, transferSchema } from './cash';
import { correctionSchema } from './correction';
import { entrySchema, reversalSchema } from './entry';
import { type GoodsReturn, goodsReturnSchema } from './goods-return';
import { type Order, orderSchema } from './order';
import { countSchema, writeOffSchema } from './stock';

/** A document that can involve a contact, and so can be proposed to a linked one. */
export const partyDocumentSchema = z.discriminatedUnion('kind', [
  entrySchema,
  billSchema,
  goodsReturnSchema,
  reversalSchema,
  correctionSchema,
]);

/** One thing that happened in the shop. It is saved, synced, edited and voided as a whole. */
export const documentSchema = z.discriminatedUnion('kind', [
  ...partyDocumentSchema.options,
  expenseSchema,
  cashAdjustmentSchema,
  transferSchema,
  countSchema,
  writeOffSchema,
  orderSchema,
]);

export type BookDocument = z.infer<typeof documentSchema>;
export type DocumentKind = BookDocument['kind'];
export type PartyDocument = z.infer<typeof partyDocumentSchema>;

export function isBill(document: BookDocument): document is Bill {
  return document.kind === 'sale' || document.kind === 'purchase';
}

export function isReturn(document: BookDocument): document is GoodsReturn {
  return document.kind === 'saleReturn' || document.kind === 'purchaseReturn';
}

export function isOrder(document: BookDocument): document is Order {
  return document.kind === 'saleOrder' || document.kind === 'purchaseOrder';
}

const PARTY_KINDS: Record<PartyDocument['kind'], true> = {
  entry: true,
  reversal: true,
  correction: true,
  sale: true,
  purchase: true,
  saleReturn: true,
  purchaseReturn: true,
};

export function isPartyDocument(document: BookDocument): document is PartyDocument {
  return document.kind in PARTY_KINDS;
}

/** Whether a document is shared with a partner, so that only a proposal can change it. */
export function isLinked(document: BookDocument): boolean {
  return isPartyDocument(document) && document.linkState !== undefined;
}

/** Whether it was private, and a record that is shared with a partner has taken its place. */
export function wasMerged(document: BookDocument): boolean {
  return isPartyDocument(document) && document.mergedIntoId !== undefined;
}

/** Whether both partners have agreed to it, so that only a counter-entry can correct it. */
export function isAgreed({ linkState }: PartyDocument): boolean {
  return linkState === 'accepted' || linkState === 'frozen';
}

/** The document without its link fields, as a private record of its owner's. */
export function asPrivate(document: PartyDocument): PartyDocument {
  const {
    linkId,
    linkState,
    recordedBy,
    reversedById,
    mergedIntoId,
    correctedById,
    postedPaisa,
    ...own
  } = document;
  return own;
}

export function contactIdOf(document: BookDocument): string | undefined {
  return isPartyDocument(document) || isOrder(document) ? document.contactId : undefined;
}

export function itemsOf(document: BookDocument): readonly { productId?: string }[] {
  if (document.kind === 'correction') return [document.before, document.after].flatMap(itemsOf);
  return 'items' in document ? document.items : [];
}

/** An author's document while the partner has not answered. */
export function asProposed(document: PartyDocument, linkId: string): PartyDocument {
  const linkState = document.linkState === 'ordered' ? 'ordered' : 'waiting';
  return { ...asPrivate(document), deleted: false, linkId, linkState, recordedBy: 'me' };
}

/**
 * Whether it can be saved privately. An order needs a partner, and a reversal or correction the
 * server.
 */
export function canBePrivate({ linkState, kind }: PartyDocument): boolean {
  return linkState !== 'ordered' && kind !== 'reversal' && kind !== 'correction';
}
