import { newGroupSchema } from '@jorakhata/domain/groups/commands';
import type { GroupMember } from '@jorakhata/domain/groups/records';
import { type Change, changeOf } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { profileOf } from '@/database/selectors';
import { runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { editGroup } from './edit-group';

/** Starts a group of the user and some plain names. Gives its id. */
export function createGroup(
  shop: ShopSession,
  name: string,
  otherNames: string[],
): Promise<string> {
  const { clock, phone } = shop;
  return runAction(shop, async (action) => {
    const body = newGroupSchema.parse({
      id: clock.newId(),
      name,
      founder: { id: clock.newId(), name: profileOf(action.state)?.name },
      others: otherNames.map((otherName) => ({ id: clock.newId(), name: otherName })),
    });
    const { id, founder, others } = body;
    const updatedAt = clock.now();
    const ofGroup = { groupId: id, updatedAt };
    const members: GroupMember[] = [
      { ...founder, ...ofGroup, status: 'joined', phone },
      ...others.map((other): GroupMember => ({ ...other, ...ofGroup, status: 'named' })),
    ];
    const memberIds = members.map((member) => member.id);

    await action.request({ action: 'group', subjectId: id, path: '/groups', body }, [
      { type: 'group', record: { id, name, memberIds, createdBy: founder.id, updatedAt } },
      {
        type: 'groupMembership',
        record: {
          ...ofGroup,
          id: founder.id,
          memberId: founder.id,
          groupName: name,
          status: 'joined',
        },
      },
      ...members.map((record): Change => ({ type: 'groupMember', record })),
    ]);
    return id;
  });
}

export function renameGroup(shop: ShopSession, groupId: string, name: string): Promise<void> {
  return editGroup(shop, groupId, ({ group, queue }) =>
    queue('rename', { name }, { type: 'group', record: { ...group, name } }),
  );
}

export function answerMembership(
  shop: ShopSession,
  id: string,
  answer: 'accept' | 'decline' | 'leave',
): Promise<void> {
  return runAction(shop, (action) => {
    const stored = action.state.groupMembership.get(id);
    if (!stored) throw new Refusal('notFound', 'No such membership');
    const status = answer === 'accept' ? 'joined' : 'ended';
    return action.request(
      { action: 'group', subjectId: stored.groupId, path: `/groups/memberships/${id}/${answer}` },
      [changeOf('groupMembership', { ...stored, status })],
    );
  });
}
