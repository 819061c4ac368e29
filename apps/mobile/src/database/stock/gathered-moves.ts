import type { Day, Instant } from '@jorakhata/domain/calendar';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { Quantity } from '@jorakhata/domain/money/quantity';
import type { StockChange, StockMove } from '@jorakhata/domain/stock/move';

/** A sale is its quantity and total. Any other change is whole, with 0 for a total. */
type MoveValues = [id: string, at: Instant, Day, change: Quantity | StockChange, total: Paisa];

const VALUES_PER_MOVE: MoveValues['length'] = 5;

/**
 * Moves that wait to be folded, by product. A restore holds a year of them, so each product's are
 * one flat list of values, which takes under half the memory of objects.
 */
export class GatheredMoves {
  private readonly byProduct = new Map<string, MoveValues[number][]>();

  add({ id, productId, occurredAt, date, change }: StockMove): void {
    let values = this.byProduct.get(productId);
    if (!values) this.byProduct.set(productId, (values = []));
    if (change.kind === 'sale') values.push(id, occurredAt, date, change.qty, change.totalPaisa);
    else values.push(id, occurredAt, date, change, 0);
  }

  productIds(): string[] {
    return [...this.byProduct.keys()];
  }

  /** Gives a product's moves, and forgets them. */
  take(productId: string): StockMove[] {
    const values = this.byProduct.get(productId) ?? [];
    this.byProduct.delete(productId);
    const moves: StockMove[] = [];
    for (let at = 0; at < values.length; at += VALUES_PER_MOVE) {
      const [id, occurredAt, date, held, totalPaisa] = values.slice(
        at,
        at + VALUES_PER_MOVE,
      ) as MoveValues;
      const change: StockChange =
        typeof held === 'number' ? { kind: 'sale', qty: held, totalPaisa } : held;
      moves.push({ id, productId, occurredAt, date, change });
    }
    return moves;
  }
}
