import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/providers/contexts';
import { IconButton } from '../../ui/IconButton';

interface DiscardButtonProps {
  label: string;
  question: string;
  consequence?: string;
  discard: () => Promise<void>;
}

/** The masthead's bin. It asks, throws away what the screen shows, and leaves the screen. */
export function DiscardButton({
  label,
  question,
  consequence,
  discard,
}: DiscardButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function ask(): Promise<void> {
    if (
      !(await confirm({
        title: question,
        body: consequence,
        yes: t('kit.delete'),
        isDestructive: true,
      }))
    )
      return;
    await discard();
    navigation.goBack();
  }

  return <IconButton look="header" icon="trash-outline" label={label} onPress={ask} />;
}
