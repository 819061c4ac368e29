import { type ReactNode, useLayoutEffect } from 'react';
import { Animated, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FaultBoundary } from '@/components/layout/FaultBoundary';
import { finishEntrance, useEntrance } from '@/hooks/useEntrance';
import { useDevice } from '@/providers/contexts';
import { Scene } from '../Scene';
import { EdgeSwipe } from './EdgeSwipe';

interface StackCardProps {
  isTop: boolean;
  /** Absent on the first screen, which neither slides in nor swipes away. */
  onBack?: () => void;
  children: ReactNode;
}

export function StackCard({ isTop, onBack, children }: StackCardProps): ReactNode {
  const { crashes } = useDevice();
  const { width } = useWindowDimensions();
  const entrance = useEntrance(!onBack);
  const translateX = entrance.interpolate({ inputRange: [0, 1], outputRange: [width, 0] });

  // A covered field would keep the keyboard, and take what is typed.
  useLayoutEffect(() => {
    if (!isTop) Keyboard.dismiss();
  }, [isTop]);

  function release(isFarEnough: boolean): void {
    // A form may still refuse to be left, and then the card has to be back in place.
    void finishEntrance(entrance);
    if (isFarEnough) onBack?.();
  }

  // The outer view stays in place, so no tap reaches the screen below while this one slides.
  return (
    <EdgeSwipe
      isEnabled={isTop && onBack !== undefined}
      onDrag={(distance) => entrance.setValue(1 - distance / width)}
      onRelease={release}
    >
      <View collapsable={false} aria-hidden={!isTop} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
          <Scene isCovered={!isTop} className={onBack && 'web:motion-safe:animate-slide-in'}>
            <FaultBoundary crashes={crashes} onBack={onBack}>
              {children}
            </FaultBoundary>
          </Scene>
        </Animated.View>
      </View>
    </EdgeSwipe>
  );
}
