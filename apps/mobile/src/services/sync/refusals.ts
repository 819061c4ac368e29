import { Refusal, type RefusalCode } from '@jorakhata/domain/sync/refusal';
import { LONGEST_DELAY_MS } from './back-off';

const NOT_ABOUT_THE_CALL: readonly RefusalCode[] = ['signedOut', 'cursorAhead', 'updateNeeded'];

/** The code of a refusal that sends a queued call to review. Rethrows all that a retry may cure. */
export function finalRefusalOf(error: unknown): RefusalCode {
  if (!(error instanceof Refusal) || NOT_ABOUT_THE_CALL.includes(error.code)) throw error;
  // A longer wait is a quota, such as a day's invitations, and must not hold up the whole outbox.
  if (error.code === 'tooManyRequests' && retryAfterMs(error) <= LONGEST_DELAY_MS) throw error;
  return error.code;
}

/** How long the server asked the phone to wait, or 0. */
export function retryAfterMs(error: unknown): number {
  return error instanceof Refusal ? (error.details.retryAfterSeconds ?? 0) * 1000 : 0;
}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): error is Refusal {
  return error instanceof Refusal && codes.includes(error.code);
}
