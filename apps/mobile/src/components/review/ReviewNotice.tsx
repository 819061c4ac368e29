import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '@/hooks/useBooks';
import { reviewItems } from '@/services/review';
import { Notice } from '../ui/Notice';

export function ReviewNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useBooks((state) => reviewItems(state).length);
  if (count === 0) return null;
  return (
    <Notice
      tone="away"
      text={t('review.notice', { count })}
      action={{ label: t('review.open'), onPress: () => navigation.navigate('Review') }}
    />
  );
}
