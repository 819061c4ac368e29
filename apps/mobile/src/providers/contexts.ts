import { type Context, createContext, use } from 'react';
import type { Device } from '@/device/device';
import type { Account } from '@/services/account/account';
import type { ShopSession } from '@/services/shop-session';

export interface ConfirmOptions {
  title: string;
  body?: string;
  yes: string;
  no?: string;
  isDestructive?: boolean;
  /** Called when the question is closed with neither button, which otherwise reads as a no. */
  onDismiss?: () => void;
}

export type Confirm = (question: ConfirmOptions) => Promise<boolean>;

export const DeviceContext = createContext<Device | undefined>(undefined);
export const AccountContext = createContext<Account | undefined>(undefined);
export const ShopContext = createContext<ShopSession | undefined>(undefined);
export const ConfirmContext = createContext<Confirm | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>): Value {
  const value = use(context);
  if (value === undefined) throw new Error('Used outside its provider');
  return value;
}

export const useDevice = (): Device => useProvided(DeviceContext);
export const useAccount = (): Account => useProvided(AccountContext);
export const useShop = (): ShopSession => useProvided(ShopContext);

/** Asks a yes-or-no question. Dismissing it is a no. */
export const useConfirm = (): Confirm => useProvided(ConfirmContext);
