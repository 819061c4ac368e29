import type { Contact } from '@jorakhata/domain/ledger/contact';
import { directed, signed } from '@jorakhata/domain/ledger/direction';
import { startingBalanceFormSchema } from '@jorakhata/domain/matching/forms';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComparison } from '@/hooks/matching/useComparison';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useKhata } from '@/providers/contexts';
import { ownFigures } from '@/services/matching/checks';
import { proposeStartingBalance } from '@/services/matching/starting-balance';
import { FormScreen } from '../forms/FormScreen';
import { Button } from '../ui/Button';
import { Panel, Section } from '../ui/Card';
import { FormChips, FormField } from '../ui/FormField';
import { Text } from '../ui/Text';
import { EarlierBooks } from './EarlierEntries';
import { OfferedFigures } from './OfferedFigures';

export function StartingBalanceForm({
  contact,
  linkId,
}: {
  contact: Contact;
  linkId: string;
}): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const format = useFormat();
  const comparison = useComparison(linkId);
  const ownPaisa = useBooks((state) => {
    const { balancePaisa, agreedPaisa } = ownFigures(state, linkId);
    return balancePaisa - agreedPaisa;
  });
  const usualDirection = contact.type === 'supplier' ? 'got' : 'gave';
  const form = useSchemaForm(startingBalanceFormSchema, {
    amountPaisa: format.moneyAsTyped(Math.abs(ownPaisa)),
    direction: ownPaisa === 0 ? usualDirection : directed(ownPaisa).direction,
    note: '',
  });
  const { control, setValue } = form;

  const shortcut = (label: string, balancePaisa: Paisa): ReactNode => (
    <Button
      look="tinted"
      shape="compact"
      className="flex-1"
      label={label}
      onPress={() => {
        const { amountPaisa, direction } = directed(balancePaisa);
        setValue('amountPaisa', format.moneyAsTyped(amountPaisa), { shouldValidate: true });
        setValue('direction', direction);
      }}
    />
  );

  return (
    <FormScreen
      title={t('matching.start.title')}
      subtitle={contact.name}
      form={form}
      saveLabel={t('matching.start.send')}
      onSave={(figure) => proposeStartingBalance(khata, linkId, signed(figure), figure.note)}
    >
      <OfferedFigures contactId={contact.id} name={contact.name} />
      <EarlierBooks comparison={comparison} />
      <Section title={t('matching.start.figure')}>
        <Text size="small" ink="quiet">
          {t('matching.start.hint')}
        </Text>
        <Panel>
          <FormField control={control} name="amountPaisa" kind="amount" label={t('kit.amount')} />
          {typeof comparison === 'object' && (
            <View className="flex-row gap-2">
              {shortcut(t('matching.start.useMine'), ownPaisa)}
              {shortcut(t('matching.start.useTheirs'), comparison.theirs.balancePaisa)}
            </View>
          )}
          <FormChips
            control={control}
            name="direction"
            label={t('ledger.contact.whoOwes')}
            options={[
              { value: 'gave', label: t('ledger.youWillGet') },
              { value: 'got', label: t('ledger.youWillGive') },
            ]}
          />
          <FormField control={control} name="note" label={t('kit.note')} />
        </Panel>
      </Section>
    </FormScreen>
  );
}
