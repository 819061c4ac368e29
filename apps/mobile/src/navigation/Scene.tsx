import type { ReactNode } from 'react';
import { View } from 'react-native';

/**
 * Holds one screen of a navigator, which a browser neither lays out nor draws while it is covered.
 * On a phone, `StackCard` hides a covered screen, and the tab navigator detaches a covered tab.
 */
export function Scene({
  isCovered,
  className = '',
  children,
}: {
  isCovered: boolean;
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      className={`flex-1 bg-page ${isCovered ? 'web:[content-visibility:hidden]' : ''} ${className}`}
    >
      {children}
    </View>
  );
}
