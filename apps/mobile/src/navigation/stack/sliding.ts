import type { Animated } from 'react-native';
import { create } from 'zustand';
import { finishEntrance } from '@/hooks/useEntrance';

/** The animation of the card that is sliding, if any. The card under it is visible meanwhile. */
export const useSliding = create<{ entrance?: Animated.Value }>(() => ({}));

export function dragTo(entrance: Animated.Value, progress: number): void {
  useSliding.setState({ entrance });
  entrance.setValue(progress);
}

export async function slideIn(entrance: Animated.Value): Promise<void> {
  useSliding.setState({ entrance });
  const isInPlace = await finishEntrance(entrance);
  if (isInPlace && useSliding.getState().entrance === entrance)
    useSliding.setState({ entrance: undefined });
}
