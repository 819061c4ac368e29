import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { LockGate } from '@/components/lock/LockGate';
import { useBooks } from '@/hooks/useBooks';
import { KhataContext, useAccount } from '@/providers/contexts';
import { NameScreen } from '@/screens/welcome/NameScreen';
import { RestoreScreen } from '@/screens/welcome/RestoreScreen';
import { SignInScreen } from '@/screens/welcome/SignInScreen';
import { Navigator } from './Navigator';

/** What must come before the books are shown: signing in, unlocking, fetching them, and a name. */
export function Gate(): ReactNode {
  const khata = useStore(useAccount().state, (state) => state.khata);
  if (!khata) return <SignInScreen />;
  return (
    <KhataContext key={khata.userId} value={khata}>
      <LockGate>
        <SignedIn />
      </LockGate>
    </KhataContext>
  );
}

function SignedIn(): ReactNode {
  const isRestored = useBooks((state) => state.position.isRestored);
  const hasProfile = useBooks((state) => state.profile.size > 0);
  if (!isRestored) return <RestoreScreen />;
  return hasProfile ? <Navigator /> : <NameScreen />;
}
