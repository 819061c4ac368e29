import type { Contact } from '@jorakhata/domain/ledger/contact';
import { directed, signed } from '@jorakhata/domain/ledger/direction';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { startingBalanceFormSchema } from '@jorakhata/domain/trade/matching-forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComparison } from '@/hooks/trade/useComparison';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { ownFigures } from '@/services/trade/match-checks';
import { proposeStartingBalance } from '@/services/trade/starting-balance';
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
  const shop = useShop();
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
      title={t('trade.matching.start.title')}
      subtitle={contact.name}
      form={form}
      saveLabel={t('trade.matching.start.send')}
      onSave={(figure) => proposeStartingBalance(shop, linkId, signed(figure), figure.note)}
    >
      <OfferedFigures contactId={contact.id} name={contact.name} />
      <EarlierBooks comparison={comparison} />
      <Section title={t('trade.matching.start.figure')}>
        <Text size="small" ink="quiet">
          {t('trade.matching.start.hint')}
        </Text>
        <Panel>
          <FormField control={control} name="amountPaisa" kind="amount" label={t('kit.amount')} />
          {typeof comparison === 'object' && (
            <View className="flex-row gap-2">
              {shortcut(t('trade.matching.start.useMine'), ownPaisa)}
              {shortcut(t('trade.matching.start.useTheirs'), comparison.theirs.balancePaisa)}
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
