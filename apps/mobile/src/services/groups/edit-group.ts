import type { Group } from '@jorakhata/domain/groups/records';
import { type Change, changeOf } from '@jorakhata/domain/sync/records';
import { Refusal } from '@jorakhata/domain/sync/refusal';
import { type Action, runAction } from '../action';
import type { ShopSession } from '../shop-session';
import { type GroupCommand, groupRequest } from './calls';

export interface GroupEditing {
  action: Action;
  group: Group;
  /** Queues a call on the group. The `expected` records show until the server has answered. */
  queue: (command: GroupCommand, body: object, ...expected: Change[]) => Promise<void>;
}

export function editGroup(
  shop: ShopSession,
  groupId: string,
  work: (editing: GroupEditing) => Promise<void>,
): Promise<void> {
  return runAction(shop, (action) => {
    const stored = action.state.group.get(groupId);
    if (!stored) throw new Refusal('notFound', 'No such group');
    return work({
      action,
      group: changeOf('group', stored).record,
      queue: (command, body, ...expected) =>
        action.request(groupRequest(shop, groupId, command, body), expected),
    });
  });
}
