import { asPrivate, type PartyDocument } from '../documents/document';

/** An author's document while the partner has not answered. */
export function asOffered(document: PartyDocument, linkId: string): PartyDocument {
  const linkState = document.linkState === 'ordered' ? 'ordered' : 'waiting';
  return { ...asPrivate(document), deleted: false, linkId, linkState, recordedBy: 'me' };
}

/** An order or a reversal means nothing without a partner to accept it. */
export function canStandAlone(dealing: PartyDocument): boolean {
  return dealing.linkState !== 'ordered' && dealing.kind !== 'reversal';
}
