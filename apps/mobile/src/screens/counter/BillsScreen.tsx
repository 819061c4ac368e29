// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function BillsScreen(_: StaticScreenProps<{ kind: 'sale' | 'purchase' }>): ReactNode {
  return <Missing title="" />;
}
