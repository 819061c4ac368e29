import {
  type ExpenseEdit,
  expenseEditSchema,
  type GroupRenaming,
  groupRenamingSchema,
  type MemberEdit,
  memberEditSchema,
  type MemberInvitation,
  memberInvitationSchema,
  type MemberNaming,
  memberNamingSchema,
  type NewGroup,
  newGroupSchema,
} from '@jorakhata/domain/groups/commands';
import { Body, Controller } from '@nestjs/common';
import { Caller } from '../http/access';
import { Command, IdParam } from '../http/routing';
import { Expenses } from './expenses';
import { Groups } from './groups';
import { Members } from './members';
import { Memberships } from './memberships';

@Controller('groups')
export class GroupsController {
  constructor(
    private readonly groups: Groups,
    private readonly members: Members,
    private readonly memberships: Memberships,
    private readonly expenses: Expenses,
  ) {}

  @Command('', 'Found a group')
  create(
    @Caller() userId: string,
    @Body({ schema: newGroupSchema }) body: NewGroup,
  ): Promise<void> {
    return this.groups.create(userId, body);
  }

  @Command(':id/rename', 'Rename a group')
  rename(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: groupRenamingSchema }) body: GroupRenaming,
  ): Promise<void> {
    return this.groups.rename(userId, id, body);
  }

  @Command(':id/save-expense', 'Add, edit or void an expense or a settlement')
  saveExpense(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: expenseEditSchema }) body: ExpenseEdit,
  ): Promise<void> {
    return this.expenses.save(userId, id, body);
  }

  @Command(':id/name-member', 'Add or rename a member')
  nameMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberNamingSchema }) body: MemberNaming,
  ): Promise<void> {
    return this.members.name(userId, id, body);
  }

  @Command(':id/invite-member', 'Invite a member’s phone number to join')
  inviteMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberInvitationSchema }) body: MemberInvitation,
  ): Promise<void> {
    return this.memberships.invite(userId, id, body);
  }

  @Command(':id/shut-out-member', 'End a member’s access, and keep their expenses')
  shutOutMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberEditSchema }) body: MemberEdit,
  ): Promise<void> {
    return this.members.shutOut(userId, id, body);
  }

  @Command(':id/remove-member', 'Remove a member')
  removeMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberEditSchema }) body: MemberEdit,
  ): Promise<void> {
    return this.members.remove(userId, id, body);
  }

  @Command('memberships/:id/accept', 'Join a group')
  accept(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.memberships.accept(userId, id);
  }

  @Command('memberships/:id/decline', 'Decline an invitation to a group')
  decline(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.memberships.decline(userId, id);
  }

  @Command('memberships/:id/leave', 'Leave a group')
  leave(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.memberships.leave(userId, id);
  }
}
