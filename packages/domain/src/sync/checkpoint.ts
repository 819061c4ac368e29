import type { Instant } from '../calendar';
import { Refusal } from './refusal';

/** A phone sends its last pulled checkpoint here, so that a restored server can detect its loss. */
export const CHECKPOINT_HEADER = 'x-books-mark';

/** A version of a user's books, and when the server reached it. */
export interface Checkpoint {
  version: number;
  at: Instant;
}

export function formatCheckpoint({ version, at }: Checkpoint): string {
  return `${version}@${at}`;
}

export function cursorAhead(sharedVersion: number): Refusal {
  return new Refusal('cursorAhead', 'The phone has seen more than the server holds', {
    sharedVersion,
  });
}

export function parseCheckpoint(text: unknown): Checkpoint {
  const [, version = 0, at = 0] = /^(\d{1,15})@(\d{1,15})$/.exec(String(text)) ?? [];
  return { version: Number(version), at: Number(at) };
}
