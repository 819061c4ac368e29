import { isBill } from '@jorakhata/domain/documents/document';
import { scale } from '@jorakhata/domain/money/arithmetic';
import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { type MatchTarget, parseItemKey } from '@jorakhata/domain/trade/mapping';
import { isUneditedProductOf, ownGoodsOf } from '@jorakhata/domain/trade/matches';
import type { PartnerGoods } from '@jorakhata/domain/trade/recognition';
import { isBillTerms, type TradeLine } from '@jorakhata/domain/trade/terms';
import { movesOf } from '@/database/history';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { pendingIds } from './waiting';

type PartnerItem = PartnerGoods & { itemKey: string };

/** Says which of the user's products a partner's item is, for every trade accepted from now on. */
export function saveMapping(
  shop: ShopSession,
  contactId: string,
  goods: PartnerItem,
  target: MatchTarget,
): Promise<void> {
  return runAction(shop, (action) => mapGoods(action, contactId, goods, target));
}

export function mapGoods(
  action: Action,
  contactId: string,
  { itemKey, name, unit }: PartnerItem,
  { productId, factor }: MatchTarget,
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

/** Unarchives products that are bought again, since their new stock would otherwise be hidden. */
export async function unarchiveProducts(
  action: Action,
  lines: readonly { productId?: string }[],
): Promise<void> {
  for (const id of new Set(lines.map(({ productId }) => productId))) {
    const product = action.state.product.get(id ?? '');
    if (product?.archived)
      await action.save('product', { ...product, archived: false }, { isHousekeeping: true });
  }
}

/** Archives each product that a purchase created, if these matches leave it unused and unedited. */
export async function archiveReplacedProducts(
  action: Action,
  billId: string,
  matches: readonly LineMatch[],
): Promise<void> {
  const bill = await action.transaction.get('document', billId);
  const { terms, contactId = '' } = (await action.transaction.get('proposal', billId)) ?? {};
  if (!bill || !isBill(bill) || !terms || !isBillTerms(terms)) return;

  for (const match of bill.kind === 'purchase' ? matches : []) {
    const { productId = '', partnerItem } = bill.items[match.itemIndex] ?? {};
    const product = action.state.product.get(productId);
    const line = terms.items.find(({ itemKey }) => itemKey === partnerItem);
    if (!product || !line || productId === match.productId) continue;
    if (!terms.items.some((each) => isUneditedProductOf(product, each))) continue;
    if ((await movesOf(action.shop.books, productId, { limit: 2 })).length > 1) continue;

    await action.save('product', { ...product, archived: true }, { isHousekeeping: true });
    await mapEveryUnit(action, contactId, { line, madeId: productId }, match);
  }
}

/** Maps every unit of the partner's product to the target, even one only in a waiting order. */
async function mapEveryUnit(
  action: Action,
  contactId: string,
  { line, madeId }: { line: TradeLine; madeId: string },
  target: MatchTarget,
): Promise<void> {
  const units = new Map<string | undefined, PartnerGoods>();
  for (const open of await action.transaction.getMany('document', [...pendingIds(action.state)])) {
    if (open?.kind === 'purchase') for (const item of open.items) units.set(item.partnerItem, item);
  }
  for (const [itemKey, mapping] of ownGoodsOf(action.state, contactId).mappings) {
    if (mapping.productId !== madeId) units.delete(itemKey);
    else units.set(itemKey, { name: mapping.partnerName, unit: mapping.partnerUnit });
  }

  const matched = parseItemKey(line.itemKey ?? '');
  for (const [itemKey = '', goods] of units) {
    const { productId, factor: theirFactor } = parseItemKey(itemKey);
    if (productId !== matched.productId || !theirFactor || !matched.factor) continue;
    const factor = Math.max(1, scale(theirFactor, target.factor, matched.factor));
    await mapGoods(action, contactId, { ...goods, itemKey }, { ...target, factor });
  }
}
