import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { Screen } from '@/components/layout/Screen';
import { ReviewCard } from '@/components/sync/ReviewCard';
import { Placeholder } from '@/components/ui/Placeholder';
import { useReviewItems } from '@/hooks/sync/useReviewItems';

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useReviewItems();
  const sections = useMemo(() => items.map((item) => ({ items: [item] })), [items]);
  return (
    <Screen title={t('sync.title')}>
      <CardList
        sections={sections}
        keyOf={({ key }) => key}
        renderItem={(item) => <ReviewCard key={item.key} item={item} />}
        empty={
          <Placeholder
            icon="checkmark-done-outline"
            title={t('sync.emptyTitle')}
            body={t('sync.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
