import { z } from 'zod';
import { day, id, instant, label, note, recordBase, signedPaisa } from '../fields/stored';

export const MAX_ITEMS = 1000;

export const documentBase = recordBase.extend({
  date: day,
  /** When it happened, which orders stock moves. Edits leave it alone. */
  occurredAt: instant,
  note: note.optional(),
  deleted: z.boolean(),
});

/**
 * A document's state with a linked partner. A private document has none.
 * - `ordered`: asked for, and nothing has happened yet.
 * - `waiting`: the goods or money moved, and the ledger waits for the partner.
 * - `accepted`: in both books.
 * - `frozen`: from before the link, and part of the agreed starting balance.
 */
export const LINK_STATES = ['ordered', 'waiting', 'accepted', 'frozen'] as const;
export type LinkState = (typeof LINK_STATES)[number];

/** Only the server sets these. A phone fills them in to show the expected result until it syncs. */
const linkFields = {
  linkId: id.optional(),
  linkState: z.enum(LINK_STATES).optional(),
  recordedBy: z.enum(['me', 'partner']).optional(),
  reversedById: id.optional(),
  /** On one from before the link that was deleted as written twice: the record that it doubled. */
  mergedIntoId: id.optional(),
  /** The latest correction, which gave the document its present version. */
  correctedById: id.optional(),
  /** What it posted to the ledger before any correction. Each of those posts its own difference. */
  postedPaisa: signedPaisa.optional(),
};

/** A document that can involve a contact. A linked one has its proposal's id, in both books. */
export const partyDocumentBase = documentBase.extend({
  contactId: id.optional(),
  /** A memo number or a mobile-money transaction id. */
  reference: label.optional(),
  ...linkFields,
});

/** Voided or reversed. */
export function isUndone(document: { deleted: boolean; reversedById?: string }): boolean {
  return document.deleted || document.reversedById !== undefined;
}

/** The opposite entry that cancels a moved one. It takes that one's money back in its author's books alone. */
export function isOffset(document: {
  kind: string;
  source?: unknown;
  correctsId?: unknown;
}): boolean {
  return document.source === 'moved' && Boolean(document.correctsId);
}

export function awaitsPartner({ linkState }: { linkState?: LinkState }): boolean {
  return linkState === 'ordered' || linkState === 'waiting';
}

/** Whether a document counts in the ledger: not voided, reversed or still waiting. */
export function isInEffect(document: z.infer<typeof partyDocumentBase>): boolean {
  return !isUndone(document) && !awaitsPartner(document);
}
