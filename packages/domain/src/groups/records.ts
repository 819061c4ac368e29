import { z } from 'zod';
import { day, id, name, note, paisa, phone, positivePaisa, recordBase } from '../fields/stored';
import { sumOf } from '../money/arithmetic';

export const MAX_MEMBERS = 50;

/** An old expense may also name people who have since been removed. */
const MAX_SHARES = 2 * MAX_MEMBERS;

export const MEMBER_STATUSES = ['named', 'invited', 'joined'] as const;
export const MEMBERSHIP_STATUSES = ['invited', 'joined', 'ended'] as const;
export const EXPENSE_KINDS = ['expense', 'settlement'] as const;
export const SPLITS = ['equal', 'custom'] as const;

const groupSchema = recordBase.extend({
  name,
  /** Current members. A removed member's record is kept, since old expenses refer to it. */
  memberIds: z.array(id),
  /** The member who started the group. */
  createdBy: id,
});

const groupMemberSchema = recordBase.extend({
  groupId: id,
  name,
  /** Stays `invited` after a decline, which would otherwise reveal that the number has an account. */
  status: z.enum(MEMBER_STATUSES),
  phone: phone.optional(),
});

/** One user's place in a group. It is all that they see of the group until they join. */
const groupMembershipSchema = recordBase.extend({
  groupId: id,
  memberId: id,
  status: z.enum(MEMBERSHIP_STATUSES),
  /** As it was when the invitation was sent. */
  groupName: name,
  inviterName: name.optional(),
  inviterPhone: phone.optional(),
});

const shareSchema = z.object({ memberId: id, amountPaisa: paisa });

/** A shared bill. A settlement is one whose only share is the receiver's. */
export const groupExpenseSchema = recordBase
  .extend({
    groupId: id,
    kind: z.enum(EXPENSE_KINDS),
    payerMemberId: id,
    amountPaisa: positivePaisa,
    split: z.enum(SPLITS),
    shares: z.array(z.unknown()).max(MAX_SHARES).pipe(z.array(shareSchema)),
    date: day,
    note: note.optional(),
    deleted: z.boolean(),
    /** Set on the copy that lost when two phones edited the expense with this id. Totals skip it. */
    lostCopyOf: id.optional(),
    /** The edit that lost was a deletion. On a lost copy, `deleted` only means discarded. */
    isLostDeletion: z.boolean().optional(),
  })
  .refine(
    ({ shares, amountPaisa }) => sumOf(shares, (share) => share.amountPaisa) === amountPaisa,
    { error: 'The shares add up to the amount', when: isWellFormed },
  )
  .refine(({ shares }) => new Set(shares.map(({ memberId }) => memberId)).size === shares.length, {
    error: 'A member has one share',
    when: isWellFormed,
  })
  .refine(
    ({ kind, shares, payerMemberId }) =>
      kind === 'expense' || (shares.length === 1 && shares[0]?.memberId !== payerMemberId),
    { error: 'A settlement goes to one other member', when: isWellFormed },
  );

function isWellFormed({ issues }: z.core.ParsePayload): boolean {
  return issues.length === 0;
}

export const groupRecordSchemas = {
  group: groupSchema,
  groupMember: groupMemberSchema,
  groupMembership: groupMembershipSchema,
  groupExpense: groupExpenseSchema,
};

export type Group = z.infer<typeof groupSchema>;
export type GroupMember = z.infer<typeof groupMemberSchema>;
export type GroupMembership = z.infer<typeof groupMembershipSchema>;
export type GroupExpense = z.infer<typeof groupExpenseSchema>;
export type Share = z.infer<typeof shareSchema>;
