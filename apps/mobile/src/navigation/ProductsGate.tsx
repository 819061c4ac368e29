import type { ReactNode } from 'react';
import { Spinner } from '@/components/ui/Placeholder';
import { useBooks } from '@/hooks/useBooks';

/** Products load just after the first screen is drawn. A screen that uses them waits here. */
export function ProductsGate({ children }: { children: ReactNode }): ReactNode {
  return useBooks((state) => state.areProductsLoaded) ? children : <Spinner />;
}
