import { groupBy } from '@jorakhata/domain/collections';
import { returnProblem } from '@jorakhata/domain/counter/return-problem';
import { isUndone } from '@jorakhata/domain/documents/base';
import { type BookDocument, isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn } from '@jorakhata/domain/documents/goods-return';
import { Refusal, type RefusalCode } from '@jorakhata/domain/sync/refusal';
import { or } from 'drizzle-orm';
import { documents } from '../books/documents.table';
import { stores } from '../books/stores';
import { isAnyOf } from '../database/columns';
import type { Queries } from '../database/database';

/**
 * A bill and its returns are separate records, so two offline phones can make them contradict each
 * other. The change that arrived first wins. Returns refusals for the pushed losers, by id.
 */
export async function returnClashes(
  queries: Queries,
  ownerId: string,
  pushed: readonly BookDocument[],
  storedIds: Pick<Set<string>, 'has'>,
): Promise<Map<string, Refusal>> {
  const risky = pushed.filter(
    (each) => isLiveReturn(each) || (isBill(each) && storedIds.has(each.id)),
  );
  const billIds = [...new Set(risky.map(billIdOf))];
  if (billIds.length === 0) return new Map();

  const related = or(isAnyOf(documents.id, billIds), isAnyOf(documents.correctsId, billIds));
  const stored = (await stores.document.where(queries, ownerId, related)).map((row) => row.record);
  const [storedByBill, pushedByBill] = [groupBy(stored, billIdOf), groupBy(pushed, billIdOf)];
  return new Map(
    billIds
      .flatMap((billId) =>
        losersOf(billId, storedByBill.get(billId) ?? [], pushedByBill.get(billId) ?? []),
      )
      .map(([id, code]) => [id, new Refusal(code, 'The bill and its returns would not agree')]),
  );
}

function losersOf(
  billId: string,
  stored: readonly BookDocument[],
  pushed: readonly BookDocument[],
): [id: string, code: RefusalCode][] {
  const inEffect = [...stored];
  const problemWith = (
    added: readonly BookDocument[],
    only?: GoodsReturn,
  ): RefusalCode | undefined => {
    const family = new Map([...inEffect, ...added].map((each) => [each.id, each]));
    const returns = [...family.values()].filter(isLiveReturn);
    return (only ? [only] : returns)
      .map((each) => returnProblem(each, family.get(billId), returns))
      .find(Boolean);
  };
  if (!problemWith(pushed)) return [];

  const losers: [string, RefusalCode][] = [];
  // Returns are voided so that their bill can change, so both are applied or refused together.
  const billChange = pushed.filter((each) => !isLiveReturn(each));
  if (billChange.some(isBill) && problemWith(billChange)) {
    for (const { id } of billChange) losers.push([id, 'alreadyCorrected']);
  } else {
    inEffect.push(...billChange);
  }
  for (const goodsReturn of pushed.filter(isLiveReturn)) {
    const problem = problemWith([goodsReturn], goodsReturn);
    if (problem) losers.push([goodsReturn.id, problem]);
    else inEffect.push(goodsReturn);
  }
  return losers;
}

function isLiveReturn(document: BookDocument): document is GoodsReturn & { deleted: false } {
  return isReturn(document) && document.correctsId !== undefined && !isUndone(document);
}

function billIdOf(document: BookDocument): string {
  return (isReturn(document) && document.correctsId) || document.id;
}
