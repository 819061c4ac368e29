import type { Day } from '@jorakhata/domain/calendar';
import type { Paisa } from '@jorakhata/domain/money/amount';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LedgerLine } from '@/database/history';
import { useFormat } from '@/hooks/useFormat';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useTranslation } from '@/providers/LanguageProvider';
import { toneOfBalance } from '@/theme/colours';
import { NotSyncedPill } from '../sync/NotSyncedPill';
import { Pill } from '../ui/Pill';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { ReversedBillTotal } from './ReversedBillTotal';
import { directionLabel, entryTitle } from './wording';

interface EntryRowProps {
  /** Outside its ledger, a line has no running balance. */
  line: Omit<LedgerLine, 'balanceAfterPaisa'> & { balanceAfterPaisa?: Paisa };
  today: Day;
}

/** A ledger line. It does not use `Row`, where a long running balance would squeeze the title. */
export function EntryRow({ line, today }: EntryRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenDocument();
  const { changePaisa, balanceAfterPaisa, goods, recordedBy, correctedPaisa } = line;
  const title = entryTitle(t, line);
  const isPaid = changePaisa === 0;
  const direction = isPaid
    ? goods &&
      correctedPaisa === undefined &&
      t('ledger.paidTotal', { amount: format.money(goods.totalPaisa) })
    : directionLabel(t, changePaisa);
  const balanceText = (balancePaisa: Paisa): string =>
    t(balancePaisa < 0 ? 'ledger.thenToGive' : 'ledger.thenToGet', {
      amount: format.money(Math.abs(balancePaisa)),
    });

  const details = joinWithDots(
    goods?.itemCount === 1 && format.quantity(goods.firstQty, goods.firstUnit),
    line.reference,
    recordedBy === 'partner' && t('trade.matching.signed.partner'),
  );

  return (
    <Tappable
      role="button"
      onPress={() => open(line)}
      className="items-start gap-0.5 px-3.5 py-2.5 active:bg-line"
    >
      <View className="w-full flex-row gap-3">
        <Text bold numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {!isPaid && (
          <Text bold ink={toneOfBalance(-changePaisa)}>
            {format.money(Math.abs(changePaisa))}
          </Text>
        )}
      </View>
      <View className="w-full flex-row flex-wrap gap-x-3">
        <Text size="small" ink="quiet">
          {joinWithDots(format.day(line.date, today), direction !== title && direction)}
        </Text>
        {balanceAfterPaisa !== undefined && (
          <Text size="small" ink="quiet" className="ml-auto">
            {balanceText(balanceAfterPaisa)}
          </Text>
        )}
      </View>
      {isPaid && line.kind === 'reversal' && <ReversedBillTotal billId={line.correctsId ?? ''} />}
      {details !== '' && (
        <Text size="caption" ink="quiet">
          {details}
        </Text>
      )}
      {correctedPaisa !== undefined && (
        <Pill
          tone="primary"
          icon="create-outline"
          label={t('trade.matching.correct.correctedTo', { amount: format.money(correctedPaisa) })}
        />
      )}
      {line.reversedById !== undefined && (
        <Pill tone="away" icon="arrow-undo-outline" label={t('trade.matching.takenBack')} />
      )}
      {line.photoId !== undefined && (
        <Pill tone="quiet" icon="image-outline" label={t('kit.photos.title')} />
      )}
      {line.isUnsent && <NotSyncedPill />}
    </Tappable>
  );
}
