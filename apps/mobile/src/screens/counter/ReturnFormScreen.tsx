import {
  type ReturnableLine,
  returnableLines,
  returnContentOf,
  returnOfQty,
} from '@jorakhata/domain/counter/returning';
import type { Bill } from '@jorakhata/domain/documents/bill';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import type { GoodsReturn, ReturnItem } from '@jorakhata/domain/documents/goods-return';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { isAsBilled } from '@jorakhata/domain/trade/corrections';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { RefundFooter } from '@/components/counter/RefundFooter';
import { ReturnLineRow } from '@/components/counter/ReturnLineRow';
import { ReturnSheet } from '@/components/counter/ReturnSheet';
import { TextButton } from '@/components/counter/TextButton';
import { CardList } from '@/components/layout/CardList';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { Panel } from '@/components/ui/Card';
import { FormDay, FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Placeholder } from '@/components/ui/Placeholder';
import { SearchField } from '@/components/ui/SearchField';
import { type RefundChoice, useRefund } from '@/hooks/counter/useRefund';
import { type ReturnFormState, useReturnForm } from '@/hooks/counter/useReturnForm';
import { useReturns } from '@/hooks/counter/useReturns';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useBooks } from '@/hooks/useBooks';
import { useStored } from '@/hooks/useHistory';
import { useTranslation } from '@/providers/LanguageProvider';
import type { Versioned } from '@/services/sync/queue-edits';
import { linkForSave } from '@/services/trade/proposal-call';

/** `documentId` edits a return, or starts a new one from a rejected one. */
export function ReturnFormScreen({
  route,
}: StaticScreenProps<{ billId: string; documentId?: string }>): ReactNode {
  const { billId, documentId } = route.params;
  const { t } = useTranslation();
  const bill = useStored('document', billId);
  const edited = useStored('document', documentId);
  const returns = useReturns(billId);

  const isLoading = bill === undefined || edited === undefined || !returns;
  if (isLoading || !bill || !isBill(bill)) {
    return <MissingRecord title={t('counter.returnTitle')} isLoading={isLoading} />;
  }
  return (
    <ReturnForm
      bill={bill}
      returns={returns}
      edited={edited && isReturn(edited) ? edited : undefined}
    />
  );
}

const SEARCHED_FROM_LINES = 8;
const DETAILS = { itemIndex: -1 };

/** Goods that go back, came short or were damaged, at the prices of their bill. */
function ReturnForm(source: ReturnSource): ReactNode {
  const { kind, contactId, receiptNo } = source.bill;
  const { t } = useTranslation();
  const { lines, chosen, setItem, refund, ...draft } = useReturnDraft(source);
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<ReturnableLine>();
  const name = useContactName(contactId);
  const goesToPartner = useBooks(
    (state) => linkForSave(state, contactId, source.edited) !== undefined,
  );

  const sections = useMemo(() => {
    const matches = wordMatcher(query);
    const shown = lines.filter(({ item }) => matches(matchKey(item.name)));
    return shown.length > 0 ? [{ items: shown }, { items: [DETAILS] }] : [];
  }, [lines, query]);

  return (
    <Screen
      title={t('counter.returnTitle')}
      subtitle={joinWithDots(`${t(`ledger.kind.${kind}`)} ${receiptNo}`, name)}
      header={
        lines.length >= SEARCHED_FROM_LINES && (
          <SearchField label={t('counter.returnSearch')} value={query} onChangeText={setQuery} />
        )
      }
      footer={
        chosen.size > 0 && (
          <RefundFooter
            bill={source.bill}
            totalPaisa={sumOf(chosen.values(), (item) => item.totalPaisa)}
            refund={refund}
            goesToPartner={goesToPartner}
            onSave={draft.save}
          />
        )
      }
    >
      <CardList<ReturnableLine | typeof DETAILS>
        sections={sections}
        keyOf={({ itemIndex }) => String(itemIndex)}
        renderItem={(line) =>
          'item' in line ? (
            <ReturnLineRow
              kind={kind}
              line={line}
              chosen={chosen.get(line.itemIndex)}
              onChange={(item) => setItem(line, item)}
              onPress={() => setOpened(line)}
            />
          ) : (
            <Panel>
              <FormDay
                control={draft.control}
                name="date"
                label={t('kit.date')}
                earliest={source.bill.date}
                followsToday={!source.edited}
              />
              <FormField control={draft.control} name="note" label={t('kit.privateNote')} />
            </Panel>
          )
        }
        header={
          lines.length > 0 && (
            <>
              {goesToPartner && (
                <Notice
                  tone="primary"
                  icon="link-outline"
                  text={t('ledger.entry.linked', { name })}
                />
              )}
              {query === '' && (
                <TextButton
                  icon="checkmark-done"
                  label={t('counter.returnAll')}
                  onPress={draft.chooseAll}
                />
              )}
            </>
          )
        }
        empty={
          <Placeholder
            icon="arrow-undo-outline"
            title={t(lines.length > 0 ? 'counter.noBills' : 'counter.nothingLeft')}
          />
        }
      />
      {opened && (
        <ReturnSheet
          line={opened}
          chosen={chosen.get(opened.itemIndex)}
          onDone={(item) => {
            setOpened(undefined);
            setItem(opened, item);
          }}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}

interface ReturnSource {
  bill: Bill;
  /** All of the bill's returns, waiting ones too. */
  returns: readonly GoodsReturn[];
  edited?: Versioned<GoodsReturn>;
}

interface ReturnDraft {
  lines: ReturnableLine[];
  /** By the line's position in the bill. */
  chosen: ReadonlyMap<number, ReturnItem>;
  setItem: (line: ReturnableLine, item: ReturnItem | undefined) => void;
  chooseAll: () => void;
  refund: RefundChoice;
  control: ReturnFormState['control'];
  save: () => Promise<void>;
}

function useReturnDraft({ bill, returns, edited }: ReturnSource): ReturnDraft {
  const products = useBooks((state) => state.product);
  // Goods that were chosen before the bill was corrected are chosen again, at its right prices.
  const [start] = useState(edited && isAsBilled(edited, bill) ? edited.items : []);
  const [items, setItems] = useState(start);
  const refund = useRefund(
    bill,
    edited,
    sumOf(items, (item) => item.totalPaisa),
  );
  const { id, control, handleSubmit, saveAndLeave } = useReturnForm(edited, items !== start);

  const lines = useMemo(() => {
    const others = returns.filter((other) => other.id !== id);
    return returnableLines(bill, others, products);
  }, [bill, returns, id, products]);
  const chosen = new Map(items.map((item) => [item.itemIndex, item]));

  const save = handleSubmit((details) =>
    saveAndLeave(returnContentOf(bill, lines, { items, ...refund }), details),
  );

  return {
    lines,
    chosen,
    setItem: ({ itemIndex }, item) =>
      setItems((current) =>
        current.filter((other) => other.itemIndex !== itemIndex).concat(item ?? []),
      ),
    chooseAll: () =>
      setItems(
        lines.map((line) => returnOfQty(line, line.left.qty, chosen.get(line.itemIndex)?.reason)),
      ),
    refund,
    control,
    save,
  };
}
