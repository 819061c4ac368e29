import type { Bill } from '@jorakhata/domain/documents/bill';
import type { Dealing } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { signed } from '@jorakhata/domain/ledger/direction';
import {
  correctedFigure,
  counterEntryFor,
  FIGURE_PARTS,
} from '@jorakhata/domain/matching/amount-correction';
import { correctionFormSchema } from '@jorakhata/domain/matching/forms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { activeLinkOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useFormExit } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { correctByAmount } from '@/services/matching/corrections';
import { Body } from '../layout/Page';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormChips, FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { BalanceChange } from './BalanceChange';

interface AmountCorrectionFormProps {
  original: Bill | Entry;
  corrections: readonly Dealing[];
}

const { rightPaisa: rightAmountField, paidBy: paidByField } = correctionFormSchema.shape;

/** Asks what the figure should have been, so that nobody has to work out a Gave or a Got. */
export function AmountCorrectionForm({
  original,
  corrections,
}: AmountCorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const format = useFormat();
  const name = useContactName(original.contactId);
  const isLinked = useBooks((state) => activeLinkOf(state, original.contactId) !== undefined);
  const { control, handleSubmit, formState } = useSchemaForm(correctionFormSchema, {
    part: 'total',
    rightPaisa: '',
    paidBy: original.mode === 'mobile' ? 'mobile' : 'cash',
    note: '',
  });
  const close = useFormExit(formState.isDirty);

  const [part, typed, paidBy] = useWatch({ control, name: ['part', 'rightPaisa', 'paidBy'] });
  const figure = { original, corrections, part };
  const presentPaisa = correctedFigure(figure);
  const { data: rightPaisa } = rightAmountField.safeParse(typed);
  const counter = counterEntryFor(figure, rightPaisa ?? presentPaisa, paidBy);
  const isUnchanged = formState.isSubmitted && rightPaisa === presentPaisa;

  const send = handleSubmit(async ({ note }) => {
    if (counter.amountPaisa === 0) return;
    await correctByAmount(khata, original.id, { ...counter, note });
    close();
  });

  return (
    <Screen
      title={t('matching.correct.amountTitle')}
      subtitle={name}
      footer={<Button label={t(isLinked ? 'matching.correct.send' : 'kit.save')} onPress={send} />}
    >
      <Body>
        <Panel>
          {original.kind !== 'entry' && (
            <FormChips
              control={control}
              name="part"
              label={t('matching.correct.part')}
              options={FIGURE_PARTS.map((value) => ({
                value,
                label: t(`matching.correct.${value}`),
              }))}
            />
          )}
          <FormField
            control={control}
            name="rightPaisa"
            kind="amount"
            large
            autoFocus
            label={t('matching.correct.right')}
            hint={t('matching.correct.standsAt', { amount: format.money(presentPaisa) })}
            {...(isUnchanged && { error: t('matching.correct.unchanged') })}
          />
          {part === 'paid' && (
            <FormChips
              control={control}
              name="paidBy"
              label={t('ledger.entry.mode')}
              hint={t(`ledger.entry.modeHint.${paidBy}`)}
              options={paidByField.options.map((value) => ({
                value,
                label: t(`ledger.mode.${value}`),
              }))}
            />
          )}
          <FormField control={control} name="note" label={t('matching.correct.why')} />
        </Panel>
        <BalanceChange contactId={original.contactId} changePaisa={signed(counter)} />
        {isLinked && (
          <Notice tone="primary" icon="link-outline" text={t('ledger.entry.linked', { name })} />
        )}
      </Body>
    </Screen>
  );
}
