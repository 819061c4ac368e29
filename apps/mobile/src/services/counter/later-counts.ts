import type { Instant } from '@jorakhata/domain/calendar';
import type { BillItem } from '@jorakhata/domain/documents/bill';
import type { Books } from '@/database/books';
import { stepsSince } from '@/database/indexes/moves';

/**
 * Names of the products counted after `since`. A count overrides earlier moves, so a bill dated
 * before it does not change their stock.
 */
export async function countedSince(
  books: Books,
  items: readonly BillItem[],
  since: Instant,
): Promise<string[]> {
  const { stock } = books.state.getState();
  const counted: string[] = [];
  for (const [productId, name] of new Map(items.map((item) => [item.productId, item.name]))) {
    if (productId === undefined || (stock.get(productId)?.lastMovedAt ?? 0) <= since) continue;
    const steps = await stepsSince(books.read, productId, since);
    if (steps.some((step) => step.kind === 'count' && step.qty !== undefined)) counted.push(name);
  }
  return counted;
}
