import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { EntryForm } from '@/components/ledger/EntryForm';
import { useCountQuestions } from '@/hooks/useCountQuestions';
import { useStored } from '@/hooks/useHistory';
import { useOpened } from '@/hooks/useOpened';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { voidDocument } from '@/services/documents';

export function EditEntryScreen({ route }: StaticScreenProps<{ documentId: string }>): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const shop = useShop();
  const { askingAboutMoney } = useCountQuestions();
  const entry = useStored('document', documentId);
  const opened = useOpened(entry);

  const deletion = {
    label: t('ledger.entry.delete'),
    question: t('ledger.entry.deleteTitle'),
    consequence: t('ledger.entry.deleteBody'),
    onDelete: () => askingAboutMoney(documentId, () => voidDocument(shop, documentId, opened)),
  };

  if (entry?.kind !== 'entry')
    return <MissingRecord title={t('ledger.entry.edit')} isLoading={entry === undefined} />;
  return (
    <EntryForm
      canMove
      isNew={false}
      entry={{ ...entry, deleted: false, opened }}
      deletion={deletion}
    />
  );
}
