import type { ShelfPlace } from '@jorakhata/domain/trade/mapping';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import type { PartnerGoods } from '@jorakhata/domain/trade/recognition';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';

type PartnerItem = PartnerGoods & { itemKey: string };

/** Says which of the user's products a partner's item is, for every trade accepted from now on. */
export function saveMapping(
  shop: ShopSession,
  contactId: string,
  goods: PartnerItem,
  target: ShelfPlace,
): Promise<void> {
  return runAction(shop, (action) => mapGoods(action, contactId, goods, target));
}

export function mapGoods(
  action: Action,
  contactId: string,
  { itemKey, name, unit }: PartnerItem,
  { productId, factor }: ShelfPlace,
): Promise<void> {
  const stored = ownGoodsOf(action.state, contactId).mappings.get(itemKey);
  return action.save('mapping', {
    id: stored?.id ?? action.shop.clock.newId(),
    contactId,
    partnerItem: itemKey,
    partnerName: name,
    partnerUnit: unit,
    productId,
    factor,
  });
}
