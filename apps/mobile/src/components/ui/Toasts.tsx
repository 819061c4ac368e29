import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Notice, type NoticeProps } from './Notice';

function look(notice: Pick<NoticeProps, 'tone' | 'icon'>): ToastConfig[string] {
  return function ToastBody({ text1 = '', isVisible }) {
    return (
      <View
        role="alert"
        aria-hidden={!isVisible}
        className="mx-4 max-w-[400px] rounded-xl shadow-lg"
      >
        <Notice {...notice} text={text1} />
      </View>
    );
  };
}

const LOOKS: ToastConfig = {
  done: look({ tone: 'toward', icon: 'checkmark-circle' }),
  problem: look({ tone: 'away', icon: 'alert-circle' }),
};

/** Android draws each frame of it from JavaScript, and the usual spring swings for a second. */
const MOTION = { type: 'timing', duration: 120 } as const;

/** Where toasts appear. They take no taps, so they never stand between a thumb and the next sale. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    // In a browser, axe cannot judge the contrast of any text that a layer lies over.
    <View pointerEvents="none" className="absolute inset-0 web:bottom-auto">
      <Toast config={LOOKS} type="done" topOffset={top + 12} animationConfig={MOTION} />
    </View>
  );
}
