import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';
import { queuedActionOn } from '@/database/selectors';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { dropReviewItem } from '@/services/sync/review';
import { readRejectedRequests } from '@/services/trade/rejected-requests';
import { queuedActionText } from '@/services/trade/wording';
import { Notice } from '../ui/Notice';

/** Explains queued trade requests that the server rejected: all, or those about `subjectId`. */
export function RejectedRequestNotices({ subjectId }: { subjectId?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const navigation = useNavigation();
  const [attempt] = useAttempt();
  const refused = useBooks((state) => state.refused);
  const rejected = useHistory(
    useCallback((books) => readRejectedRequests(books, refused, format), [refused, format]),
  );

  return rejected
    ?.filter((request) => subjectId === undefined || request.subjectId === subjectId)
    .map(({ item, text, holdsWork }) => (
      <Notice
        key={item.key}
        tone="away"
        text={text}
        action={
          holdsWork
            ? { label: t('sync.open'), onPress: () => navigation.navigate('Review') }
            : {
                label: t('trade.understood'),
                onPress: () => attempt(() => dropReviewItem(shop, item)),
              }
        }
      />
    ));
}

/** Shows while something that the user did to a record waits for a connection. */
export function QueuedNotice({ subjectId }: { subjectId: string }): ReactNode {
  const { t } = useTranslation();
  const action = useBooks((state) => queuedActionOn(state, subjectId));
  const isOnline = useStore(useShop().sync.status, ({ connection }) => connection === 'online');
  if (!action || isOnline) return null;
  const text = t('trade.queued', { what: queuedActionText(t, action) });
  return <Notice tone="primary" icon="cloud-upload-outline" text={text} />;
}
