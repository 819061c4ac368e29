import type { StockStatus } from '@jorakhata/domain/stock/status';
import type { ReactNode } from 'react';
import { useTranslation } from '@/providers/LanguageProvider';
import { Pill } from '../ui/Pill';

const TONES = {
  uncounted: 'quiet',
  low: 'waiting',
  expired: 'away',
  out: 'away',
  negative: 'away',
} as const;

export function StockPill({ status }: { status: StockStatus }): ReactNode {
  const { t } = useTranslation();
  return status !== 'enough' && <Pill tone={TONES[status]} label={t(`stock.status.${status}`)} />;
}
