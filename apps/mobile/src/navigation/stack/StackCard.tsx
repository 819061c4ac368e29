import { type ReactNode, useLayoutEffect } from 'react';
import { Animated, Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { useEntrance } from '@/hooks/useEntrance';
import { useDevice } from '@/providers/contexts';
import { Scene } from '../Scene';
import type * as Swiping from './EdgeSwipe';
import { slideIn, useSliding } from './sliding';

/** A phone draws nothing that is transparent. `display: none` would lose a list's place. */
const UNSEEN = Platform.select({ native: { opacity: 0 } });

/** An import would put the gesture library, which only iOS uses, in every bundle. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const swiping = Platform.OS === 'ios' ? (require('./EdgeSwipe') as typeof Swiping) : undefined;

interface StackCardProps {
  /** How many screens lie over this one. */
  depth: number;
  /** Absent on the first screen, which neither slides in nor swipes away. */
  onBack?: () => void;
  children: ReactNode;
}

export function StackCard({ depth, onBack, children }: StackCardProps): ReactNode {
  const { crashes } = useDevice();
  const { width } = useWindowDimensions();
  const isTop = depth === 0;
  const isSeen = useSliding((sliding) => isTop || (depth === 1 && sliding.entrance !== undefined));
  const entrance = useEntrance(!onBack, slideIn);
  const translateX = entrance.interpolate({ inputRange: [0, 1], outputRange: [width, 0] });

  // A covered field would keep the keyboard, and take what is typed.
  useLayoutEffect(() => {
    if (!isTop) Keyboard.dismiss();
  }, [isTop]);

  // The outer view stays in place, so no tap reaches the screen below while this one slides.
  const card = (
    <View
      collapsable={false}
      aria-hidden={!isTop}
      style={[StyleSheet.absoluteFill, !isSeen && UNSEEN]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
        <Scene isCovered={!isTop} className={onBack && 'web:motion-safe:animate-slide-in'}>
          <ErrorBoundary crashes={crashes} onBack={onBack}>
            {children}
          </ErrorBoundary>
        </Scene>
      </Animated.View>
    </View>
  );
  return swiping ? (
    <swiping.EdgeSwipe entrance={entrance} onBack={isTop ? onBack : undefined}>
      {card}
    </swiping.EdgeSwipe>
  ) : (
    card
  );
}
