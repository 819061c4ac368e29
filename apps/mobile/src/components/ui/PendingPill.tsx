import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

const ICONS = { notSynced: 'cloud-upload-outline', waiting: 'time-outline' } as const;

/** Marks a record that waits for a connection, or for a partner's answer. */
export function PendingPill({ reason }: { reason: keyof typeof ICONS }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone="waiting" icon={ICONS[reason]} label={t(`kit.${reason}`)} />;
}
