import { editDoubts } from '@jorakhata/domain/doubts';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { termsAskedFor } from '@jorakhata/domain/trade/edits';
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
import { type Terms, termsTotal } from '@jorakhata/domain/trade/terms';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { AmountField } from '@/components/forms/AmountField';
import { SideBySide } from '@/components/forms/SideBySide';
import { TotalLine } from '@/components/forms/TotalLine';
import { UnitSuffix } from '@/components/forms/UnitSuffix';
import { CardList } from '@/components/layout/CardList';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { LineConcerns } from '@/components/trade/LineConcerns';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useInventory } from '@/hooks/trade/useInventory';
import { useReservedStock } from '@/hooks/trade/useProposals';
import { useBooks } from '@/hooks/useBooks';
import { useConfirmFigures } from '@/hooks/useConfirmFigures';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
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
    () => checkLines(inventory, proposal.terms, matchesFor(inventory, proposal), promised),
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
  const leave = useLeaveGuard(formState.isDirty);

  const send = handleSubmit(async (form) => {
    const edits = editsIn(terms, form);
    if (editsProblem(terms, edits)) return;
    if (!(await confirmFigures(editDoubts(editableLines(terms), edits.items)))) return;
    await requestChange(shop, proposal, { ...edits, added: [] });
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
          <RequestedTotal control={control} terms={terms} isSubmitted={formState.isSubmitted} />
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
            <Panel>
              {terms.kind === 'entry' && <AmountField control={control} name="amountPaisa" />}
              <FormField control={control} name="note" label={t('trade.edit.note')} />
            </Panel>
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

interface RequestedTotalProps {
  control: EditControl;
  terms: Terms;
  isSubmitted: boolean;
}

/** The requested total, updated as the user types, and any reason that it cannot be sent. */
function RequestedTotal({ control, terms, isSubmitted }: RequestedTotalProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: form, error } = editFormSchema.safeParse(useWatch({ control }));
  const edits = form && editsIn(terms, form);
  const problem = edits && editsProblem(terms, edits);
  // Name the invalid line here too, since its own error may have scrolled out of view.
  const invalidLine = editableLines(terms)[Number(error?.issues[0]?.path[1])];
  return (
    <>
      {isSubmitted && invalidLine && (
        <Notice tone="away" text={t('trade.edit.check', { name: invalidLine.name })} />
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
