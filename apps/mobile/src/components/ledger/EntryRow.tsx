import type { Day } from '@jorakhata/domain/calendar/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerLine } from '@/database/history';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { dotted } from '@/language/dotted';
import { toneOfBalance } from '@/theme/colours';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { entryTitle } from './wording';

export function EntryRow({
  line,
  today,
  children,
}: {
  line: LedgerLine;
  today: Day;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenDocument();
  const { changePaisa, balanceAfterPaisa } = line;
  const title = entryTitle(t, line);
  const direction = t(changePaisa > 0 ? 'ledger.gave' : 'ledger.got');
  return (
    <Row
      title={title}
      subtitle={dotted(
        format.day(line.date, today),
        changePaisa === 0 ? t('ledger.paidInFull') : direction !== title && direction,
      )}
      value={format.money(Math.abs(changePaisa))}
      valueInk={toneOfBalance(-changePaisa)}
      caption={t(balanceAfterPaisa < 0 ? 'ledger.thenToGive' : 'ledger.thenToGet', {
        amount: format.money(Math.abs(balanceAfterPaisa)),
      })}
      onPress={() => open(line)}
    >
      {children}
      {line.photoId !== undefined && (
        <Pill tone="quiet" icon="image-outline" label={t('ledger.hasPhoto')} />
      )}
      {line.isUnsent && (
        <Pill tone="waiting" icon="cloud-upload-outline" label={t('kit.notSynced')} />
      )}
    </Row>
  );
}
