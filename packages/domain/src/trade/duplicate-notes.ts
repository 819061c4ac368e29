import { z } from 'zod';
import { id, paisa } from '../fields/stored';
import type { ProposalSide } from './lifecycle';
import { RECORD_PARTS } from './record-parts';
import { termsSchema } from './terms';

/**
 * How a proposal stands to another record that may be of the same event.
 * - `suspected`: it was accepted, and its receiver has yet to be asked.
 * - `separate`: its receiver said so.
 * - `claimed`: its receiver said "same", which takes effect once its author says so too.
 * - `disputed`: its author answered that with "separate".
 * - `merged`: the parts now count once.
 */
export const duplicateNoteSchema = z.object({
  otherId: id,
  state: z.enum(['suspected', 'separate', 'claimed', 'disputed', 'merged']),
  parts: z.array(z.enum(RECORD_PARTS)),
  /** Both sides can see the other record, so either of them can answer. */
  isShared: z.boolean().optional(),
  /**
   * The author wrote the other record too, and this one counts as its receiver's, who had a hand in
   * it. The two sides then answer in each other's place.
   */
  isAuthors: z.boolean().optional(),
  /** On a merge: one of the two was from before the link. */
  isEarlier: z.boolean().optional(),
  /** On a claim: the amounts that were agreed to. */
  figures: z.object({ amountPaisa: paisa, paidPaisa: paisa }).optional(),
  /** On a claim: the other record, if it is from before the link and so has no proposal. */
  terms: z.lazy(() => termsSchema).optional(),
});

export type DuplicateNote = z.infer<typeof duplicateNoteSchema>;

export interface WithDuplicateNotes {
  id: string;
  duplicates?: DuplicateNote[] | null;
}

export function noteAbout(
  proposal: WithDuplicateNotes | undefined,
  otherId: string,
): DuplicateNote | undefined {
  return proposal?.duplicates?.find((note) => note.otherId === otherId);
}

export function withoutNote<Some extends WithDuplicateNotes>(
  proposal: Some,
  otherId: string,
): Some & { duplicates: DuplicateNote[] } {
  const duplicates = proposal.duplicates?.filter((note) => note.otherId !== otherId) ?? [];
  return { ...proposal, duplicates };
}

/** The proposal with this note in place of any earlier one about the same record. */
export function withNote<Some extends WithDuplicateNotes>(
  proposal: Some,
  note: DuplicateNote,
): Some {
  const others = withoutNote(proposal, note.otherId).duplicates;
  const isAuthors = noteAbout(proposal, note.otherId)?.isAuthors;
  return { ...proposal, duplicates: [...others, isAuthors ? { ...note, isAuthors } : note] };
}

/** The side that wrote the other record, and so is asked first. */
export function sideAskedBy(note: DuplicateNote | undefined): ProposalSide {
  return note?.isAuthors ? 'author' : 'receiver';
}

type NotedRecord = [id: string, proposal: WithDuplicateNotes | undefined];

/** Of two records that one side sent, the one that counts as its receiver's. */
export function jointRecordId([aId, a]: NotedRecord, [bId, b]: NotedRecord): string | undefined {
  if (noteAbout(a, bId)?.isAuthors) return aId;
  return noteAbout(b, aId)?.isAuthors ? bId : undefined;
}

/** The notes that wait for either side's answer, or for one of two answers to give way. */
export function unansweredNotes({ duplicates }: WithDuplicateNotes): DuplicateNote[] {
  return duplicates?.filter(({ state }) => state !== 'separate' && state !== 'merged') ?? [];
}

/** One side learns of a private record of the other's only once it is called the same. */
export function notesSeenBy(
  { duplicates }: WithDuplicateNotes,
  role: ProposalSide,
): DuplicateNote[] | undefined {
  const seen = duplicates?.filter(
    (note) =>
      role === sideAskedBy(note) ||
      note.isShared === true ||
      (note.state !== 'suspected' && note.state !== 'separate'),
  );
  return seen?.length ? seen : undefined;
}
