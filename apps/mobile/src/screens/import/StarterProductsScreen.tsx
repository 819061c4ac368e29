// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function StarterProductsScreen(): ReactNode {
  return <Missing title="" />;
}
