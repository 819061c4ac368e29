// SCAFFOLD
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function SettingsScreen(): ReactNode {
  return <Missing title="" />;
}
