import type { BillItem } from '@jorakhata/domain/documents/bill';
import { isBill, isReturn } from '@jorakhata/domain/documents/document';
import { RETURN_REASONS } from '@jorakhata/domain/documents/goods-return';
import { paymentIn } from '@jorakhata/domain/documents/payment';
import { joinWithDots } from '@jorakhata/domain/text/join-with-dots';
import type { RecordPair } from '@jorakhata/domain/trade/duplicates';
import { commonParts, type MergeableDocument } from '@jorakhata/domain/trade/record-parts';
import { goodsOnBoth, namesGoods } from '@jorakhata/domain/trade/same-goods';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/providers/LanguageProvider';
import { paidByText } from '../counter/wording';
import { entryModeText } from '../ledger/wording';
import { LongCard } from '../ui/LongCard';
import { Text } from '../ui/Text';

type Difference = [label: string, own: string, theirs: string];

/** Each thing that two records say differently, under the column of the record that says it. */
export function DuplicateDifferences({ pair }: { pair: RecordPair }): ReactNode {
  const { t } = useTranslation();
  const differences = useDifferences(pair);
  if (differences.length === 0) return null;
  return (
    <LongCard
      header={
        <Text size="small" bold ink="waiting" className="px-3.5 py-2">
          {t('trade.matching.duplicate.differences')}
        </Text>
      }
      items={differences}
      renderItem={([label, ...sides], index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={[label, ...sides].join(' ')}
          className="py-2"
        >
          <Text size="small" ink="quiet" className="px-3.5">
            {label}
          </Text>
          <View className="flex-row">
            {sides.map((side, place) => (
              <Text key={place} size="small" bold className="flex-1 px-3.5">
                {side}
              </Text>
            ))}
          </View>
        </View>
      )}
    />
  );
}

function useDifferences({ own, theirs }: RecordPair): Difference[] {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const none = t('trade.part.none');
  const differences: Difference[] = [];

  function compare(label: string, textOf: (document: MergeableDocument) => string): void {
    if (textOf(own) !== textOf(theirs)) differences.push([label, textOf(own), textOf(theirs)]);
  }

  function linesText(lines: readonly BillItem[]): string {
    const texts = lines.map(({ qty, unit, totalPaisa }) =>
      joinWithDots(format.quantity(qty, unit), format.money(totalPaisa)),
    );
    return texts.join('\n') || none;
  }

  function reasonsText(document: MergeableDocument): string {
    const given = isReturn(document) ? document.items.map(({ reason }) => reason) : [];
    const reasons = RETURN_REASONS.filter((reason) => given.includes(reason));
    return joinWithDots(...reasons.map((reason) => t(`counter.reason.${reason}`)));
  }

  if (isBill(own) && isBill(theirs) && namesGoods(own) && namesGoods(theirs)) {
    for (const goods of goodsOnBoth(own, theirs))
      if (goods.gapQty !== 0 || goods.gapPaisa !== 0)
        differences.push([goods.name, linesText(goods.own), linesText(goods.theirs)]);
    compare(t('trade.part.discount'), (each) =>
      format.money(isBill(each) ? each.discountPaisa : 0),
    );
  }
  if (own.kind !== 'entry' && theirs.kind !== 'entry') {
    compare(t('trade.part.paid'), (each) => format.money(paymentIn(each).paidPaisa));
    compare(t('trade.rejecting.reason'), reasonsText);
  }
  if (commonParts(own, theirs).includes('money')) {
    compare(t('trade.part.mode'), (each) =>
      each.kind === 'entry' ? entryModeText(t, each) : paidByText(t, each),
    );
  }
  compare(t('trade.part.date'), ({ date }) => format.day(date, today));
  compare(t('trade.part.reference'), ({ reference }) => reference ?? none);
  return differences;
}
