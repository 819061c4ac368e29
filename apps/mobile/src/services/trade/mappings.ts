import { isBill } from '@jorakhata/domain/documents/document';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { mapsTo, type MatchTarget } from '@jorakhata/domain/trade/mapping';
import { isUneditedProductOf, ownGoodsOf } from '@jorakhata/domain/trade/matches';
import { otherUnitsFollowing } from '@jorakhata/domain/trade/other-units';
import { type PartnerGoods, recogniseGoods } from '@jorakhata/domain/trade/recognition';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { movesOf } from '@/database/history';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';

/** Says which of the user's products a partner's item is from now on. No `target` clears its match. */
export function saveMapping(
  shop: ShopSession,
  contactId: string,
  goods: PartnerGoods,
  target: MatchTarget | undefined,
  withOtherUnits = true,
): Promise<void> {
  return runAction(shop, (action) => mapGoods(action, contactId, goods, target, withOtherUnits));
}

export async function mapGoods(
  action: Action,
  contactId: string,
  goods: PartnerGoods,
  target: MatchTarget | undefined,
  withOtherUnits = true,
): Promise<void> {
  const { itemKey, name, unit } = goods;
  const own = ownGoodsOf(action.state, contactId);
  const stored = own.mappings.get(itemKey ?? '');
  const named = target ?? recogniseGoods(goods, own);
  if (!itemKey || !named) return;

  for (const other of withOtherUnits ? otherUnitsFollowing(goods, target, own) : [])
    await action.save('mapping', other);
  if (mapsTo(stored, target)) return;
  await action.save('mapping', {
    id: stored?.id ?? action.shop.clock.newId(),
    contactId,
    partnerItem: itemKey,
    partnerName: name,
    partnerUnit: unit,
    productId: named.productId,
    ...ratioIn(named),
    cleared: target ? undefined : true,
  });
}

/** Unarchives products that are bought again, since their new stock would otherwise be hidden. */
export async function unarchiveProducts(
  action: Action,
  lines: readonly { productId?: string }[],
): Promise<void> {
  for (const id of new Set(lines.map(({ productId }) => productId))) {
    const product = action.state.product.get(id ?? '');
    // An earlier acceptance in this action may have done it already.
    if (product?.archived && (await action.transaction.get('product', product.id))?.archived)
      await action.save('product', { ...product, archived: false }, { isHousekeeping: true });
  }
}

/** Remembers a trade's new matches, and archives any product that it made and nothing now uses. */
export async function followRematch(
  action: Action,
  billId: string,
  matches: readonly LineMatch[],
): Promise<void> {
  const bill = await action.transaction.get('document', billId);
  const { terms, contactId = '' } = (await action.transaction.get('proposal', billId)) ?? {};
  if (!bill || !isBill(bill) || !terms || !isBillTerms(terms)) return;

  for (const match of matches) {
    const { productId = '', partnerItem = '' } = bill.items[match.itemIndex] ?? {};
    const line = terms.items.find(({ itemKey }) => itemKey === partnerItem);
    if (!line) continue;
    if (!mapsTo(ownGoodsOf(action.state, contactId).mappings.get(partnerItem), match))
      await mapGoods(action, contactId, line, match);

    const product = action.state.product.get(productId);
    if (bill.kind !== 'purchase' || !product || productId === match.productId) continue;
    if (!terms.items.some((each) => isUneditedProductOf(product, each))) continue;
    if ((await movesOf(action.shop.books, productId, { limit: 2 })).length > 1) continue;
    await action.save('product', { ...product, archived: true }, { isHousekeeping: true });
  }
}
