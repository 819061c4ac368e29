import type { Instant } from '../calendar';
import { Refusal } from './refusal';

/** A phone sends its last pulled checkpoint here, so that a restored server can detect its loss. */
export const MARK_HEADER = 'x-books-mark';

/** A version of a user's books, and when the server reached it. */
export interface Mark {
  version: number;
  at: Instant;
}

export function formatMark({ version, at }: Mark): string {
  return `${version}@${at}`;
}

export function cursorAhead(sharedVersion: number): Refusal {
  return new Refusal('cursorAhead', 'The phone has seen more than the server holds', {
    sharedVersion,
  });
}

export function parseMark(text: unknown): Mark {
  const [, version = 0, at = 0] = /^(\d{1,15})@(\d{1,15})$/.exec(String(text)) ?? [];
  return { version: Number(version), at: Number(at) };
}
