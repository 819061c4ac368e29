import { z } from 'zod';
import { id, name, phone } from '../fields/stored';
import { type Group, groupExpenseSchema, type GroupMember, MAX_MEMBERS } from './records';

const newMemberSchema = z.object({ id, name });

export const newGroupSchema = z.object({
  id,
  name,
  /** The caller, as a member. Their membership takes the same id. */
  founder: newMemberSchema,
  others: z
    .array(z.unknown())
    .max(MAX_MEMBERS - 1)
    .pipe(z.array(newMemberSchema)),
});

/** The server applies each `editId` once, so a retry cannot undo another member's later edit. */
const editSchema = z.object({ editId: id });

export const groupRenamingSchema = editSchema.extend({ name });
export const memberEditSchema = editSchema.extend({ memberId: id });
export const memberNamingSchema = memberEditSchema.extend({ name });
export const memberInvitationSchema = memberEditSchema.extend({ phone });
export const expenseEditSchema = editSchema.extend({
  deviceId: id,
  /** The version that the phone edited, or 0 for an expense that it has never pulled. */
  baseVersion: z.int().min(0),
  expense: groupExpenseSchema,
});

export type NewGroup = z.infer<typeof newGroupSchema>;
export type GroupRenaming = z.infer<typeof groupRenamingSchema>;
export type MemberEdit = z.infer<typeof memberEditSchema>;
export type MemberNaming = z.infer<typeof memberNamingSchema>;
export type MemberInvitation = z.infer<typeof memberInvitationSchema>;
export type ExpenseEdit = z.infer<typeof expenseEditSchema>;

/** Any member may withdraw an invitation. Only the founder can end a joined member's access. */
export function mayRevokeAccess(
  group: Pick<Group, 'createdBy'>,
  ownMemberId: string,
  member: Pick<GroupMember, 'id' | 'status'>,
): boolean {
  if (member.id === ownMemberId) return false;
  return member.status !== 'joined' || group.createdBy === ownMemberId;
}
