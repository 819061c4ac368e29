import type { Contact } from '@jorakhata/domain/ledger/contact';
import { directedAmount, signedAmount } from '@jorakhata/domain/ledger/direction';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { startingBalanceFormSchema } from '@jorakhata/domain/trade/forms';
import { termsTotal } from '@jorakhata/domain/trade/terms';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AmountField } from '@/components/forms/AmountField';
import { FormScreen } from '@/components/forms/FormScreen';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { BooksComparison, MissedEntries } from '@/components/trade/EarlierEntries';
import { Button } from '@/components/ui/Button';
import { Panel, Section } from '@/components/ui/Card';
import { FormChips, FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { activeLinkOf } from '@/database/selectors';
import { useBooksComparison } from '@/hooks/trade/useBooksComparison';
import { useWaitingProposals } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { localLinkFigures } from '@/services/trade/match-checks';
import { proposeStartingBalance } from '@/services/trade/starting-balance';

export function StartingBalanceScreen({
  route,
}: StaticScreenProps<{ contactId: string }>): ReactNode {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const contact = useBooks((state) => state.contact.get(contactId));
  const link = useBooks((state) => activeLinkOf(state, contactId));
  const ownPaisa = useBooks((state) => {
    const { balancePaisa, agreedPaisa } = localLinkFigures(state, link?.id ?? '');
    return balancePaisa - agreedPaisa;
  });

  if (!contact) return <MissingRecord title={t('trade.matching.start.title')} />;
  // Adding a missed record changes the figure that the form starts from, so the key resets it.
  if (link && !link.isStartAgreed)
    return (
      <StartingBalanceForm key={ownPaisa} contact={contact} linkId={link.id} ownPaisa={ownPaisa} />
    );
  return (
    <Screen title={t('trade.matching.start.title')} subtitle={contact.name}>
      {link ? (
        <Body>
          <Placeholder
            icon="checkmark-done"
            title={t('trade.matching.start.agreed')}
            body={t('trade.matching.start.agreedBody')}
          />
          <MissedEntries linkId={link.id} />
        </Body>
      ) : (
        <Placeholder icon="unlink-outline" title={t('problems.refusal.notLinked')} />
      )}
    </Screen>
  );
}

interface StartingBalanceFormProps {
  contact: Contact;
  linkId: string;
  ownPaisa: Paisa;
}

function StartingBalanceForm({ contact, linkId, ownPaisa }: StartingBalanceFormProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const comparison = useBooksComparison(linkId);
  const usualDirection = contact.type === 'supplier' ? 'got' : 'gave';
  const form = useSchemaForm(startingBalanceFormSchema, {
    amountPaisa: format.moneyAsTyped(Math.abs(ownPaisa)),
    direction: ownPaisa === 0 ? usualDirection : directedAmount(ownPaisa).direction,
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
        const { amountPaisa, direction } = directedAmount(balancePaisa);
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
      onSave={(figure) => proposeStartingBalance(shop, linkId, signedAmount(figure), figure.note)}
    >
      <ProposedBalances contactId={contact.id} name={contact.name} />
      <BooksComparison linkId={linkId} comparison={comparison} />
      <Section title={t('trade.matching.start.figure')}>
        <Text size="small" ink="quiet">
          {t('trade.matching.start.hint')}
        </Text>
        <Panel>
          <AmountField control={control} name="amountPaisa" large={false} label={t('kit.amount')} />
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
          <FormField control={control} name="note" label={t('kit.message')} />
        </Panel>
      </Section>
    </FormScreen>
  );
}

/** The starting figures that either side has sent and the other has not answered. */
function ProposedBalances({ contactId, name }: { contactId: string; name: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const offered = useWaitingProposals(contactId)?.filter(
    ({ terms }) => terms.kind === 'startingBalance',
  );

  return offered?.map(({ id, role, terms }) => (
    <Notice
      key={id}
      tone="primary"
      icon="time-outline"
      text={t(
        role === 'author'
          ? 'trade.matching.start.youProposed'
          : 'trade.matching.start.theyProposed',
        {
          name,
          amount: format.money(termsTotal(terms)),
        },
      )}
      action={{
        label: t('trade.matching.start.see'),
        onPress: () => navigation.navigate('Proposal', { proposalId: id }),
      }}
    />
  ));
}
