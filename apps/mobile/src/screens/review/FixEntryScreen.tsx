import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { EntryForm } from '@/components/ledger/EntryForm';
import { useReviewItems } from '@/hooks/review/useReviewItems';
import { useKhata } from '@/providers/contexts';
import { keptEntryOf, markFixed } from '@/services/review';

export function FixEntryScreen({ route }: StaticScreenProps<{ itemKey: string }>): ReactNode {
  const { t } = useTranslation();
  const khata = useKhata();
  const items = useReviewItems();
  // Saving takes the item off the list, and the form has to outlive that in order to close.
  const [item] = useState(items.find(({ key }) => key === route.params.itemKey));
  const entry = item && keptEntryOf(item);
  if (!entry) return <Missing title={t('review.title')} />;
  return <EntryForm isNew={false} entry={entry} onSaved={() => markFixed(khata, item)} />;
}
