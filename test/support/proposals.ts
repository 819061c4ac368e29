import type { LineMatch } from '@jorakhata/domain/trade/answers';
import { correctionsOf } from '@/database/history';
import { acceptProposal } from '@/services/trade/answers';
import { type Phone, stateOf, syncAll } from './phones';

export const documentOn = (phone: Phone, id: string) => phone.books.read.get('document', id);
export const proposalOn = (phone: Phone, id: string) => phone.books.read.get('proposal', id);
export const waiting = (phone: Phone) => [...stateOf(phone).openProposals.values()];

export const correctedOn = async (phone: Phone, id: string) => ({
  original: await documentOn(phone, id),
  corrections: await correctionsOf(phone.books, id),
});

/** Delivers a proposal, accepts it, and lets both phones hear the result. */
export async function agree(author: Phone, receiver: Phone, id: string, matches?: LineMatch[]) {
  await syncAll(author, receiver);
  await acceptProposal(receiver, await proposalOn(receiver, id), matches);
  await syncAll(receiver, author);
  return id;
}
