// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function GroupsScreen(): ReactNode {
  return <Missing title="" />;
}
