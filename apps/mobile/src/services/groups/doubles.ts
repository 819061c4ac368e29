import { doubledSettlements } from '@jorakhata/domain/groups/doubles';
import type { GroupExpense } from '@jorakhata/domain/groups/records';
import type { Books } from '@/database/books';
import type { Held } from '@/database/tables';
import type { Khata } from '../khata';
import { writeLocal } from '../local-values';
import { expensesOf } from './reading';

const RECENT_EXPENSES = 200;

const separateKey = ({ id }: GroupExpense): string => `separateSettlement/${id}`;

/** Those of a group's recent doubles that this phone's user has not called separate. */
export async function doublesIn(books: Books, groupId: string): Promise<Held<GroupExpense>[]> {
  const doubles = doubledSettlements(await expensesOf(books, groupId, RECENT_EXPENSES));
  const answers = await books.read.getMany('local', doubles.map(separateKey));
  return doubles.filter((_, index) => !answers[index]);
}

export function keepDouble(khata: Khata, settlement: GroupExpense): Promise<void> {
  return writeLocal(khata, separateKey(settlement), true);
}
