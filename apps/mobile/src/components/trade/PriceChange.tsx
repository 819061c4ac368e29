import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Text } from '../ui/Text';

export function PriceChange({
  pricePaisa,
  lastPaisa = pricePaisa,
}: {
  pricePaisa: number;
  lastPaisa?: number;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const risePaisa = pricePaisa - lastPaisa;
  if (risePaisa === 0) return null;
  const amount = format.money(Math.abs(risePaisa));
  return (
    <Text size="small" ink={risePaisa > 0 ? 'waiting' : 'toward'}>
      {t(risePaisa > 0 ? 'trade.catalog.up' : 'trade.catalog.down', { amount })}
    </Text>
  );
}
