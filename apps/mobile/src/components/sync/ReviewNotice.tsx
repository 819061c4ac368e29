import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useReviewItems } from '@/hooks/sync/useReviewItems';
import { useTranslation } from '@/providers/LanguageProvider';
import { Notice } from '../ui/Notice';

export function ReviewNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useReviewItems().length;
  if (count === 0) return null;
  return (
    <Notice
      tone="away"
      text={t('sync.notice', { count })}
      action={{ label: t('sync.open'), onPress: () => navigation.navigate('Review') }}
    />
  );
}
