import type { BillItem } from '@jorakhata/domain/documents/bill';
import { ratioIn } from '@jorakhata/domain/stock/unit-ratio';
import { type MatchTarget, parseItemKey } from '@jorakhata/domain/trade/mapping';
import { ownGoodsOf, productFromLine } from '@jorakhata/domain/trade/matches';
import { mirrorItem } from '@jorakhata/domain/trade/mirror';
import { recogniseGoods } from '@jorakhata/domain/trade/recognition';
import type { TradeLine } from '@jorakhata/domain/trade/terms';
import type { Action } from '../action';
import { isCodeTaken } from '../stock/barcode/product-codes';
import { mapGoods } from './mappings';

/** The user's own lines for a partner's. Goods that are bought now, and match nothing, make a product. */
export async function ownItemsFor(
  action: Action,
  contactId: string,
  lines: readonly TradeLine[],
  { makesProducts }: { makesProducts: boolean },
): Promise<BillItem[]> {
  const { clock } = action.shop;
  const own = ownGoodsOf(action.state, contactId);
  const madeIds = new Map<string, string>();

  async function newTarget(line: TradeLine): Promise<MatchTarget | undefined> {
    const { itemKey, barcode = '' } = line;
    if (!makesProducts || !itemKey) return undefined;
    const theirId = parseItemKey(itemKey).productId;
    const target = { productId: madeIds.get(theirId) ?? clock.newId(), ...ratioIn(line) };
    if (!madeIds.has(theirId)) {
      const goods = isCodeTaken(own.products, barcode) ? { ...line, barcode: undefined } : line;
      await action.save('product', productFromLine(goods, target.productId, clock.now()));
    }
    madeIds.set(theirId, target.productId);
    await mapGoods(action, contactId, line, target, false);
    return target;
  }

  const items: BillItem[] = [];
  for (const [itemIndex, line] of lines.entries()) {
    const target = recogniseGoods(line, own) ?? (await newTarget(line));
    items.push(mirrorItem(line, target && { ...target, itemIndex }));
  }
  return items;
}
