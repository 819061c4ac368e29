import { termsAskedFor } from '@jorakhata/domain/trade/edits';
import { editFormSchema, editsIn, editsProblem } from '@jorakhata/domain/trade/forms';
import { isBillTerms, type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { SideBySide } from '../../stock/SideBySide';
import { UnitSuffix } from '../../stock/UnitSuffix';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TotalLine } from '../TotalLine';

type EditControl = Control<
  z.input<typeof editFormSchema>,
  unknown,
  z.output<typeof editFormSchema>
>;

export function LineFields(props: {
  control: EditControl;
  index: number;
  name: string;
  unit: string;
}): ReactNode {
  const { control, index, name, unit } = props;
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={name} className="gap-1.5 px-3.5 py-3">
      <Text bold>{name}</Text>
      <SideBySide>
        <FormField
          control={control}
          name={`lines.${index}.qty`}
          kind="quantity"
          selectTextOnFocus
          label={t('trade.edit.qty')}
          trailing={<UnitSuffix unit={unit} />}
        />

        <FormField
          control={control}
          name={`lines.${index}.unitPricePaisa`}
          kind="amount"
          selectTextOnFocus
          label={t('trade.edit.price')}
        />
      </SideBySide>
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
  const { data: form } = editFormSchema.safeParse(useWatch({ control }));
  const edits = form && editsIn(terms, form);
  const problem = edits && editsProblem(terms, edits);
  return (
    <>
      {isSubmitted && problem && <Notice tone="away" text={t(`trade.edit.${problem}`)} />}
      {isBillTerms(terms) && (
        <TotalLine
          label={t('trade.part.total')}
          totalPaisa={edits && termsTotal(termsAskedFor(terms, edits) ?? terms)}
        />
      )}
    </>
  );
}
