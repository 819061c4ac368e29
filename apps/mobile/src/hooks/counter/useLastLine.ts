import type { CartLine } from '@jorakhata/domain/counter/cart';
import { useStore } from 'zustand';
import type { Till } from '@/services/counter/till';

/** The line last added or changed. Once taken off it stays, with no quantity, until the next. */
export function useLastLine(till: Till): CartLine | undefined {
  const latest = useStore(till.latest, ({ line }) => line);
  return useStore(till.cart, ({ items }) =>
    latest ? (items.find(({ key }) => key === latest.key) ?? latest) : items.at(-1),
  );
}
