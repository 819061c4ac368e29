import { type ReactNode, useLayoutEffect } from 'react';
import { Animated, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { useEntrance } from '@/hooks/useEntrance';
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

  // The outer view stays in place, so no tap reaches the screen below while this one slides.
  const card = (
    <View collapsable={false} aria-hidden={!isTop} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
        <Scene isCovered={!isTop} className={onBack && 'web:motion-safe:animate-slide-in'}>
          <ErrorBoundary crashes={crashes} onBack={onBack}>
            {children}
          </ErrorBoundary>
        </Scene>
      </Animated.View>
    </View>
  );
  return Platform.OS === 'ios' ? (
    <EdgeSwipe entrance={entrance} onBack={isTop ? onBack : undefined}>
      {card}
    </EdgeSwipe>
  ) : (
    card
  );
}
