import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Puts a whole screen over its children, which stay mounted and so keep what was typed. */
export function Covered({ by, children }: { by?: ReactNode; children: ReactNode }): ReactNode {
  const isHidden = Boolean(by);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        pointerEvents={isHidden ? 'none' : 'auto'}
        className={`flex-1 ${isHidden ? 'opacity-0 web:invisible' : ''}`}
      >
        {children}
      </View>
      {isHidden && <View className="absolute inset-0">{by}</View>}
    </>
  );
}
