import type { Change } from '@jorakhata/domain/sync/records';
import type { QueuedCall, QueuedRequest } from '@/database/tables';
import type { SyncContext } from '../sync/context';

export type GroupCommand =
  'rename' | 'save-expense' | 'name-member' | 'invite-member' | 'shut-out-member' | 'remove-member';

export function groupRequest(
  { clock }: SyncContext,
  groupId: string,
  command: GroupCommand,
  body: object,
): QueuedRequest {
  const path = `/groups/${groupId}/${command}`;
  return { action: 'group', subjectId: groupId, path, body: { ...body, editId: clock.newId() } };
}

/** The calls that resend these groups, members and expenses to the server. Invitations are not resent. */
export function callsToResendGroups(
  context: SyncContext,
  changes: readonly Change[],
  baseVersion: number,
): QueuedCall[] {
  const { group, groupMember, position } = context.books.state.getState();

  function requestFor({ type, record }: Change): QueuedRequest | undefined {
    if (type === 'groupExpense' && !record.lostCopyOf) {
      const body = { expense: record, deviceId: position.deviceId, baseVersion };
      return groupRequest(context, record.groupId, 'save-expense', body);
    }
    if (type === 'groupMember' && group.get(record.groupId)?.memberIds.includes(record.id)) {
      return groupRequest(context, record.groupId, 'name-member', {
        memberId: record.id,
        name: record.name,
      });
    }
    const founder = type === 'group' ? groupMember.get(record.createdBy) : undefined;
    if (type !== 'group' || founder?.phone !== context.phone) return undefined;
    const body = { id: record.id, name: record.name, founder, others: [] };
    return { action: 'group', subjectId: record.id, path: '/groups', body };
  }

  return changes.flatMap((change) => {
    const request = requestFor(change);
    return request ? { request, expected: [change] } : [];
  });
}
