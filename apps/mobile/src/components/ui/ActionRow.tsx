import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAttempt } from '@/hooks/useAttempt';
import { useTranslation } from '@/providers/LanguageProvider';
import { useColours } from '@/providers/ThemeProvider';
import type { Tone } from '@/theme/colours';
import { Icon, type IconName, IconTile } from './Icon';
import { Row } from './Row';

interface ActionRowProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  hint?: string;
  onPress: () => unknown;
}

/** A row that opens a screen, or runs an action and shows a spinner meanwhile. */
export function ActionRow({ icon, tone, label, hint, onPress }: ActionRowProps): ReactNode {
  const { t } = useTranslation();
  const { primary } = useColours();
  const [attempt, isBusy] = useAttempt();
  return (
    <Row
      leading={<IconTile name={icon} tone={tone} />}
      title={label}
      subtitle={hint}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-label={t('kit.loading')} color={primary} />
        ) : (
          <Icon name="chevron-forward" />
        )
      }
      onPress={() => attempt(onPress)}
    />
  );
}
