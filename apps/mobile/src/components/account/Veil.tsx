import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useLock } from '@/hooks/account/useLock';
import { LockScreen } from './LockScreen';

/** Puts the lock screen over its children, which stay mounted and so keep what was typed. */
export function LockOverlay({ children }: { children: ReactNode }): ReactNode {
  const isHidden = useStore(useLock().state, ({ isLocked, isCovered }) => isLocked || isCovered);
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
      {isHidden && <LockScreen />}
    </>
  );
}
