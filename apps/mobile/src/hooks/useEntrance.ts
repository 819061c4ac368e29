import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const ENTRANCE_MS = 180;

/** A browser has no native driver, so there a view enters by a `web:animate-` class. */
const HAS_NATIVE_DRIVER = Platform.OS !== 'web';

/** Runs from 0 to 1 as a view appears, whatever the JavaScript thread is busy with meanwhile. */
export function useEntrance(isInPlace = false): Animated.Value {
  const enters = HAS_NATIVE_DRIVER && !isInPlace;
  const [progress] = useState(() => new Animated.Value(enters ? 0 : 1));
  useEffect(() => {
    if (enters) void finishEntrance(progress);
  }, [enters, progress]);
  return progress;
}

export async function finishEntrance(progress: Animated.Value): Promise<void> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : ENTRANCE_MS;
  const easing = Easing.out(Easing.cubic);
  Animated.timing(progress, { toValue: 1, duration, easing, useNativeDriver: true }).start();
}
