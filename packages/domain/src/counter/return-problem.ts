import { type BookDocument, isBill, isLinked } from '../documents/document';
import type { GoodsReturn } from '../documents/goods-return';
import { correctionProblem, isAsBilled } from '../trade/corrections';

/** Why a return no longer fits its bill and that bill's other returns, if it does not. */
export function returnProblem(
  goodsReturn: GoodsReturn,
  bill: BookDocument | undefined,
  returns: readonly GoodsReturn[],
): 'billChanged' | 'overReturned' | undefined {
  if (!bill || !isBill(bill)) return 'billChanged';
  // Skip linked bills: a partner's return uses the partner's own lines.
  if (!isLinked(bill) && !isAsBilled(goodsReturn, bill)) return 'billChanged';

  const corrections = returns.filter(({ id }) => id !== goodsReturn.id);
  const problem = correctionProblem(goodsReturn, { original: bill, corrections });
  return problem && (problem === 'overReturned' ? problem : 'billChanged');
}
