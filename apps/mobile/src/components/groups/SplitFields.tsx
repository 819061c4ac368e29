import { positivePaisa } from '@jorakhata/domain/fields/stored';
import {
  type ExpenseDetails,
  leftToAssign,
  type SharedExpenseForm,
} from '@jorakhata/domain/groups/forms';
import type { GroupMember } from '@jorakhata/domain/groups/records';
import { equalShares } from '@jorakhata/domain/groups/shares';
import { parseAmount } from '@jorakhata/domain/money/amount';
import type { ReactNode } from 'react';
import { type Control, useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { Card, Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Toggle } from '../ui/Toggle';

interface SplitProps {
  control: Control<SharedExpenseForm, unknown, ExpenseDetails>;
  members: readonly GroupMember[];
}

export function EqualSplit({ control, members }: SplitProps): ReactNode {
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

export function CustomSplit({ control, members }: SplitProps): ReactNode {
  return (
    <Panel>
      {members.map(({ id, name }, index) => (
        <FormField
          key={id}
          control={control}
          name={`shares.${index}.amountPaisa`}
          kind="amount"
          label={name}
        />
      ))}
    </Panel>
  );
}

/** Says why the split cannot be saved as it stands. */
export function SplitWarning({ control }: Pick<SplitProps, 'control'>): ReactNode {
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
