// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ShopScreen(): ReactNode {
  return <Missing title="" />;
}
