import type { Instant } from '../calendar';

/**
 * A random UUID with the time written over its start. Records made together then sort together,
 * so new ones land on a phone's last page and not all over its books.
 */
export function timeOrderedId(now: Instant, randomUuid: string): string {
  const time = Math.max(0, Math.floor(now)).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}${randomUuid.slice(13)}`;
}

/** When a time-ordered id was made. Any other id gives some whole number, always the same. */
export function timeOfId(id: string): Instant {
  return parseInt(id.slice(0, 8), 16) * 0x10000 + parseInt(id.slice(9, 13), 16) || 0;
}
