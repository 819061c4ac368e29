import { z } from 'zod';
import { day, id, instant, note, recordBase } from '../fields/stored';
import { duplicateNoteSchema } from './duplicate-notes';
import { PROPOSAL_STATUSES } from './lifecycle';
import { type Terms, termsSchema } from './terms';

const role = z.enum(['author', 'receiver']);

export const PROPOSAL_ACTIONS = [
  'send',
  'revise',
  'requestChange',
  'withdrawRequest',
  'accept',
  /** The author took an edit request that carried its sender's acceptance. */
  'agree',
  /** An order was promised for a day, or moved to another. */
  'promise',
  /** What was left of a promised order was given up. */
  'close',
  'reject',
  'cancel',
  /** An order went back to its buyer, because the supplier's prices had changed. */
  'reprice',
  /** Closed because both sides had recorded one event. */
  'merge',
  /** A starting balance closed because another was agreed. */
  'supersede',
  /** A correction closed because its record had changed. */
  'outdate',
  'unlink',
] as const;

const proposalEventSchema = z.object({
  action: z.enum(PROPOSAL_ACTIONS),
  by: role,
  at: instant,
  note: note.optional(),
  /** The terms that were asked for, or on a `revise` the terms that it replaced. */
  terms: termsSchema.optional(),
  /** On an edit request: its sender accepts exactly those terms. */
  isAccepting: z.boolean().optional(),
  /** The day that an order is promised for. */
  dueOn: day.optional(),
});

/** A document sent to a partner to accept, as one of the two sees it. Only the server writes it. */
export const proposalSchema = recordBase.extend({
  linkId: id,
  /** This user's contact for the partner. */
  contactId: id,
  role,
  status: z.enum(PROPOSAL_STATUSES),
  revision: z.int(),
  terms: termsSchema,
  history: z.array(proposalEventSchema),
  duplicates: z.array(duplicateNoteSchema).optional(),
});

export type ProposalEvent = z.infer<typeof proposalEventSchema>;
export type Proposal = z.infer<typeof proposalSchema>;

/** What happened to one revision, from its sending until the next replaced it. */
export function eventsAt(
  { history }: Pick<Proposal, 'history'>,
  revision: number,
): ProposalEvent[] {
  let current = 1;
  return history.filter(({ action }) => (action === 'revise' ? ++current : current) === revision);
}

export function termsAt(proposal: Pick<Proposal, 'history' | 'terms'>, revision: number): Terms {
  return eventsAt(proposal, revision + 1)[0]?.terms ?? proposal.terms;
}

/** Whether the proposal is the user's own, and was rejected or cancelled. */
export function isOwnRejectedOrCancelled({ role, history }: Proposal): boolean {
  const last = history.at(-1)?.action;
  return role === 'author' && (last === 'reject' || last === 'cancel');
}

/** Whether an unlink closed it and left it as its author's private record. */
export function wasKeptPrivate({ terms, history }: Pick<Proposal, 'history' | 'terms'>): boolean {
  const needsBoth = ['order', 'reversal', 'startingBalance'].includes(terms.kind);
  return history.at(-1)?.action === 'unlink' && !needsBoth;
}
