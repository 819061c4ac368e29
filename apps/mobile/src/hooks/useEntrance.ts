import { useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const ENTRANCE_MS = 180;

/** A browser has no native driver, so there a view enters by a `web:animate-` class. */
const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** Runs from 0 to 1 as a view appears, whatever the JavaScript thread is busy with meanwhile. */
export function useEntrance(
  isInPlace = false,
  enter: (progress: Animated.Value) => Promise<unknown> = finishEntrance,
): Animated.Value {
  const enters = HAS_NATIVE_DRIVER && !isInPlace;
  const [progress] = useState(() => new Animated.Value(enters ? 0 : 1));
  useLayoutEffect(() => {
    if (enters) void enter(progress);
  }, [enters, enter, progress]);
  return progress;
}

/** Resolves to whether the view got there, which it does not if a finger drags it meanwhile. */
export async function finishEntrance(progress: Animated.Value): Promise<boolean> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : ENTRANCE_MS;
  const easing = Easing.out(Easing.cubic);
  const motion = Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: true });
  return new Promise((resolve) => motion.start(({ finished }) => resolve(finished)));
}
