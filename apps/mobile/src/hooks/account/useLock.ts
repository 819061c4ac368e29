import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Lock } from '@/services/account/lock';

export const LockContext = createContext<Lock | undefined>(undefined);

export function useLock(): Lock {
  const lock = use(LockContext);
  if (!lock) throw new Error('Used outside LockGate');
  return lock;
}

/** Screens stay mounted while locked, so they use this to stop the microphone and camera. */
export function useIsLocked(): boolean {
  return useStore(useLock().state, ({ isLocked }) => isLocked);
}
