import type { Line } from '@jorakhata/domain/counter/line';
import type { Payment } from '@jorakhata/domain/documents/payment';
import { editDoubts, quantityDoubts } from '@jorakhata/domain/doubts';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { type Edits, termsAskedFor } from '@jorakhata/domain/trade/edits';
import {
  type EditableLine,
  editableLines,
  editFormSchema,
  editsIn,
  editsProblem,
} from '@jorakhata/domain/trade/forms';
import { checkLines, type LineCheck } from '@jorakhata/domain/trade/inspection';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { isBillTerms, type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';
import { AmountField } from '@/components/forms/AmountField';
import { SideBySide } from '@/components/forms/SideBySide';
import { TotalLine } from '@/components/forms/TotalLine';
import { UnitSuffix } from '@/components/forms/UnitSuffix';
import { CardList } from '@/components/layout/CardList';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { AddGoodsButton, GoodsRow } from '@/components/trade/deliveries/GoodsRows';
import { PaidRow } from '@/components/trade/deliveries/PaidRow';
import { type EditOutcome, EditOutcomeField } from '@/components/trade/EditOutcomeField';
import { LineConcerns } from '@/components/trade/LineConcerns';
import { Button } from '@/components/ui/Button';
import { Card, Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { toast } from '@/hooks/toast';
import { useGoodsList } from '@/hooks/trade/deliveries/useGoodsList';
import { useInventory } from '@/hooks/trade/useInventory';
import { useReservedStock } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { requestChange } from '@/services/trade/edit-requests';
import { partnerName } from '@/services/trade/wording';

export function RequestEditScreen({ route }: StaticScreenProps<{ proposalId: string }>): ReactNode {
  const { t } = useTranslation();
  const proposal = useStored('proposal', route.params.proposalId);
  if (!proposal)
    return <MissingRecord title={t('trade.requestEdit')} isLoading={proposal === undefined} />;
  return <EditRequestForm proposal={proposal} />;
}

const MIN_LINES_FOR_SEARCH = 8;
const OTHER_FIELDS = { index: -1 };

function EditRequestForm(props: { proposal: Proposal }): ReactNode {
  // The request answers the revision that the form was filled from, whatever arrives meanwhile.
  const [proposal] = useState(props.proposal);
  const { terms } = proposal;
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const name = useBooks((state) => partnerName(state, proposal));

  const inventory = useInventory();
  const promised = useReservedStock();
  const checks = useMemo(
    () =>
      checkLines(
        inventory,
        proposal.terms,
        matchesFor(inventory, proposal),
        promised,
        proposal.contactId,
      ),
    [inventory, proposal, promised],
  );
  const [lines] = useState(() => editableLines(terms).map((line, index) => ({ ...line, index })));
  const [query, setQuery] = useState('');
  const sections = useMemo(() => {
    const matches = wordMatcher(query);
    return [
      { items: lines.filter((line) => matches(matchKey(line.name))) },
      { items: [OTHER_FIELDS] },
    ];
  }, [lines, query]);

  const { control, handleSubmit, formState } = useSchemaForm(editFormSchema, {
    lines: lines.map((line) => ({
      qty: format.quantity(line.qty),
      unitPricePaisa: format.moneyAsTyped(line.unitPricePaisa),
    })),
    amountPaisa: format.moneyAsTyped(terms.kind === 'entry' ? terms.amountPaisa : undefined),
    note: '',
  });
  const confirmFigures = useConfirmFigures();
  const additions = useGoodsList(() => []);
  const [payment, setPayment] = useState<Payment>();
  const [outcome, setOutcome] = useState<EditOutcome>({ isAccepting: true });
  const extras = { added: additions.lines.filter(({ qty }) => qty > 0), payment };
  const leave = useLeaveGuard(formState.isDirty || additions.isChanged || payment !== undefined);

  const send = handleSubmit(async (form) => {
    const { added } = extras;
    const edits = editsIn(terms, { ...form, ...extras });
    if (editsProblem(terms, edits)) return;
    const unpriced = added.find(({ needsPrice }) => needsPrice);
    if (unpriced) return toast.problem(t('trade.orders.line.needsPrice', { name: unpriced.name }));
    const doubts = [
      ...editDoubts(editableLines(terms), edits.items),
      ...added.flatMap(quantityDoubts),
    ];
    if (!(await confirmFigures(doubts))) return;
    await requestChange(shop, proposal, { ...edits, added, ...outcome });
    leave();
  });

  return (
    <Screen
      title={t('trade.requestEdit')}
      subtitle={name}
      header={
        lines.length >= MIN_LINES_FOR_SEARCH && (
          <SearchField
            label={t('trade.catalog.search', { count: lines.length })}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <>
          <RequestedTotal {...{ control, terms, extras }} isSubmitted={formState.isSubmitted} />
          <Button label={t('trade.edit.send')} onPress={send} />
        </>
      }
    >
      <CardList<NumberedLine | typeof OTHER_FIELDS>
        sections={sections}
        keyOf={({ index }) => String(index)}
        header={
          lines.length > 0 && (
            <Text size="small" ink="quiet">
              {t('trade.edit.hint')}
            </Text>
          )
        }
        renderItem={(line) =>
          'name' in line ? (
            <LineFields key={line.index} control={control} line={line} check={checks[line.index]} />
          ) : (
            <>
              <Card>
                {additions.lines.map((added, index) => (
                  <GoodsRow
                    key={index}
                    line={added}
                    onChange={(changed) => additions.set(index, changed)}
                  />
                ))}
                {isBillTerms(terms) && (
                  <AddGoodsButton
                    kind={terms.kind === 'sale' ? 'purchase' : 'sale'}
                    contactId={proposal.contactId}
                    onAdd={additions.add}
                  />
                )}
                {'paidPaisa' in terms && terms.kind !== 'order' && (
                  <RequestedPayment
                    {...{ control, terms, extras }}
                    payment={payment ?? terms}
                    onChange={setPayment}
                  />
                )}
              </Card>
              <Panel>
                {terms.kind === 'entry' && <AmountField control={control} name="amountPaisa" />}
                <FormField control={control} name="note" label={t('trade.edit.note')} />
                <EditOutcomeField
                  name={name}
                  isOrder={terms.kind === 'order'}
                  value={outcome}
                  onChange={setOutcome}
                />
              </Panel>
            </>
          )
        }
      />
    </Screen>
  );
}

type EditControl = Control<
  z.input<typeof editFormSchema>,
  unknown,
  z.output<typeof editFormSchema>
>;

type NumberedLine = EditableLine & { index: number };

interface LineFieldsProps {
  control: EditControl;
  line: NumberedLine;
  check?: LineCheck;
}

function LineFields({ control, line, check }: LineFieldsProps): ReactNode {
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

interface RequestAsTyped {
  control: EditControl;
  terms: Terms;
  /** The parts of the request that are not fields of the form. */
  extras: { added: Line[]; payment?: Payment };
}

function useRequest({ control, terms, extras }: RequestAsTyped): {
  edits?: Edits;
  totalPaisa: Paisa;
  invalidLine?: EditableLine;
} {
  const { data: form, error } = editFormSchema.safeParse(useWatch({ control }));
  const edits = form && editsIn(terms, { ...form, ...extras });
  return {
    edits,
    totalPaisa: termsTotal((edits && termsAskedFor(terms, edits)) ?? terms),
    invalidLine: editableLines(terms)[Number(error?.issues[0]?.path[1])],
  };
}

function RequestedPayment(
  props: RequestAsTyped & { payment: Payment; onChange: (payment: Payment) => void },
): ReactNode {
  const { payment, onChange } = props;
  const { t } = useTranslation();
  const { totalPaisa } = useRequest(props);
  return <PaidRow label={t('trade.part.paid')} {...{ payment, totalPaisa, onChange }} />;
}

/** The requested total, updated as the user types, and any reason that it cannot be sent. */
function RequestedTotal(props: RequestAsTyped & { isSubmitted: boolean }): ReactNode {
  const { terms, isSubmitted } = props;
  const { t } = useTranslation();
  const format = useFormat();
  // The invalid line is named here too, since its own error may have scrolled out of view.
  const { edits, totalPaisa, invalidLine } = useRequest(props);
  const problem = edits && editsProblem(terms, edits);
  return (
    <>
      {isSubmitted && invalidLine && (
        <Notice tone="away" text={t('trade.edit.check', { name: invalidLine.name })} />
      )}
      {isSubmitted && problem && <Notice tone="away" text={t(`trade.edit.${problem}`)} />}
      {'items' in terms && (
        <TotalLine label={t('trade.part.total')} value={edits ? format.money(totalPaisa) : '—'} />
      )}
    </>
  );
}
