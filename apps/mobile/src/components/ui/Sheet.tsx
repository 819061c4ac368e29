import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLocked } from '@/hooks/lock/useLock';
import { Themed } from '@/providers/Themed';
import { Veil } from '../lock/Veil';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Toasts } from './Toasts';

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
  const { top, bottom } = useSafeAreaInsets();
  const isLocked = useIsLocked();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={isLocked ? () => BackHandler.exitApp() : onClose}
    >
      <Themed>
        <Veil>
          <KeyboardAvoidingView
            behavior="padding"
            className="flex-1 justify-end bg-scrim"
            style={{ paddingTop: top + 24 }}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            <View
              className="w-full max-w-[430px] shrink self-center rounded-t-3xl bg-page"
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center py-2 pl-4 pr-2">
                <Text role="heading" size="lead" bold className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-4 pb-4"
              >
                {children}
              </ScrollView>
              {footer && <View className="gap-2 px-4 pb-4">{footer}</View>}
            </View>
          </KeyboardAvoidingView>
          <Toasts />
        </Veil>
      </Themed>
    </Modal>
  );
}
