// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ReorderScreen(): ReactNode {
  return <Missing title="" />;
}
