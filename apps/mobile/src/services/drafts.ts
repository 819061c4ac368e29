import { orderCartSchema } from '@jorakhata/domain/trade/cart';
import type { Books } from '@/database/books';

const DRAFT_KINDS = ['cart', 'order', 'stockTake'] as const;
type DraftKind = (typeof DRAFT_KINDS)[number];

/** The local keys of work that was begun on this phone, and is not in the books yet. */
export const DRAFT_PREFIXES: Record<DraftKind, string> = {
  cart: 'cart/',
  order: 'order-cart/',
  stockTake: 'stockTake/',
};

export async function unfinishedDrafts({ read }: Books): Promise<DraftKind[]> {
  const rows = await Promise.all(
    DRAFT_KINDS.map((kind) => read.range('local', { prefix: DRAFT_PREFIXES[kind] })),
  );
  return DRAFT_KINDS.filter((_, index) => rows[index]?.some(([, draft]) => !isEmptyOrder(draft)));
}

/** Opening a catalogue is enough to store a cart for it. */
function isEmptyOrder(draft: unknown): boolean {
  const { data } = orderCartSchema.safeParse(draft);
  return data !== undefined && Object.keys(data.quantities).length === 0;
}
