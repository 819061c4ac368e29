import type { Records, RecordType } from '@jorakhata/domain/sync/records';
import type { QueuedRequest } from '../tables';

// What changed shape between format 1 and format 2. Anything not listed is copied as it is. Each
// conversion is pure; to read a field that today's type lacks, widen its parameter's type.

/**
 * By type. Each is applied wherever such a record is stored: in its table, as the server's copy
 * beside an unsent write, in a conflict, in the outbox, in a call's body and on the review list.
 */
export const RECORD_CONVERSIONS: {
  [Type in RecordType]?: (old: Records[Type]) => Records[Type];
} = { document: withoutLineCosts };

/** Only a count sets a cost. Format 1 also copied one onto each line that left the stock. */
function withoutLineCosts<Document extends Records['document']>(old: Document): Document {
  if (!('items' in old) || old.kind === 'count') return old;
  const lines: readonly { qty: number; unitCostPaisa?: number; costPaisa?: number }[] = old.items;
  return { ...old, items: lines.map(({ unitCostPaisa, costPaisa, ...line }) => line) };
}

/** Queued and refused calls, by action. */
export const CALL_CONVERSIONS: Partial<Record<string, (old: QueuedRequest) => QueuedRequest>> = {};

/** Carts and other values of the `local` table, by their key up to its first slash. `undefined` drops one. */
export const DRAFT_CONVERSIONS: Partial<Record<string, (old: unknown) => unknown>> = {};
