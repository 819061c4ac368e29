import { type ReactNode, useEffect } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps, View } from 'react-native';
import { create } from 'zustand';
import { DOUBLE_TAP_MS } from '@/theme/touch';

/** How far from its first tap a finger's second may come down, in points. */
const DRIFT = 28;

const useLastTap = create<{ spot?: { x: number; y: number } }>(() => ({}));

interface TappableProps extends PressableProps {
  /** Set where a second tap finds the same control and is meant, as on a stepper's plus. */
  repeats?: boolean;
}

/** What every control is built on, so that a double tap never lands on what its first half opened. */
export function Tappable({ repeats, onPress, ...props }: TappableProps): ReactNode {
  function press(event: GestureResponderEvent): void {
    if (!repeats) coverSpotOf(event);
    onPress?.(event);
  }
  // eslint-disable-next-line no-restricted-syntax
  return <Pressable {...props} onPress={press} />;
}

/** A keyboard or a screen reader presses no spot. */
function coverSpotOf(event?: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) useLastTap.setState({ spot: { x, y } });
}

/** An unseen patch that covers the last tap's spot for a moment. It stands above the whole app. */
export function DoubleTapCover(): ReactNode {
  const spot = useLastTap((state) => state.spot);
  // Timed from the render, so a slow phone is still covered when it has drawn what the tap opened.
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ spot: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      className="absolute web:fixed"
      style={{ left: spot.x - DRIFT, top: spot.y - DRIFT, width: 2 * DRIFT, height: 2 * DRIFT }}
    />
  );
}
