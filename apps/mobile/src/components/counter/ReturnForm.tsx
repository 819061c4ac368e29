import type { ReturnableLine } from '@jorakhata/domain/counter/returning';
import { PAYMENT_MODES } from '@jorakhata/domain/documents/payment';
import { sumOf } from '@jorakhata/domain/money/arithmetic';
import { matchKey, wordMatcher } from '@jorakhata/domain/text/search';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ReturnSource, useReturnDraft } from '@/hooks/counter/useReturnDraft';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { dotted } from '@/language/dotted';
import { linkForSave } from '@/services/trade/offer-call';
import { TotalLine } from '../forms/TotalLine';
import { CardList } from '../layout/CardList';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FormField } from '../ui/FormField';
import { Notice } from '../ui/Notice';
import { Placeholder } from '../ui/Placeholder';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { ReturnLineRow } from './ReturnLineRow';
import { ReturnSheet } from './ReturnSheet';
import { TextButton } from './TextButton';
import { settledBy } from './wording';

const SEARCHED_FROM_LINES = 8;
const NOTE = { itemIndex: -1 };

/** Goods that go back, came short or were damaged, at the prices of their bill. */
export function ReturnForm(source: ReturnSource): ReactNode {
  const { kind, contactId, receiptNo } = source.bill;
  const { t } = useTranslation();
  const format = useFormat();
  const { lines, chosen, choose, ...draft } = useReturnDraft(source);
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<ReturnableLine>();
  const name = useContactName(contactId);
  const goesToPartner = useBooks(
    (state) => linkForSave(state, contactId, source.edited) !== undefined,
  );
  const modes = PAYMENT_MODES.filter((mode) => mode !== 'credit' || contactId !== undefined);

  const sections = useMemo(() => {
    const matches = wordMatcher(query);
    const shown = lines.filter(({ item }) => matches(matchKey(item.name)));
    return shown.length > 0 ? [{ items: shown }, { items: [NOTE] }] : [];
  }, [lines, query]);

  return (
    <Screen
      title={t('counter.returnTitle')}
      subtitle={dotted(`${t(`ledger.kind.${kind}`)} ${receiptNo}`, name)}
      header={
        lines.length >= SEARCHED_FROM_LINES && (
          <SearchField label={t('counter.returnSearch')} value={query} onChangeText={setQuery} />
        )
      }
      footer={
        chosen.size > 0 && (
          <>
            <TotalLine
              label={t(`counter.${kind}.refund`)}
              value={format.money(sumOf(chosen.values(), (item) => item.totalPaisa))}
            >
              {source.bill.discountPaisa > 0 && (
                <Text size="small" ink="quiet">
                  {t('counter.afterDiscount')}
                </Text>
              )}
            </TotalLine>
            <Chips
              label={t('counter.mode')}
              options={modes.map((value) => ({ value, label: settledBy(t, value) }))}
              value={draft.mode}
              onChange={draft.setMode}
            />
            <Button
              label={t(goesToPartner ? 'ledger.entry.send' : 'counter.returnSave')}
              onPress={draft.save}
            />
          </>
        )
      }
    >
      <CardList<ReturnableLine | typeof NOTE>
        sections={sections}
        keyOf={({ itemIndex }) => String(itemIndex)}
        renderItem={(line) =>
          'item' in line ? (
            <ReturnLineRow
              kind={kind}
              line={line}
              chosen={chosen.get(line.itemIndex)}
              onChange={(item) => choose(line, item)}
              onPress={() => setOpened(line)}
            />
          ) : (
            <Panel>
              <FormField control={draft.control} name="note" label={t('kit.note')} />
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
            choose(opened, item);
          }}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Screen>
  );
}
