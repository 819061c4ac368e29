import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { EntryForm } from '@/components/ledger/EntryForm';
import { useReviewItems } from '@/hooks/sync/useReviewItems';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { keptEntryOf, markFixed } from '@/services/sync/review';

export function FixEntryScreen({ route }: StaticScreenProps<{ itemKey: string }>): ReactNode {
  const { t } = useTranslation();
  const shop = useShop();
  const items = useReviewItems();
  // Keep the item in state: saving removes it from the list before the form has closed.
  const [item] = useState(items.find(({ key }) => key === route.params.itemKey));
  const entry = item && keptEntryOf(item);
  if (!entry) return <MissingRecord title={t('sync.title')} />;
  return <EntryForm isNew={false} entry={entry} onSaved={() => markFixed(shop, item)} />;
}
