import type { Day } from '@jorakhata/domain/calendar';
import { isBill, isPartyDocument } from '@jorakhata/domain/documents/document';
import { day as daySchema } from '@jorakhata/domain/fields/stored';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { cashPurpose } from '@/components/counter/cash-wording';
import { CardList } from '@/components/layout/CardList';
import { MastheadFigures } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { FigureRow, Row } from '@/components/ui/Row';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { cashDaysOf, type CashLine, cashLinesOn } from '@/services/counter/cashbox';
import { toneOfBalance } from '@/theme/colours';

const FLOWS = [
  ['cashIn', 'toward'],
  ['cashOut', 'away'],
  ['mobileIn', 'quiet'],
  ['mobileOut', 'quiet'],
] as const;

export function CashDayScreen({ route }: StaticScreenProps<{ day: Day }>): ReactNode {
  const { day } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const lines = useHistory(useCallback((books) => cashLinesOn(books, day), [day]));
  const since = useHistory(useCallback((books) => cashDaysOf(books, { from: day }), [day]));
  const summary = since?.findLast((each) => each.day === day);

  if (!daySchema.safeParse(day).success) return <MissingRecord title={t('counter.shop.cashbox')} />;
  return (
    <Screen
      title={t('counter.shop.cashbox')}
      subtitle={format.date(day, 'EEEE, d MMMM y')}
      header={
        summary && (
          <MastheadFigures
            figures={[
              { label: t('counter.shop.dayStart'), value: format.money(summary.openingPaisa) },
              {
                label: t(day === today ? 'counter.shop.cashInHand' : 'counter.shop.dayEnd'),
                value: format.money(summary.closingPaisa),
              },
            ]}
          />
        )
      }
    >
      <CardList
        header={
          summary && (
            <Card>
              {FLOWS.filter(([flow]) => summary.totals[`${flow}Paisa`] > 0).map(([flow, ink]) => (
                <FigureRow
                  key={flow}
                  label={t(`counter.shop.${flow}`)}
                  value={format.money(summary.totals[`${flow}Paisa`])}
                  ink={ink}
                />
              ))}
            </Card>
          )
        }
        sections={lines && [{ items: lines }]}
        keyOf={({ document, kind, mode }) => `${document.id}/${kind}/${mode}`}
        renderItem={(line) => <CashLineRow line={line} />}
        empty={<Placeholder icon="wallet-outline" title={t('counter.shop.noCash')} />}
      />
    </Screen>
  );
}

function CashLineRow({ line }: { line: CashLine }): ReactNode {
  const { document, amountPaisa, mode } = line;
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenDocument();
  const name = useContactName(isPartyDocument(document) ? document.contactId : undefined);
  return (
    <Row
      title={joinWithDots(cashPurpose(t, line), name)}
      subtitle={joinWithDots(
        t(`ledger.mode.${mode}`),
        isBill(document) && document.receiptNo,
        document.note,
      )}
      value={format.signedMoney(amountPaisa)}
      valueInk={mode === 'cash' ? toneOfBalance(amountPaisa) : 'quiet'}
      onPress={() => open(document)}
    />
  );
}
