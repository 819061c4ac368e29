// SCAFFOLD
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Missing } from '@/components/layout/Missing';

export function ProductsScreen(
  _: StaticScreenProps<{ show?: 'low' | 'noCost' } | undefined>,
): ReactNode {
  return <Missing title="" />;
}
