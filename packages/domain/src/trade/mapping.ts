import { z } from 'zod';
import { id, label, name, positiveQuantity, recordBase } from '../fields/stored';
import { scale } from '../money/arithmetic';
import { ONE, type Quantity } from '../money/quantity';
import { isSameRatio, type UnitRatio } from '../stock/unit-ratio';

/** "Their sack is 50 of my kg": one of a partner's items as one of the owner's products. */
export const mappingSchema = recordBase.extend({
  contactId: id,
  partnerItem: name,
  partnerName: name,
  partnerUnit: label,
  productId: id,
  /** The owner's base units in one of the partner's units, or in `factorPer` of them. */
  factor: positiveQuantity,
  factorPer: positiveQuantity.optional(),
  /** The owner has said that this match is wrong, so the item is not recognised in any other way. */
  cleared: z.boolean().optional(),
});

export type Mapping = z.infer<typeof mappingSchema>;

/** The own product that a partner's item is matched to, and how many base units the item holds. */
export type MatchTarget = Pick<Mapping, 'productId' | 'factor' | 'factorPer'>;

/** The target that a mapping, a match or a bill's line names, if it names a product. */
export function targetIn({
  productId,
  factor,
  factorPer,
}: UnitRatio & { productId?: string }): MatchTarget | undefined {
  return productId ? { productId, factor, factorPer } : undefined;
}

/** Whether the mapping already says this. A cleared one says that there is no target. */
export function mapsTo(mapping: Mapping | undefined, target: MatchTarget | undefined): boolean {
  if (!mapping) return false;
  if (!target) return mapping.cleared === true;
  return !mapping.cleared && mapping.productId === target.productId && isSameRatio(mapping, target);
}

/** Whose unit is the larger one. */
export type Larger = 'theirs' | 'own';

/** Which unit is larger, and how many of the smaller it holds. */
export function asTyped({ factor, factorPer = ONE }: UnitRatio): {
  larger: Larger;
  size: Quantity;
} {
  return factor < factorPer
    ? { larger: 'own', size: scale(ONE, factorPer, factor) }
    : { larger: 'theirs', size: scale(ONE, factor, factorPer) };
}

/** Mappings by contact, then by item. If two offline phones mapped one item, the later wins. */
export function mappingsByContact(mappings: Iterable<Mapping>): Map<string, Map<string, Mapping>> {
  const byContact = new Map<string, Map<string, Mapping>>();
  for (const mapping of mappings) {
    const latest = byContact.get(mapping.contactId) ?? new Map<string, Mapping>();
    byContact.set(mapping.contactId, latest);
    const other = latest.get(mapping.partnerItem);
    if (!other || other.updatedAt <= mapping.updatedAt) latest.set(mapping.partnerItem, mapping);
  }
  return byContact;
}

/**
 * Names one product in one unit to a partner, who maps it to a product of their own. A pack that
 * changes size is another item, so no old mapping, cart line or price can be taken for it.
 */
export function itemKeyOf(
  productId: string,
  unit: string,
  factor: Quantity,
  factorPer?: Quantity,
): string {
  return `${productId}/${factorPer ? `${factor}:${factorPer}` : factor}/${unit}`;
}

const SIZE = /^([1-9]\d{0,8})(?::([1-9]\d{0,8}))?$/;

export function parseItemKey(itemKey: string): { productId: string } & Partial<UnitRatio> {
  const [productId = '', size = ''] = itemKey.split('/');
  const [, factor, factorPer] = SIZE.exec(size) ?? [];
  return {
    productId,
    factor: Number(factor) || undefined,
    factorPer: Number(factorPer) || undefined,
  };
}
