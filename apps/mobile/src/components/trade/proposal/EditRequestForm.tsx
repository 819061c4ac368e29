import { editFormSchema, editsIn, editsProblem } from '@jorakhata/domain/trade/forms';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms } from '@jorakhata/domain/trade/terms';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { requestChange } from '@/services/trade/answers';
import { partnerName } from '@/services/trade/wording';
import { Body } from '../../layout/Page';
import { Screen } from '../../layout/Screen';
import { Button } from '../../ui/Button';
import { Card, Panel } from '../../ui/Card';
import { FormField } from '../../ui/FormField';
import { Text } from '../../ui/Text';
import { AskedOutcome, LineFields } from './EditRequestParts';

export function EditRequestForm(given: { proposal: Proposal }): ReactNode {
  // The request answers the revision that the form was filled from, whatever arrives meanwhile.
  const [proposal] = useState(given.proposal);
  const { terms } = proposal;
  const { t } = useTranslation();
  const format = useFormat();
  const khata = useKhata();
  const navigation = useNavigation();
  const name = useBooks((state) => partnerName(state, proposal));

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
    if (editsProblem(terms, edits)) return;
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
          <AskedOutcome control={control} terms={terms} isSubmitted={formState.isSubmitted} />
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
