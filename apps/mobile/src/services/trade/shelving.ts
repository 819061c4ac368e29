import { isBill } from '@jorakhata/domain/documents/document';
import { scale } from '@jorakhata/domain/money/arithmetic';
import type { Match } from '@jorakhata/domain/trade/answers';
import { parseItemKey } from '@jorakhata/domain/trade/item-key';
import type { ShelfPlace } from '@jorakhata/domain/trade/mapping';
import { ownGoodsOf } from '@jorakhata/domain/trade/matches';
import type { PartnerGoods } from '@jorakhata/domain/trade/recognition';
import { isAsMade } from '@jorakhata/domain/trade/shelving';
import { isBillTerms, type TradeLine } from '@jorakhata/domain/trade/terms';
import { movesOf } from '@/database/history';
import type { Action } from '../action';
import { mapGoods } from './mappings';
import { pendingIds } from './waiting';

/** Unarchives products that are bought again, since their new stock would otherwise be hidden. */
export async function restoreProducts(
  action: Action,
  lines: readonly { productId?: string }[],
): Promise<void> {
  for (const id of new Set(lines.map(({ productId }) => productId))) {
    const product = action.state.product.get(id ?? '');
    if (product?.archived) await action.save('product', { ...product, archived: false });
  }
}

/** Archives each product that a purchase created, if these matches leave it unused and unedited. */
export async function retireMadeProducts(
  action: Action,
  billId: string,
  matches: readonly Match[],
): Promise<void> {
  const bill = await action.transaction.get('document', billId);
  const { terms, contactId = '' } = (await action.transaction.get('proposal', billId)) ?? {};
  if (!bill || !isBill(bill) || !terms || !isBillTerms(terms)) return;

  for (const match of bill.kind === 'purchase' ? matches : []) {
    const { productId = '', partnerItem } = bill.items[match.itemIndex] ?? {};
    const product = action.state.product.get(productId);
    const line = terms.items.find(({ itemKey }) => itemKey === partnerItem);
    if (!product || !line || productId === match.productId) continue;
    if (!terms.items.some((each) => isAsMade(product, each))) continue;
    if ((await movesOf(action.shop.books, productId, { limit: 2 })).length > 1) continue;

    await action.save('product', { ...product, archived: true });
    await mapEveryUnit(action, contactId, { line, madeId: productId }, match);
  }
}

/** Maps every unit of the partner's product to the target, even one only in a waiting order. */
async function mapEveryUnit(
  action: Action,
  contactId: string,
  { line, madeId }: { line: TradeLine; madeId: string },
  target: ShelfPlace,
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
