// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function InboxScreen(): ReactNode {
  return <Missing title="" />;
}
