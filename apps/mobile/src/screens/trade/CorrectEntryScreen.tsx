import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { MissingRecord } from '@/components/layout/MissingRecord';
import { EntryForm } from '@/components/ledger/EntryForm';
import { useHistory } from '@/hooks/useHistory';
import { useTranslation } from '@/providers/LanguageProvider';
import { draftVersionOf } from '@/services/trade/corrections';

/** An agreed Gave or Got in its usual form. `copyOfId` names a correction to start from. */
export function CorrectEntryScreen({
  route,
}: StaticScreenProps<{ documentId: string; copyOfId?: string }>): ReactNode {
  const { documentId, copyOfId } = route.params;
  const { t } = useTranslation();
  const draft = useHistory(
    useCallback(
      async (books) => {
        const original = await books.read.get('document', documentId);
        return original?.kind === 'entry' ? draftVersionOf(books, original, copyOfId) : null;
      },
      [documentId, copyOfId],
    ),
  );

  if (draft) return <EntryForm isNew={false} isCorrection entry={draft} />;
  return (
    <MissingRecord title={t('trade.matching.correct.formTitle')} isLoading={draft === undefined} />
  );
}
