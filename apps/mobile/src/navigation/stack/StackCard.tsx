import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FaultBoundary } from '@/components/layout/FaultBoundary';
import { useDevice } from '@/providers/contexts';

const SLIDE = { duration: 180, easing: Easing.out(Easing.cubic) };
const EDGE_WIDTH = 24;
const FLICK_SPEED = 800;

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

  // Android has a back gesture of its own on this edge.
  const edgeSwipe = Gesture.Pan()
    .enabled(Platform.OS === 'ios' && isTop && onBack !== undefined)
    .runOnJS(true)
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(10)
    .onChange(({ translationX }) => offset.set(Math.max(0, translationX)))
    .onEnd(({ translationX, velocityX }) => {
      // A form may still refuse to be left, and then the card has to be back in place.
      offset.set(withTiming(0, SLIDE));
      if (translationX > width / 3 || velocityX > FLICK_SPEED) onBack?.();
    });

  return (
    <GestureDetector gesture={edgeSwipe} touchAction="auto" userSelect="auto">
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
    </GestureDetector>
  );
}
