import { saveGroupExpense } from '@/services/groups/expenses';
import { answerMembership, createGroup } from '@/services/groups/groups';
import { saveMember } from '@/services/groups/members';
import { joinedGroups } from '@/services/groups/read-groups';
import { sharedExpense } from '../../dev/acting/groups';
import { type Phone, stateOf, syncAll, taka } from '../support/phones';

export const groupOn = (phone: Phone, groupId: string) =>
  joinedGroups(stateOf(phone)).find(({ group }) => group.id === groupId);

/** In taka, in the order that the members were added. */
export const nets = (phone: Phone, groupId: string) =>
  groupOn(phone, groupId).members.map(({ netPaisa }) => netPaisa / 100);

export const invitationOn = (phone: Phone) =>
  [...stateOf(phone).groupMembership.values()].find(({ status }) => status === 'invited');

export async function spend(
  phone: Phone,
  groupId: string,
  amount: number,
  id = phone.clock.newId(),
) {
  const expense = sharedExpense(phone, groupId, taka(amount), { id });
  await saveGroupExpense(phone, expense);
  return expense;
}

export async function inviteAs(phone: Phone, groupId: string, name: string, number?: string) {
  const member = groupOn(phone, groupId).members.find((each) => each.name === name);
  await saveMember(phone, { ...member, phone: number });
  await phone.sync.once();
}

/** A group of three: the founder on phone `a`, Babul on phone `b`, and Chandan, a plain name. */
export async function messOf(market: { shop: () => Promise<Phone> }) {
  const [a, b] = [await market.shop(), await market.shop()];
  const groupId = await createGroup(a, 'Green Road mess', ['Babul', 'Chandan']);
  await inviteAs(a, groupId, 'Babul', b.phone);
  await b.sync.once();
  await answerMembership(b, invitationOn(b).id, 'accept');
  await syncAll(b, a);
  return { a, b, groupId, ids: groupOn(a, groupId).group.memberIds };
}

export function settle(
  phone: Phone,
  groupId: string,
  from: string,
  to: string,
  amount: number,
  more = {},
) {
  const shares = [{ memberId: to, amountPaisa: taka(amount) }];
  const settlement = { kind: 'settlement', split: 'custom', payerMemberId: from, shares } as const;
  return saveGroupExpense(phone, {
    ...sharedExpense(phone, groupId, taka(amount)),
    ...settlement,
    ...more,
  });
}
