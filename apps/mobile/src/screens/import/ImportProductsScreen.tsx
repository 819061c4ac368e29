// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ImportProductsScreen(): ReactNode {
  return <Missing title="" />;
}
