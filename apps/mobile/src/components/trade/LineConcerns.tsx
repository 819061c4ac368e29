import { ONE } from '@jorakhata/domain/money/quantity';
import type { LineCheck } from '@jorakhata/domain/trade/inspection';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Pill } from '../ui/Pill';

/** Warns that a trade line's goods are short or expired, or that its price is not the user's own. */
export function LineConcerns({ check, unit }: { check: LineCheck; unit: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { onlyQty, hasExpired, isPriceOff, isArchived, isSelling, ownPricePaisa = 0 } = check;
  if (!isPriceOff && !isArchived && !hasExpired && onlyQty === undefined) return null;

  function shortage(baseQty: number): string {
    if (baseQty === 0) return t('trade.catalog.haveNone');
    const factor = check.match?.factor ?? ONE;
    const qty =
      !check.match?.factorPer && baseQty % factor === 0
        ? format.quantity((baseQty / factor) * ONE, unit)
        : format.quantity(baseQty, check.unit);
    return t('trade.line.short', { qty });
  }

  const price = format.money(ownPricePaisa);
  return (
    <View className="flex-row flex-wrap gap-1.5 px-3.5 pb-2.5">
      {onlyQty !== undefined && (
        <Pill tone="away" icon="alert-circle-outline" label={shortage(onlyQty)} />
      )}
      {hasExpired && (
        <Pill tone="away" icon="calendar-outline" label={t('trade.concern.expired')} />
      )}
      {isArchived && (
        <Pill tone="waiting" icon="archive-outline" label={t('trade.line.archived')} />
      )}
      {isPriceOff && (
        <Pill
          tone="waiting"
          icon="pricetag-outline"
          label={t(isSelling ? 'trade.line.ownPrice' : 'trade.line.ownCost', { price })}
        />
      )}
    </View>
  );
}
