import { positivePaisa } from '@jorakhata/domain/fields/stored';
import {
  type ExpenseDetails,
  leftToAssign,
  type SharedExpenseFormInput,
  sharedExpenseFormSchema,
} from '@jorakhata/domain/groups/forms';
import { type GroupMember, SPLITS } from '@jorakhata/domain/groups/records';
import { equalShares, sharersOf } from '@jorakhata/domain/groups/shares';
import { parseAmount } from '@jorakhata/domain/money/amount';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AmountField } from '@/components/forms/AmountField';
import { GroupPaymentForm, type GroupPaymentProps } from '@/components/groups/GroupPaymentForm';
import { NotInGroup } from '@/components/groups/NotInGroup';
import { SettlementForm } from '@/components/groups/SettlementForm';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Card, Panel } from '@/components/ui/Card';
import { FormChips, FormDay, FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { useGroup } from '@/hooks/groups/useGroups';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { selectableMembers } from '@/services/groups/read-groups';

/** Adds a group expense, or edits a saved expense or settlement. */
export function GroupExpenseScreen({
  route,
}: StaticScreenProps<{ groupId: string; expenseId?: string }>): ReactNode {
  const { groupId, expenseId } = route.params;
  const { t } = useTranslation();
  const joined = useGroup(groupId);
  const saved = useStored('groupExpense', expenseId);

  if (!joined) return <NotInGroup />;
  if (!expenseId) return <ExpenseForm joined={joined} />;
  if (saved?.groupId !== groupId)
    return <MissingRecord title={t('groups.editExpense')} isLoading={saved === undefined} />;
  const Form = saved.kind === 'settlement' ? SettlementForm : ExpenseForm;
  return <Form key={saved.id} joined={joined} saved={saved} />;
}

function ExpenseForm({ joined, saved }: GroupPaymentProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  // The form stores shares by position, so the member list must not change while it is open.
  const [members] = useState(() => selectableMembers(joined, saved));
  const customShares = saved?.split === 'custom' ? saved.shares : [];

  const form = useSchemaForm(sharedExpenseFormSchema, {
    amountPaisa: format.moneyAsTyped(saved?.amountPaisa),
    payerMemberId: saved?.payerMemberId ?? joined.membership.memberId,
    date: saved?.date ?? today,
    note: saved?.note ?? '',
    split: saved?.split ?? 'equal',
    sharerIds: saved ? sharersOf(saved) : joined.group.memberIds,
    shares: members.map(({ id }) => ({
      memberId: id,
      amountPaisa: format.moneyAsTyped(
        customShares.find(({ memberId }) => memberId === id)?.amountPaisa,
      ),
    })),
  });
  const { control } = form;
  const Split = useWatch({ control, name: 'split' }) === 'equal' ? EqualSplit : CustomSplit;

  return (
    <GroupPaymentForm
      kind="expense"
      title={t(saved ? 'groups.editExpense' : 'groups.addExpense')}
      joined={joined}
      saved={saved}
      form={form}
      warning={<SplitWarning control={control} />}
    >
      <Panel>
        <AmountField control={control} name="amountPaisa" autoFocus={!saved} />
        <FormField control={control} name="note" label={t('groups.whatFor')} />
        <FormChips
          control={control}
          name="payerMemberId"
          label={t('groups.payer')}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <FormDay control={control} name="date" label={t('kit.date')} followsToday={!saved} />
      </Panel>
      <FormChips
        control={control}
        name="split"
        label={t('groups.split')}
        options={SPLITS.map((value) => ({ value, label: t(`groups.${value}`) }))}
      />
      <Split control={control} members={members} />
    </GroupPaymentForm>
  );
}

interface SplitProps {
  control: Control<SharedExpenseFormInput, unknown, ExpenseDetails>;
  members: readonly GroupMember[];
}

function EqualSplit({ control, members }: SplitProps): ReactNode {
  const format = useFormat();
  const { value: sharerIds, onChange } = useController({ control, name: 'sharerIds' }).field;
  const [typedAmount, payerMemberId] = useWatch({
    control,
    name: ['amountPaisa', 'payerMemberId'],
  });
  const amountPaisa = positivePaisa.safeParse(parseAmount(typedAmount)).data;
  const shares =
    amountPaisa && sharerIds.length > 0 ? equalShares(amountPaisa, payerMemberId, sharerIds) : [];
  return (
    <Card>
      {members.map(({ id, name }) => {
        const share = shares.find(({ memberId }) => memberId === id);
        return (
          <Toggle
            key={id}
            role="checkbox"
            label={name}
            hint={share && format.money(share.amountPaisa)}
            value={sharerIds.includes(id)}
            onChange={(isSharing) =>
              onChange(isSharing ? [...sharerIds, id] : sharerIds.filter((other) => other !== id))
            }
          />
        );
      })}
    </Card>
  );
}

function CustomSplit({ control, members }: SplitProps): ReactNode {
  return (
    <Panel>
      {members.map(({ id, name }, index) => (
        <AmountField
          key={id}
          control={control}
          name={`shares.${index}.amountPaisa`}
          large={false}
          label={name}
        />
      ))}
    </Panel>
  );
}

/** Says why the split cannot be saved yet. */
function SplitWarning({ control }: Pick<SplitProps, 'control'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isSubmitted } = useFormState({ control });
  const [split, sharerIds, amountPaisa, shares] = useWatch({
    control,
    name: ['split', 'sharerIds', 'amountPaisa', 'shares'],
  });

  function warning(): string | undefined {
    if (split === 'equal') return sharerIds.length === 0 ? t('groups.chooseSharer') : undefined;
    const leftPaisa = leftToAssign({ amountPaisa, shares });
    if (!leftPaisa) return undefined;
    const amount = format.money(Math.abs(leftPaisa));
    return t(leftPaisa > 0 ? 'groups.leftToAssign' : 'groups.overAssigned', { amount });
  }

  const text = warning();
  if (!text) return null;
  return (
    <View role={isSubmitted ? 'alert' : 'status'}>
      <Notice tone={isSubmitted ? 'away' : 'waiting'} text={text} />
    </View>
  );
}
