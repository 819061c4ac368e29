import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Overlays } from '@/components/layout/Overlay';
import { TwinPrompts } from '@/components/matching/TwinPrompts';
import { Confirmations } from '@/components/ui/Confirmations';
import { useBooks } from '@/hooks/useBooks';
import { KhataContext, useAccount } from '@/providers/contexts';
import { NameScreen } from '@/screens/welcome/NameScreen';
import { RestoreScreen } from '@/screens/welcome/RestoreScreen';
import { SignInScreen } from '@/screens/welcome/SignInScreen';
import { Navigator } from './Navigator';

/** What must come before the books are shown: signing in, fetching them, and a name. */
export function Gate(): ReactNode {
  const khata = useStore(useAccount().state, (state) => state.khata);
  if (!khata) return <SignInScreen />;
  return (
    <KhataContext key={khata.userId} value={khata}>
      <Confirmations>
        <SignedIn />
      </Confirmations>
    </KhataContext>
  );
}

function SignedIn(): ReactNode {
  const isRestored = useBooks((state) => state.position.isRestored);
  const hasProfile = useBooks((state) => state.profile.size > 0);
  if (!isRestored) return <RestoreScreen />;
  if (!hasProfile) return <NameScreen />;
  return (
    <TwinPrompts>
      <Overlays>
        <Navigator />
      </Overlays>
    </TwinPrompts>
  );
}
