import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { CodeStep } from '@/components/account/CodeStep';
import { PhoneStep } from '@/components/account/PhoneStep';
import { useAccount } from '@/providers/contexts';

export function SignInScreen(): ReactNode {
  const expiredPhone = useStore(useAccount().state, (state) => state.expiredPhone);
  const [{ phone, isCodeSent }, setStep] = useState({ phone: expiredPhone, isCodeSent: false });

  if (phone && isCodeSent)
    return <CodeStep phone={phone} onBack={() => setStep({ phone, isCodeSent: false })} />;
  return (
    <PhoneStep
      phone={phone}
      hasExpired={expiredPhone !== undefined}
      onSent={(sentTo) => setStep({ phone: sentTo, isCodeSent: true })}
    />
  );
}
