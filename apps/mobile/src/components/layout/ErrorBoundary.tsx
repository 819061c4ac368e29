import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CrashReporter } from '@/device/device';
import { useTranslation } from '@/providers/LanguageProvider';
import { Button } from '../ui/Button';
import { Placeholder } from '../ui/Placeholder';

interface ErrorBoundaryProps {
  crashes: CrashReporter;
  onBack?: () => void;
  children: ReactNode;
}

/** Keeps a fault in one screen from taking the rest of the app with it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashes.report(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ErrorFallback
        onRetry={() => this.setState({ hasFailed: false })}
        onBack={this.props.onBack}
      />
    );
  }
}

export function ErrorFallback({
  onRetry,
  onBack,
}: {
  onRetry: () => void;
  onBack?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center bg-page">
      <Placeholder
        icon="warning-outline"
        title={t('kit.fault.title')}
        body={t('kit.fault.body')}
        action={{ label: t('kit.retry'), onPress: onRetry }}
      />
      {onBack && <Button look="plain" label={t('kit.back')} onPress={onBack} />}
    </View>
  );
}
