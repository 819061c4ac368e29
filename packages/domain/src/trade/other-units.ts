import { ratioIn } from '../stock/unit-ratio';
import { type Mapping, mapsTo, type MatchTarget, parseItemKey } from './mapping';
import { decidingMapping, type OwnGoods, type PartnerGoods, ratioFollowing } from './recognition';

/**
 * The mappings of the same goods in other units, as a new match of this unit changes them. No
 * `target` clears them. A unit that was matched to a product of its own is left alone.
 */
export function otherUnitsFollowing(
  goods: PartnerGoods,
  target: MatchTarget | undefined,
  own: OwnGoods,
): Mapping[] {
  const { itemKey: partnerItem = '' } = goods;
  const formerId = decidingMapping(goods, own)?.productId;
  const theirId = parseItemKey(partnerItem).productId;
  const product = own.products.get(target?.productId ?? '');

  return [...own.mappings].flatMap(([itemKey, other]): Mapping[] => {
    if (other.productId !== formerId || itemKey === partnerItem) return [];
    if (parseItemKey(itemKey).productId !== theirId) return [];
    if (!target || !product) return other.cleared ? [] : [{ ...other, cleared: true }];

    const unit = { itemKey, name: other.partnerName, unit: other.partnerUnit };
    const ratio = ratioFollowing({ ...target, partnerItem }, unit, product);
    const followed = { productId: product.id, ...ratioIn(ratio) };
    return !ratio || mapsTo(other, followed) ? [] : [{ ...other, ...followed, cleared: undefined }];
  });
}
