import { z } from 'zod';
import { day, id, name, paisa, positivePaisa } from '../fields/stored';
import { orBlank, typedAmount, typedNote, typedPhone, typedText } from '../fields/typed';
import type { Paisa } from '../money/amount';
import { sumOf } from '../money/arithmetic';
import type { GroupExpense } from './records';
import { equalShares } from './shares';

/** The fields of an expense that its form sets. */
export type ExpenseDetails = Pick<
  GroupExpense,
  'amountPaisa' | 'payerMemberId' | 'date' | 'note' | 'split' | 'shares'
>;

export const groupNameFormSchema = z.object({ name: typedText(name) });

export const groupFormSchema = groupNameFormSchema.extend({
  others: z
    .array(z.object({ name: orBlank(typedText(name)) }))
    .transform((others) => others.flatMap((other) => other.name ?? [])),
});

export const memberFormSchema = z.object({ name: typedText(name), phone: orBlank(typedPhone) });

const paymentFields = z.object({
  amountPaisa: typedAmount(positivePaisa),
  payerMemberId: id,
  date: day,
  note: typedNote,
});

const typedShares = z
  .array(z.object({ memberId: id, amountPaisa: orBlank(typedAmount(paisa)) }))
  .transform((shares) =>
    shares.flatMap(({ memberId, amountPaisa }) => (amountPaisa ? { memberId, amountPaisa } : [])),
  );

function unassignedPaisaOf({
  amountPaisa,
  shares,
}: Pick<GroupExpense, 'amountPaisa' | 'shares'>): Paisa {
  return amountPaisa - sumOf(shares, (share) => share.amountPaisa);
}

/** The form holds both ways of splitting, so that switching loses no typing. Only one is checked. */
export const sharedExpenseFormSchema = z
  .discriminatedUnion('split', [
    paymentFields.extend({
      split: z.literal('equal'),
      sharerIds: z.array(id).min(1),
      shares: z.custom<z.input<typeof typedShares>>(),
    }),
    paymentFields.extend({
      split: z.literal('custom'),
      sharerIds: z.array(id),
      shares: typedShares,
    }),
  ])
  .transform(({ sharerIds, ...form }, context): ExpenseDetails => {
    if (form.split === 'equal')
      return { ...form, shares: equalShares(form.amountPaisa, form.payerMemberId, sharerIds) };
    if (unassignedPaisaOf(form) !== 0) context.addIssue({ code: 'custom', path: ['split'] });
    return form;
  });

export type SharedExpenseFormInput = z.input<typeof sharedExpenseFormSchema>;

const unassignedSchema = paymentFields
  .pick({ amountPaisa: true })
  .extend({ shares: typedShares })
  .transform(unassignedPaisaOf);

/** The amount less the typed shares. Undefined while any of them is not a valid amount. */
export function leftToAssign(
  typed: Pick<SharedExpenseFormInput, 'amountPaisa' | 'shares'>,
): Paisa | undefined {
  return unassignedSchema.safeParse(typed).data;
}

export const settlementFormSchema = paymentFields
  .extend({ toMemberId: id })
  .refine(({ payerMemberId, toMemberId }) => payerMemberId !== toMemberId, { path: ['toMemberId'] })
  .transform(({ toMemberId, ...form }): ExpenseDetails => ({
    ...form,
    split: 'custom',
    shares: [{ memberId: toMemberId, amountPaisa: form.amountPaisa }],
  }));
