import { signedAmount } from '@jorakhata/domain/ledger/direction';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AttachedPhoto } from '@/components/forms/AttachedPhoto';
import { MastheadTotal } from '@/components/layout/Masthead';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { Body } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { MoveEntryButton } from '@/components/ledger/MoveEntryButton';
import { entryModeText, entryTitle } from '@/components/ledger/wording';
import { AgreementHistory } from '@/components/trade/AgreementHistory';
import { AgreementPanel } from '@/components/trade/AgreementPanel';
import { OwnCorrectionCard } from '@/components/trade/CorrectionCard';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Row';
import { ledgerRowOf } from '@/database/indexes/ledger';
import { useContactName } from '@/hooks/ledger/useContactName';
import { useFormat } from '@/hooks/useFormat';
import { useStored } from '@/hooks/useHistory';
import { useTranslation } from '@/providers/LanguageProvider';

/** Shows an entry, a reversal or a correction read-only, because it is shared with a partner. */
export function AgreedRecordScreen({
  route,
}: StaticScreenProps<{ documentId: string }>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stored = useStored('document', route.params.documentId);
  const record = stored && 'direction' in stored ? stored : undefined;
  const name = useContactName(record?.contactId) ?? '';
  if (!record)
    return <MissingRecord title={t('ledger.kind.entry')} isLoading={stored === undefined} />;

  const { note, reference, photoId, ...row } = ledgerRowOf(record);
  const what = entryTitle(t, { ...row, changePaisa: signedAmount(record) });
  const direction = t(`ledger.${record.direction}`);
  return (
    <Screen
      title={name}
      subtitle={what === direction ? t('ledger.kind.entry') : what}
      header={
        record.amountPaisa > 0 && (
          <MastheadTotal label={direction} value={format.money(record.amountPaisa)} />
        )
      }
    >
      <Body>
        <Card>
          <FigureRow label={t('kit.date')} value={format.date(record.date, 'd MMMM y')} />
          {record.kind === 'entry' && (
            <FigureRow label={t('trade.matching.money')} value={entryModeText(t, record)} />
          )}
          {reference !== undefined && (
            <FigureRow label={t('counter.reference')} value={reference} />
          )}
          {note !== undefined && <FigureRow label={t('counter.note')} value={note} />}
        </Card>
        {record.kind === 'correction' && <OwnCorrectionCard correction={record} />}
        {photoId !== undefined && <AttachedPhoto photoId={photoId} />}
        <AgreementPanel document={record} />
        <MoveEntryButton entryId={record.id} />
        <AgreementHistory document={record} />
      </Body>
    </Screen>
  );
}
