import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Covered } from '@/components/layout/Covered';
import { Overlays } from '@/components/layout/Overlay';
import { DateQuestion } from '@/components/sync/DateQuestion';
import { DuplicatePrompts } from '@/components/trade/DuplicatePrompts';
import { ConfirmProvider } from '@/components/ui/ConfirmProvider';
import { useBooks } from '@/hooks/useBooks';
import { useClockTicks } from '@/hooks/useToday';
import { ShopContext, useAccount } from '@/providers/contexts';
import { NameScreen } from '@/screens/account/NameScreen';
import { RebuildScreen } from '@/screens/account/RebuildScreen';
import { RestoreScreen } from '@/screens/account/RestoreScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { Navigator } from './Navigator';

/** What must come before the books are shown: signing in, fetching them, and a name. */
export function Gate(): ReactNode {
  const rebuild = useStore(useAccount().state, (state) => state.rebuild);
  return (
    <Covered by={rebuild && <RebuildScreen progress={rebuild} />}>
      <SignInGate />
    </Covered>
  );
}

function SignInGate(): ReactNode {
  const shop = useStore(useAccount().state, (state) => state.shop);
  if (!shop)
    return (
      <ConfirmProvider>
        <Overlays>
          <SignInScreen />
        </Overlays>
      </ConfirmProvider>
    );
  return (
    <ShopContext key={shop.userId} value={shop}>
      <ConfirmProvider>
        <SignedIn />
      </ConfirmProvider>
    </ShopContext>
  );
}

function SignedIn(): ReactNode {
  useClockTicks();
  const isRestored = useBooks((state) => state.position.isRestored);
  const hasProfile = useBooks((state) => state.profile.size > 0);
  const isDamaged = useBooks((state) => state.isDamaged);
  if (!isRestored || (isDamaged && !hasProfile)) return <RestoreScreen />;
  if (!hasProfile) return <NameScreen />;
  return (
    <DuplicatePrompts>
      <Overlays>
        <Navigator />
        <DateQuestion />
      </Overlays>
    </DuplicatePrompts>
  );
}
