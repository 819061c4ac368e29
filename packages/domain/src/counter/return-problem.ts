import { type BookDocument, isBill, isLinked } from '../documents/document';
import {
  type GoodsReturn,
  portionOf,
  returnablePortions,
  type ReturnItem,
} from '../documents/goods-return';
import { correctionProblem } from '../trade/corrections';

/** Each return shares out what the earlier ones left, so its price drifts by their rounding. */
const ROUNDING_PAISA = 25;

/** Why a return no longer fits its bill and that bill's other returns, if it does not. */
export function returnProblem(
  goodsReturn: GoodsReturn,
  bill: BookDocument | undefined,
  returns: readonly GoodsReturn[],
): 'billChanged' | 'overReturned' | undefined {
  if (!bill || !isBill(bill)) return 'billChanged';
  const wholeLines = returnablePortions(bill, []);
  const isAsBilled = ({ itemIndex, productId, name, qty, totalPaisa }: ReturnItem): boolean => {
    const [item, whole] = [bill.items[itemIndex], wholeLines[itemIndex]];
    if (!item || !whole?.qty || item.productId !== productId) return false;
    // An amount-only line is returned by amount, so it has no unit price to compare.
    if (productId === undefined) return item.name === name;
    return Math.abs(portionOf(whole, qty).totalPaisa - totalPaisa) <= ROUNDING_PAISA;
  };
  // Skip linked bills: they never change, and a partner's return uses the partner's own lines.
  if (!isLinked(bill) && !goodsReturn.items.every(isAsBilled)) return 'billChanged';

  const corrections = returns.filter(({ id }) => id !== goodsReturn.id);
  const problem = correctionProblem(goodsReturn, { original: bill, corrections });
  return problem && (problem === 'overReturned' ? problem : 'billChanged');
}
