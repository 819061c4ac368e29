import { type OrderCart, withQuantities } from '@jorakhata/domain/trade/cart';
import { useEffect, useState } from 'react';
import { useShop } from '@/providers/contexts';
import { useTranslation } from '@/providers/LanguageProvider';
import { explainError } from '@/services/errors';
import { writeLocal } from '@/services/local-values';
import { toast } from '../toast';

export interface OrderCartControl {
  cart: OrderCart;
  setQuantities: (quantities: OrderCart['quantities']) => void;
  setNote: (note: string) => void;
}

/** An order cart that is stored under `key` on each change, so that it survives a restart. */
export function useOrderCart(initialCart: OrderCart, key: string | undefined): OrderCartControl {
  const { t } = useTranslation();
  const shop = useShop();
  const [cart, setCart] = useState(initialCart);

  useEffect(() => {
    if (key) writeLocal(shop, key, cart).catch((error) => toast.problem(explainError(t, error)));
  }, [shop, key, cart, t]);

  return {
    cart,
    setQuantities: (quantities) => setCart((current) => withQuantities(current, quantities)),
    setNote: (note) => setCart((current) => ({ ...current, note })),
  };
}
