import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import {
  editableLines,
  editFormSchema,
  editsIn,
  editsProblem,
} from '@jorakhata/domain/trade/forms';
import { checkLines } from '@jorakhata/domain/trade/inspection';
import { matchesFor } from '@jorakhata/domain/trade/matches';
import type { Proposal } from '@jorakhata/domain/trade/proposal';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePromised } from '@/hooks/trade/usePromised';
import { useShelves } from '@/hooks/trade/useShelves';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useShop } from '@/providers/contexts';
import { requestChange } from '@/services/trade/answers';
import { partnerName } from '@/services/trade/wording';
import { AmountField } from '../forms/AmountField';
import { CardList } from '../layout/CardList';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { FormField } from '../ui/FormField';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { AskedOutcome, LineFields, type NumberedLine } from './EditRequestParts';

const SEARCHED_FROM_LINES = 8;
const REST = { index: -1 };

export function EditRequestForm(given: { proposal: Proposal }): ReactNode {
  // The request answers the revision that the form was filled from, whatever arrives meanwhile.
  const [proposal] = useState(given.proposal);
  const { terms } = proposal;
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const name = useBooks((state) => partnerName(state, proposal));

  const shelves = useShelves();
  const promised = usePromised();
  const checks = useMemo(
    () => checkLines(shelves, proposal.terms, matchesFor(shelves, proposal), promised),
    [shelves, proposal, promised],
  );
  const [lines] = useState(() => editableLines(terms).map((line, index) => ({ ...line, index })));
  const [query, setQuery] = useState('');
  const sections = useMemo(() => {
    const matches = wordMatcher(query);
    return [{ items: lines.filter((line) => matches(matchKey(line.name))) }, { items: [REST] }];
  }, [lines, query]);

  const { control, handleSubmit, formState } = useSchemaForm(editFormSchema, {
    lines: lines.map((line) => ({
      qty: format.quantity(line.qty),
      unitPricePaisa: format.moneyAsTyped(line.unitPricePaisa),
    })),
    amountPaisa: format.moneyAsTyped(terms.kind === 'entry' ? terms.amountPaisa : undefined),
    note: '',
  });
  const leave = useLeaveGuard(formState.isDirty);

  const send = handleSubmit(async (form) => {
    const edits = editsIn(terms, form);
    if (editsProblem(terms, edits)) return;
    await requestChange(shop, proposal, edits);
    leave();
  });

  return (
    <Screen
      title={t('trade.requestEdit')}
      subtitle={name}
      header={
        lines.length >= SEARCHED_FROM_LINES && (
          <SearchField
            label={t('trade.catalog.search', { count: lines.length })}
            value={query}
            onChangeText={setQuery}
          />
        )
      }
      footer={
        <>
          <AskedOutcome control={control} terms={terms} isSubmitted={formState.isSubmitted} />
          <Button label={t('trade.edit.send')} onPress={send} />
        </>
      }
    >
      <CardList<NumberedLine | typeof REST>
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
