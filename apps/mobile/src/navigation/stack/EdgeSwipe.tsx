import type { ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const EDGE_WIDTH = 24;
const FLICK_SPEED = 800;

interface EdgeSwipeProps {
  isEnabled: boolean;
  onDrag: (distance: number) => void;
  onRelease: (isFarEnough: boolean) => void;
  children: ReactNode;
}

/** iOS's swipe back from the left edge. Android has a gesture of its own there. */
export function EdgeSwipe({ isEnabled, onDrag, onRelease, children }: EdgeSwipeProps): ReactNode {
  const { width } = useWindowDimensions();
  if (Platform.OS !== 'ios') return children;

  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .runOnJS(true)
    .hitSlop({ left: 0, width: EDGE_WIDTH })
    .activeOffsetX(10)
    .onChange(({ translationX }) => onDrag(Math.max(0, translationX)))
    .onEnd(({ translationX, velocityX }) =>
      onRelease(translationX > width / 3 || velocityX > FLICK_SPEED),
    );
  return <GestureDetector gesture={swipe}>{children}</GestureDetector>;
}
