import { asPrivate, type PartyDocument } from '../documents/document';

/** An author's document while the partner has not answered. */
export function asOffered(document: PartyDocument, linkId: string): PartyDocument {
  const linkState = document.linkState === 'ordered' ? 'ordered' : 'waiting';
  return { ...asPrivate(document), deleted: false, linkId, linkState, recordedBy: 'me' };
}

/** Whether a document can be kept as a private one. An order or a reversal needs a partner. */
export function canStandAlone(document: PartyDocument): boolean {
  return document.linkState !== 'ordered' && document.kind !== 'reversal';
}
