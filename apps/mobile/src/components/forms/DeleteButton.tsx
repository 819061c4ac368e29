import type { ReactNode } from 'react';
import { useConfirm } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { IconButton } from '../ui/IconButton';

export interface Deletion {
  label: string;
  question: string;
  consequence?: string;
  onDelete: () => Promise<void>;
}

/** The header's delete button. It asks for confirmation first. */
export function DeleteButton({ label, question, consequence, onDelete }: Deletion): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    const asked = { title: question, body: consequence, yes: t('kit.delete'), isDestructive: true };
    if (await confirm(asked)) await onDelete();
  }

  return <IconButton look="header" icon="trash-outline" label={label} onPress={ask} />;
}
