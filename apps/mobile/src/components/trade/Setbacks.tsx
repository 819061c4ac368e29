import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { useBooks } from '@/hooks/useBooks';
import { useFormat } from '@/hooks/useFormat';
import { useHistory } from '@/hooks/useHistory';
import { useShop } from '@/providers/contexts';
import { dropItem } from '@/services/sync/review';
import { readSetbacks } from '@/services/trade/setbacks';
import { Notice } from '../ui/Notice';

/** Says what became of queued steps that came too late: all of them, or those of one record. */
export function Setbacks({ subjectId }: { subjectId?: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const shop = useShop();
  const navigation = useNavigation();
  const [attempt] = useAttempt();
  const refused = useBooks((state) => state.refused);
  const setbacks = useHistory(
    useCallback((books) => readSetbacks(books, refused, format), [refused, format]),
  );

  return setbacks
    ?.filter((setback) => subjectId === undefined || setback.subjectId === subjectId)
    .map(({ item, text, holdsWork }) => (
      <Notice
        key={item.key}
        tone="away"
        text={text}
        action={
          holdsWork
            ? { label: t('sync.open'), onPress: () => navigation.navigate('Review') }
            : { label: t('trade.understood'), onPress: () => attempt(() => dropItem(shop, item)) }
        }
      />
    ));
}
