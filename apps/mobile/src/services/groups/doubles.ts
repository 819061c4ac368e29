import { doubledSettlements } from '@jorakhata/domain/groups/doubles';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import type { Books } from '@/database/books';
import type { LocalRecord } from '@/database/tables';
import { writeLocal } from '../local-values';
import type { ShopSession } from '../shop-session';
import { expensesOf } from './reading';

const RECENT_EXPENSES = 200;

const separateKey = ({ id }: GroupExpense): string => `separateSettlement/${id}`;

/** Those of a group's recent doubles that this phone's user has not called separate. */
export async function doublesIn(
  books: Books,
  groupId: string,
): Promise<LocalRecord<GroupExpense>[]> {
  const doubles = doubledSettlements(await expensesOf(books, groupId, RECENT_EXPENSES));
  const answers = await books.read.getMany('local', doubles.map(separateKey));
  return doubles.filter((_, index) => !answers[index]);
}

export function keepDouble(shop: ShopSession, settlement: GroupExpense): Promise<void> {
  return writeLocal(shop, separateKey(settlement), true);
}
