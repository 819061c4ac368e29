import type { Day } from '@jorakhata/domain/calendar';
import type { ReactNode } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/providers/LanguageProvider';
import { Pill } from '../ui/Pill';
import { expiryText } from './wording';

interface ExpiryPillProps {
  expiresOn: Day;
  today: Day;
  /** Whether a date that is still to come is a worry. */
  isNear: boolean;
}

export function ExpiryPill({ expiresOn, today, isNear }: ExpiryPillProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const toneIfGood = isNear ? 'waiting' : 'quiet';
  return (
    <Pill
      tone={expiresOn < today ? 'away' : toneIfGood}
      label={expiryText(t, format, expiresOn, today)}
    />
  );
}
