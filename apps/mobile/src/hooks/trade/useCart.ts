import { type OrderCart, withQuantities } from '@jorakhata/domain/trade/cart';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/providers/contexts';
import { explain } from '@/services/explain';
import { writeLocal } from '@/services/local-values';
import { toast } from '../toast';

export interface CartControl {
  cart: OrderCart;
  setQuantities: (quantities: OrderCart['quantities']) => void;
  setNote: (note: string) => void;
}

/** A cart that is kept under `key` as it changes, so that it survives a restart. */
export function useCart(first: OrderCart, key: string | undefined): CartControl {
  const { t } = useTranslation();
  const shop = useShop();
  const [cart, setCart] = useState(first);

  useEffect(() => {
    if (key) writeLocal(shop, key, cart).catch((error) => toast.problem(explain(t, error)));
  }, [shop, key, cart, t]);

  return {
    cart,
    setQuantities: (quantities) => setCart((held) => withQuantities(held, quantities)),
    setNote: (note) => setCart((held) => ({ ...held, note })),
  };
}
