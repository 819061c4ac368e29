import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { queuedActionOn } from '@/database/selectors';
import { useBooks } from '@/hooks/useBooks';
import { useShop } from '@/providers/contexts';
import { stepText } from '@/services/trade/wording';
import { Notice } from '../ui/Notice';

/** Shows while something that the user did to a record waits for a connection. */
export function QueuedNotice({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation();
  const action = useBooks((state) => queuedActionOn(state, subjectId));
  const isOnline = useStore(useShop().sync.status, ({ connection }) => connection === 'online');
  if (!action || isOnline) return null;
  const text = t('trade.queued', { what: stepText(t, action) });
  return <Notice tone="primary" icon="cloud-upload-outline" text={text} />;
}
