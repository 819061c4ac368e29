import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FaultBoundary } from '@/components/layout/FaultBoundary';
import { useDevice } from '@/providers/contexts';
import { EdgeSwipe } from './EdgeSwipe';

const SLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };

interface StackCardProps {
  isTop: boolean;
  /** Absent on the first screen, which neither slides in nor swipes away. */
  onBack?: () => void;
  children: ReactNode;
}

export function StackCard({ isTop, onBack, children }: StackCardProps): ReactNode {
  const { crashes } = useDevice();
  const { width } = useWindowDimensions();
  const isStill = useReducedMotion();
  const offset = useSharedValue(onBack && !isStill ? width : 0);
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  // A covered field would keep the keyboard, and take what is typed.
  useLayoutEffect(() => {
    if (!isTop) Keyboard.dismiss();
  }, [isTop]);

  function release(isFarEnough: boolean): void {
    // A form may still refuse to be left, and then the card has to be back in place.
    offset.set(withTiming(0, SLIDE));
    if (isFarEnough) onBack?.();
  }

  return (
    <EdgeSwipe
      isEnabled={isTop && onBack !== undefined}
      onDrag={(distance) => offset.set(distance)}
      onRelease={release}
    >
      <Animated.View
        aria-hidden={!isTop}
        pointerEvents={isTop ? 'auto' : 'none'}
        style={[StyleSheet.absoluteFill, slid]}
      >
        <View className={`flex-1 bg-page ${isTop ? '' : 'web:[content-visibility:hidden]'}`}>
          <FaultBoundary crashes={crashes} onBack={onBack}>
            {children}
          </FaultBoundary>
        </View>
      </Animated.View>
    </EdgeSwipe>
  );
}
