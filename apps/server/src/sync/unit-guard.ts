import { groupBy } from '@jorakhata/domain/collections';
import {
  type BookDocument,
  isOrder,
  isPartyDocument,
  itemsOf,
} from '@jorakhata/domain/documents/document';
import { orderSchema } from '@jorakhata/domain/documents/order';
import { type Product, productSchema } from '@jorakhata/domain/stock/product';
import type { Conflict } from '@jorakhata/domain/sync/conflict';
import { pickFields } from '@jorakhata/domain/sync/field-edits';
import type { OwnChange } from '@jorakhata/domain/sync/own-records';
import type { WriteBasis } from '@jorakhata/domain/sync/protocol';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { and, eq, isNotNull, not, notInArray, sql } from 'drizzle-orm';
import { documentItems, documents } from '../books/documents.table';
import { products } from '../books/records.table';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';
import { readPart } from '../database/one-statement';
import { unnested } from '../database/prepared';
import type { PushedRecords } from './pushed-records';

export interface PushedWrite {
  change: OwnChange;
  basis: WriteBasis;
}

/** The fields whose figures mean something else in another unit. */
const PER_UNIT_FIELDS = ['unit', 'salePricePaisa', 'wholesalePricePaisa', 'lowStockAt', 'packs'];

const ID_LENGTH = 36;

/** Each key is a product's id, followed by a unit if one is expected. */
const unmatched = readPart<{ ownerId: string; keys: string[] }, { id: string }>(
  (queries, param) => {
    const length = sql.raw(String(ID_LENGTH));
    const id = sql<string>`left(wanted, ${length})`;
    const isMatch = and(
      eq(products.ownerId, param('ownerId')),
      eq(products.id, sql`${id}::uuid`),
      sql`substr(wanted, ${length} + 1) in ('', ${products.unit})`,
    );
    return queries
      .select({ id: id.as('id') })
      .from(sql`${unnested(param('keys'), 'text')} as wanted`)
      .where(eq(queries.$count(products, isMatch), 0));
  },
);

/**
 * A product's unit is fixed once its stock has moved, but an offline phone may not know that it
 * has. The moves win, whichever arrives first, and no quantity is ever read in the wrong unit.
 */
export class UnitGuard {
  private storedMoves = new Map<string | null, StoredMove[]>();

  constructor(
    private readonly products: PushedRecords<'product'>,
    private readonly documents: PushedRecords<'document'>,
    /** Called with the copy of a product whose change of unit had to be taken back. */
    private readonly onUndo: (copy: Pick<Conflict, 'lost' | 'lostFields' | 'cause'>) => void,
  ) {}

  /** Of the products that are referred to, those that are missing or are kept in another unit. */
  static async doubtfulProducts(
    queries: Queries,
    ownerId: string,
    referencedIds: readonly string[],
    writes: readonly PushedWrite[],
  ): Promise<Set<string>> {
    const lines = writes.flatMap(movingLines);
    const withUnit = new Set(lines.map(({ productId }) => productId));
    const keys = new Set([
      ...lines.map(({ productId, unit }) => productId + unit),
      ...referencedIds.filter((id) => !withUnit.has(id)),
    ]);
    const rows = keys.size > 0 ? await unmatched(queries, { ownerId, keys: [...keys] }) : [];
    return new Set(rows.map(({ id }) => id));
  }

  /** Finds the stored moves of each product whose unit the writes disagree with. */
  async load(queries: Queries, ownerId: string, writes: readonly PushedWrite[]): Promise<void> {
    const written = writes.flatMap(({ change: { type, record } }) =>
      type === 'product' ? { productId: record.id, unit: record.unit } : [],
    );
    await this.loadMoves(queries, ownerId, [...written, ...writes.flatMap(movingLines)]);
  }

  async loadMoves(queries: Queries, ownerId: string, lines: readonly UnitLine[]): Promise<void> {
    const ids = lines.filter((each) => this.isOtherUnit(each)).map(({ productId }) => productId);
    if (ids.length === 0) return;

    const moves = await queries
      .select({
        productId: documentItems.productId,
        documentId: documents.id,
        kind: documents.kind,
        version: documents.version,
        deviceId: documents.deviceId,
      })
      .from(documentItems)
      .innerJoin(
        documents,
        and(eq(documents.ownerId, documentItems.ownerId), eq(documents.id, documentItems.parentId)),
      )
      .where(
        and(
          eq(documentItems.ownerId, ownerId),
          isAnyOf(documentItems.productId, ids),
          isNotNull(documentItems.qty),
          not(documents.deleted),
          notInArray(documents.kind, orderSchema.shape.kind.options),
          sql`${documents.linkState} is distinct from 'ordered'`,
        ),
      );
    this.storedMoves = groupBy(moves, ({ productId }) => productId);
  }

  private isOtherUnit({ productId, unit }: UnitLine): boolean {
    return unit !== (this.products.current(productId)?.unit ?? unit);
  }

  /** Refuses a write that would mix two units. It may first put a product back in its old unit. */
  admit(write: PushedWrite, deviceId: string): Refusal | undefined {
    return write.change.type === 'product'
      ? this.admitProduct(write.change.record, write.basis, deviceId)
      : this.admitMoves(movingLines(write));
  }

  admitMoves(moving: readonly UnitLine[]): Refusal | undefined {
    const lines = moving.filter((line) => this.isOtherUnit(line));
    const canGoBack = ({ productId, unit }: UnitLine): boolean =>
      this.products.editLogs.get(productId)?.inFormerUnit?.unit === unit &&
      this.movesOf(productId).length === 0;
    if (!lines.every(canGoBack)) return otherUnitRefusal();
    for (const productId of new Set(lines.map((line) => line.productId))) this.undo(productId);
    return undefined;
  }

  private admitProduct(
    { id, unit }: Product,
    { was, baseVersion }: WriteBasis,
    deviceId: string,
  ): Refusal | undefined {
    const current = this.products.current(id);
    if (!current || current.unit === unit) return undefined;
    if (was && !('unit' in was))
      return PER_UNIT_FIELDS.some((field) => field in was) ? otherUnitRefusal() : undefined;

    // An import may correct the unit of counts that its phone knows of.
    const isKnownCount = (move: StoredMove): boolean =>
      move.kind === 'count' && (move.version <= baseVersion || move.deviceId === deviceId);
    if (!this.movesOf(id).every(isKnownCount))
      return new Refusal('unitInUse', 'The unit is fixed once stock moves');
    this.products.log(id, { inFormerUnit: pickFields(current, PER_UNIT_FIELDS) });
    return undefined;
  }

  private undo(productId: string): void {
    const changed = this.products.current(productId);
    const former = this.products.editLogs.get(productId)?.inFormerUnit;
    if (!changed || !former) return;
    const restored = { ...changed, ...pickFields(former, PER_UNIT_FIELDS) };
    this.products.taken.set(productId, productSchema.parse(restored));
    this.products.log(productId, { inFormerUnit: undefined });
    const lost = { type: 'product', record: changed } as const;
    this.onUndo({ lost, lostFields: PER_UNIT_FIELDS, cause: 'unitInUse' });
  }

  /** The stored moves that this push has not taken away. */
  private movesOf(productId: string): StoredMove[] {
    return (this.storedMoves.get(productId) ?? []).filter(({ documentId }) => {
      const edited = this.documents.taken.get(documentId);
      return !edited || movedProductIds(edited).includes(productId);
    });
  }
}

interface StoredMove {
  documentId: string;
  kind: string;
  version: number;
  deviceId: string | null;
}

export interface UnitLine {
  productId: string;
  unit: string;
}

/** For each of the document's lines, the product whose stock it moves. */
function movedProductIds(document: BookDocument): (string | undefined)[] {
  const isUnanswered = isPartyDocument(document) && document.linkState === 'ordered';
  if (document.deleted || isUnanswered || isOrder(document)) return [];
  const items: readonly { productId?: string; qty?: number }[] = itemsOf(document);
  return items.map(({ productId, qty }) => (qty === undefined ? undefined : productId));
}

function movingLines({ change, basis }: PushedWrite): UnitLine[] {
  return change.type === 'document' ? movesInUnits(change.record, basis.units) : [];
}

export function movesInUnits(document: BookDocument, units: WriteBasis['units'] = []): UnitLine[] {
  return movedProductIds(document).flatMap((productId, index) => {
    const unit = units[index];
    return productId && unit ? { productId, unit } : [];
  });
}

function otherUnitRefusal(): Refusal {
  return new Refusal('otherUnit', 'The product is kept in another unit');
}
