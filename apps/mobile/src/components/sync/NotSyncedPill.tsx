import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { IfSlow } from '../ui/IfSlow';
import { Pill } from '../ui/Pill';

const SLOW_SEND_MS = 2000;

/** Marks an unsent record. On a good connection it would only flash by, and shift the rows twice. */
export function NotSyncedPill(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useStore(useShop().sync.status, ({ connection }) => connection === 'online');
  const pill = <Pill tone="waiting" icon="cloud-upload-outline" label={t('kit.notSynced')} />;
  return isOnline ? <IfSlow afterMs={SLOW_SEND_MS}>{pill}</IfSlow> : pill;
}
