import {
  type ExpenseEdit,
  expenseEditSchema,
  type MemberEdit,
  memberEditSchema,
  type MemberInvitation,
  memberInvitationSchema,
  type MemberNaming,
  memberNamingSchema,
  type NewGroup,
  newGroupSchema,
  type Renaming,
  renamingSchema,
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

  @Command()
  create(
    @Caller() userId: string,
    @Body({ schema: newGroupSchema }) body: NewGroup,
  ): Promise<void> {
    return this.groups.create(userId, body);
  }

  @Command(':id/rename')
  rename(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: renamingSchema }) body: Renaming,
  ): Promise<void> {
    return this.groups.rename(userId, id, body);
  }

  @Command(':id/save-expense')
  saveExpense(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: expenseEditSchema }) body: ExpenseEdit,
  ): Promise<void> {
    return this.expenses.save(userId, id, body);
  }

  @Command(':id/name-member')
  nameMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberNamingSchema }) body: MemberNaming,
  ): Promise<void> {
    return this.members.name(userId, id, body);
  }

  @Command(':id/invite-member')
  inviteMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberInvitationSchema }) body: MemberInvitation,
  ): Promise<void> {
    return this.memberships.invite(userId, id, body);
  }

  @Command(':id/shut-out-member')
  shutOutMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberEditSchema }) body: MemberEdit,
  ): Promise<void> {
    return this.members.shutOut(userId, id, body);
  }

  @Command(':id/remove-member')
  removeMember(
    @Caller() userId: string,
    @IdParam() id: string,
    @Body({ schema: memberEditSchema }) body: MemberEdit,
  ): Promise<void> {
    return this.members.remove(userId, id, body);
  }

  @Command('memberships/:id/accept')
  accept(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.memberships.accept(userId, id);
  }

  @Command('memberships/:id/decline')
  decline(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.memberships.decline(userId, id);
  }

  @Command('memberships/:id/leave')
  leave(@Caller() userId: string, @IdParam() id: string): Promise<void> {
    return this.memberships.leave(userId, id);
  }
}
