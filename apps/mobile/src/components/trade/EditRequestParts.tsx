import { termsAskedFor } from '@jorakhata/domain/trade/edits';
import {
  type EditableLine,
  editableLines,
  editFormSchema,
  editsIn,
  editsProblem,
} from '@jorakhata/domain/trade/forms';
import type { LineCheck } from '@jorakhata/domain/trade/inspection';
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { useFormat } from '@/hooks/useFormat';
import { SideBySide } from '../forms/SideBySide';
import { TotalLine } from '../forms/TotalLine';
import { UnitSuffix } from '../forms/UnitSuffix';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { LineConcerns } from './LineConcerns';

type EditControl = Control<
  z.input<typeof editFormSchema>,
  unknown,
  z.output<typeof editFormSchema>
>;

export type NumberedLine = EditableLine & { index: number };

interface LineFieldsProps {
  control: EditControl;
  line: NumberedLine;
  check?: LineCheck;
}

export function LineFields({ control, line, check }: LineFieldsProps): ReactNode {
  const { index, name, unit, unitPricePaisa } = line;
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={name}>
      <View className="gap-1.5 px-3.5 py-3">
        <Text bold>{name}</Text>
        <SideBySide>
          <FormField
            control={control}
            name={`lines.${index}.qty`}
            kind="quantity"
            selectTextOnFocus
            label={t('kit.quantity')}
            trailing={<UnitSuffix unit={unit} />}
          />
          {unitPricePaisa !== undefined && (
            <FormField
              control={control}
              name={`lines.${index}.unitPricePaisa`}
              kind="amount"
              selectTextOnFocus
              label={t('trade.edit.price')}
            />
          )}
        </SideBySide>
      </View>
      {check && <LineConcerns check={check} unit={unit} />}
    </View>
  );
}

interface AskedOutcomeProps {
  control: EditControl;
  terms: Terms;
  isSubmitted: boolean;
}

/** The total that the form asks for as it is typed, and why it cannot be sent if it cannot. */
export function AskedOutcome({ control, terms, isSubmitted }: AskedOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: form, error } = editFormSchema.safeParse(useWatch({ control }));
  const edits = form && editsIn(terms, form);
  const problem = edits && editsProblem(terms, edits);
  // The line may have scrolled away, and its own error with it.
  const wrong = editableLines(terms)[Number(error?.issues[0]?.path[1])];
  return (
    <>
      {isSubmitted && wrong && (
        <Notice tone="away" text={t('trade.edit.check', { name: wrong.name })} />
      )}
      {isSubmitted && problem && <Notice tone="away" text={t(`trade.edit.${problem}`)} />}
      {'items' in terms && (
        <TotalLine
          label={t('trade.part.total')}
          value={edits ? format.money(termsTotal(termsAskedFor(terms, edits) ?? terms)) : '—'}
        />
      )}
    </>
  );
}
