// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ReviewScreen(): ReactNode {
  return <Missing title="" />;
}
