import type { Day } from '@jorakhata/domain/calendar/day';
import type { Paisa } from '@jorakhata/domain/money/amount';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerLine } from '@/database/history';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { dotted } from '@/language/dotted';
import { toneOfBalance } from '@/theme/colours';
import { PendingPill } from '../lists/PendingPill';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { UndoneBill } from './UndoneBill';
import { directionLabel, entryTitle } from './wording';

interface EntryRowProps {
  /** Outside its ledger, a line has no running balance. */
  line: Omit<LedgerLine, 'balanceAfterPaisa'> & { balanceAfterPaisa?: Paisa };
  today: Day;
}

export function EntryRow({ line, today }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenDocument();
  const { changePaisa, balanceAfterPaisa, goods, recordedBy } = line;
  const title = entryTitle(t, line);
  const isPaid = changePaisa === 0;
  const direction = isPaid
    ? goods && t('ledger.paidTotal', { amount: format.money(goods.totalPaisa) })
    : directionLabel(t, changePaisa);
  const balanceText = (balancePaisa: Paisa): string =>
    t(balancePaisa < 0 ? 'ledger.thenToGive' : 'ledger.thenToGet', {
      amount: format.money(Math.abs(balancePaisa)),
    });

  return (
    <Row
      title={title}
      subtitle={dotted(
        format.day(line.date, today),
        direction !== title && direction,
        goods?.itemCount === 1 && format.quantity(goods.firstQty, goods.firstUnit),
        line.reference,
      )}
      value={isPaid ? undefined : format.money(Math.abs(changePaisa))}
      valueInk={toneOfBalance(-changePaisa)}
      caption={balanceAfterPaisa === undefined ? undefined : balanceText(balanceAfterPaisa)}
      onPress={() => open(line)}
    >
      {isPaid && line.kind === 'reversal' && <UndoneBill billId={line.correctsId ?? ''} />}
      {recordedBy && (
        <Text size="caption" ink="quiet">
          {t(`matching.signed.${recordedBy}`)}
        </Text>
      )}
      {line.reversedById !== undefined && (
        <Pill tone="away" icon="arrow-undo-outline" label={t('matching.takenBack')} />
      )}
      {line.photoId !== undefined && (
        <Pill tone="quiet" icon="image-outline" label={t('photos.title')} />
      )}
      {line.isUnsent && <PendingPill reason="notSynced" />}
    </Row>
  );
}
