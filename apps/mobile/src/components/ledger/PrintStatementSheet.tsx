import type { Contact } from '@jorakhata/domain/ledger/contact';
import type { Content } from '@jorakhata/domain/ledger/pages/frame';
import { rangeStatementContent } from '@jorakhata/domain/ledger/pages/statement-page';
import type { Wording } from '@jorakhata/domain/ledger/pages/wording';
import type { DayRange } from '@jorakhata/domain/ledger/statement';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { type ReactNode, useCallback, useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useToday } from '@/hooks/useToday';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { ledgerBetween, MAX_STATEMENT_LINES, statementBetween } from '@/services/ledger/printing';
import { Card, Panel } from '../ui/Card';
import { DayRangeFields } from '../ui/DayField';
import { Notice } from '../ui/Notice';
import { FigureRow } from '../ui/Row';
import { PrintSheet } from './PrintSheet';
import { balanceLabel } from './wording';

interface PrintStatementSheetProps {
  contact: Contact;
  onClose: () => void;
}

/** A contact's statement for a range of days, at first this month. */
export function PrintStatementSheet({
  contact: { id, name },
  onClose,
}: PrintStatementSheetProps): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const format = useFormat();
  const today = useToday();
  const [range, setRange] = useState<DayRange>({ from: today.replace(/\d+$/, '01'), to: today });
  const { from, to } = range;
  const ledger = useHistory(useCallback((books) => ledgerBetween(books, id, range), [id, range]));
  const isTooLong = ledger !== undefined && ledger.ids.length > MAX_STATEMENT_LINES;

  const contents = async (wording: Wording): Promise<Content[]> => [
    rangeStatementContent(wording, name, await statementBetween(shop.books, id, range)),
  ];

  function balanceText(balancePaisa: Paisa | undefined): string {
    if (balancePaisa === undefined) return '';
    const amount = format.money(Math.abs(balancePaisa));
    return balancePaisa === 0 ? amount : `${balanceLabel(t, balancePaisa)} ${amount}`;
  }

  return (
    <PrintSheet
      title={t('ledger.sharing.print.statement')}
      fileName={`statement-${from}-${to}`}
      contents={isTooLong ? undefined : contents}
      onClose={onClose}
    >
      <Panel>
        <DayRangeFields value={range} onChange={setRange} />
      </Panel>
      {isTooLong && (
        <Notice
          text={t('ledger.sharing.print.tooLong', { most: format.count(MAX_STATEMENT_LINES) })}
        />
      )}
      <Card>
        <FigureRow
          label={t('ledger.sharing.print.opening')}
          value={balanceText(ledger?.openingPaisa)}
        />
        <FigureRow
          label={t('ledger.sharing.print.closing')}
          value={balanceText(ledger?.balancePaisa)}
        />
      </Card>
    </PrintSheet>
  );
}
