import type { ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '@/hooks/useBackButton';
import { useEntrance } from '@/hooks/useEntrance';
import { useDevice } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { ErrorBoundary } from '../layout/ErrorBoundary';
import { Overlay } from '../layout/Overlay';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view under the scrolling content. */
  footer?: ReactNode;
}

/** A panel over the foot of the screen. It shows for as long as it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { crashes } = useDevice();
  const { top, bottom } = useSafeAreaInsets();
  const opacity = useEntrance();
  useBackButton(onClose);

  return (
    <Overlay>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity, paddingTop: top + 24 }]}>
        <Tappable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim web:motion-safe:animate-fade-in"
        />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="mt-auto w-full max-w-[430px] shrink self-center rounded-t-3xl bg-page"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center py-2 pl-4 pr-2">
            <Text role="heading" size="lead" bold className="flex-1 py-1.5">
              {title}
            </Text>
            <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`gap-3 px-4 ${footer ? 'pb-1' : 'pb-4'}`}
          >
            <ErrorBoundary crashes={crashes}>{children}</ErrorBoundary>
          </ScrollView>
          {footer && <View className="gap-2 px-4 pb-4 pt-3">{footer}</View>}
        </View>
      </Animated.View>
    </Overlay>
  );
}
