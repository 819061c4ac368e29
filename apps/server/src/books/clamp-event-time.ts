import type { Instant } from '@jorakhata/domain/calendar';

/** A corrected clock is still off by the network's delay, which is no reason to reorder moves. */
const TOLERANCE_MS = 2000;

/**
 * A phone's clock may run ahead. An event time from the future becomes the one already stored for
 * the document, or else the present, so that it cannot outrank tomorrow's stock count.
 */
export function clampEventTime<Document extends { occurredAt: Instant }>(
  document: Document,
  now: Instant,
  stored?: { occurredAt: Instant },
): Document {
  if (document.occurredAt <= now + TOLERANCE_MS) return document;
  return { ...document, occurredAt: stored?.occurredAt ?? now };
}
