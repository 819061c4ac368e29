import { z } from 'zod';
import { id, instant } from '../fields/stored';

export const MAX_LINKS_PER_CHECK = 100;

/** What one side's copy of a link adds up to. The phone and the server each work it out. */
const figuresSchema = z.object({
  balancePaisa: z.int(),
  agreedPaisa: z.int(),
  waitingCount: z.int(),
  /** Sum of linked entries' and open proposals' versions. It reveals missed records that cancel out. */
  versionSum: z.int(),
});

const FIGURES = figuresSchema.keyof().options;

/** One link's books, summed afresh by the server. */
const linkCheckSchema = figuresSchema.extend({
  linkId: id,
  partnerAgreedPaisa: z.int(),
  /** A "same or separate?" about a private record of theirs, which the user cannot see. */
  partnerHasQuestion: z.boolean().optional(),
  checkedAt: instant,
});

export const checkRequestSchema = z.object({ linkIds: z.array(id).max(MAX_LINKS_PER_CHECK) });

export const checkReplySchema = z.object({
  /** The version of the caller's books that was summed. */
  cursor: z.int(),
  links: z.array(linkCheckSchema),
});

export type LinkFigures = z.infer<typeof figuresSchema>;
export type LinkCheck = z.infer<typeof linkCheckSchema>;
export type CheckRequest = z.infer<typeof checkRequestSchema>;
export type CheckReply = z.infer<typeof checkReplySchema>;

export type MatchStatus = 'matched' | 'waiting' | 'maybeDoubled' | 'notAgreed' | 'notSynced';

export function figuresAgree(a: LinkFigures, b: LinkFigures): boolean {
  return FIGURES.every((figure) => a[figure] === b[figure]);
}

export function booksCancelOut({ agreedPaisa, partnerAgreedPaisa }: LinkCheck): boolean {
  return agreedPaisa + partnerAgreedPaisa === 0;
}

interface Evidence {
  isStartAgreed: boolean;
  hasUnsent: boolean;
  /** Whether a "same or separate?" is unanswered, or the two sides' answers differ. */
  hasQuestion: boolean;
  own: LinkFigures;
  check: LinkCheck | undefined;
}

/** A link is `matched` only if the server checked both books and the phone's copy equals that check. */
export function matchStatus(evidence: Evidence): MatchStatus {
  const { isStartAgreed, hasUnsent, hasQuestion, own, check } = evidence;
  if (hasUnsent) return 'notSynced';
  if (!isStartAgreed || (check && !booksCancelOut(check))) return 'notAgreed';
  if (own.waitingCount > 0) return 'waiting';
  if (hasQuestion || check?.partnerHasQuestion) return 'maybeDoubled';
  return check && figuresAgree(own, check) ? 'matched' : 'notSynced';
}
