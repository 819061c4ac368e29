import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred } from '@/components/layout/Deferred';

const BARE_MASTHEAD_HEIGHT = 76;

/** Holds one screen of a navigator. An empty masthead shows while the screen is being made. */
export function Scene({
  isCovered,
  className = '',
  children,
}: {
  isCovered: boolean;
  className?: string;
  children: ReactNode;
}): ReactNode {
  const height = useSafeAreaInsets().top + BARE_MASTHEAD_HEIGHT;
  return (
    <View
      className={`flex-1 bg-page ${isCovered ? 'web:[content-visibility:hidden]' : ''} ${className}`}
    >
      <Deferred meanwhile={<View aria-busy className="rounded-b-3xl bg-sky" style={{ height }} />}>
        {children}
      </Deferred>
    </View>
  );
}
