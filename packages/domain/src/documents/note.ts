import type { PartyDocument } from './document';

const WRITTEN_FOR_THE_CONTACT: readonly PartyDocument['kind'][] = [
  'entry',
  'reversal',
  'correction',
];

/**
 * The note as far as the contact may read it. An entry's description and the reason for a
 * correction are written for them. A note on a bill or a return is its owner's alone.
 */
export function sharedNoteOf<Note>(document: {
  kind: PartyDocument['kind'];
  note?: Note;
}): Note | undefined {
  return WRITTEN_FOR_THE_CONTACT.includes(document.kind) ? document.note : undefined;
}
