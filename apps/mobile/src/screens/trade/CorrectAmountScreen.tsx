import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, type PartyDocument } from '@jorakhata/domain/documents/document';
import type { Entry } from '@jorakhata/domain/documents/entry';
import { signedAmount } from '@jorakhata/domain/ledger/direction';
import {
  correctedFigure,
  counterEntryFor,
  FIGURE_PARTS,
} from '@jorakhata/domain/trade/amount-correction';
import { correctionFormSchema } from '@jorakhata/domain/trade/forms';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '@/components/forms/AmountField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { BalanceChange } from '@/components/trade/AmountColumns';
import { Panel } from '@/components/ui/Card';
import { FormChips, FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { activeLinkOf } from '@/database/selectors';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useCorrections } from '@/hooks/trade/useCorrections';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { correctByAmount } from '@/services/trade/corrections';

export function CorrectAmountScreen({
  route,
}: StaticScreenProps<{ documentId: string }>): ReactNode {
  const { t } = useTranslation();
  const original = useStored('document', route.params.documentId);
  const corrections = useCorrections(route.params.documentId);

  if (original && corrections && (original.kind === 'entry' || isBill(original))) {
    return <AmountCorrectionForm original={original} corrections={corrections} />;
  }
  const isLoading = original === undefined || corrections === undefined;
  return <MissingRecord title={t('trade.matching.correct.amountTitle')} isLoading={isLoading} />;
}

interface AmountCorrectionFormProps {
  original: Bill | Entry;
  corrections: readonly PartyDocument[];
}

const { rightPaisa: rightAmountField, paidBy: paidByField } = correctionFormSchema.shape;

/** Asks what the figure should have been, so that nobody has to work out a Gave or a Got. */
function AmountCorrectionForm({ original, corrections }: AmountCorrectionFormProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const name = useContactName(original.contactId);
  const isLinked = useBooks((state) => activeLinkOf(state, original.contactId) !== undefined);
  const form = useSchemaForm(correctionFormSchema, {
    part: 'total',
    rightPaisa: '',
    paidBy: original.mode === 'mobile' ? 'mobile' : 'cash',
    note: '',
  });
  const { control } = form;
  const { isSubmitted } = useFormState({ control });

  const [part, typed, paidBy] = useWatch({ control, name: ['part', 'rightPaisa', 'paidBy'] });
  const figure = { original, corrections, part };
  const presentPaisa = correctedFigure(figure);
  const { data: rightPaisa } = rightAmountField.safeParse(typed);
  const counterEntry = counterEntryFor(figure, rightPaisa ?? presentPaisa, paidBy);
  const isUnchanged = isSubmitted && rightPaisa === presentPaisa;

  return (
    <FormScreen
      title={t('trade.matching.correct.amountTitle')}
      subtitle={name}
      form={form}
      saveLabel={t(isLinked ? 'trade.matching.correct.send' : 'kit.save')}
      onSave={async ({ note }) =>
        counterEntry.amountPaisa > 0 &&
        correctByAmount(shop, original.id, { ...counterEntry, note })
      }
    >
      <Panel>
        {original.kind !== 'entry' && (
          <FormChips
            control={control}
            name="part"
            label={t('trade.matching.correct.part')}
            options={FIGURE_PARTS.map((value) => ({
              value,
              label: t(`trade.matching.correct.${value}`),
            }))}
          />
        )}
        <AmountField
          control={control}
          name="rightPaisa"
          autoFocus
          label={t('trade.matching.correct.right')}
          hint={t('trade.matching.correct.standsAt', { amount: format.money(presentPaisa) })}
          {...(isUnchanged && { error: t('trade.matching.correct.unchanged') })}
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
        <FormField control={control} name="note" label={t('trade.matching.correct.why')} />
      </Panel>
      <BalanceChange contactId={original.contactId} changePaisa={signedAmount(counterEntry)} />
      {isLinked && (
        <Notice tone="primary" icon="link-outline" text={t('ledger.entry.linked', { name })} />
      )}
    </FormScreen>
  );
}
