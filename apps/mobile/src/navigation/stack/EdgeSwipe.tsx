import type { ReactNode } from 'react';
import { type Animated, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { dragTo, slideIn } from './sliding';

const EDGE_WIDTH = 24;
const FLICK_SPEED = 800;

interface EdgeSwipeProps {
  /** How far in the card is, which a drag winds back. */
  entrance: Animated.Value;
  onBack: (() => void) | undefined;
  children: ReactNode;
}

/** iOS's swipe back from the left edge. Android has a gesture of its own there. */
export function EdgeSwipe({ entrance, onBack, children }: EdgeSwipeProps): ReactNode {
  const { width } = useWindowDimensions();
  const swipe = Gesture.Pan()
    .enabled(onBack !== undefined)
    .runOnJS(true)
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(10)
    .onChange(({ translationX }) => dragTo(entrance, 1 - Math.max(0, translationX) / width))
    .onEnd(({ translationX, velocityX }) => {
      // A form may still refuse to be left, and then the card has to be back in place.
      void slideIn(entrance);
      if (translationX > width / 3 || velocityX > FLICK_SPEED) onBack?.();
    });
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={swipe}>{children}</GestureDetector>
    </GestureHandlerRootView>
  );
}
