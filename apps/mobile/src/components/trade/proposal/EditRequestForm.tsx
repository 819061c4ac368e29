import { termsAskedFor } from '@jorakhata/domain/trade/edits';
import { editFormSchema, editsIn, editsProblem } from '@jorakhata/domain/trade/forms';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms, termsTotal } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { requestChange } from '@/services/trade/answers';
import { partnerName } from '@/services/trade/wording';
import { Body } from '../../layout/Page';
import { Screen } from '../../layout/Screen';
import { SideBySide } from '../../stock/SideBySide';
import { UnitSuffix } from '../../stock/UnitSuffix';
import { Button } from '../../ui/Button';
import { Card, Panel } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TotalLine } from '../TotalLine';

type EditControl = Control<
  z.input<typeof editFormSchema>,
  unknown,
  z.output<typeof editFormSchema>
>;

export function EditRequestForm(given: { proposal: Proposal }): ReactNode {
  // The request answers the revision that the form was filled from, whatever arrives meanwhile.
  const [proposal] = useState(given.proposal);
  const { terms } = proposal;
  const { t } = useTranslation();
  const format = useFormat();
  const khata = useKhata();
  const navigation = useNavigation();
  const name = useBooks((state) => partnerName(state, proposal));
  const [problem, setProblem] = useState<ReturnType<typeof editsProblem>>();

  const lines = isBillTerms(terms) ? terms.items : [];
  const { control, handleSubmit, formState } = useSchemaForm(editFormSchema, {
    lines: lines.map((line) => ({
      qty: format.quantity(line.qty),
      unitPricePaisa: format.moneyAsTyped(line.unitPricePaisa),
    })),
    amountPaisa: format.moneyAsTyped(terms.kind === 'entry' ? terms.amountPaisa : undefined),
    note: '',
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const send = handleSubmit(async (form) => {
    const edits = editsIn(terms, form);
    const found = editsProblem(terms, edits);
    setProblem(found);
    if (found) return;
    await requestChange(khata, proposal, edits);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('trade.requestEdit')}
      subtitle={name}
      footer={
        <>
          {problem && <Notice tone="away" text={t(`trade.edit.${problem}`)} />}
          {lines.length > 0 && <AskedTotal control={control} proposal={proposal} />}
          <Button label={t('trade.edit.send')} onPress={send} />
        </>
      }
    >
      <Body>
        {lines.length > 0 && (
          <>
            <Text size="small" ink="quiet">
              {t('trade.edit.hint')}
            </Text>
            <Card>
              {lines.map((line, index) => (
                <LineFields
                  key={index}
                  control={control}
                  index={index}
                  name={line.name}
                  unit={line.unit}
                />
              ))}
            </Card>
          </>
        )}
        <Panel>
          {terms.kind === 'entry' && (
            <FormField
              control={control}
              name="amountPaisa"
              kind="amount"
              large
              label={t('kit.amount')}
            />
          )}
          <FormField control={control} name="note" label={t('trade.edit.note', { name })} />
        </Panel>
      </Body>
    </Screen>
  );
}

function LineFields(props: {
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

function AskedTotal({
  control,
  proposal: { terms },
}: {
  control: EditControl;
  proposal: Proposal;
}): ReactNode {
  const { t } = useTranslation();
  const { data: form } = editFormSchema.safeParse(useWatch({ control }));
  const asked = form && (termsAskedFor(terms, editsIn(terms, form)) ?? terms);
  return <TotalLine label={t('trade.part.total')} totalPaisa={asked && termsTotal(asked)} />;
}
