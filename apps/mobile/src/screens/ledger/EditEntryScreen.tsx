import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/layout/Missing';
import { EntryForm } from '@/components/ledger/EntryForm';
import { useStored } from '@/hooks/useHistory';
import { useConfirm, useKhata } from '@/providers/contexts';
import { voidDocument } from '@/services/documents';

export function EditEntryScreen({ route }: StaticScreenProps<{ documentId: string }>): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const khata = useKhata();
  const confirm = useConfirm();
  const entry = useStored('document', documentId);

  async function remove(): Promise<boolean> {
    const question = {
      title: t('ledger.entry.deleteTitle'),
      body: t('ledger.entry.deleteBody'),
      yes: t('kit.delete'),
      isDestructive: true,
    };
    const isSure = await confirm(question);
    if (isSure) await voidDocument(khata, documentId);
    return isSure;
  }

  if (entry?.kind !== 'entry')
    return <Missing title={t('ledger.entry.edit')} isLoading={entry === undefined} />;
  return <EntryForm isNew={false} entry={{ ...entry, deleted: false }} onDelete={remove} />;
}
