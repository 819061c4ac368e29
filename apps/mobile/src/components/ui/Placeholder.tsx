import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useTranslation } from '@/providers/LanguageProvider';
import { useColours } from '@/providers/ThemeProvider';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IfSlow } from './IfSlow';
import { Text } from './Text';

interface PlaceholderProps {
  icon: IconName;
  title: string;
  body?: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** Shown in place of a list that is empty or could not be read. It says what to do next. */
export function Placeholder({ icon, title, body, action }: PlaceholderProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <View className="mb-1 h-16 w-16 items-center justify-center rounded-full bg-primary-tint">
        <Icon name={icon} ink="primary" size={30} />
      </View>
      <Text size="lead" bold className="text-center">
        {title}
      </Text>
      {body !== undefined && (
        <Text ink="quiet" className="text-center">
          {body}
        </Text>
      )}
      {action && <Button look="tinted" shape="compact" className="mt-2 min-w-40" {...action} />}
    </View>
  );
}

/** Use `atOnce` for a wait that is known to be slow: work that blocks would hold up its timer. */
export function Spinner({ atOnce }: { atOnce?: boolean }): ReactNode {
  const { t } = useTranslation();
  const spinner = (
    <ActivityIndicator
      aria-label={t('kit.loading')}
      size="large"
      color={useColours().primary}
      className="h-[116px]"
    />
  );
  if (atOnce) return spinner;
  return <IfSlow meanwhile={<View aria-busy className="h-[116px]" />}>{spinner}</IfSlow>;
}
